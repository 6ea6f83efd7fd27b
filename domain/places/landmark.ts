import type { Point } from '../geo';

/** A named spot to search near: built in, or loaded by the operator. */
export interface Landmark {
  /** One of `LANDMARK_KINDS`. Any other text is kept, and treated as a plain place. */
  kind: string;
  name: string;
  lat: number;
  lng: number;
  nameEn?: string;
  /** Nicknames and other spellings, which are searched and not shown. */
  otherNames?: readonly string[];
  /** Where it lies, as "district, province". */
  area?: string;
  areaEn?: string;
}

/** The kinds that have a label of their own. Of two landmarks with one name, the earlier kind is better known. */
export const LANDMARK_KINDS = [
  'province',
  'district',
  'quarter',
  'airport',
  'rail',
  'town',
  'mall',
  'attraction',
  'university',
  'hospital',
  'marketplace',
  'subdistrict',
  'park',
  'museum',
  'pier',
  'stop',
  'place',
] as const;

export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export function knownKind(kind: string): LandmarkKind {
  return LANDMARK_KINDS.find((known) => known === kind) ?? 'place';
}

export function isRegion({ kind }: Landmark): boolean {
  return kind === 'province' || kind === 'district';
}

/** Has an inside, where other landmarks are only points. */
export function isArea(landmark: Landmark): boolean {
  return isRegion(landmark) || landmark.kind === 'subdistrict';
}

/** There are thousands of these, and many are named with an everyday word or after a road. */
export function isMinor({ kind }: Landmark): boolean {
  return kind === 'subdistrict' || kind === 'stop';
}

/** A pasted or long-pressed point, named by its coordinates. `areaLine` says what it is near. */
export function placeAt({ lat, lng }: Point): Landmark {
  return { kind: 'place', name: `${lat.toFixed(5)}, ${lng.toFixed(5)}`, lat, lng };
}
