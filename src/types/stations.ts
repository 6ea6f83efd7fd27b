import type { Station, StockTable } from '../../domain/stations/station';

export interface StationNetwork {
  /** In no set order, and replaced only when a place changes. Null until there is a list to show. */
  stations: readonly Station[] | null;
  stock: StockTable;
  /** The share of the network that is here, while some of it is not. */
  progress: number | null;
}
