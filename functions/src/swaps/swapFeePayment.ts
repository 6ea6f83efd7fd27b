import { Refusal } from '../../../domain/reasons';
import { ownRecord } from '../accounts/account';
import { failAttempt, isPaidInTime } from '../payments/attempts';
import type { PurposeHandler } from '../payments/PurposeHandler';
import { completeSwap } from './completeSwap';
import { cancelUnpaidSwap, applySwapDeadline, holdBattery, releaseBattery } from './holds';

export const swapFeePayment: PurposeHandler = {
  async amountDue(unit, account, swapId) {
    const swap = await applySwapDeadline(unit, await ownRecord(unit, account, 'swaps', swapId));
    if (swap.state !== 'pending_payment')
      throw new Refusal(swap.state === 'cancelled' ? 'swap_expired' : 'nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId: swap.rentalId, swapId, purpose: 'swap_fee', amountThb: swap.feeThb },
      deadline: swap.deadline,
      lastPaymentId: swap.paymentId,
      async attach(payment) {
        const obstacle = await holdBattery(unit, swap);
        if (obstacle) throw new Refusal(obstacle);
        unit.update('swaps', swap, { paymentId: payment.id });
      },
    };
  },

  async deliver(unit, payment, paidAt) {
    const swap = await unit.getOrThrow('swaps', payment.swapId);
    if (swap.state !== 'pending_payment') return swap.state === 'cancelled' ? 'too_late' : 'paid_twice';
    if (!isPaidInTime(paidAt, swap.deadline, unit.now)) return 'too_late';
    await failAttempt(unit, swap.paymentId, 'cancelled');
    unit.update('swaps', swap, { paymentId: payment.id });
    const obstacle = await holdBattery(unit, swap);
    await (obstacle ? cancelUnpaidSwap(unit, swap.id, 'cancelled') : completeSwap(unit, swap));
    return obstacle && 'unavailable';
  },

  async release(unit, payment) {
    const swap = await unit.getOrThrow('swaps', payment.swapId);
    if (swap.paymentId === payment.id) await releaseBattery(unit, swap);
  },
};
