import type { Account, CancelReason, RefundReason, Rental } from '../../../domain/records/rider';
import { cancellationRefundThb } from '../../../domain/rentals/charges';
import { stateAt } from '../../../domain/rentals/timing';
import { accountOf, ownRecord } from '../accounts/riderAction';
import { failAttempt } from '../payments/attempts';
import { oweRefund } from '../payments/refunds';
import type { Work } from '../store/Work';
import { releaseBike, secureBike } from './fleet';

export async function refundRental(work: Work, rental: Rental, amountThb: number, reason: RefundReason): Promise<void> {
  if (amountThb > 0) oweRefund(work, await work.need('payments', rental.paymentId), amountThb, reason);
}

export async function cancel(work: Work, rental: Rental, cancelReason: CancelReason): Promise<void> {
  const refundThb = cancellationRefundThb(rental, cancelReason, work.now);
  const [account] = await Promise.all([
    accountOf(work, rental.userId),
    refundRental(work, rental, refundThb, refundThb === rental.depositThb ? 'deposit' : 'cancelled'),
    failAttempt(work, rental.paymentId, cancelReason === 'unpaid' ? 'expired' : 'cancelled'),
    releaseBike(work, rental),
  ]);
  work.change('rentals', rental, { state: 'cancelled', cancelReason });
  if (account.openRentalId === rental.id) work.change('accounts', account, { openRentalId: null });
}

/** A paid rental always has a bike. */
export async function secureBikeOrCancel(work: Work, rental: Rental): Promise<boolean> {
  const hasBike = await secureBike(work, rental);
  if (!hasBike) await cancel(work, rental, 'no_bike');
  return hasBike;
}

/** Applies the deadlines that have passed. Callables do this too, without waiting for the sweep. */
export async function catchUp(work: Work, rental: Rental): Promise<Rental> {
  const state = stateAt(rental, work.now);
  if (state === rental.state) return rental;
  if (state === 'cancelled') await cancel(work, rental, rental.state === 'paid' ? 'no_show' : 'unpaid');
  else work.change('rentals', rental, { state });
  return rental;
}

export async function ownRental(work: Work, account: Account, rentalId: string): Promise<Rental> {
  return catchUp(work, await ownRecord(work, account, 'rentals', rentalId));
}

export async function openRentalOf(work: Work, account: Account): Promise<Rental | null> {
  const rental = await work.get('rentals', account.openRentalId);
  return rental && (await catchUp(work, rental)).state !== 'cancelled' ? rental : null;
}
