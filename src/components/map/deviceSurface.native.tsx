import Constants from 'expo-constants';
import {
  createContext,
  memo,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import MapView, { Marker as GoogleMarker, PROVIDER_GOOGLE, type Camera as GoogleCamera } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from './camera';
import type { CanvasProps, MapSurface, MarkerProps } from './surface';

const MOVE_MS = 350;
const IS_ANDROID = Platform.OS === 'android';
// The rider's dot, the clusters and pins, and the selected pin. Android reads a marker's layer only once.
const SLOT_LAYERS = [0, ...Array<number>(148).fill(2), 3];
// An invisible marker still takes taps.
const OUT_OF_REACH = { latitude: -85, longitude: 0 };

const NativeMarker = memo(function NativeMarker({ marker, layer }: { marker?: MarkerProps; layer: number }): ReactNode {
  return (
    <GoogleMarker
      coordinate={marker ? { latitude: marker.lat, longitude: marker.lng } : OUT_OF_REACH}
      // iOS makes a view of `image`, and would not redraw it for a new count. Android ignores `icon`.
      {...(IS_ANDROID ? { image: marker?.image } : { icon: marker?.image })}
      anchor={{ x: 0.5, y: marker?.anchorY ?? 1 }}
      opacity={marker ? 1 : 0}
      zIndex={layer}
      accessibilityLabel={marker?.label}
      tracksViewChanges={false}
      stopPropagation
      onPress={marker?.onPress}
    />
  );
});

function PlainMarker(marker: MarkerProps): ReactNode {
  return <NativeMarker marker={marker} layer={marker.layer} />;
}

/** Without a marker, it gives the owner's slot back. */
interface Claim {
  owner: string;
  marker?: MarkerProps;
}
type Slots = readonly (Claim | undefined)[];

function withClaim(slots: Slots, claim: Claim): Slots {
  const { owner, marker } = claim;
  let index = slots.findIndex((slot) => slot?.owner === owner);
  if (index < 0 && marker) index = SLOT_LAYERS.findIndex((layer, at) => !slots[at] && layer >= marker.layer);
  return index < 0 ? slots : SLOT_LAYERS.map((_, at) => (at === index ? marker && claim : slots[at]));
}

const ClaimContext = createContext<(claim: Claim) => void>(() => undefined);

/**
 * On Android, react-native-maps loses track of a marker that is inserted before another, added while the app is
 * paused, or removed behind another screen, which leaves ghost pins. So one set is mounted once, and only moved.
 */
function MarkerPool({ children }: { children: ReactNode }): ReactNode {
  const [slots, claim] = useReducer(withClaim, []);
  // The question about location pauses the app just as the map first opens.
  const [mounted, setMounted] = useState(AppState.currentState !== 'background');
  useLayoutEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && setMounted(true));
    return () => subscription.remove();
  }, []);
  return (
    <ClaimContext value={claim}>
      {children}
      {mounted &&
        SLOT_LAYERS.map((layer, index) => <NativeMarker key={index} marker={slots[index]?.marker} layer={layer} />)}
    </ClaimContext>
  );
}

function PooledMarker(marker: MarkerProps): null {
  const owner = useId();
  const claim = use(ClaimContext);
  useLayoutEffect(() => claim({ owner, marker }), [claim, owner, marker]);
  useLayoutEffect(() => () => claim({ owner }), [claim, owner, marker.layer]);
  return null;
}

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
      {IS_ANDROID ? <MarkerPool>{children}</MarkerPool> : children}
    </MapView>
  );
}

// Mounting Google's map without a key crashes the app.
const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const deviceSurface: MapSurface | null = hasKey
  ? { Canvas, Marker: IS_ANDROID ? PooledMarker : PlainMarker }
  : null;
