import { toSatang, toThb } from '../../../domain/money';
import { wasTaken, type Payment } from '../../../domain/records/rider';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import type { Context } from '../context';
import type { GatewayStatus } from '../interfaces/PaymentGateway';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { failAttempt, isExpired, NO_PROMPT } from './attempts';
import { HANDLERS_BY_PURPOSE } from './handlersByPurpose';
import { createRefund } from './refunds';

const MAX_WATCH_MS = 30 * DAY_MS;

async function succeed(unit: UnitOfWork, payment: Payment, takenSatang: number): Promise<void> {
  const handler = HANDLERS_BY_PURPOSE[payment.purpose];
  const isRightAmount = takenSatang === toSatang(payment.amountThb);
  unit.update('payments', payment, {
    status: 'succeeded',
    amountThb: toThb(takenSatang),
    failureReason: null,
    checkAt: null,
    ...NO_PROMPT,
  });
  const unusedReason = isRightAmount ? await handler.deliver(unit, payment) : 'wrong_amount';
  if (!unusedReason) return;
  await handler.release?.(unit, payment);
  unit.update('payments', payment, { unusedReason });
  createRefund(unit, payment, payment.amountThb, unusedReason);
}

async function followPending(unit: UnitOfWork, payment: Payment, answer: GatewayStatus | null): Promise<void> {
  if (answer?.status === 'failed' || isExpired(payment, unit.now)) {
    await failAttempt(unit, payment.id, answer?.status === 'failed' ? answer.reason : 'expired');
    await HANDLERS_BY_PURPOSE[payment.purpose].release?.(unit, payment);
  } else if (answer?.status === 'pending') {
    unit.update('payments', payment, {
      qrPayload: answer.qrPayload ?? payment.qrPayload,
      pageUrl: answer.pageUrl?.startsWith('https://') ? answer.pageUrl : payment.pageUrl,
    });
  }
}

/** A failed payment is asked about ever less often, in case it succeeded after all and the webhook was lost. */
function nextCheckAt(payment: Payment, answer: GatewayStatus | null, now: number): number | null {
  const age = now - payment.createdAt;
  const isFinal = answer?.status === 'pending' ? age > MAX_WATCH_MS : answer && isExpired(payment, now);
  return isFinal ? null : now + Math.min(age + MINUTE_MS, DAY_MS);
}

/** The one place where a payment's outcome is recorded. Success overrides failure, never the reverse. */
export function settle(
  context: Context,
  paymentId: string,
  answer: GatewayStatus | null,
  source: 'asked' | 'webhook' = 'asked',
): Promise<Payment> {
  return transact(context, async (unit) => {
    const payment = await unit.getOrThrow('payments', paymentId);
    if (wasTaken(payment)) return payment;
    if (answer && answer.status !== 'unknown') unit.update('payments', payment, { providerRef: answer.providerRef });
    if (answer?.status === 'succeeded') await succeed(unit, payment, answer.amountSatang);
    if (payment.status === 'pending') await followPending(unit, payment, answer);
    // A webhook may be old news, so it never ends the watch.
    if (payment.status === 'failed' && source === 'asked')
      unit.update('payments', payment, { checkAt: nextCheckAt(payment, answer, unit.now) });
    return payment;
  });
}
