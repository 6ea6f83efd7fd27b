import { Refusal, type Reason } from '../../../domain/reasons';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { hashOf } from './hash';
import type { UnitOfWork } from './UnitOfWork';

const LIMITS = {
  bookings: { max: 10, withinMs: DAY_MS, reason: 'too_many_bookings' },
  wrongScans: { max: 10, withinMs: 10 * MINUTE_MS, reason: 'too_many_scans' },
  sends: { max: 3, withinMs: 30 * MINUTE_MS, reason: 'too_many_tries' },
  dailySends: { max: 10, withinMs: DAY_MS, reason: 'too_many_tries' },
  // Roomy, because a mobile network puts many riders behind one address.
  sendsFromAddress: { max: 60, withinMs: HOUR_MS, reason: 'too_many_tries' },
} satisfies Record<string, { max: number; withinMs: number; reason: Reason }>;

/** Refuses when the subject has no uses left. Call the result to spend one. */
export async function checkRateLimit(
  unit: UnitOfWork,
  limit: keyof typeof LIMITS,
  subject: string,
): Promise<() => void> {
  const { max, withinMs, reason } = LIMITS[limit];
  const id = hashOf(limit, subject);
  const uses = (await unit.get('limits', id))?.uses.filter((usedAt) => usedAt > unit.now - withinMs) ?? [];
  if (uses.length >= max) throw new Refusal(reason);
  return () => void unit.put('limits', { id, uses: [...uses, unit.now], expiresAt: unit.now + withinMs });
}

/** Refuses after too many wrong scans. The result counts one more, and refuses it. */
export async function checkScanLimit(unit: UnitOfWork, uid: string): Promise<(reason: Reason) => never> {
  const spend = await checkRateLimit(unit, 'wrongScans', uid);
  return (reason) => {
    spend();
    return unit.commitThenRefuse(reason);
  };
}
