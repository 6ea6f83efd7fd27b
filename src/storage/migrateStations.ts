import { boundsOf } from '../../domain/geo';
import { pack } from '../../domain/packs/codec';
import type { Head } from '../../domain/packs/head';
import { packStock } from '../../domain/packs/stock';
import { isPosition } from '../../domain/records/lenient';
import type { Station, StockReport } from '../../domain/stations/station';
import { loadCopy, removeCopies } from './savedCopy';
import type { SavedPack } from './SavedPack';

const ROWS_A_PART = 500;

type StockRow = [stationId: string, charged: number | null, updatedAt: number | null];

/** Turns format 1's lists of stations and stock into a pack, which serves until the server's has arrived. */
export async function migrateStations(saved: SavedPack): Promise<void> {
  const places = await loadCopy<Station>('stations');
  if (!places) return;
  const stockRows = (await loadCopy<StockRow>('stock'))?.items ?? [];
  const rowsById = new Map(stockRows.map((row) => [row[0], row]));
  function reportOf({ id }: Station): StockReport {
    const [, charged = null, updatedAt = null] = rowsById.get(id) ?? [];
    return { charged, updatedAt, isInService: true };
  }

  const stations = places.items.filter(({ lat, lng }) => isPosition({ lat, lng }));
  const head: Head = { readAt: Date.now(), parts: [] };
  const parts = new Map<string, string>();
  for (let start = 0; start < stations.length; start += ROWS_A_PART) {
    const rows = stations.slice(start, start + ROWS_A_PART);
    const id = `format1-${start}`;
    head.parts.push({ id, from: '', bounds: boundsOf(rows), stock: packStock(rows.map(reportOf), head.readAt) });
    parts.set(id, pack(rows));
  }

  // The old copies go first, since a full device has no room for both.
  await Promise.all([removeCopies('stations'), removeCopies('stock')]);
  await saved.saveHead(pack(head));
  for (const [id, packed] of parts) await saved.savePart(id, packed, [...parts.keys()]);
}
