import {
  documentId,
  endAt,
  getDocsFromServer,
  limit,
  orderBy,
  startAfter,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { readRecords, type Records } from '../../../domain/records';
import { MINUTE_MS } from '../../../domain/time';
import type { Live } from '../../types/live';
import { serverNow } from '../clockService';
import { askFirestore } from '../firestoreRequest';
import { queryFeed } from '../live';
import { observable } from '../observable';
import { ownRecords, restoreRecords } from '../recordService';
import { riderCopy, riderId } from '../sessionService';
import { EMPTY_HISTORY, untilFirstGap, withPage, type History, type Page } from './pages';
import { loadHistory, saveHistory } from './savedHistory';

export type HistoryKind = 'rentals' | 'swaps' | 'payments' | 'refunds' | 'co2Records';

const PAGE_SIZE = 25;
// Each one is a billed read at every start.
const MAX_WATCHED = 3;
const FIRST_PAGE_FRESH_MS = 30 * MINUTE_MS;

/** One kind of a rider's records: the saved copy first, and then whatever is loaded, from any screen. */
export class HistoryStore<Kind extends HistoryKind> {
  private readonly state = observable<Live<History<Records[Kind]>>>({
    value: undefined,
    failed: false,
    isLoading: true,
  });
  readonly get = this.state.get;
  readonly subscribe = this.state.subscribe;

  private readonly copy: string;
  private readonly opened: Promise<void>;
  private loadingPage: Promise<void> | undefined;
  private firstPageAt = -Infinity;

  constructor(
    private readonly uid: string,
    private readonly kind: Kind,
  ) {
    this.copy = riderCopy(uid, `history/${kind}`);
    this.opened = loadHistory(this.copy).then((saved) => {
      const value = saved && { ...saved, items: restoreRecords(kind, saved.items) };
      this.state.set({ value, failed: false, isLoading: false });
    });
  }

  /** Listens for new records, and to the newest saved ones that may still change. Mostly that costs one read. */
  watch(mayChange: (record: Records[Kind]) => boolean): () => void {
    const started = this.opened.then(() => {
      const newest = untilFirstGap(this.history).slice(0, MAX_WATCHED);
      const oldestWatched = newest.filter(mayChange).at(-1) ?? newest[0];
      const end = oldestWatched ? [endAt(new Date(oldestWatched.createdAt), oldestWatched.id)] : [];
      return queryFeed<Records[Kind]>(this.query(...end, limit(MAX_WATCHED)))(
        (items) => this.add({ items, isLast: !oldestWatched && items.length < MAX_WATCHED }),
        () => this.fail(),
      );
    });
    return () => void started.then((stop) => stop());
  }

  loadNewest(): Promise<void> {
    return this.load(MAX_WATCHED);
  }

  /** Does nothing when that page was loaded a short while ago. */
  async loadFirstPage(): Promise<void> {
    if (serverNow() - this.firstPageAt < FIRST_PAGE_FRESH_MS) return;
    await this.onePageAtATime(async () => {
      await this.load(PAGE_SIZE);
      this.firstPageAt = serverNow();
    });
  }

  /** Loads a page into the first gap. */
  async loadOlder(): Promise<void> {
    await this.opened;
    if (this.history.gaps.length === 0) return;
    await this.onePageAtATime(() => this.load(PAGE_SIZE, untilFirstGap(this.history).at(-1)));
  }

  /** The time back to which no record is missing. */
  get wholeSince(): number {
    return this.history.gaps.length === 0 ? -Infinity : (untilFirstGap(this.history).at(-1)?.createdAt ?? -Infinity);
  }

  /** Keeps records that were loaded some other way. */
  async remember(records: Records[Kind][]): Promise<void> {
    await this.opened;
    this.add(...records.map((record) => ({ items: [record] })));
  }

  private get history(): History<Records[Kind]> {
    return this.state.get().value ?? EMPTY_HISTORY;
  }

  /** A short list reaches its end as soon as it opens, which would ask for a second page beside the first. */
  private onePageAtATime(load: () => Promise<void>): Promise<void> {
    this.loadingPage ??= load().finally(() => (this.loadingPage = undefined));
    return this.loadingPage;
  }

  private query(...constraints: QueryConstraint[]): Query {
    return ownRecords(this.uid, this.kind, orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc'), ...constraints);
  }

  private async load(count: number, after?: Records[Kind]): Promise<void> {
    await this.opened;
    const start = after ? [startAfter(new Date(after.createdAt), after.id)] : [];
    try {
      const { docs } = await askFirestore(() => getDocsFromServer(this.query(...start, limit(count))));
      this.add({ items: readRecords(docs), after: after?.id, isLast: docs.length < count });
    } catch (error) {
      this.fail();
      throw error;
    }
  }

  private add(...pages: Page<Records[Kind]>[]): void {
    const before = this.state.get().value;
    const value = pages.reduce(withPage, this.history);
    this.state.set({ value, failed: false, isLoading: false });
    // Most starts bring nothing new, and a long history is slow to write.
    const isKnown = (item: Records[Kind]): boolean =>
      JSON.stringify(item) === JSON.stringify(before?.items.find(({ id }) => id === item.id));
    const isSame = before?.gaps.join() === value.gaps.join() && pages.every(({ items }) => items.every(isKnown));
    if (!isSame && riderId.get() === this.uid) void saveHistory(this.copy, value);
  }

  private fail(): void {
    this.state.set({ ...this.state.get(), failed: true });
  }
}
