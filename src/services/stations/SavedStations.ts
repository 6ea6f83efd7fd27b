import { nearestFirst, type Point } from '../../../domain/geo';
import type { Station, Stock } from '../../../domain/stations/station';
import { loadCopy, saveCopy, type SavedCopy } from '../../storage/savedCopy';
import type { StockSource } from '../../types/stations';

// Android gives the app 6 MB in all. The rest is for the rider's records and the database's own overhead.
const PLACES_LIMIT_BYTES = 3_000_000;
const STOCK_LIMIT_BYTES = 600_000;

export interface ListNotes {
  loadedAt: number;
  /** As the server counts them, malformed ones included. */
  documentCount: number;
}

type StockRow = [stationId: string, charged: number | null, updatedAt: number | null];

/** Stock has its own small copy, since it changes all day and the places do not. */
export class SavedStations {
  private inSavedOrder: readonly Station[] = [];

  async load(): Promise<(SavedCopy<Station, ListNotes> & { stock: [string, Stock][] }) | null> {
    const [places, stock] = await Promise.all([loadCopy<Station, ListNotes>('stations'), loadCopy<StockRow>('stock')]);
    if (!places) return null;
    this.inSavedOrder = places.items;
    return { ...places, stock: stock?.items.map(([id, charged, updatedAt]) => [id, { charged, updatedAt }]) ?? [] };
  }

  async savePlaces(stations: readonly Station[], notes: ListNotes, rider: Point | null): Promise<boolean> {
    const save = (items: readonly Station[]): Promise<boolean> => {
      this.inSavedOrder = items;
      return saveCopy('stations', items, { notes, limitBytes: PLACES_LIMIT_BYTES });
    };
    // Name order spares the next start a sort. When only some fit, the nearest matter more.
    if (await save(stations)) return true;
    if (rider) await save(nearestFirst(stations, rider));
    return false;
  }

  async saveStock(stock: StockSource): Promise<void> {
    const rows = this.inSavedOrder.map(({ id }): StockRow => [id, stock.get(id).charged, stock.get(id).updatedAt]);
    await saveCopy('stock', rows, { limitBytes: STOCK_LIMIT_BYTES });
  }
}
