import { nearestFirst, rideMinutes, type Point } from '../geo';
import type { Opening } from '../hours';
import { MINUTE_MS } from '../time';
import { notClosedAt } from './filters';
import type { Station } from './station';

const LOW_STOCK = 2;

export type StockLevel = 'stocked' | 'low' | 'empty' | 'unknown';

export function stockLevel(charged: number | null): StockLevel {
  if (charged === null) return 'unknown';
  if (charged === 0) return 'empty';
  return charged <= LOW_STOCK ? 'low' : 'stocked';
}

export function closesBeforeArrival(opening: Opening, straightKm: number, now: number): boolean {
  return (
    opening.state === 'open' &&
    opening.closesAt !== null &&
    opening.closesAt <= now + rideMinutes(straightKm) * MINUTE_MS
  );
}

interface NearestUsable {
  usable: Station[];
  /** Open stations whose stock decides the answer: those, and the nearer ones that are empty now. */
  contenders: Station[];
}

const MAX_EMPTY_CONTENDERS = 12;

export function nearestUsable(
  stations: readonly Station[],
  from: Point,
  stockedIds: ReadonlySet<string>,
  now: number,
  count: number,
): NearestUsable {
  const usable: Station[] = [];
  const empty: Station[] = [];
  for (const station of nearestFirst(stations.filter(notClosedAt(now)), from)) {
    if (usable.length === count) break;
    (stockedIds.has(station.id) ? usable : empty).push(station);
  }
  return { usable, contenders: [...usable, ...empty.slice(0, MAX_EMPTY_CONTENDERS)] };
}
