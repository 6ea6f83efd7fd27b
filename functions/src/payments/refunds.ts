import { sameThb, sumThb, toSatang } from '../../../domain/money';
import type { Payment, Refund, RefundReason } from '../../../domain/records/rider';
import type { Context } from '../context';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { askGateway } from './askGateway';

/** A payment is refunded at most once, so the refund's id comes from it. The sweep sends it. */
export function createRefund(
  unit: UnitOfWork,
  { id, userId, rentalId }: Payment,
  amountThb: number,
  reason: RefundReason,
): void {
  unit.put('refunds', {
    id: `refund-${id}`,
    userId,
    paymentId: id,
    rentalId,
    amountThb,
    reason,
    status: 'pending',
    createdAt: unit.now,
  });
}

async function confirmRefund(unit: UnitOfWork, refundId: string): Promise<void> {
  const refund = await unit.getOrThrow('refunds', refundId);
  if (refund.status === 'succeeded') return;
  const payment = await unit.getOrThrow('payments', refund.paymentId);
  const refundedThb = sumThb(payment.refundedThb, refund.amountThb);
  unit.update('refunds', refund, { status: 'succeeded' });
  unit.update('payments', payment, {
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
  if (answer?.status === 'succeeded') await transact(context, (unit) => confirmRefund(unit, refundId));
  if (answer?.status === 'failed') console.error(`The gateway refused refunds/${refundId}`);
}
