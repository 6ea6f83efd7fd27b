import type { FailureReason, Payment } from '../../../domain/records/rider';
import { PAYMENT_WINDOW_MS, paymentExpiry } from '../../../domain/rentals/timing';
import { MINUTE_MS } from '../../../domain/time';
import type { UnitOfWork } from '../store/UnitOfWork';
import type { AmountDue } from './PurposeHandler';

// Leaves the callable time to reach the gateway before the sweep does.
const FIRST_CHECK_MS = 30_000;
// By then the rider, who saw the deadline pass, has stopped waiting and would rather have the money back.
const MAX_NEWS_DELAY_MS = 10 * MINUTE_MS;

export const NO_PROMPT = { qrPayload: null, qrImageUrl: null, pageUrl: null };

export async function openAttempt(unit: UnitOfWork, due: AmountDue, method: Payment['method']): Promise<Payment> {
  const last = await unit.get('payments', due.lastPaymentId);
  return unit.put('payments', {
    ...due.bill,
    ...NO_PROMPT,
    id: unit.newId('payments'),
    attempt: (last?.attempt ?? 0) + 1,
    method,
    status: 'pending',
    refundedThb: 0,
    providerRef: '',
    failureReason: null,
    unusedReason: null,
    createdAt: unit.now,
    expiresAt: due.deadline ?? unit.now + PAYMENT_WINDOW_MS,
    askedAt: null,
    checkAt: unit.now + FIRST_CHECK_MS,
  });
}

export function isExpired(payment: Payment, now: number): boolean {
  return now >= paymentExpiry(payment);
}

/** A payment made before the deadline counts, even when the news of it comes a little after. */
export function isPaidInTime(paidAt: number, deadline: number, now: number): boolean {
  return now < deadline || (paidAt < deadline && now < deadline + MAX_NEWS_DELAY_MS);
}

export async function attemptInFlight(unit: UnitOfWork, paymentId: string | null): Promise<Payment | null> {
  const payment = await unit.get('payments', paymentId);
  return payment?.status === 'pending' && !isExpired(payment, unit.now) ? payment : null;
}

/** Ends a transaction that is about to expire something. `transactWithDeadlines` asks, and runs it again. */
export class GatewayNotAsked extends Error {
  constructor(readonly payments: Payment[]) {
    super('The gateway has not been asked about every attempt since the deadline.');
  }
}

/** The rider's payments that the gateway may yet turn out to have taken. */
export function watchedPayments(unit: UnitOfWork, uid: string): Promise<Payment[]> {
  return unit.find('payments', (all) => all.where('userId', '==', uid).where('checkAt', '>', new Date(0)));
}

function isSameBill(a: Payment, b: Payment): boolean {
  return a.purpose === b.purpose && a.rentalId === b.rentalId && a.swapId === b.swapId;
}

/**
 * The rider may have paid in the last minute, even with a QR that they had given up, and the webhook may be lost. So
 * nothing expires before the gateway is asked about each attempt at it that is still watched.
 */
export async function requireAskedSince(
  unit: UnitOfWork,
  lastPaymentId: string | null,
  deadline: number,
): Promise<void> {
  const last = await unit.get('payments', lastPaymentId);
  if (!last) return;
  const unasked = (await watchedPayments(unit, last.userId))
    .filter((payment) => isSameBill(payment, last) && (payment.askedAt ?? 0) < deadline)
    // The latest goes last, since its failure frees the bike or the battery.
    .sort((a, b) => a.attempt - b.attempt);
  if (unasked.length > 0) throw new GatewayNotAsked(unasked);
}

/** The gateway may still take the money. The sweep keeps asking, and a late success is never lost. */
export async function failAttempt(
  unit: UnitOfWork,
  paymentId: string | null,
  failureReason: FailureReason,
): Promise<void> {
  const payment = await unit.get('payments', paymentId);
  if (payment?.status === 'pending')
    unit.update('payments', payment, { status: 'failed', failureReason, ...NO_PROMPT });
}
