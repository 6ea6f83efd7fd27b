import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera as GoogleCamera, type LatLng } from 'react-native-maps';
import type { Point } from '../../../domain/geo';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from './camera';
import { Marker, MarkerPool } from './googleMarkers';
import type { CanvasProps, MapSurface } from './surface';

const MOVE_MS = 350;

function toGoogle({ center, zoom }: Camera): GoogleCamera {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, heading: 0, pitch: 0 };
}

function fromGoogle({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

function Canvas({ target, animated, frame, children, ...events }: CanvasProps): ReactNode {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogle(target));
  // Android ignores the camera, and can crash on padding, until the map is ready. It makes the map anew, and says
  // that it is ready again, whenever its view has left the window.
  const [timesReady, setTimesReady] = useState(0);
  const isReady = timesReady > 0;

  // The target stays pending until the rider takes the map elsewhere, since a map that is being made anew drops it.
  const pending = useRef<Camera | null>(null);
  useEffect(() => void (pending.current = target), [target]);
  const move = useEffectEvent((camera: GoogleCamera) =>
    animated ? map.current?.animateCamera(camera, { duration: MOVE_MS }) : map.current?.setCamera(camera),
  );
  useEffect(() => {
    if (timesReady > 0 && pending.current) move(toGoogle(pending.current));
  }, [timesReady, target]);

  function reportGesture(): void {
    pending.current = null;
    events.onGesture();
  }

  async function reportCamera(): Promise<void> {
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined) events.onSettled({ center: fromGoogle(camera.center), zoom: camera.zoom });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={isReady ? { top: frame.top, bottom: frame.bottom, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setTimesReady((times) => times + 1)}
      onMapLoaded={events.onLoaded}
      onRegionChangeStart={(_, details) => details.isGesture && reportGesture()}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && events.onPress()}
      onLongPress={({ nativeEvent }) => events.onLongPress(fromGoogle(nativeEvent.coordinate))}
    >
      <MarkerPool>{children}</MarkerPool>
    </MapView>
  );
}

// Mounting Google's map without a key crashes the app.
const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const deviceSurface: MapSurface | null = hasKey ? { Canvas, Marker } : null;
