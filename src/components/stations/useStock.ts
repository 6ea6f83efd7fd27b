import { useCallback, useSyncExternalStore } from 'react';
import type { Stock } from '../../../domain/stations/station';
import type { StockSource } from '../../types/stations';

export function useStock(source: StockSource, stationId: string): Stock {
  const subscribe = useCallback((onChange: () => void) => source.subscribe(stationId, onChange), [source, stationId]);
  return useSyncExternalStore(subscribe, () => source.get(stationId));
}
