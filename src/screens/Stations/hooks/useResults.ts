import { useMemo } from 'react';
import { distanceKm, type Point } from '../../../../domain/geo';
import type { SearchResult } from '../../../../domain/places/finder';
import { isArea, type Landmark } from '../../../../domain/places/landmark';
import type { Highlight } from '../../../../domain/search/highlight';
import type { StationList } from '../../../../domain/search/station-list';
import { stationFilter, type Filters } from '../../../../domain/stations/filters';
import { filteredList, unsearchedList } from '../../../../domain/stations/lists';
import { tidyTyped } from '../../../../domain/typed-text';
import { useSearcher } from '../../../hooks/useSearcher';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import type { FinderState } from '../finderState';

export interface Results {
  /** Null without a query. */
  found: SearchResult | null;
  /** The stations that match and pass the filters. */
  list: StationList;
  /** The list as it is with "Has charged batteries" off, and with it on. */
  byChargedFilter: [off: StationList, on: StationList];
  /** How many match, before the filters. */
  matchCount: number;
  /** The chosen place, if no station is there. */
  emptyPlace: Landmark | null;
  highlight: Highlight | undefined;
  order: 'distance' | 'name' | 'match';
  /** More may yet be found. */
  isIndexing: boolean;
  /** Not every station has loaded. */
  isPartial: boolean;
  /** Not every one of the operator's landmarks has loaded. */
  lacksLandmarks: boolean;
}

const AT_A_SPOT_KM = 5;

function hasNoStation(place: Landmark, near: StationList): boolean {
  const [first] = near.first(1);
  if (!first) return false;
  return isArea(place) ? first.isOutside : distanceKm(place, first.station) > AT_A_SPOT_KM;
}

export function useResults(
  { query, place, panel }: FinderState,
  filters: Filters,
  rider: Point | null,
  now: number,
): Results {
  const { language } = useText().format;
  const { stations, stock, isPartial } = useStationNetwork();
  const words = tidyTyped(query) && query;
  const searcher = useSearcher(panel.kind === 'search' || words !== '' || place !== null);
  // New words may name another place, so the chosen one only ranks them until the search is left.
  const listedFrom = panel.kind === 'search' && words ? null : place;

  const unsearched = useMemo(() => unsearchedList(stations ?? [], rider, language), [stations, rider, language]);
  const found = useMemo(
    () => (words && searcher?.search(words, place ?? rider)) || null,
    [searcher, words, place, rider],
  );
  const near = useMemo(() => listedFrom && searcher?.near({ place: listedFrom, words }), [searcher, listedFrom, words]);
  const searched = near ?? found?.stations;
  const matches = searched ?? unsearched;

  const { charged, openNow } = filters;
  const byChargedFilter = useMemo((): Results['byChargedFilter'] => {
    const filtered = (isOn: boolean): StationList =>
      filteredList(matches, stationFilter({ charged: isOn, openNow }, stock, now));
    return [openNow ? filtered(false) : matches, filtered(true)];
  }, [matches, openNow, stock, now]);
  const isIndexing = searcher?.isIndexing ?? false;
  const lacksLandmarks = searcher?.lacksLandmarks ?? false;
  const unsearchedOrder = place || rider ? 'distance' : 'name';
  const order = found && !near ? 'match' : unsearchedOrder;
  return useMemo(
    () => ({
      found,
      list: byChargedFilter[charged ? 1 : 0],
      byChargedFilter,
      matchCount: matches.count,
      emptyPlace: listedFrom && !isPartial && !isIndexing && hasNoStation(listedFrom, matches) ? listedFrom : null,
      highlight: searched?.highlight,
      order,
      isIndexing,
      isPartial,
      lacksLandmarks,
    }),
    [found, listedFrom, matches, searched, byChargedFilter, charged, order, isIndexing, isPartial, lacksLandmarks],
  );
}
