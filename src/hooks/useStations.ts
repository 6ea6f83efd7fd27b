import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Point } from '../../domain/geo';
import { nearestUsable } from '../../domain/stations/availability';
import type { Station } from '../../domain/stations/station';
import { online } from '../services/connectionService';
import { stationFeed } from '../services/stationService';
import type { Surroundings } from '../types/surroundings';
import { useNow } from './useNow';
import { useObservable } from './useObservable';
import { useBattery } from './useRecords';

/** Null, and deaf to changes, while it is not needed. */
export function useStockedIds(needed: boolean): ReadonlySet<string> | null {
  const { subscribe, get } = stationFeed.stock.stockedIds;
  return useSyncExternalStore(subscribe, () => (needed ? get() : null));
}

/** Keeps these stations live while the screen is in view. */
export function useLiveStock(stations: readonly Station[]): void {
  // A document id cannot hold a slash.
  const ids = stations.map(({ id }) => id).join('/');
  useFocusEffect(useCallback(() => (ids ? stationFeed.watchList.add(ids.split('/')) : undefined), [ids]));
}

/** The nearest stations that are open and stocked, kept live. */
export function useNearestUsable(from: Point | null, now: number, count: number): Station[] {
  const stations = useObservable(stationFeed.stations);
  const stockedIds = useStockedIds(from !== null);
  const { usable, contenders } = useMemo(
    () =>
      stations && from && stockedIds
        ? nearestUsable(stations, from, stockedIds, now, count)
        : { usable: [], contenders: [] },
    [stations, from, stockedIds, now, count],
  );
  useLiveStock(contenders);
  return usable;
}

export function useSurroundings(position: Point | null): Surroundings {
  const now = useNow();
  const isOnline = useObservable(online);
  const live = !useObservable(stationFeed.failing) && isOnline;
  const rangeKm = useBattery().value?.estRangeKm ?? null;
  return useMemo(() => ({ stock: stationFeed.stock, position, rangeKm, now, live }), [position, rangeKm, now, live]);
}
