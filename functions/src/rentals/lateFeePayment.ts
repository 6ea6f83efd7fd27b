import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { accountOf } from '../accounts/account';
import { removeFromPerson } from '../accounts/people';
import { failAttempt } from '../payments/attempts';
import type { PurposeHandler } from '../payments/PurposeHandler';
import type { UnitOfWork } from '../store/UnitOfWork';
import { clearReviewFlag, ownRental } from './lifecycle';

export async function clearDebt(unit: UnitOfWork, rental: Rental): Promise<void> {
  const [account] = await Promise.all([
    accountOf(unit, rental.userId),
    failAttempt(unit, rental.extraPaymentId, 'cancelled'),
    removeFromPerson(unit, rental),
  ]);
  clearReviewFlag(unit, rental, 'debt_of_deleted_account');
  unit.update('rentals', rental, { owedThb: 0 });
  unit.update('accounts', account, { owedThb: 0, owedRentalId: null });
}

export const lateFeePayment: PurposeHandler = {
  async amountDue(unit, account, rentalId) {
    const rental = await ownRental(unit, account, rentalId);
    if (rental.owedThb === 0) throw new Refusal('nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId, swapId: null, purpose: 'extra', amountThb: rental.owedThb },
      deadline: null,
      lastPaymentId: rental.extraPaymentId,
      attach: async (payment) => unit.update('rentals', rental, { extraPaymentId: payment.id }),
    };
  },

  async deliver(unit, payment) {
    const rental = await unit.getOrThrow('rentals', payment.rentalId);
    if (rental.owedThb === 0) return 'paid_twice';
    await clearDebt(unit, rental);
    unit.update('rentals', rental, { extraPaymentId: payment.id });
    return null;
  },
};
