import { toSatang, toThb } from '../../../domain/money';
import { wasTaken, type Payment } from '../../../domain/records/rider';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import type { Context } from '../context';
import type { GatewayStatus } from '../interfaces/PaymentGateway';
import { transact, type Work } from '../store/Work';
import { failAttempt, isExpired, NO_PROMPT } from './attempts';
import { PAYABLES } from './payables';
import { oweRefund } from './refunds';

const LONGEST_WATCH_MS = 30 * DAY_MS;

async function succeed(work: Work, payment: Payment, takenSatang: number): Promise<void> {
  const payable = PAYABLES[payment.purpose];
  const isRightAmount = takenSatang === toSatang(payment.amountThb);
  work.change('payments', payment, {
    status: 'succeeded',
    amountThb: toThb(takenSatang),
    failureReason: null,
    checkAt: null,
    ...NO_PROMPT,
  });
  const unusedReason = isRightAmount ? await payable.deliver(work, payment) : 'wrong_amount';
  if (!unusedReason) return;
  await payable.release?.(work, payment);
  work.change('payments', payment, { unusedReason });
  oweRefund(work, payment, payment.amountThb, unusedReason);
}

async function followPending(work: Work, payment: Payment, answer: GatewayStatus | null): Promise<void> {
  if (answer?.status === 'failed' || isExpired(payment, work.now)) {
    await failAttempt(work, payment.id, answer?.status === 'failed' ? answer.reason : 'expired');
    await PAYABLES[payment.purpose].release?.(work, payment);
  } else if (answer?.status === 'pending') {
    work.change('payments', payment, {
      qrPayload: answer.qrPayload ?? payment.qrPayload,
      pageUrl: answer.pageUrl?.startsWith('https://') ? answer.pageUrl : payment.pageUrl,
    });
  }
}

/** A failed payment is asked about ever less often, in case it succeeded after all and the webhook was lost. */
function nextCheckAt(payment: Payment, answer: GatewayStatus | null, now: number): number | null {
  const age = now - payment.createdAt;
  const isFinal = answer?.status === 'pending' ? age > LONGEST_WATCH_MS : answer && isExpired(payment, now);
  return isFinal ? null : now + Math.min(age + MINUTE_MS, DAY_MS);
}

/** The one place where a payment's outcome is recorded. Success overrides failure, never the reverse. */
export function settle(
  context: Context,
  paymentId: string,
  answer: GatewayStatus | null,
  source: 'asked' | 'webhook' = 'asked',
): Promise<Payment> {
  return transact(context, async (work) => {
    const payment = await work.need('payments', paymentId);
    if (wasTaken(payment)) return payment;
    if (answer && answer.status !== 'unknown') work.change('payments', payment, { providerRef: answer.providerRef });
    if (answer?.status === 'succeeded') await succeed(work, payment, answer.amountSatang);
    if (payment.status === 'pending') await followPending(work, payment, answer);
    // A webhook may be old news, so it never ends the watch.
    if (payment.status === 'failed' && source === 'asked')
      work.change('payments', payment, { checkAt: nextCheckAt(payment, answer, work.now) });
    return payment;
  });
}
