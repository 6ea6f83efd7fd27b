import type { StationReport } from '../../domain/stations/document';
import type { Stock } from '../../domain/stations/station';

/** Stock by station, shaped for useSyncExternalStore, so that one new count redraws one row and one pin. */
export interface StockSource {
  /** Returns the same object until that station's stock changes. */
  get(stationId: string): Stock;
  subscribe(stationId: string, onChange: () => void): () => void;
}

/** By id. A malformed document is null: it is not shown, but the server counts it. */
export type StationDocuments = Map<string, StationReport | null>;

export interface StationSource {
  count(): Promise<number>;
  fetchAll(): Promise<StationDocuments>;
  listenToAll(onDocuments: (documents: StationDocuments) => void): () => void;
  /** At most 30 ids. */
  listenTo(ids: string[], onDocuments: (documents: StationDocuments) => void): () => void;
}
