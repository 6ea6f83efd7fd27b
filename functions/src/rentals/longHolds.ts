import type { Rental } from '../../../domain/records/rider';
import { earliestStart } from '../../../domain/rentals/starts';
import { HOUR_MS } from '../../../domain/time';
import { checkLimits, countUse, personalLimits } from '../store/limits';
import type { UnitOfWork } from '../store/UnitOfWork';

// Booking ahead and cancelling in time is free, and keeps a bike from everyone else. So it is rationed.

const LONG_HOLD_MS = 2 * HOUR_MS;

/** Call it when a paid booking is cancelled by the rider's own doing, with the rental as it was before. */
export async function countIfLongHold(unit: UnitOfWork, { userId, personId, createdAt }: Rental): Promise<void> {
  if (unit.now - createdAt > LONG_HOLD_MS)
    await countUse(unit, ...personalLimits('cancelledLongHolds', userId, personId));
}

export async function requireStartAllowed(unit: UnitOfWork, draft: Rental, personId: string): Promise<void> {
  const isAhead = draft.startAt > (earliestStart(draft.pickupPoint.hours, unit.now) ?? Infinity);
  if (isAhead) await checkLimits(unit, ...personalLimits('cancelledLongHolds', draft.userId, personId));
}
