import type { Stock } from '../../domain/stations/station';

/** Stock by station, shaped for useSyncExternalStore, so that one new count redraws one row and one pin. */
export interface StockSource {
  /** Returns the same object until that station's stock changes. */
  get(stationId: string): Stock;
  subscribe(stationId: string, onChange: () => void): () => void;
}
