import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera as GoogleCamera } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from './camera';
import { Marker, MarkerHost } from './googleMarkers';
import type { CanvasProps, MapSurface } from './surface';

const MOVE_MS = 350;

function toGoogle({ center, zoom }: Camera): GoogleCamera {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, heading: 0, pitch: 0 };
}

function Canvas({
  target,
  animated,
  frame,
  onSettled,
  onGesture,
  onPress,
  onLoaded,
  children,
}: CanvasProps): ReactNode {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogle(target));
  // Android ignores the camera, and can crash on padding, until the map is ready.
  const [ready, setReady] = useState(false);

  const move = useEffectEvent((camera: GoogleCamera) =>
    animated ? map.current?.animateCamera(camera, { duration: MOVE_MS }) : map.current?.setCamera(camera),
  );
  useEffect(() => {
    if (ready) move(toGoogle(target));
  }, [ready, target]);

  async function reportCamera(): Promise<void> {
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    onSettled({ center: { lat: camera.center.latitude, lng: camera.center.longitude }, zoom: camera.zoom });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={ready ? { top: frame.top, bottom: frame.bottom, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onLoaded}
      onRegionChangeStart={(_, details) => details.isGesture && onGesture()}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
    >
      <MarkerHost>{children}</MarkerHost>
    </MapView>
  );
}

// Mounting Google's map without a key crashes the app.
const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const deviceSurface: MapSurface | null = hasKey ? { Canvas, Marker } : null;
