import { stockLevel, type StockLevel } from '../../../domain/stations/availability';

// Markers are bundled images, because Android clips and drops markers that are made of views.
const HIGHEST_COUNT = 12;
const CLUSTER_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 30, 50, 100, 200, 500, 1000];

export type MarkerLook =
  | { shape: StockLevel | 'closed'; text: string; selected: boolean }
  | { shape: 'cluster' | 'rider'; text: string; selected?: false };

export function pinLook(charged: number | null, closed: boolean, selected: boolean): MarkerLook {
  const text = charged !== null && charged > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : String(charged ?? '?');
  return { shape: closed ? 'closed' : stockLevel(charged), text, selected };
}

export function clusterLook(size: number): MarkerLook {
  const step = Math.max(...CLUSTER_STEPS.filter((candidate) => candidate <= size));
  return { shape: 'cluster', text: step < 10 ? String(step) : `${step}+` };
}

export const RIDER_LOOK: MarkerLook = { shape: 'rider', text: '' };

export function imageName({ shape, text, selected }: MarkerLook): string {
  return [shape, text.replace('+', 'plus').replace('?', ''), selected && 'selected'].filter(Boolean).join('_');
}

/** The image's size in points, and how far down it the marked spot lies. */
export function imageBox({ shape, selected }: MarkerLook): { width: number; height: number; anchorY: number } {
  if (shape === 'cluster' || shape === 'rider') return { width: 52, height: 52, anchorY: 0.5 };
  return selected ? { width: 72, height: 66, anchorY: 1 } : { width: 52, height: 48, anchorY: 1 };
}

export function everyLook(): MarkerLook[] {
  const counts = [null, ...Array.from({ length: HIGHEST_COUNT + 2 }, (_, count) => count)];
  const pins = counts.flatMap((count) =>
    [false, true].flatMap((closed) => [false, true].map((selected) => pinLook(count, closed, selected))),
  );
  return [...pins, ...CLUSTER_STEPS.map(clusterLook), RIDER_LOOK];
}
