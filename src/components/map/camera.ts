import { distanceKm, nearestFirst, type Bounds, type Point } from '../../../domain/geo';
import type { Station } from '../../../domain/stations/station';
import { extentOf, toPixel, toPoint } from './projection';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
// Close enough that the nearest stations in a dense centre are pins, not clusters.
const BLOCK_ZOOM = 17;
const STREET_ZOOM = 15;
const DISTRICT_ZOOM = 14;
const FIT_MARGIN = 56;
const LOCATION_NOTICE_HEIGHT = 48;
const FAR_FROM_NETWORK_KM = 50;
const NEAREST_SHOWN = 6;
const BEST_RESULTS_SHOWN = 12;
const SAME_TOWN_KM = 20;

/** `center` is the middle of the part of the map that nothing covers. */
export interface Camera {
  center: Point;
  zoom: number;
}

/** The map's size, and how much of it the search field and the sheet cover. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

/** What the rider last asked to see. A new object is a new request. */
export type Aim = { at: 'opening' } | { at: 'rider' } | { at: 'results'; bestFirst: readonly Point[] };

export interface Scene {
  aim: Aim;
  frame: Frame;
  stations: readonly Station[];
  selected: Station | null;
  position: Point | null;
}

export function fitCamera(points: readonly Point[], frame: Frame, closest = STREET_ZOOM): Camera {
  const { center, width, height } = extentOf(points);
  const room = (length: number): number => Math.max(FIT_MARGIN, length - 2 * FIT_MARGIN);
  const zoom = Math.log2(Math.min(room(frame.width) / width, room(frame.height - frame.top - frame.bottom) / height));
  return { center, zoom: Math.max(MIN_ZOOM, Math.min(closest, Math.floor(zoom * 4) / 4)) };
}

export function visibleBounds({ center, zoom }: Camera, frame: Frame, margin: number): Bounds {
  const { x, y } = toPixel(center, zoom);
  const top = y - (frame.height + frame.top - frame.bottom) / 2;
  const { lat: north, lng: west } = toPoint({ x: x - frame.width / 2 - margin, y: top - margin }, zoom);
  const { lat: south, lng: east } = toPoint({ x: x + frame.width / 2 + margin, y: top + frame.height + margin }, zoom);
  return { south, west, north, east };
}

const THAILAND = [
  { lat: 5.6, lng: 97.3 },
  { lat: 20.5, lng: 105.7 },
];

function openingCamera({ stations, position, frame }: Scene): Camera {
  const nearby = position ? stations.filter((station) => distanceKm(position, station) <= FAR_FROM_NETWORK_KM) : [];
  if (position && nearby.length > 0)
    return fitCamera([position, ...nearestFirst(nearby, position).slice(0, NEAREST_SHOWN)], frame, BLOCK_ZOOM);
  // The view stays centred, so clearing the notice at the top takes its height twice.
  const top = frame.top + (position ? 0 : 2 * LOCATION_NOTICE_HEIGHT);
  return fitCamera(stations.length > 0 ? stations : THAILAND, { ...frame, top });
}

function aimedCamera(scene: Scene): Camera | null {
  const { aim, frame, position, selected } = scene;
  if (aim.at === 'opening') return selected ? fitCamera([selected], frame) : openingCamera(scene);
  if (aim.at === 'rider') return position && { center: position, zoom: DISTRICT_ZOOM };
  const [best] = aim.bestFirst;
  if (!best) return null;
  return fitCamera(
    aim.bestFirst.slice(0, BEST_RESULTS_SHOWN).filter((result) => distanceKm(best, result) <= SAME_TOWN_KM),
    frame,
  );
}

export function firstCamera(scene: Scene): Camera {
  return aimedCamera(scene) ?? openingCamera(scene);
}

/**
 * Where the camera goes when the scene changes, or null to stay. Only the rider's own requests move it; the first
 * fix counts as the answer to one, unless the rider has since taken hold of the map.
 */
export function nextCamera(before: Scene, scene: Scene, current: Camera, handled: boolean): Camera | null {
  const { selected, aim } = scene;
  if (aim !== before.aim) return aimedCamera(scene);
  if (selected) {
    const mayBeHidden = selected.id !== before.selected?.id || scene.frame.bottom !== before.frame.bottom;
    return mayBeHidden ? { center: { lat: selected.lat, lng: selected.lng }, zoom: current.zoom } : null;
  }
  const isFirstFix = scene.position !== null && before.position === null;
  return isFirstFix && !handled && aim.at !== 'results' ? aimedCamera(scene) : null;
}
