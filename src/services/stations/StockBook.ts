import type { Stock } from '../../../domain/stations/station';
import type { StockSource } from '../../types/stations';
import { observable } from '../observable';

const UNKNOWN: Stock = { charged: null, updatedAt: null };

export class StockBook implements StockSource {
  /** Replaced only when a station runs out or is restocked, which is all that the filter needs to hear. */
  readonly stockedIds = observable<ReadonlySet<string>>(new Set());
  private readonly stocks = new Map<string, Stock>();
  private readonly listeners = new Map<string, Set<() => void>>();

  get(stationId: string): Stock {
    return this.stocks.get(stationId) ?? UNKNOWN;
  }

  subscribe(stationId: string, onChange: () => void): () => void {
    const listeners = this.listeners.get(stationId) ?? new Set();
    this.listeners.set(stationId, listeners.add(onChange));
    return () => void listeners.delete(onChange);
  }

  /** Returns whether anything changed. */
  update(counts: [stationId: string, stock: Stock][]): boolean {
    const changed = counts.filter(([id, { charged, updatedAt }]) => {
      const before = this.get(id);
      return charged !== before.charged || updatedAt !== before.updatedAt;
    });
    for (const [id, stock] of changed) this.stocks.set(id, stock);
    const crossed = changed.filter(([id, { charged }]) => Boolean(charged) !== this.stockedIds.get().has(id));
    if (crossed.length > 0) {
      const stocked = new Set(this.stockedIds.get());
      for (const [id] of crossed) if (!stocked.delete(id)) stocked.add(id);
      this.stockedIds.set(stocked);
    }
    for (const [id] of changed) this.listeners.get(id)?.forEach((listener) => listener());
    return changed.length > 0;
  }
}
