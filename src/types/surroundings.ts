import type { Point } from '../../domain/geo';

/** What a pin, a row or the sheet needs to know besides its own station. */
export interface Surroundings {
  position: Point | null;
  /** What is left in the battery, during a rental. */
  rangeKm: number | null;
  now: number;
  /** False while the counts come from the saved copy. */
  live: boolean;
}
