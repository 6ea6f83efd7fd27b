import type { Point } from '../geo';
import type { Station } from '../stations/station';
import { highlighter, type Highlight } from './highlight';
import { interpret } from './interpret';
import { rankByReach } from './ranking';
import { createStationIndex } from './station-index';

export interface SearchResult {
  hits: { station: Station; close: boolean }[];
  reading: string | null;
  highlight: Highlight;
}

export interface StationIndex {
  search(query: string, near?: Point | null): SearchResult;
}

export function buildStationIndex(stations: readonly Station[]): StationIndex {
  const index = createStationIndex(stations);
  while (!index.building.next().done);
  return {
    search(query, near) {
      index.scorer.beginSearch();
      const found = interpret([index.scorer], query);
      const hits = rankByReach(index, found, near ?? null).first(Infinity);
      return {
        hits: hits.map(({ station, isClose }) => ({ station, close: isClose })),
        reading: found.reading ?? null,
        highlight: highlighter(found),
      };
    },
  };
}
