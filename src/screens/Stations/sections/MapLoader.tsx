import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { StationMap, type StationMapProps } from '../../../components/map/StationMap';
import type { MapSurface } from '../../../components/map/surface';
import { afterPaint } from '../../../services/scheduling';
import { AfterPaint } from '../../shared/AfterPaint';

// Google's map may never say that its tiles have loaded.
const SLOW_AFTER_MS = 10_000;

// Until the tab is opened, the camera and the clusters are worked out and nothing is drawn.
const BLANK_SURFACE: MapSurface = { Canvas: () => null, Marker: () => null };

export type MapStatus = 'fine' | 'slow' | 'unavailable';

interface Props extends Omit<StationMapProps, 'onLoaded'> {
  onStatus(status: MapStatus): void;
}

/** Loads the map, and reports one that is slow or fails. */
export function MapLoader(props: Props): ReactNode {
  // A map that comes out from under the list has much to catch up on, and the sheet or the cards do not wait for it.
  const earlierProps = useDeferredValue(props);
  const { onStatus, ...map } = earlierProps.covered ? earlierProps : props;

  // The cards are the answer, so they are painted before the map starts to load.
  const [isStarted, setStarted] = useState(false);
  useFocusEffect(useCallback(() => afterPaint(() => setStarted(true)), []));

  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!isStarted || isLoaded) return undefined;
    const timer = setTimeout(() => onStatus('slow'), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isStarted, isLoaded, onStatus]);
  const onLoaded = useCallback(() => {
    setLoaded(true);
    onStatus('fine');
  }, [onStatus]);

  return (
    // If this view could be flattened, aria-hidden would give the map a new parent, and Android would make it anew.
    <View
      testID="map"
      aria-hidden={map.covered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, map.covered && styles.covered]}
    >
      <ErrorBoundary onError={() => onStatus('unavailable')}>
        <AfterPaint>
          <StationMap {...map} surface={isStarted ? map.surface : BLANK_SURFACE} onLoaded={onLoaded} />
        </AfterPaint>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ covered: { visibility: 'hidden' } });
