import { distanceKm, type Point } from '../geo';
import { isOpenAt } from '../hours';
import type { PickupPoint } from '../records/back-office';
import { DAY_MS } from '../time';

const CONFIRMED_WITHIN_KM = 0.5;

/** How long an unconfirmed return holds its bike and its deposit. */
export const RETURN_HOLD_MS = DAY_MS;

type UnconfirmedCause = 'point_closed' | 'no_position' | 'too_far';

/** Why a return made now from this position would be unconfirmed. Null when it would be confirmed. */
export function unconfirmedCause(
  point: PickupPoint,
  position: Point | null | undefined,
  now: number,
): UnconfirmedCause | null {
  if (isOpenAt(point.hours, now) === false) return 'point_closed';
  if (!position) return 'no_position';
  return distanceKm(position, point) <= CONFIRMED_WITHIN_KM ? null : 'too_far';
}
