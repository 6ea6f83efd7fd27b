import { useEffect, useMemo } from 'react';
import { nearestFirst, type Point } from '../../../../domain/geo';
import { buildStationIndex, type SearchResult, type StationIndex } from '../../../../domain/search';
import { stationFilter, type Filters } from '../../../../domain/stations/filters';
import { byName } from '../../../../domain/stations/order';
import type { Station } from '../../../../domain/stations/station';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';

const INDEX_AFTER_MS = 400;

export interface Results {
  /** Null without a query. */
  found: SearchResult | null;
  closeIds: ReadonlySet<string>;
  /** How many match the query, before the filters. */
  matchCount: number;
  shown: readonly Station[];
}

const indexes = new WeakMap<readonly Station[], StationIndex>();

function indexOf(stations: readonly Station[]): StationIndex {
  const index = indexes.get(stations) ?? buildStationIndex(stations);
  indexes.set(stations, index);
  return index;
}

export function useResults(
  stations: readonly Station[],
  query: string,
  filters: Filters,
  origin: Point | null,
  now: number,
): Results {
  const { language } = useText().format;
  const { stock } = useStationNetwork();

  // After the first paint, and before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => indexOf(stations), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [stations]);

  const ordered = useMemo(
    () => (origin ? nearestFirst(stations, origin) : byName(stations, language)),
    [stations, origin, language],
  );
  const found = useMemo(() => (query ? indexOf(stations).search(query, origin) : null), [stations, query, origin]);

  return useMemo(() => {
    const matches = found?.hits.map((hit) => hit.station) ?? ordered;
    return {
      found,
      closeIds: new Set(found?.hits.filter((hit) => hit.close).map((hit) => hit.station.id)),
      matchCount: matches.length,
      shown: matches.filter(stationFilter(filters, stock, now)),
    };
  }, [found, ordered, filters, stock, now]);
}
