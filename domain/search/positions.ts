import type { Point } from '../geo';

/** How far a rider will go for a battery. */
export const REACH_KM = 50;
/** More than the distance between any two points. */
export const MAX_KM = 16_384;

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Points in space, by item, so that thousands of distances need no trigonometry. */
export interface Positions {
  xs: number[];
  ys: number[];
  zs: number[];
}

export function createPositions(): Positions {
  return { xs: [], ys: [], zs: [] };
}

function inSpace({ lat, lng }: Point): { x: number; y: number; z: number } {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS);
  const z = EARTH_RADIUS_KM * Math.sin(lat * RADIANS);
  return { x: fromAxis * Math.cos(lng * RADIANS), y: fromAxis * Math.sin(lng * RADIANS), z };
}

export function addPosition({ xs, ys, zs }: Positions, point: Point): void {
  const { x, y, z } = inSpace(point);
  xs.push(x);
  ys.push(y);
  zs.push(z);
}

/** Measures through the earth, which orders points as the surface does and is 13 cm short at 50 km. */
export function kmFrom({ xs, ys, zs }: Positions, origin: Point): (item: number) => number {
  const { x, y, z } = inSpace(origin);
  const { sqrt } = Math;
  return (item) => {
    const dx = (xs[item] ?? 0) - x;
    const dy = (ys[item] ?? 0) - y;
    const dz = (zs[item] ?? 0) - z;
    return sqrt(dx * dx + dy * dy + dz * dz);
  };
}
