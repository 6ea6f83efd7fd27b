import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  startAfter,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { readRecords, type Records } from '../../domain/records';
import { EMPTY_HISTORY, firstPage, PAGE_SIZE, withNewest, withOlder, type History } from './historyPages';
import { liveSource, queryFeed, type Feed, type LiveSource } from './live';
import { observable } from './observable';
import { ownRecords, type RecordKind } from './recordService';

export type HistoryKind = RecordKind | 'co2Records';

// Enough to keep the saved copy current, without paying for a page on every start.
const WATCHED_UNSEEN = 3;

const onScreen = observable<HistoryKind | null>(null);
const moreWanted = observable<{ kind?: HistoryKind }>({});

/** Keeps the whole first page of this list live until the result is called. */
export function showHistory(kind: HistoryKind): () => void {
  onScreen.set(kind);
  return () => onScreen.get() === kind && onScreen.set(null);
}

export function loadMoreHistory(kind: HistoryKind): void {
  moreWanted.set({ kind });
}

function historyFeed<Kind extends HistoryKind>(
  uid: string,
  kind: Kind,
  history: History<Records[Kind]>,
): Feed<History<Records[Kind]>> {
  const newestFirst = (...constraints: QueryConstraint[]): Query =>
    ownRecords(uid, kind, orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc'), ...constraints);

  return (onValue, onUnavailable) => {
    let watched = 0;
    let stopWatching: (() => void) | undefined;
    let loading = false;

    async function loadMore(count: number): Promise<void> {
      const last = history.items.at(-1);
      if (!last || history.complete || loading || count <= 0) return;
      loading = true;
      const page = await getDocsFromServer(
        newestFirst(startAfter(new Date(last.createdAt), last.id), limit(count)),
      ).catch(onUnavailable);
      loading = false;
      if (page) onValue((history = withOlder(history, last, readRecords(page.docs), count)));
    }

    function watch(): void {
      const count = onScreen.get() === kind ? PAGE_SIZE : WATCHED_UNSEEN;
      if (count <= watched) return;
      watched = count;
      stopWatching?.();
      stopWatching = queryFeed<Records[Kind]>(newestFirst(limit(count)))((newest) => {
        onValue((history = withNewest(history, newest, count)));
        void loadMore(PAGE_SIZE - history.items.length);
      }, onUnavailable);
    }

    watch();
    const stops = [
      onScreen.subscribe(watch),
      moreWanted.subscribe(() => moreWanted.get().kind === kind && loadMore(PAGE_SIZE)),
    ];
    return () => [...stops, stopWatching].forEach((stop) => stop?.());
  };
}

export function historySource<Kind extends HistoryKind>(uid: string, kind: Kind): LiveSource<History<Records[Kind]>> {
  return liveSource<History<Records[Kind]>>(uid, `history/${kind}`, {
    feed: (saved) => historyFeed(uid, kind, saved ?? EMPTY_HISTORY),
    keep: firstPage,
  });
}
