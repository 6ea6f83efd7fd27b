import { nearest, type Point } from '../geo';
import type { Language } from '../language';
import type { StationList } from '../search/station-list';
import { byName } from './order';
import type { Station } from './station';

type Keep = (station: Station) => boolean;

/** Every station: nearest first, or in dictionary order without a position. */
export function unsearchedList(stations: readonly Station[], rider: Point | null, language: Language): StationList {
  let inNameOrder: Station[] | undefined;
  function first(limit: number, keep: Keep): Station[] {
    if (rider) return nearest(stations, rider, limit, keep);
    inNameOrder ??= byName(stations, language);
    return inNameOrder.filter(keep).slice(0, limit);
  }
  return {
    count: stations.length,
    all: () => [...stations],
    first: (limit, keep = () => true) =>
      first(limit, keep).map((station) => ({ station, isClose: false, isFar: false, isOutside: false })),
  };
}

export function filteredList(list: StationList, keep: Keep): StationList {
  let kept: Station[] | undefined;
  const all = (): Station[] => (kept ??= list.all().filter(keep));
  return {
    get count() {
      return all().length;
    },
    all,
    first: (limit, also) => list.first(limit, also ? (station) => keep(station) && also(station) : keep),
  };
}
