import { Refusal, type Reason } from '../../../domain/reasons';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { hashOf } from './hash';
import type { Work } from './Work';

const LIMITS = {
  bookings: { most: 10, withinMs: DAY_MS, reason: 'too_many_bookings' },
  wrongScans: { most: 10, withinMs: 10 * MINUTE_MS, reason: 'too_many_scans' },
  sends: { most: 3, withinMs: 30 * MINUTE_MS, reason: 'too_many_tries' },
  dailySends: { most: 10, withinMs: DAY_MS, reason: 'too_many_tries' },
  // Roomy, because a mobile network puts many riders behind one address.
  sendsFromAddress: { most: 60, withinMs: HOUR_MS, reason: 'too_many_tries' },
} satisfies Record<string, { most: number; withinMs: number; reason: Reason }>;

/** Refuses when the subject has no uses left. Call the result to spend one. */
export async function allowance(work: Work, limit: keyof typeof LIMITS, subject: string): Promise<() => void> {
  const { most, withinMs, reason } = LIMITS[limit];
  const id = hashOf(limit, subject);
  const uses = (await work.get('limits', id))?.uses.filter((usedAt) => usedAt > work.now - withinMs) ?? [];
  if (uses.length >= most) throw new Refusal(reason);
  return () => void work.put('limits', { id, uses: [...uses, work.now], expiresAt: work.now + withinMs });
}

/** Refuses after too many wrong scans. The result counts one more, and makes the refusal to return. */
export async function scanAllowance(work: Work, uid: string): Promise<(reason: Reason) => Refusal> {
  const spend = await allowance(work, 'wrongScans', uid);
  return (reason) => {
    spend();
    return new Refusal(reason);
  };
}
