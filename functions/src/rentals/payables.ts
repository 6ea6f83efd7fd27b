import { Refusal } from '../../../domain/reasons';
import { totalThb } from '../../../domain/rentals/terms';
import { requireLicence } from '../accounts/requireLicence';
import { accountOf } from '../accounts/riderAction';
import { failAttempt } from '../payments/attempts';
import type { Payable } from '../payments/Payable';
import { releaseBike, secureBike } from './fleet';
import { catchUp, ownRental, secureBikeOrCancel } from './lifecycle';

export const rentalPayable: Payable = {
  async owed(work, account, rentalId) {
    const rental = await ownRental(work, account, rentalId);
    if (rental.state !== 'pending_payment')
      throw new Refusal(rental.state === 'cancelled' ? 'rental_ended' : 'nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId, swapId: null, purpose: 'rental', amountThb: totalThb(rental) },
      lastPaymentId: rental.paymentId,
      async attach(payment) {
        await requireLicence(work, account.id, rental.startAt);
        if (!(await secureBike(work, rental))) throw new Refusal('no_bike');
        work.change('rentals', rental, { paymentId: payment.id });
      },
    };
  },

  async deliver(work, payment) {
    const rental = await catchUp(work, await work.need('rentals', payment.rentalId));
    if (rental.state !== 'pending_payment') return rental.state === 'cancelled' ? 'too_late' : 'paid_twice';
    // An earlier attempt that succeeds late takes the place of the one in flight.
    await failAttempt(work, rental.paymentId, 'cancelled');
    work.change('rentals', rental, { paymentId: payment.id });
    if (!(await secureBikeOrCancel(work, rental))) return 'unavailable';
    work.change('rentals', rental, { state: 'paid' });
    return null;
  },

  async release(work, payment) {
    const rental = await work.need('rentals', payment.rentalId);
    if (rental.state === 'pending_payment' && rental.paymentId === payment.id) await releaseBike(work, rental);
  },
};

export const extraFeePayable: Payable = {
  async owed(work, account, rentalId) {
    const rental = await ownRental(work, account, rentalId);
    if (rental.owedThb === 0) throw new Refusal('nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId, swapId: null, purpose: 'extra', amountThb: rental.owedThb },
      lastPaymentId: rental.extraPaymentId,
      attach: async (payment) => work.change('rentals', rental, { extraPaymentId: payment.id }),
    };
  },

  async deliver(work, payment) {
    const [rental, account] = await Promise.all([
      work.need('rentals', payment.rentalId),
      accountOf(work, payment.userId),
    ]);
    if (rental.owedThb === 0) return 'paid_twice';
    await failAttempt(work, rental.extraPaymentId, 'cancelled');
    const reviewFlags = rental.reviewFlags.filter((flag) => flag !== 'debt_of_deleted_account');
    work.change('rentals', rental, { owedThb: 0, extraPaymentId: payment.id, reviewFlags });
    work.change('accounts', account, { owedThb: 0, owedRentalId: null });
    return null;
  },
};
