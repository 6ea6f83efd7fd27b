import { distanceKm, rideMinutes, type Point } from '../geo';
import { openingAt } from '../hours';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { Station, Stock, StockReport } from './station';

const LOW_STOCK = 2;
const SILENT_AFTER_MS = HOUR_MS;
const CABINET_CLOCK_SLACK_MS = 5 * MINUTE_MS;

type StockLevel = 'stocked' | 'low' | 'empty' | 'unknown';

export function stockLevel(charged: number | null): StockLevel {
  if (charged === null) return 'unknown';
  if (charged === 0) return 'empty';
  return charged <= LOW_STOCK ? 'low' : 'stocked';
}

/**
 * A station whose last report is older than this is silent. It counts back from the network's newest report and not
 * from now, so that neither an outage at the back office nor a day offline silences every station.
 */
export function silenceCutoff(reports: Iterable<StockReport>, readAt: number): number {
  let newest = -Infinity;
  for (const { updatedAt } of reports) {
    // A time in the future comes from a wrong clock, and says nothing of the others.
    if (updatedAt !== null && updatedAt > newest && updatedAt <= readAt + CABINET_CLOCK_SLACK_MS) newest = updatedAt;
  }
  return newest - SILENT_AFTER_MS;
}

export function hasChargedBatteries({ charged, isInService, isSilent }: Stock): boolean {
  return isInService && !isSilent && charged !== null && charged > 0;
}

export type Obstacle = 'outOfService' | 'closed' | 'silent' | 'unknownStock' | 'empty' | 'closesFirst';

/** Null when the station is usable, for a rider who sets out now. Only usable stations are recommended. */
export function whyUnusable(station: Station, stock: Stock, rider: Point | null, now: number): Obstacle | null {
  if (!stock.isInService) return 'outOfService';
  const opening = openingAt(station.hours, now);
  if (opening.state === 'closed') return 'closed';
  if (stock.isSilent) return 'silent';
  if (stock.charged === null) return 'unknownStock';
  if (stock.charged === 0) return 'empty';
  if (!rider || opening.state !== 'open' || typeof opening.closesAt !== 'number') return null;
  const arrivesAt = now + rideMinutes(distanceKm(rider, station)) * MINUTE_MS;
  return opening.closesAt <= arrivesAt ? 'closesFirst' : null;
}
