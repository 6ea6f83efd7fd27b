import { Refusal } from '../../../domain/reasons';
import { accountOf } from '../accounts/account';
import { failAttempt } from '../payments/attempts';
import type { PurposeHandler } from '../payments/PurposeHandler';
import { ownRental } from './lifecycle';

export const lateFeePayment: PurposeHandler = {
  async amountDue(unit, account, rentalId) {
    const rental = await ownRental(unit, account, rentalId);
    if (rental.owedThb === 0) throw new Refusal('nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId, swapId: null, purpose: 'extra', amountThb: rental.owedThb },
      lastPaymentId: rental.extraPaymentId,
      attach: async (payment) => unit.update('rentals', rental, { extraPaymentId: payment.id }),
    };
  },

  async deliver(unit, payment) {
    const [rental, account] = await Promise.all([
      unit.getOrThrow('rentals', payment.rentalId),
      accountOf(unit, payment.userId),
    ]);
    if (rental.owedThb === 0) return 'paid_twice';
    await failAttempt(unit, rental.extraPaymentId, 'cancelled');
    const reviewFlags = rental.reviewFlags.filter((flag) => flag !== 'debt_of_deleted_account');
    unit.update('rentals', rental, { owedThb: 0, extraPaymentId: payment.id, reviewFlags });
    unit.update('accounts', account, { owedThb: 0, owedRentalId: null });
    return null;
  },
};
