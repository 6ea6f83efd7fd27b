import type { Point } from '../../domain/geo';
import type { StockSource } from './stations';

/** What a pin, a row or the sheet needs to know besides its own station. */
export interface Surroundings {
  stock: StockSource;
  position: Point | null;
  /** What is left in the battery, during a rental. */
  rangeKm: number | null;
  now: number;
  /** False while the counts come from the saved copy. */
  live: boolean;
}
