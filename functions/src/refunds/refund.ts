import { sameThb, sumThb } from '../../../domain/money';
import type { Payment, Refund, RefundReason } from '../../../domain/records/rider';
import type { UnitOfWork } from '../store/UnitOfWork';

/** A payment is refunded at most once, so the refund's id comes from it. */
const refundIdOf = (paymentId: string): string => `refund-${paymentId}`;

export function refundOf(unit: UnitOfWork, paymentId: string | null): Promise<Refund | null> {
  return unit.get('refunds', paymentId && refundIdOf(paymentId));
}

/** The sweep sends it. */
export function createRefund(unit: UnitOfWork, payment: Payment, amountThb: number, reason: RefundReason): Refund {
  return unit.put('refunds', {
    id: refundIdOf(payment.id),
    userId: payment.userId,
    paymentId: payment.id,
    rentalId: payment.rentalId,
    amountThb,
    payoutThb: 0,
    reason,
    status: 'pending',
    attempt: 1,
    hasAttemptFailed: false,
    providerRef: '',
    checks: 0,
    checkAt: unit.now,
    createdAt: unit.now,
  });
}

/** Books money that has reached the rider, by the gateway or by a payout. A negative amount has come back. */
export async function bookRefunded(unit: UnitOfWork, refund: Refund, amountThb: number): Promise<void> {
  const payment = await unit.getOrThrow('payments', refund.paymentId);
  const refundedThb = sumThb(payment.refundedThb, amountThb);
  const status = sameThb(refundedThb, payment.amountThb) ? 'refunded' : 'succeeded';
  unit.update('payments', payment, { refundedThb, status });
}

export async function completeRefund(unit: UnitOfWork, refund: Refund): Promise<void> {
  unit.update('refunds', refund, { status: 'succeeded', checkAt: null });
  // A deleted rider's payout account may have been kept only for this.
  const kept = await unit.get('payoutAccounts', refund.userId);
  if (kept?.checkAt) unit.update('payoutAccounts', kept, { checkAt: unit.now });
}
