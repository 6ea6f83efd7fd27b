import { Refusal } from '../../../domain/reasons';
import { ownRecord } from '../accounts/riderAction';
import { failAttempt } from '../payments/attempts';
import type { Payable } from '../payments/Payable';
import { completeSwap } from './completeSwap';
import { cancelSwap, catchUpSwap, holdBattery, releaseBattery } from './holds';

export const swapFeePayable: Payable = {
  async owed(work, account, swapId) {
    const swap = await catchUpSwap(work, await ownRecord(work, account, 'swaps', swapId));
    if (swap.state !== 'pending_payment')
      throw new Refusal(swap.state === 'cancelled' ? 'swap_expired' : 'nothing_to_pay');
    return {
      bill: { userId: account.id, rentalId: swap.rentalId, swapId, purpose: 'swap_fee', amountThb: swap.feeThb },
      lastPaymentId: swap.paymentId,
      async attach(payment) {
        const obstacle = await holdBattery(work, swap);
        if (obstacle) throw new Refusal(obstacle);
        work.change('swaps', swap, { paymentId: payment.id });
      },
    };
  },

  async deliver(work, payment) {
    const swap = await catchUpSwap(work, await work.need('swaps', payment.swapId));
    if (swap.state !== 'pending_payment') return swap.state === 'cancelled' ? 'too_late' : 'paid_twice';
    await failAttempt(work, swap.paymentId, 'cancelled');
    work.change('swaps', swap, { paymentId: payment.id });
    const obstacle = await holdBattery(work, swap);
    await (obstacle ? cancelSwap(work, swap.id, 'cancelled') : completeSwap(work, swap));
    return obstacle && 'unavailable';
  },

  async release(work, payment) {
    const swap = await work.need('swaps', payment.swapId);
    if (swap.paymentId === payment.id) await releaseBattery(work, swap);
  },
};
