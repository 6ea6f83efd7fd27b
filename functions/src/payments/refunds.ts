import { sameThb, sumThb, toSatang } from '../../../domain/money';
import type { Payment, Refund, RefundReason } from '../../../domain/records/rider';
import type { Context } from '../context';
import { transact, type Work } from '../store/Work';
import { askGateway } from './askGateway';

/** A payment is refunded at most once, so the refund's id comes from it. The sweep sends it. */
export function oweRefund(
  work: Work,
  { id, userId, rentalId }: Payment,
  amountThb: number,
  reason: RefundReason,
): void {
  work.put('refunds', {
    id: `refund-${id}`,
    userId,
    paymentId: id,
    rentalId,
    amountThb,
    reason,
    status: 'pending',
    createdAt: work.now,
  });
}

async function confirmRefund(work: Work, refundId: string): Promise<void> {
  const refund = await work.need('refunds', refundId);
  if (refund.status === 'succeeded') return;
  const payment = await work.need('payments', refund.paymentId);
  const refundedThb = sumThb(payment.refundedThb, refund.amountThb);
  work.change('refunds', refund, { status: 'succeeded' });
  work.change('payments', payment, {
    refundedThb,
    status: sameThb(refundedThb, payment.amountThb) ? 'refunded' : 'succeeded',
  });
}

export async function sendRefund(context: Context, { id: refundId, paymentId, amountThb }: Refund): Promise<void> {
  // A gateway may forget a key after a day, and would then pay twice.
  let answer = await askGateway(context, (gateway) => gateway.status(refundId));
  if (answer?.status === 'unknown' || answer?.status === 'failed') {
    answer = await askGateway(context, (gateway) => gateway.refund(toSatang(amountThb), { refundId, paymentId }));
  }
  if (answer?.status === 'succeeded') await transact(context, (work) => confirmRefund(work, refundId));
  if (answer?.status === 'failed') console.error(`The gateway refused refunds/${refundId}`);
}
