import type { Bounds } from '../geo';
import type { Brand, Model, PickupPoint } from '../records/back-office';
import type { PricedPlan } from '../records/plans';
import type { PartStock } from './stock';

// A pack is a collection as phones read it: one head in `packs`, which lists its parts in `packParts`.

export type PackName = 'stations' | 'landmarks';

export const HEADS = 'packs';
export const PARTS = 'packParts';

export interface PartEntry {
  /** A hash of its rows, so a part that a phone holds is never out of date, only no longer listed. */
  id: string;
  /** The sort key at which it starts. */
  from: string;
  bounds: Bounds;
  /** Stations only. It is in the head because it changes all day, and the rows do not. */
  stock?: PartStock;
}

export interface Head {
  /** When the collection was read. */
  readAt: number;
  parts: PartEntry[];
}

export const CATALOGUE_COLLECTIONS = ['brands', 'models', 'plans', 'pickupPoints'] as const;

/** Small enough to need no parts. */
export interface PackedCatalogue {
  brands: Brand[];
  models: Model[];
  plans: PricedPlan[];
  pickupPoints: PickupPoint[];
}
