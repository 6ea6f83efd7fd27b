import { boundsOf, type Point } from '../../../domain/geo';

/** Web Mercator, as Google Maps counts zoom: the world is 256 points wide at zoom 0. */
export const WORLD_SIZE = 256;

export interface Pixel {
  x: number;
  y: number;
}

export function toPixel({ lat, lng }: Point, zoom: number): Pixel {
  const size = WORLD_SIZE * 2 ** zoom;
  return { x: (lng / 360 + 0.5) * size, y: (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * size };
}

export function toPoint({ x, y }: Pixel, zoom: number): Point {
  const size = WORLD_SIZE * 2 ** zoom;
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / size))) * 180) / Math.PI, lng: (x / size - 0.5) * 360 };
}

/** The middle and the size, at zoom 0, of the box around the points. */
export function extentOf(points: readonly Point[]): { center: Point; width: number; height: number } {
  const box = boundsOf(points);
  const from = toPixel({ lat: box.north, lng: box.west }, 0);
  const to = toPixel({ lat: box.south, lng: box.east }, 0);
  return {
    center: toPoint({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    width: to.x - from.x,
    height: to.y - from.y,
  };
}
