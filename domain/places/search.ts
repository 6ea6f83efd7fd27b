import type { Point } from '../geo';
import type { Term } from '../search/query/terms';
import type { Scores } from '../search/scores';
import type { StationIndex } from '../search/station-index';
import type { Landmark } from './landmark';
import type { LandmarkIndex } from './landmark-index';

/** One query, and what its text matched. */
export interface Search {
  query: string;
  rider: Point | null;
  stations: StationIndex;
  landmarks: [builtIn: LandmarkIndex, loaded: LandmarkIndex];
  terms: Term[];
  /** The stations' scores. */
  scores: Scores;
}

export interface PlaceReading {
  place: Landmark;
  /** The terms that say which stations are wanted there. */
  stationTerms: Term[];
}
