import type FlatQueue from 'flatqueue';
import type { Station } from '../stations/station';

export interface SearchHit {
  station: Station;
  /** Found by a slip or by sound, not as typed. */
  isClose: boolean;
  /** Belongs under "Farther away". These come after all the others. */
  isFar: boolean;
  /** Not in the area that was searched. These come after all the others. */
  isOutside: boolean;
}

/** Stations that are put in order only as far as they are read. */
export interface StationList {
  count: number;
  /** The best hits, at most `limit`, among the stations that `keep` lets through. */
  first(limit: number, keep?: (station: Station) => boolean): SearchHit[];
  /** Every station of the list, in no order. */
  all(): Station[];
}

/**
 * `queue` holds places in `stations`, best first. `toHit` may instead put a station back in
 * the queue, further down, and return null.
 */
export function lazyList(
  stations: readonly Station[],
  queue: FlatQueue<number>,
  toHit: (station: Station, at: number, rank: number) => SearchHit | null,
): StationList {
  const ordered: SearchHit[] = [];

  function hitAt(place: number): SearchHit | undefined {
    while (ordered.length <= place && queue.length > 0) {
      const rank = queue.peekValue() ?? 0;
      const at = queue.pop() ?? 0;
      const station = stations[at];
      const hit = station && toHit(station, at, rank);
      if (hit) ordered.push(hit);
    }
    return ordered[place];
  }

  return {
    count: queue.length,
    all() {
      const unread = Array.from(queue.ids.slice(0, queue.length), (at) => stations[at]);
      return [...ordered.map(({ station }) => station), ...unread.filter((station) => station !== undefined)];
    },
    first(limit, keep) {
      const hits: SearchHit[] = [];
      for (let place = 0; hits.length < limit; place++) {
        const hit = hitAt(place);
        if (!hit) break;
        if (!keep || keep(hit.station)) hits.push(hit);
      }
      return hits;
    },
  };
}
