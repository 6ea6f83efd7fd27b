import type { Records } from '../../domain/records';
import { HistoryStore, type HistoryKind } from './history/HistoryStore';
import { EMPTY_HISTORY, untilFirstGap } from './history/pages';
import { OPEN_STATES } from './recordService';
import { requireRider, riderId } from './sessionService';

/** The kinds that have a list of their own. Refunds show with their rental and their payment. */
export type ListKind = Exclude<HistoryKind, 'refunds'>;

const stores = new Map<string, unknown>();
riderId.subscribe(() => stores.clear());

export function historyStore<Kind extends HistoryKind>(uid: string, kind: Kind): HistoryStore<Kind> {
  const key = `${uid}/${kind}`;
  if (!stores.has(key)) stores.set(key, new HistoryStore(uid, kind));
  return stores.get(key) as HistoryStore<Kind>;
}

/** Adds what a detail screen has loaded to the history, so that it also opens offline. */
export function rememberRecords<Kind extends HistoryKind>(kind: Kind, records: Records[Kind][]): void {
  const uid = riderId.get();
  if (uid && records[0]?.userId === uid) void historyStore(uid, kind).remember(records);
}

/** Keeps the newest records of each kind current until the result is called. */
export function watchHistories(uid: string): () => void {
  const stops = [
    historyStore(uid, 'rentals').watch(({ state, owedThb }) => OPEN_STATES.includes(state) || owedThb > 0),
    historyStore(uid, 'swaps').watch(({ state }) => state === 'pending_payment'),
    historyStore(uid, 'payments').watch(({ status }) => status === 'pending'),
    historyStore(uid, 'refunds').watch(({ status }) => status !== 'succeeded'),
  ];
  return () => stops.forEach((stop) => stop());
}

/** A refund is newer than its rental and its payment, so going back as far as they do finds every one. */
async function loadRefundsBehind(uid: string, kind: ListKind): Promise<void> {
  if (kind !== 'rentals' && kind !== 'payments') return;
  const oldest = untilFirstGap(historyStore(uid, kind).get().value ?? EMPTY_HISTORY).at(-1);
  const refunds = historyStore(uid, 'refunds');
  if (!refunds.get().value) await refunds.loadNewest();
  while (oldest && refunds.wholeSince >= oldest.createdAt) await refunds.loadOlder();
}

export async function loadHistoryPage(kind: ListKind, page: 'first' | 'older'): Promise<void> {
  const uid = requireRider();
  const store = historyStore(uid, kind);
  await (page === 'first' ? store.loadFirstPage() : store.loadOlder());
  await loadRefundsBehind(uid, kind);
}
