import { Refusal } from '../../../domain/reasons';
import { totalThb } from '../../../domain/rentals/terms';
import { requireLicence } from '../accounts/requireLicence';
import { failAttempt, isPaidInTime } from '../payments/attempts';
import type { PurposeHandler } from '../payments/PurposeHandler';
import { releaseBike, secureBike } from './fleet';
import { ownRental, secureBikeOrCancel } from './lifecycle';

export const bookingPayment: PurposeHandler = {
  async amountDue(unit, account, rentalId) {
    const rental = await ownRental(unit, account, rentalId);
    if (rental.state !== 'pending_payment')
      throw new Refusal(rental.state === 'cancelled' ? 'rental_ended' : 'nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId, swapId: null, purpose: 'rental', amountThb: totalThb(rental) },
      deadline: rental.paymentDeadline,
      lastPaymentId: rental.paymentId,
      async attach(payment) {
        await requireLicence(unit, account.id, rental.startAt);
        if (!(await secureBike(unit, rental))) throw new Refusal('no_bike');
        unit.update('rentals', rental, { paymentId: payment.id });
      },
    };
  },

  async deliver(unit, payment, paidAt) {
    const rental = await unit.getOrThrow('rentals', payment.rentalId);
    if (rental.state !== 'pending_payment') return rental.state === 'cancelled' ? 'too_late' : 'paid_twice';
    if (!isPaidInTime(paidAt, rental.paymentDeadline, unit.now)) return 'too_late';
    // An earlier attempt that succeeds late takes the place of the one in flight.
    await failAttempt(unit, rental.paymentId, 'cancelled');
    unit.update('rentals', rental, { paymentId: payment.id });
    if (!(await secureBikeOrCancel(unit, rental))) return 'unavailable';
    unit.update('rentals', rental, { state: 'paid' });
    return null;
  },

  async release(unit, payment) {
    const rental = await unit.getOrThrow('rentals', payment.rentalId);
    if (rental.state === 'pending_payment' && rental.paymentId === payment.id) await releaseBike(unit, rental);
  },
};
