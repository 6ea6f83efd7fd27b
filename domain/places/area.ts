import { distanceKm, nearest, type Point } from '../geo';
import { subdistrictNamedIn } from './address';
import { addressedDistrict, type Located } from './area-line';
import { builtIn, type District } from './built-in';
import { isArea, type Landmark } from './landmark';
import type { LandmarkIndex } from './landmark-index';

/** A province, district or subdistrict. The app has no borders, so it goes by addresses and by the nearest centre. */
export interface Area {
  /** No part of it is farther than this from its landmark. */
  radiusKm: number;
  has(station: Located): boolean;
}

/** A point whose district is known. */
interface Marker extends Point {
  district: District;
}

/** A district is taken to end before the main town of its eighth nearest neighbour. */
const NEIGHBOURS = 8;
const KM_PER_DEGREE = 110;
const BEYOND_LAST_CENTRE_KM = 25;
/** Tells apart districts of one name. */
const MAX_SUBDISTRICT_KM = 60;

export function subdistrictsOf({ landmark }: District, loaded: LandmarkIndex): Landmark[] {
  const named = loaded.subdistricts.get(landmark.name) ?? [];
  return named.filter((subdistrict) => distanceKm(landmark, subdistrict) < MAX_SUBDISTRICT_KM);
}

function markersOf(district: District, loaded: LandmarkIndex): Marker[] {
  const points = [district.landmark, district.middle, ...subdistrictsOf(district, loaded)];
  return points.map(({ lat, lng }) => ({ lat, lng, district }));
}

/** Null for a place that is only a point. */
export function areaOf(place: Landmark, loaded: LandmarkIndex): Area | null {
  const { kind, name } = place;
  if (!isArea(place)) return null;
  const { districts } = builtIn();
  const roughKm = ({ lat, lng }: Point): number => KM_PER_DEGREE * Math.hypot(lat - place.lat, lng - place.lng);
  const districtName = kind === 'subdistrict' ? place.area?.split(',')[0] : name;
  const isOwn = (district: District): boolean =>
    kind === 'province' ? district.province.name === name : district.landmark.name === districtName;
  const own = districts.filter(isOwn);
  if (own.length === 0) return null;

  const distances = Float64Array.from(districts, ({ landmark }) => roughKm(landmark));
  const radiusKm =
    kind === 'province'
      ? Math.max(...own.map(({ middle }) => roughKm(middle))) + BEYOND_LAST_CENTRE_KM
      : (distances.slice().sort()[NEIGHBOURS] ?? 0);
  const around = districts.filter((_, at) => (distances[at] ?? 0) <= 1.5 * radiusKm);
  let markers: Marker[] | undefined;

  function has(station: Located): boolean {
    const addressed = addressedDistrict(station);
    if (addressed && (kind !== 'subdistrict' || !isOwn(addressed))) return isOwn(addressed);
    markers ??= around.flatMap((district) => markersOf(district, loaded));
    const district = addressed ?? nearest(markers, station, 1)[0]?.district;
    if (!district || !isOwn(district)) return false;
    if (kind !== 'subdistrict') return true;
    const siblings = subdistrictsOf(district, loaded);
    return (
      (subdistrictNamedIn(station.address ?? '', district, siblings) ?? nearest(siblings, station, 1)[0])?.name === name
    );
  }
  return { radiusKm, has };
}
