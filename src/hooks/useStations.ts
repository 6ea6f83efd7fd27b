import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { nearest, type Point } from '../../domain/geo';
import type { Landmark } from '../../domain/places/landmark';
import { whyUnusable } from '../../domain/stations/availability';
import { stockOf, type Station } from '../../domain/stations/station';
import { online } from '../services/connectionService';
import type { LocationState } from '../services/locationService';
import { runAfter } from '../services/scheduling';
import { followStation, refreshStations, stationNetwork } from '../services/stationService';
import type { StationNetwork } from '../types/stations';
import type { Surroundings } from '../types/surroundings';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useObservable } from './useObservable';
import { useBattery } from './useRecords';

// Paging and typing pass over many stations that are not worth a read.
const SETTLE_MS = 300;

export function useStationNetwork(): StationNetwork {
  return useObservable(stationNetwork);
}

export function useStationRefresh(): { isRefreshing: boolean; refresh(): void } {
  const { busy, run } = useAction();
  return { isRefreshing: busy, refresh: () => void run(refreshStations) };
}

/** Keeps one station right to the second while the screen is in view. Only the server can say that it is gone. */
export function useLiveStation(id: string | undefined): { isGone: boolean } {
  const [goneId, setGoneId] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (id === undefined) return undefined;
      return runAfter(SETTLE_MS, () => followStation(id, (isListed) => setGoneId(isListed ? null : id)));
    }, [id]),
  );
  return { isGone: id === goneId };
}

/** The nearest usable stations. The first is kept live. */
export function useNearestUsable(from: Point | null, { position, now }: Surroundings, count: number): Station[] {
  const { stations, stock } = useStationNetwork();
  const usable = useMemo(() => {
    if (!stations || !from) return [];
    return nearest(stations, from, count, (station) => !whyUnusable(station, stockOf(stock, station), position, now));
  }, [stations, stock, from, position, now, count]);
  useLiveStation(usable[0]?.id);
  return usable;
}

export function useSurroundings(
  { position, outdatedFixAt }: LocationState,
  place: Landmark | null = null,
): Surroundings {
  const now = useNow();
  const isLive = useObservable(online);
  const rangeKm = useBattery().value?.estRangeKm ?? null;
  return useMemo(
    () => ({ position, outdatedFixAt, place, rangeKm, now, isLive }),
    [position, outdatedFixAt, place, rangeKm, now, isLive],
  );
}
