import type { Point } from '../../../domain/geo';
import { byName } from '../../../domain/stations/order';
import type { Station } from '../../../domain/stations/station';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import type { StationDocuments, StationSource } from '../../types/stations';
import { observable } from '../observable';
import { SavedStations, type ListNotes } from './SavedStations';
import { StockBook } from './StockBook';
import { LIVE_BUDGET, WatchList } from './WatchList';

const RECOUNT_MS = 10 * MINUTE_MS;
const RETRY_MS = 10_000;
const SAVE_STOCK_MS = 5000;
const PLACE_FIELDS = ['name', 'nameEn', 'address', 'addressEn', 'lat', 'lng', 'hours', 'qrCode'] as const;

/** The station list and its stock: the saved copy at once, then as much of it live as the read budget allows. */
export class StationFeed {
  /** In Thai name order, and replaced only when a place changes. Null until there is a list to show. */
  readonly stations = observable<readonly Station[] | null>(null);
  readonly failing = observable(false);
  readonly stock = new StockBook();
  readonly watchList = new WatchList((ids) => this.source.listenTo(ids, (documents) => this.takeSome(ids, documents)));

  private readonly saved = new SavedStations();
  private byId = new Map<string, Station>();
  private notes: ListNotes = { loadedAt: 0, documentCount: 0 };
  private rider: Point | null = null;
  private savedWhole = true;
  private running = false;
  private restored: Promise<void> | undefined;
  private checking: Promise<void> | undefined;
  private stopListeningToAll: (() => void) | undefined;
  private checkTimer: ReturnType<typeof setTimeout> | undefined;
  private stockTimer: ReturnType<typeof setTimeout> | undefined;
  /** What listeners said while the whole list was on its way, which is newer than that list. */
  private heardMeanwhile: StationDocuments | undefined;

  constructor(private readonly source: StationSource) {}

  start(): Promise<void> {
    this.running = true;
    this.restored ??= this.restore();
    return this.check();
  }

  stop(): void {
    this.running = false;
    clearTimeout(this.checkTimer);
    this.listenTo('none');
  }

  /** Reloads the list if it is a day old or stations came or went. */
  check(): Promise<void> {
    return (this.checking ??= this.checkOnce().finally(() => (this.checking = undefined)));
  }

  async reload(): Promise<void> {
    await this.checking;
    this.notes.loadedAt = 0;
    await this.check();
  }

  riderMoved(position: Point | null): void {
    const isFirstFix = !this.rider && position;
    this.rider = position ?? this.rider;
    if (isFirstFix && !this.savedWhole) void this.save();
  }

  private async restore(): Promise<void> {
    const copy = await this.saved.load();
    if (!copy) return;
    this.byId = new Map(copy.items.map((station) => [station.id, station]));
    if (copy.whole) this.notes = copy.notes;
    this.stock.update(copy.stock);
    this.stations.set(copy.whole ? copy.items : byName(copy.items, 'th'));
  }

  private async checkOnce(): Promise<void> {
    await this.restored;
    if (!this.running) return;
    clearTimeout(this.checkTimer);
    try {
      const count = await this.source.count();
      if (!this.running) return;
      this.listenTo(count <= LIVE_BUDGET ? 'all' : 'watched');
      const isOutdated = count !== this.notes.documentCount || Math.abs(Date.now() - this.notes.loadedAt) > DAY_MS;
      if (count > LIVE_BUDGET && isOutdated) await this.fetchAll();
      this.failing.set(false);
    } catch {
      this.failing.set(true);
    }
    this.checkTimer = setTimeout(() => void this.check(), this.failing.get() ? RETRY_MS : RECOUNT_MS);
  }

  private async fetchAll(): Promise<void> {
    const heard: StationDocuments = new Map();
    this.heardMeanwhile = heard;
    const documents = await this.source.fetchAll().finally(() => (this.heardMeanwhile = undefined));
    this.takeAll(new Map([...documents, ...heard]));
    await this.save();
  }

  private listenTo(scope: 'all' | 'watched' | 'none'): void {
    this.watchList.setEnabled(scope === 'watched');
    if (scope === 'all') {
      this.stopListeningToAll ??= this.source.listenToAll((documents) => this.takeAll(documents) && this.save());
    } else {
      this.stopListeningToAll?.();
      this.stopListeningToAll = undefined;
    }
  }

  private takeAll(documents: StationDocuments): boolean {
    this.notes = { loadedAt: Date.now(), documentCount: documents.size };
    return this.take([...this.byId.keys()], documents);
  }

  private takeSome(ids: string[], documents: StationDocuments): void {
    documents.forEach((report, id) => this.heardMeanwhile?.set(id, report));
    const removed = ids.filter((id) => this.byId.has(id) && !documents.has(id)).length;
    this.notes.documentCount -= removed;
    if (this.take(ids, documents)) void this.save();
    // Another may have come in its place, leaving the count as it was.
    if (removed > 0) void this.check();
  }

  /** Of the expected ids, those without a usable document are gone. Returns whether any place changed. */
  private take(expectedIds: string[], documents: StationDocuments): boolean {
    const reports = [...documents.values()].filter((report) => report !== null);
    const gone = expectedIds.filter((id) => this.byId.has(id) && !documents.get(id));
    const changed = reports.filter(({ station }) =>
      PLACE_FIELDS.some((field) => station[field] !== this.byId.get(station.id)?.[field]),
    );
    gone.forEach((id) => this.byId.delete(id));
    changed.forEach(({ station }) => this.byId.set(station.id, station));
    if (this.stock.update(reports.map(({ station, stock }) => [station.id, stock]))) this.saveStockSoon();

    const placesChanged = gone.length + changed.length > 0 || this.stations.get() === null;
    if (placesChanged) this.stations.set(byName([...this.byId.values()], 'th'));
    return placesChanged;
  }

  private async save(): Promise<void> {
    this.savedWhole = await this.saved.savePlaces(this.stations.get() ?? [], this.notes, this.rider);
    await this.saved.saveStock(this.stock);
  }

  private saveStockSoon(): void {
    this.stockTimer ??= setTimeout(() => {
      this.stockTimer = undefined;
      void this.saved.saveStock(this.stock);
    }, SAVE_STOCK_MS);
  }
}
