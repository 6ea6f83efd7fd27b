import { Refusal, type Reason } from '../../../domain/reasons';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { hashOf } from './hash';
import type { UnitOfWork } from './UnitOfWork';

const LIMITS = {
  bookings: { max: 10, withinMs: DAY_MS, reason: 'too_many_bookings' },
  cancelledLongHolds: { max: 2, withinMs: 30 * DAY_MS, reason: 'earliest_start_only' },
  missingBikes: { max: 3, withinMs: DAY_MS, reason: 'too_many_reports' },
  wrongScans: { max: 10, withinMs: 10 * MINUTE_MS, reason: 'too_many_scans' },
  swaps: { max: 10, withinMs: HOUR_MS, reason: 'too_many_swaps' },
  payments: { max: 20, withinMs: HOUR_MS, reason: 'too_many_payments' },
  rechecks: { max: 30, withinMs: 10 * MINUTE_MS, reason: 'too_many_tries' },
  sends: { max: 3, withinMs: 30 * MINUTE_MS, reason: 'too_many_tries' },
  dailySends: { max: 30, withinMs: DAY_MS, reason: 'too_many_tries' },
  // Well under the recipient's own cap, so that one stranger cannot use up their day.
  dailySendsByOneCaller: { max: 10, withinMs: DAY_MS, reason: 'too_many_tries' },
  // These two are roomy, because a mobile network puts many riders behind one address.
  sendsFromAddress: { max: 60, withinMs: HOUR_MS, reason: 'too_many_tries' },
  dailySendsFromAddress: { max: 200, withinMs: DAY_MS, reason: 'too_many_tries' },
  dailySendsAbroad: { max: 500, withinMs: DAY_MS, reason: 'sms_unavailable' },
} satisfies Record<string, { max: number; withinMs: number; reason: Reason }>;

/** A limit, and whose uses it counts. */
export type LimitKey = [name: keyof typeof LIMITS, subject: string];

/** By person, so that a new account is no way round it, and by account, so that a new ID number is none either. */
export function personalLimits(name: LimitKey[0], userId: string, personId: string | null): LimitKey[] {
  return (personId ? [userId, personId] : [userId]).map((subject) => [name, subject]);
}

interface Limit {
  reason: Reason;
  /** Zero while a use is left. */
  waitMs: number;
  spend(): void;
}

async function readLimit(unit: UnitOfWork, [name, subject]: LimitKey): Promise<Limit> {
  const { max, withinMs, reason } = LIMITS[name];
  const id = hashOf(name, subject);
  const uses = (await unit.get('limits', id))?.uses.filter((usedAt) => usedAt > unit.now - withinMs) ?? [];
  const blockingUse = uses.at(-max);
  return {
    reason,
    waitMs: blockingUse === undefined ? 0 : blockingUse + withinMs - unit.now,
    spend: () => void unit.put('limits', { id, uses: [...uses, unit.now], expiresAt: unit.now + withinMs }),
  };
}

/** Refuses, with the longest wait, when any of the limits has no use left. */
export async function checkLimits(unit: UnitOfWork, ...keys: LimitKey[]): Promise<void> {
  const limits = await Promise.all(keys.map((key) => readLimit(unit, key)));
  const [longest] = limits.sort((a, b) => b.waitMs - a.waitMs);
  if (longest?.waitMs) throw new Refusal(longest.reason, longest.waitMs);
}

/** Counts a use, even past the limit. */
export async function countUse(unit: UnitOfWork, ...keys: LimitKey[]): Promise<void> {
  for (const key of keys) (await readLimit(unit, key)).spend();
}

export async function spendOrRefuse(unit: UnitOfWork, ...keys: LimitKey[]): Promise<void> {
  await checkLimits(unit, ...keys);
  await countUse(unit, ...keys);
}

/** False when no use is left. */
export async function trySpend(unit: UnitOfWork, key: LimitKey): Promise<boolean> {
  const { waitMs, spend } = await readLimit(unit, key);
  if (waitMs === 0) spend();
  return waitMs === 0;
}

export async function refuseWrongScan(unit: UnitOfWork, uid: string, reason: Reason): Promise<never> {
  await countUse(unit, ['wrongScans', uid]);
  return unit.commitThenRefuse(reason);
}
