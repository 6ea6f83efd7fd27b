import { createContext, memo, use, useId, useLayoutEffect, useReducer, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { Marker as GoogleMarker } from 'react-native-maps';
import { markerImages } from './markerImages';
import { LAYERS, type Layer, type MarkerProps } from './surface';

const SLOT_LAYERS = Object.entries(LAYERS).flatMap(([layer, { capacity }]) =>
  Array<Layer>(capacity).fill(layer as Layer),
);
// An invisible marker still takes taps.
const OUT_OF_REACH = { latitude: -85, longitude: 0 };

const NativeMarker = memo(function NativeMarker({ marker, layer }: { marker?: MarkerProps; layer: Layer }): ReactNode {
  // iOS would try to load an icon from no address.
  const image = marker?.image ?? markerImages.rider;
  return (
    <GoogleMarker
      coordinate={marker ? { latitude: marker.lat, longitude: marker.lng } : OUT_OF_REACH}
      // iOS makes a view of `image`, and would not redraw it for a new count. Android ignores `icon`.
      {...(Platform.OS === 'android' ? { image } : { icon: image })}
      anchor={{ x: 0.5, y: marker?.anchorY ?? 1 }}
      opacity={marker ? 1 : 0}
      zIndex={LAYERS[layer].zIndex}
      accessibilityLabel={marker?.label}
      tracksViewChanges={false}
      stopPropagation
      onPress={marker?.onPress}
    />
  );
});

/** Without a marker, it gives the owner's slot back. */
interface Claim {
  owner: string;
  marker?: MarkerProps;
}
type Slots = readonly (Claim | undefined)[];

function withClaim(slots: Slots, claim: Claim): Slots {
  const { owner, marker } = claim;
  let index = slots.findIndex((slot) => slot?.owner === owner);
  if (index < 0 && marker) index = SLOT_LAYERS.findIndex((layer, at) => !slots[at] && layer === marker.layer);
  return index < 0 ? slots : SLOT_LAYERS.map((_, at) => (at === index ? marker && claim : slots[at]));
}

const ClaimContext = createContext<(claim: Claim) => void>(() => undefined);

/**
 * One set of markers is mounted once and then only moved, each in a layer that never changes. On Android,
 * react-native-maps leaves ghost pins when a marker is inserted before another, added while the app is paused or
 * removed behind another screen. On iOS, a new order or zIndex inserts markers again, and they lose their icons.
 */
export function MarkerPool({ children }: { children: ReactNode }): ReactNode {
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

export function Marker(marker: MarkerProps): null {
  const owner = useId();
  const claim = use(ClaimContext);
  useLayoutEffect(() => claim({ owner, marker }), [claim, owner, marker]);
  useLayoutEffect(() => () => claim({ owner }), [claim, owner, marker.layer]);
  return null;
}
