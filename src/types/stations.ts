import type { Station, StockTable } from '../../domain/stations/station';

export interface StationNetwork {
  /** In no set order, and replaced only when a place changes. Null until there is a list to show. */
  stations: readonly Station[] | null;
  stock: StockTable;
  /** Some stations, or changes to some, are still to come. */
  isPartial: boolean;
  /** The share of the network that is here, during a first load. */
  progress: number | null;
}
