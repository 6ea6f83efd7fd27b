import { roadKm } from '../geo';
import { isOpenAt } from '../hours';
import type { Rental } from '../records/rider';
import { MINUTE_MS } from '../time';

const CHARGED_PCT = 80;
const LOW_PCT = 20;
export const SWAP_HOLD_MS = 5 * MINUTE_MS;
// Both the range and the road are estimates.
const COMFORTABLE_SHARE_OF_RANGE = 0.8;

export function isLow({ chargePct }: { chargePct: number }): boolean {
  return chargePct < LOW_PCT;
}

export function isCharged({ chargePct }: { chargePct: number | null }): boolean {
  return chargePct !== null && chargePct >= CHARGED_PCT;
}

export function swapsLeft({ includedSwaps, swapsUsed }: Rental): number {
  return Math.max(0, includedSwaps - swapsUsed);
}

export function nextSwapFeeThb(rental: Rental): number {
  return swapsLeft(rental) > 0 ? 0 : rental.swapFeeThb;
}

/** Unreadable hours and unknown stock block nothing: the battery's own scan decides. */
export function swapObstacle(
  { active, hours, chargedAvailable }: { active?: boolean | null; hours: string; chargedAvailable: number | null },
  now: number,
): 'station_out_of_service' | 'station_closed' | 'station_empty' | null {
  if (active === false) return 'station_out_of_service';
  if (isOpenAt(hours, now) === false) return 'station_closed';
  return chargedAvailable === 0 ? 'station_empty' : null;
}

export type RangeWarning = 'beyond' | 'barely';

export function rangeWarning(straightKm: number, rangeKm: number): RangeWarning | null {
  if (roadKm(straightKm) > rangeKm) return 'beyond';
  return roadKm(straightKm) > rangeKm * COMFORTABLE_SHARE_OF_RANGE ? 'barely' : null;
}
