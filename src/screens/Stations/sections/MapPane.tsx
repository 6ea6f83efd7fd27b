import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../../../domain/stations/station';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { StationMap, type StationMapProps } from '../../../components/map/StationMap';
import type { FinderEvent } from '../finderState';

// Google's map may never say that its tiles have loaded.
const SLOW_AFTER_MS = 10_000;

export type MapStatus = 'fine' | 'slow' | 'unavailable';

interface Props extends Omit<StationMapProps, `on${string}`> {
  send(event: FinderEvent): void;
  onStatus(status: MapStatus): void;
}

export function MapPane({ send, onStatus, ...map }: Props): ReactNode {
  // A rider who keeps to the list never pays for loading the map.
  const [wanted, setWanted] = useState(false);
  if (!wanted && !map.covered) setWanted(true);

  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!wanted || loaded) return undefined;
    const timer = setTimeout(() => onStatus('slow'), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [wanted, loaded, onStatus]);

  const onLoaded = useCallback(() => {
    setLoaded(true);
    onStatus('fine');
  }, [onStatus]);
  const onSelect = useCallback((station: Station) => send({ type: 'pinned', station }), [send]);
  const onSameSpot = useCallback((stations: Station[]) => send({ type: 'sameSpot', stations }), [send]);
  const onPress = useCallback(() => send({ type: 'closed' }), [send]);

  return (
    <View testID="map" aria-hidden={map.covered} style={StyleSheet.absoluteFill}>
      <ErrorBoundary onError={() => onStatus('unavailable')}>
        {wanted && (
          <StationMap {...map} onSelect={onSelect} onSameSpot={onSameSpot} onPress={onPress} onLoaded={onLoaded} />
        )}
      </ErrorBoundary>
    </View>
  );
}
