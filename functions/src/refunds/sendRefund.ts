import { remainderThb, toSatang, toThb } from '../../../domain/money';
import type { Refund } from '../../../domain/records/rider';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { Context } from '../context';
import type { RefundResult } from '../interfaces/PaymentGateway';
import { askGateway, payerOf } from '../payments/askGateway';
import { readNow } from '../store/readNow';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { openPayout } from './payouts';
import { bookRefunded, completeRefund } from './refund';

// Well under the day for which a gateway remembers a key.
const MAX_PAUSE_MS = 6 * HOUR_MS;
/** After this many failures, over some 14 hours, the gateway is taken to refuse for good. */
const MAX_ATTEMPTS = 10;

function idempotencyKey({ id, attempt }: Refund): string {
  return attempt === 1 ? id : `${id}-${attempt}`;
}

/** Sets the next check before making this one, which also keeps another sweep off it. Null when it is not due. */
async function claim(unit: UnitOfWork, refundId: string): Promise<Refund | null> {
  const refund = await unit.getOrThrow('refunds', refundId);
  if (refund.status !== 'pending' || (refund.checkAt ?? 0) > unit.now) return null;
  const pauseMs = Math.min(MINUTE_MS * 2 ** refund.checks, MAX_PAUSE_MS);
  unit.update('refunds', refund, { checks: refund.checks + 1, checkAt: unit.now + pauseMs });
  return refund;
}

/** Null when the refund has moved on while the gateway was being asked about this attempt. */
async function ifStillCurrent(unit: UnitOfWork, asked: Refund): Promise<Refund | null> {
  const refund = await unit.getOrThrow('refunds', asked.id);
  return refund.status === 'pending' && refund.attempt === asked.attempt ? refund : null;
}

/** Null when there is none to send. */
async function nextAttempt(unit: UnitOfWork, failed: Refund): Promise<Refund | null> {
  const refund = await ifStillCurrent(unit, failed);
  if (!refund) return null;
  if (refund.attempt >= MAX_ATTEMPTS) {
    await openPayout(unit, refund, refund.amountThb);
    return null;
  }
  unit.update('refunds', refund, { attempt: refund.attempt + 1, hasAttemptFailed: false, providerRef: '' });
  return refund;
}

async function recordSent(unit: UnitOfWork, refund: Refund, sentThb: number): Promise<void> {
  if (sentThb > refund.amountThb) console.error(`The gateway sent more than refunds/${refund.id} asked for`);
  await bookRefunded(unit, refund, sentThb);
  const restThb = remainderThb(refund.amountThb, sentThb);
  await (restThb > 0 ? openPayout(unit, refund, restThb) : completeRefund(unit, refund));
}

async function recordAnswer(unit: UnitOfWork, asked: Refund, answer: RefundResult): Promise<void> {
  const refund = await ifStillCurrent(unit, asked);
  if (!refund) return;
  if (answer.status === 'cannot_refund') return openPayout(unit, refund, refund.amountThb);
  unit.update('refunds', refund, { providerRef: answer.providerRef, hasAttemptFailed: answer.status === 'failed' });
  if (answer.status === 'succeeded') await recordSent(unit, refund, toThb(answer.amountSatang));
}

async function sendAttempt(context: Context, refund: Refund): Promise<void> {
  const [payment, payer] = await Promise.all([
    readNow(context, 'payments', refund.paymentId),
    payerOf(context, refund.userId),
  ]);
  if (!payment) throw new Error(`payments/${refund.paymentId} is missing.`);
  const answer = await askGateway(context, (gateway) =>
    gateway.refund(toSatang(refund.amountThb), {
      refundId: idempotencyKey(refund),
      attempt: refund.attempt,
      paymentId: payment.id,
      paymentRef: payment.providerRef,
      method: payment.method,
      payer,
    }),
  );
  if (answer?.status === 'failed')
    console.error(`The gateway failed attempt ${refund.attempt} at refunds/${refund.id}`);
  if (answer) await transact(context, (unit) => recordAnswer(unit, refund, answer));
}

/** Takes a refund that is due one step further. */
export async function sendRefund(context: Context, { id }: Refund): Promise<void> {
  const refund = await transact(context, (unit) => claim(unit, id));
  if (!refund) return;
  // Always ask first: a gateway may forget a key after a day, and would then pay twice.
  const known = await askGateway(context, (gateway) =>
    gateway.status(idempotencyKey(refund), refund.providerRef || null),
  );
  if (!known) return;
  if (known.status === 'pending' || known.status === 'succeeded') {
    return transact(context, (unit) => recordAnswer(unit, refund, known));
  }
  const hasFailed = known.status === 'failed' || refund.hasAttemptFailed;
  const toSend = hasFailed ? await transact(context, (unit) => nextAttempt(unit, refund)) : refund;
  if (toSend) await sendAttempt(context, toSend);
}
