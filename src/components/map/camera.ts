import type { Bounds, Point } from '../../../domain/geo';
import { extentOf, toPixel, toPoint } from './projection';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
const STREET_ZOOM = 16;
const FIT_MARGIN = 36;
// A pin stands above its spot.
const PIN_HEADROOM = 40;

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

export function fitCamera(points: readonly Point[], frame: Frame, closest = STREET_ZOOM): Camera {
  const { center, width, height } = extentOf(points);
  const room = (length: number): number => Math.max(FIT_MARGIN, length - 2 * FIT_MARGIN);
  const scale = Math.min(
    room(frame.width) / width,
    room(frame.height - frame.top - frame.bottom - PIN_HEADROOM) / height,
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(closest, Math.floor(Math.log2(scale) * 4) / 4));
  const { x, y } = toPixel(center, zoom);
  return { center: toPoint({ x, y: y - PIN_HEADROOM / 2 }, zoom), zoom };
}

/** Whether the point is on the part of the map that nothing covers. */
export function isInView(point: Point, { center, zoom }: Camera, frame: Frame): boolean {
  const spot = toPixel(point, zoom);
  const middle = toPixel(center, zoom);
  const clearHeight = frame.height - frame.top - frame.bottom;
  return Math.abs(spot.x - middle.x) < frame.width / 2 && Math.abs(spot.y - middle.y) < clearHeight / 2;
}

export function visibleBounds({ center, zoom }: Camera, frame: Frame, margin: number): Bounds {
  const { x, y } = toPixel(center, zoom);
  const top = y - (frame.height + frame.top - frame.bottom) / 2;
  const { lat: north, lng: west } = toPoint({ x: x - frame.width / 2 - margin, y: top - margin }, zoom);
  const { lat: south, lng: east } = toPoint({ x: x + frame.width / 2 + margin, y: top + frame.height + margin }, zoom);
  return { south, west, north, east };
}
