import type { FailureReason, Payment } from '../../../domain/records/rider';
import { PAYMENT_WINDOW_MS } from '../../../domain/rentals/timing';
import type { UnitOfWork } from '../store/UnitOfWork';

// Leaves the callable time to reach the gateway before the sweep does.
const FIRST_CHECK_MS = 30_000;

export type Bill = Pick<Payment, 'userId' | 'rentalId' | 'swapId' | 'purpose' | 'amountThb'>;

export const NO_PROMPT = { qrPayload: null, pageUrl: null };

export function openAttempt(unit: UnitOfWork, bill: Bill, method: Payment['method']): Payment {
  return unit.put('payments', {
    ...bill,
    ...NO_PROMPT,
    id: unit.newId('payments'),
    method,
    status: 'pending',
    refundedThb: 0,
    providerRef: '',
    failureReason: null,
    unusedReason: null,
    createdAt: unit.now,
    checkAt: unit.now + FIRST_CHECK_MS,
  });
}

export function isExpired({ createdAt }: Payment, now: number): boolean {
  return now >= createdAt + PAYMENT_WINDOW_MS;
}

export async function attemptInFlight(unit: UnitOfWork, paymentId: string | null): Promise<Payment | null> {
  const payment = await unit.get('payments', paymentId);
  return payment?.status === 'pending' && !isExpired(payment, unit.now) ? payment : null;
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
