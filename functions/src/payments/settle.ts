import { toSatang, toThb } from '../../../domain/money';
import { wasTaken, type Payment } from '../../../domain/records/rider';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { Context } from '../context';
import type { GatewayStatus } from '../interfaces/PaymentGateway';
import { createRefund } from '../refunds/refund';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { failAttempt, isExpired, NO_PROMPT } from './attempts';
import { HANDLERS_BY_PURPOSE } from './handlersByPurpose';

const MAX_WATCH_MS = 30 * DAY_MS;
// Without its own reference, a provider searches for our id, and its search can lag an hour.
const SEARCH_LAG_MS = 2 * HOUR_MS;

// Loopback counts as secure, as it does in a browser.
const SECURE_URL = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/)/;
const PNG_URL = /^(https:\/\/|data:image\/png;base64,)/;
const MAX_URL_LENGTH = 200_000;

type Source = 'asked' | 'webhook';

function acceptUrl(url: string | undefined, form: RegExp): string | null {
  if (!url) return null;
  if (form.test(url) && url.length <= MAX_URL_LENGTH) return url;
  console.error('The gateway gave a page or a QR image that the app may not open');
  return null;
}

async function succeed(unit: UnitOfWork, payment: Payment, takenSatang: number, paidAt: number): Promise<void> {
  const handler = HANDLERS_BY_PURPOSE[payment.purpose];
  const isRightAmount = takenSatang === toSatang(payment.amountThb);
  unit.update('payments', payment, {
    status: 'succeeded',
    amountThb: toThb(takenSatang),
    failureReason: null,
    checkAt: null,
    ...NO_PROMPT,
  });
  const unusedReason = isRightAmount ? await handler.deliver(unit, payment, paidAt) : 'wrong_amount';
  if (!unusedReason) return;
  await handler.release?.(unit, payment);
  unit.update('payments', payment, { unusedReason });
  createRefund(unit, payment, payment.amountThb, unusedReason);
}

async function followPending(unit: UnitOfWork, payment: Payment, answer: GatewayStatus | null): Promise<void> {
  if (answer?.status === 'failed' || isExpired(payment, unit.now)) {
    const reason = answer?.status === 'failed' ? answer.reason : 'expired';
    await failAttempt(unit, payment.id, reason);
    // A rider who backs out of a payment page keeps the hold for another method, as with `abandonPayment`.
    if (reason !== 'cancelled') await HANDLERS_BY_PURPOSE[payment.purpose].release?.(unit, payment);
  } else if (answer?.status === 'pending') {
    unit.update('payments', payment, {
      qrPayload: answer.qrPayload ?? payment.qrPayload,
      qrImageUrl: acceptUrl(answer.qrImageUrl, PNG_URL) ?? payment.qrImageUrl,
      pageUrl: acceptUrl(answer.pageUrl, SECURE_URL) ?? payment.pageUrl,
    });
  }
}

function isFinal(payment: Payment, answer: GatewayStatus, now: number): boolean {
  if (answer.status === 'failed') return isExpired(payment, now);
  return now - payment.createdAt > (answer.status === 'unknown' ? SEARCH_LAG_MS : MAX_WATCH_MS);
}

/** A failed payment is asked about ever less often, in case it succeeded after all and the webhook was lost. */
function nextCheckAt(payment: Payment, answer: GatewayStatus | null, now: number): number | null {
  if (answer && isFinal(payment, answer, now)) return null;
  return now + Math.min(now - payment.createdAt + MINUTE_MS, DAY_MS);
}

/** The one place where a payment's outcome is recorded. Success overrides failure, never the reverse. */
export function settle(
  context: Context,
  paymentId: string,
  answer: GatewayStatus | null,
  source: Source = 'asked',
): Promise<Payment> {
  return transact(context, async (unit) => {
    const payment = await unit.getOrThrow('payments', paymentId);
    if (wasTaken(payment)) return payment;
    if (answer && answer.status !== 'unknown') unit.update('payments', payment, { providerRef: answer.providerRef });
    if (source === 'asked') unit.update('payments', payment, { askedAt: unit.now });
    if (answer?.status === 'succeeded') {
      // With no time given, a webhook is fresh news, and a success that had to be asked for gets the benefit of the doubt.
      const paidAt = answer.paidAt ?? (source === 'webhook' ? unit.now : payment.createdAt);
      await succeed(unit, payment, answer.amountSatang, paidAt);
    }
    if (payment.status === 'pending') await followPending(unit, payment, answer);
    // A webhook may be old news, so it never ends the watch.
    if (payment.status === 'failed' && source === 'asked')
      unit.update('payments', payment, { checkAt: nextCheckAt(payment, answer, unit.now) });
    return payment;
  });
}
