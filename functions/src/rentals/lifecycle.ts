import type { Account, CancelReason, RefundReason, Rental } from '../../../domain/records/rider';
import { cancellationRefundThb, isPriceKept } from '../../../domain/rentals/charges';
import { stateAt } from '../../../domain/rentals/timing';
import { accountOf, ownRecord } from '../accounts/account';
import { failAttempt } from '../payments/attempts';
import { createRefund } from '../payments/refunds';
import type { UnitOfWork } from '../store/UnitOfWork';
import { releaseBike, secureBike } from './fleet';

export async function refundRental(
  unit: UnitOfWork,
  rental: Rental,
  amountThb: number,
  reason: RefundReason,
): Promise<void> {
  if (amountThb > 0) createRefund(unit, await unit.getOrThrow('payments', rental.paymentId), amountThb, reason);
}

export async function cancelBooking(unit: UnitOfWork, rental: Rental, cancelReason: CancelReason): Promise<void> {
  const refundThb = cancellationRefundThb(rental, cancelReason, unit.now);
  const refundReason = isPriceKept(rental, cancelReason, unit.now) ? 'deposit' : 'cancelled';
  const [account] = await Promise.all([
    accountOf(unit, rental.userId),
    refundRental(unit, rental, refundThb, refundReason),
    failAttempt(unit, rental.paymentId, cancelReason === 'unpaid' ? 'expired' : 'cancelled'),
    releaseBike(unit, rental),
  ]);
  unit.update('rentals', rental, { state: 'cancelled', cancelReason });
  if (account.openRentalId === rental.id) unit.update('accounts', account, { openRentalId: null });
}

/** A paid rental always has a bike. */
export async function secureBikeOrCancel(unit: UnitOfWork, rental: Rental): Promise<boolean> {
  const hasBike = await secureBike(unit, rental);
  if (!hasBike) await cancelBooking(unit, rental, 'no_bike');
  return hasBike;
}

/** Applies the deadlines that have passed. Callables do this too, without waiting for the sweep. */
export async function applyDeadlines(unit: UnitOfWork, rental: Rental): Promise<Rental> {
  const state = stateAt(rental, unit.now);
  if (state === rental.state) return rental;
  if (state === 'cancelled') await cancelBooking(unit, rental, rental.state === 'paid' ? 'no_show' : 'unpaid');
  else unit.update('rentals', rental, { state });
  return rental;
}

export async function ownRental(unit: UnitOfWork, account: Account, rentalId: string): Promise<Rental> {
  return applyDeadlines(unit, await ownRecord(unit, account, 'rentals', rentalId));
}

export async function openRentalOf(unit: UnitOfWork, account: Account): Promise<Rental | null> {
  const rental = await unit.get('rentals', account.openRentalId);
  return rental && (await applyDeadlines(unit, rental)).state !== 'cancelled' ? rental : null;
}
