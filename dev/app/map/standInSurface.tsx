import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../../src/components/map/camera';
import { LAYERS, type CanvasProps, type MapSurface, type MarkerProps } from '../../../src/components/map/surface';
import { useText } from '../../../src/i18n/useText';
import { BaseMap, WATER } from './BaseMap';

const MapContext = createContext<Leaflet.Map | null>(null);

function Canvas({ target, animated, frame, covered, children, ...events }: CanvasProps): ReactNode {
  const { language } = useText().format;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  // Leaflet has no padding, so the camera's centre is offset from the map's.
  const offset: Leaflet.PointTuple = [0, (frame.bottom - frame.top) / 2];

  const show = useEffectEvent((shown: Leaflet.Map, { center, zoom }: Camera) => {
    const middle = shown.unproject(shown.project(center, zoom).add(offset), zoom);
    if (animated && map) shown.flyTo(middle, zoom, { duration: 0.4 });
    else shown.setView(middle, zoom, { animate: false });
  });
  const report = useEffectEvent((shown: Leaflet.Map) => {
    const { lat, lng } = shown.unproject(shown.project(shown.getCenter()).subtract(offset));
    events.onSettled({ center: { lat, lng }, zoom: shown.getZoom() });
  });
  const tell = useEffectEvent((event: 'onGesture' | 'onPress' | 'onLoaded') => events[event]());
  const pressLong = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => events.onLongPress({ lat, lng }));
  const open = useEffectEvent((created: Leaflet.Map) => show(created, target));

  useEffect(() => {
    if (!element.current) return undefined;
    const created = Leaflet.map(element.current, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
    });
    open(created);
    created.on({
      moveend: () => report(created),
      click: () => tell('onPress'),
      dragstart: () => tell('onGesture'),
      // Browsers report a long press as a request for the context menu.
      contextmenu: ({ latlng }) => pressLong(latlng),
    });
    Leaflet.DomEvent.on(element.current, 'wheel keydown dblclick touchmove', () => tell('onGesture'));
    created.whenReady(() => setMap(created));
    tell('onLoaded');
    return () => void created.remove();
  }, []);

  useEffect(() => void map?.invalidateSize(), [map, frame.width, frame.height]);
  useEffect(() => void (map && show(map, target)), [map, target]);
  useEffect(() => {
    const base = map && new BaseMap(language).addTo(map);
    return () => void base?.remove();
  }, [map, language]);

  return (
    <MapContext value={map}>
      <div ref={element} inert={covered} style={{ position: 'absolute', inset: 0, zIndex: 0, background: WATER }} />
      {children}
    </MapContext>
  );
}

function Marker({ lat, lng, image, width, height, anchorY, layer, label, onPress }: MarkerProps): ReactNode {
  const map = use(MapContext);
  const press = useEffectEvent(() => onPress?.());
  const interactive = onPress !== undefined;
  // On the web, a bundled image is an object with its address.
  const { uri } = image as unknown as { uri: string };

  const [marker] = useState(() =>
    Leaflet.marker([lat, lng], { interactive, keyboard: interactive, autoPanOnFocus: false }),
  );

  useLayoutEffect(() => {
    marker.setIcon(
      Leaflet.icon({ iconUrl: uri, iconSize: [width, height], iconAnchor: [width / 2, height * anchorY] }),
    );
  }, [marker, uri, width, height, anchorY]);
  useLayoutEffect(
    () => void marker.setLatLng([lat, lng]).setZIndexOffset(LAYERS[layer].zIndex * 1000),
    [marker, lat, lng, layer],
  );
  useLayoutEffect(() => {
    if (map)
      marker
        .on({ click: () => press(), keypress: ({ originalEvent }) => originalEvent.key === 'Enter' && press() })
        .addTo(map);
    return () => void marker.remove().off();
  }, [marker, map]);
  useLayoutEffect(() => marker.getElement()?.setAttribute('alt', label), [marker, map, label]);
  return null;
}

/** Leaflet over bundled outlines, for a browser with no key and no tile server. */
export const standInSurface: MapSurface | null = { Canvas, Marker };
