import type { Point } from '../../domain/geo';
import type { Landmark } from '../../domain/places/landmark';

/** What a pin, a row or the sheet needs to know besides its own station. */
export interface Surroundings {
  position: Point | null;
  /** When the position was taken, if it is minutes old and could not be renewed. */
  outdatedFixAt: number | null;
  /** The place that the rider is searching near. */
  place: Landmark | null;
  /** What is left in the battery, during a rental. */
  rangeKm: number | null;
  now: number;
  /** False while the counts come from the saved copy. */
  isLive: boolean;
}
