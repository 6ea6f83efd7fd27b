import { nearestFirst, type Point } from '../geo';
import type { Station } from '../stations/station';
import { tidyTyped } from '../typed-text';

export interface SearchHit {
  station: Station;
  /** Found by a slip or by sound, not as typed. */
  close: boolean;
}

export interface SearchResult {
  /** Every match, best first. */
  hits: SearchHit[];
  /** The query as re-read through the other keyboard layout, when that is what was searched. */
  reading: string | null;
  highlight(text: string): [start: number, end: number][];
}

export interface StationIndex {
  search(query: string, near?: Point | null): SearchResult;
}

export function buildStationIndex(stations: readonly Station[]): StationIndex {
  const texts = stations.map(({ name, nameEn, address, addressEn }) =>
    [name, nameEn, address, addressEn].join(' ').toLowerCase(),
  );
  return {
    search(query, near) {
      const words = tidyTyped(query).toLowerCase().split(' ');
      const found = stations.filter((_, at) => words.every((word) => texts[at]?.includes(word)));
      const hits = (near ? nearestFirst(found, near) : found).map((station) => ({ station, close: false }));
      return { hits, reading: null, highlight: () => [] };
    },
  };
}
