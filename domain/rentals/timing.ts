import type { Payment, Rental, RentalState } from '../records/rider';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const PAYMENT_WINDOW_MS = 15 * MINUTE_MS;

export function paymentExpiry({ expiresAt, createdAt }: Payment): number {
  return expiresAt ?? createdAt + PAYMENT_WINDOW_MS;
}

export function dueAfter(startAt: number, days: number): number {
  return startAt + days * DAY_MS;
}

export function pickupOpensAt({ startAt }: Rental): number {
  return startAt - HOUR_MS;
}

/** The state by the clock, which the stored one trails until the next sweep. */
export function stateAt({ state, paymentDeadline, dueAt }: Rental, now: number): RentalState {
  if (state === 'pending_payment' && now >= paymentDeadline) return 'cancelled';
  if (state === 'paid' && now >= dueAt) return 'cancelled';
  return state === 'active' && now > dueAt ? 'overdue' : state;
}

export function canCancel({ state, startAt }: Rental, now: number): boolean {
  return state === 'pending_payment' || (state === 'paid' && now < startAt);
}

export function isRiding(rental: Rental | null | undefined): boolean {
  return rental?.state === 'active' || rental?.state === 'overdue';
}
