import type { Head } from '../../../domain/packs/head';
import { unpackStock } from '../../../domain/packs/stock';
import { silenceCutoff } from '../../../domain/stations/availability';
import { placeOf, reportOf, type StationDocument } from '../../../domain/stations/document';
import type { Station, Stock, StockReport, StockTable } from '../../../domain/stations/station';
import type { StationNetwork } from '../../types/stations';
import { observable } from '../observable';
import { isPartial, missingParts, type PackState } from './PackLoader';

/** What a station's own document said. */
interface Reading {
  /** Null when it is gone or malformed. */
  document: StationDocument | null;
  /** By the phone's clock, since the server's may not be known yet. */
  heardAt: number;
  /** While its listener is open, nothing is newer. */
  isLive: boolean;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function isSameStock(a: Stock, b: Stock): boolean {
  return (
    a.charged === b.charged &&
    a.updatedAt === b.updatedAt &&
    a.isInService === b.isInService &&
    a.isSilent === b.isSilent
  );
}

/** The network as the rider sees it: the pack, under any newer reading of a single station. */
export class StationStore {
  readonly network = observable<StationNetwork>({ stations: null, stock: new Map(), isPartial: true, progress: 0 });

  private pack: PackState<Station> = { head: null, parts: new Map() };
  private packedPlaces = new Map<string, Station>();
  private readonly packedStock = new Map<string, Stock>();
  private silentBefore = -Infinity;
  private readonly readings = new Map<string, Reading>();
  /** The places that readings changed in the list as it stands. Null is a removal. */
  private corrections: [id: string, place: Station | null][] = [];

  constructor(private readonly clockOffsetMs: () => number) {}

  setPack(pack: PackState<Station>): void {
    const hasNewParts = pack.parts !== this.pack.parts;
    this.pack = pack;
    if (hasNewParts) this.readPlaces();
    if (pack.head) this.readStock(pack.head);
    if (missingParts(pack).length === 0) for (const id of this.readings.keys()) this.dropIfOvertaken(id);
    this.publish(hasNewParts);
  }

  setReading(id: string, document: StationDocument | null, heardAt: number): void {
    this.readings.set(id, { document, heardAt, isLive: true });
    this.publish(false);
  }

  /** The last reading stands until a pack that was made after it arrives. */
  endReadings(id: string): void {
    const reading = this.readings.get(id);
    if (reading) reading.isLive = false;
  }

  private readPlaces(): void {
    const listed = this.pack.head?.parts.map(({ id }) => id) ?? [];
    const unlisted = [...this.pack.parts.keys()].filter((id) => !listed.includes(id));
    this.packedPlaces = new Map();
    for (const partId of [...unlisted, ...listed]) {
      for (const station of this.pack.parts.get(partId) ?? []) this.packedPlaces.set(station.id, station);
    }
    for (const id of this.packedStock.keys()) if (!this.packedPlaces.has(id)) this.packedStock.delete(id);
  }

  /** The stations of a part that has changed keep their last stock until the part arrives. */
  private readStock({ parts, readAt }: Head): void {
    const reportsByPart = parts.map(({ stock }) => (stock ? unpackStock(stock, readAt) : []));
    this.silentBefore = silenceCutoff(reportsByPart.flat(), readAt);
    parts.forEach((part, at) => {
      this.pack.parts.get(part.id)?.forEach(({ id }, row) => {
        const report = reportsByPart[at]?.[row];
        if (report) this.packedStock.set(id, this.toStock(id, report));
        this.dropIfOvertaken(id);
      });
    });
  }

  private toStock(id: string, { charged, updatedAt, isInService }: StockReport): Stock {
    const stock = { charged, updatedAt, isInService, isSilent: updatedAt !== null && updatedAt < this.silentBefore };
    const known = this.network.get().stock.get(id);
    return known && isSameStock(known, stock) ? known : stock;
  }

  private dropIfOvertaken(id: string): void {
    const reading = this.readings.get(id);
    if (!reading || reading.isLive) return;
    if (reading.heardAt + this.clockOffsetMs() < (this.pack.head?.readAt ?? 0)) this.readings.delete(id);
  }

  private publish(hasNewParts: boolean): void {
    const { head, parts } = this.pack;
    const corrections = [...this.readings]
      .map(([id, { document }]): [string, Station | null] => [id, document && placeOf(document)])
      .filter(([id, place]) => !isSame(place, this.packedPlaces.get(id) ?? null));
    const hasNewPlaces = hasNewParts || !isSame(corrections, this.corrections);
    this.corrections = corrections;

    const hasList = parts.size > 0 || head?.parts.length === 0 || corrections.length > 0;
    const unchanged = hasNewPlaces ? null : this.network.get().stations;
    // A part that is being replaced counts as loaded, so that a renamed station shows no progress bar.
    const loadedShare = head ? parts.size / head.parts.length : 0;
    this.network.set({
      stations: hasList ? (unchanged ?? this.places()) : null,
      stock: this.stock(),
      isPartial: isPartial(this.pack),
      progress: loadedShare < 1 ? loadedShare : null,
    });
  }

  private places(): Station[] {
    const places = new Map(this.packedPlaces);
    for (const [id, place] of this.corrections) {
      if (place) places.set(id, place);
      else places.delete(id);
    }
    return [...places.values()];
  }

  private stock(): StockTable {
    const table = new Map(this.packedStock);
    for (const [id, { document }] of this.readings) {
      if (document) table.set(id, this.toStock(id, reportOf(document)));
      else table.delete(id);
    }
    return table;
  }
}
