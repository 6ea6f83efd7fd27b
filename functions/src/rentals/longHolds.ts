import type { Rental } from '../../../domain/records/rider';
import { earliestStart } from '../../../domain/rentals/starts';
import { HOUR_MS } from '../../../domain/time';
import { checkLimits, countUse, type LimitKey } from '../store/limits';
import type { UnitOfWork } from '../store/UnitOfWork';

// Booking ahead and cancelling in time is free, and keeps a bike from everyone else. So it is rationed.

const LONG_HOLD_MS = 2 * HOUR_MS;

/** By person, so that a new account is no way round it, and by account, so that a new ID number is none either. */
function limitsOf(userId: string, personId: string | null): LimitKey[] {
  return (personId ? [userId, personId] : [userId]).map((subject) => ['cancelledLongHolds', subject]);
}

/** Call it when a paid booking is cancelled by the rider's own doing. */
export async function countIfLongHold(unit: UnitOfWork, { userId, personId, createdAt }: Rental): Promise<void> {
  if (unit.now - createdAt > LONG_HOLD_MS) await countUse(unit, ...limitsOf(userId, personId));
}

export async function requireStartAllowed(unit: UnitOfWork, draft: Rental, personId: string): Promise<void> {
  const isAhead = draft.startAt > (earliestStart(draft.pickupPoint.hours, unit.now) ?? Infinity);
  if (isAhead) await checkLimits(unit, ...limitsOf(draft.userId, personId));
}
