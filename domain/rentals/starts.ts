import { isOpenAt, openingAt } from '../hours';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

// `hours` is the pickup point's. Hours that cannot be read rule out no start.

/** Pickup opens an hour before the start and cancelling ends at it, so this allows both at once. */
const DEFAULT_LEAD_MS = 30 * MINUTE_MS;
const MAX_LEAD_MS = 7 * DAY_MS;
// A chosen time may pass while the rider reads the terms.
const JUST_PASSED_MS = 10 * MINUTE_MS;

/** The start when none is chosen: in 30 minutes, or at the next opening after that. Null when none is within a week. */
export function earliestStart(hours: string, now: number): number | null {
  const soon = now + DEFAULT_LEAD_MS;
  const opening = openingAt(hours, soon);
  if (opening.state !== 'closed') return soon;
  return opening.opensAt !== null && opening.opensAt <= now + MAX_LEAD_MS ? opening.opensAt : null;
}

/** The full hours after the earliest start at which the point is open. */
export function laterStarts(hours: string, now: number): number[] {
  const earliest = earliestStart(hours, now);
  if (earliest === null) return [];
  const starts: number[] = [];
  for (let hour = earliest - (earliest % HOUR_MS) + HOUR_MS; hour <= now + MAX_LEAD_MS; hour += HOUR_MS) {
    if (isOpenAt(hours, hour) !== false) starts.push(hour);
  }
  return starts;
}

/** When a rental booked now would start, or why it cannot. A `chosen` of null asks for the earliest. */
export function resolveStart(
  chosen: number | null,
  hours: string,
  now: number,
): { startAt: number } | { reason: 'bad_start' | 'point_closed' } {
  if (chosen !== null && (chosen < now - JUST_PASSED_MS || chosen > now + MAX_LEAD_MS)) return { reason: 'bad_start' };
  const startAt = chosen === null ? earliestStart(hours, now) : Math.max(chosen, now);
  return startAt === null || isOpenAt(hours, startAt) === false ? { reason: 'point_closed' } : { startAt };
}
