import { stockLevel, type Obstacle } from '../../../domain/stations/availability';

// Markers are bundled images, because Android clips and drops markers that are made of views.
const HIGHEST_COUNT = 12;
const CLUSTER_SIZES = [2, 3, 4];

export type PinState = 'stocked' | 'low' | 'old' | 'empty' | 'closed' | 'outOfService' | 'unknown';

/** A number on a marker is always batteries, so a cluster shows its stations as small pins. */
export type MarkerLook =
  | { shape: 'pin'; state: PinState; text: string; isSelected: boolean }
  | { shape: 'cluster'; size: number; hasUsable: boolean }
  | { shape: 'place' | 'rider' | 'riderOutdated' };

const UNUSABLE_STATES: Record<Obstacle, [state: PinState, text: string]> = {
  outOfService: ['outOfService', ''],
  closed: ['closed', ''],
  closesFirst: ['closed', ''],
  silent: ['unknown', '?'],
  unknownStock: ['unknown', '?'],
  empty: ['empty', '0'],
};

export interface PinFacts {
  charged: number | null;
  obstacle: Obstacle | null;
  isCountOld: boolean;
  isSelected: boolean;
}

export function pinLook({ charged, obstacle, isCountOld, isSelected }: PinFacts): MarkerLook {
  const count = charged ?? 0;
  const text = count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : String(count);
  if (isCountOld && (obstacle === null || obstacle === 'empty'))
    return { shape: 'pin', state: 'old', text, isSelected };
  if (obstacle === null) return { shape: 'pin', state: stockLevel(charged), text, isSelected };
  const [state, sign] = UNUSABLE_STATES[obstacle];
  return { shape: 'pin', state, text: sign, isSelected };
}

export function clusterLook(size: number, hasUsable: boolean): MarkerLook {
  return { shape: 'cluster', size: Math.max(...CLUSTER_SIZES.filter((step) => step <= size)), hasUsable };
}

export function imageName(look: MarkerLook): string {
  if (look.shape === 'cluster') return `cluster_${look.size}_${look.hasUsable ? 'usable' : 'unusable'}`;
  if (look.shape !== 'pin') return look.shape;
  const count = look.text.replace('+', 'plus').replace('?', '');
  return [look.state, count, look.isSelected && 'selected'].filter(Boolean).join('_');
}

/** The image's size in points, and how far down it the marked spot lies. */
export function imageBox(look: MarkerLook): { width: number; height: number; anchorY: number } {
  if (look.shape === 'pin' && look.isSelected) return { width: 64, height: 64, anchorY: 1 };
  if (look.shape === 'pin') return { width: 48, height: 48, anchorY: 1 };
  // Tall enough to show above a selected pin on the same spot.
  if (look.shape === 'place') return { width: 48, height: 80, anchorY: 1 };
  if (look.shape === 'cluster') return { width: 48, height: 48, anchorY: 0.5 };
  // The rider's dot lies on top, so it is kept small enough to tap a pin beside it.
  return { width: 32, height: 32, anchorY: 0.5 };
}

/** Each image once. */
export function everyLook(): MarkerLook[] {
  const both = [false, true];
  const counts = Array.from({ length: HIGHEST_COUNT + 2 }, (_, charged) => ({ charged, obstacle: null }));
  const obstacles = (Object.keys(UNUSABLE_STATES) as Obstacle[]).map((obstacle) => ({ charged: 0, obstacle }));
  const pins = [...counts, ...obstacles].flatMap((facts) =>
    both.flatMap((isCountOld) => both.map((isSelected) => pinLook({ ...facts, isCountOld, isSelected }))),
  );
  const clusters = CLUSTER_SIZES.flatMap((size) => both.map((hasUsable) => clusterLook(size, hasUsable)));
  const looks: MarkerLook[] = [
    ...pins,
    ...clusters,
    { shape: 'place' },
    { shape: 'rider' },
    { shape: 'riderOutdated' },
  ];
  return [...new Map(looks.map((look) => [imageName(look), look])).values()];
}
