import type { Account, CancelReason, RefundReason, Rental } from '../../../domain/records/rider';
import { cancellationRefundThb, isPriceKept } from '../../../domain/rentals/charges';
import { stateAt } from '../../../domain/rentals/timing';
import { accountOf, ownRecord } from '../accounts/account';
import { removeFromPerson } from '../accounts/people';
import { failAttempt, requireAskedSince } from '../payments/attempts';
import { createRefund } from '../refunds/refund';
import type { UnitOfWork } from '../store/UnitOfWork';
import { releaseBike, secureBike, usableBike } from './fleet';
import { countIfLongHold } from './longHolds';

type ReviewFlag = 'odometer' | 'debt_of_deleted_account' | 'unconfirmed_return' | 'bike_missing';

export function flagForReview(unit: UnitOfWork, rental: Rental, flag: ReviewFlag): void {
  unit.update('rentals', rental, { reviewFlags: [...new Set([...rental.reviewFlags, flag])] });
}

export function clearReviewFlag(unit: UnitOfWork, rental: Rental, flag: ReviewFlag): void {
  unit.update('rentals', rental, { reviewFlags: rental.reviewFlags.filter((other) => other !== flag) });
}

export async function refundRental(
  unit: UnitOfWork,
  rental: Rental,
  amountThb: number,
  reason: RefundReason,
): Promise<void> {
  if (amountThb > 0) createRefund(unit, await unit.getOrThrow('payments', rental.paymentId), amountThb, reason);
}

/** Ends a rental that was not picked up. If its bike is gone, that is the reason, and the rider pays nothing. */
export async function cancelBooking(unit: UnitOfWork, rental: Rental, cause: CancelReason): Promise<void> {
  const isPaid = rental.state === 'paid';
  const cancelReason = isPaid && !(await usableBike(unit, rental)) ? 'no_bike' : cause;
  const refundThb = cancellationRefundThb(rental, cancelReason, unit.now);
  const refundReason = isPriceKept(rental, cancelReason, unit.now) ? 'deposit' : 'cancelled';
  if (isPaid && cancelReason !== 'no_bike') await countIfLongHold(unit, rental);
  const [account] = await Promise.all([
    accountOf(unit, rental.userId),
    refundRental(unit, rental, refundThb, refundReason),
    failAttempt(unit, rental.paymentId, cancelReason === 'unpaid' ? 'expired' : 'cancelled'),
    releaseBike(unit, rental),
    removeFromPerson(unit, rental),
  ]);
  unit.update('rentals', rental, { state: 'cancelled', cancelReason, cancelledAt: unit.now });
  if (account.openRentalId === rental.id) unit.update('accounts', account, { openRentalId: null });
}

export async function secureBikeOrCancel(unit: UnitOfWork, rental: Rental): Promise<boolean> {
  const hasBike = await secureBike(unit, rental);
  if (!hasBike) await cancelBooking(unit, rental, 'no_bike');
  return hasBike;
}

/** A paid rental always has a bike: its own, or another, or else it is cancelled and refunded whole. */
export async function replaceLostBike(unit: UnitOfWork, rental: Rental): Promise<void> {
  // Once it is due, another bike would only turn a whole refund into a no-show.
  if (stateAt(rental, unit.now) !== 'paid') return;
  const { plate } = rental;
  const hasBike = await secureBikeOrCancel(unit, rental);
  if (hasBike && rental.plate !== plate) unit.update('rentals', rental, { previousPlate: plate });
}

/** Callables do this too, without waiting for the sweep. It needs `transactWithDeadlines`. */
export async function applyDeadlines(unit: UnitOfWork, rental: Rental): Promise<Rental> {
  const state = stateAt(rental, unit.now);
  if (state === rental.state) return rental;
  if (state === 'overdue') {
    unit.update('rentals', rental, { state });
  } else if (rental.state === 'paid') {
    await cancelBooking(unit, rental, 'no_show');
  } else {
    await requireAskedSince(unit, rental.paymentId, rental.paymentDeadline);
    await cancelBooking(unit, rental, 'unpaid');
  }
  return rental;
}

export async function ownRental(unit: UnitOfWork, account: Account, rentalId: string): Promise<Rental> {
  return applyDeadlines(unit, await ownRecord(unit, account, 'rentals', rentalId));
}

export async function openRentalOf(unit: UnitOfWork, account: Account): Promise<Rental | null> {
  const rental = await unit.get('rentals', account.openRentalId);
  return rental && (await applyDeadlines(unit, rental)).state !== 'cancelled' ? rental : null;
}
