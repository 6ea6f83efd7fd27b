import { distanceKm, nearest, type Point } from '../geo';
import type { Language } from '../language';
import { placeName } from '../stations/station';
import { districtNamedIn } from './address';
import { builtIn, type District } from './built-in';
import type { Landmark } from './landmark';

interface AreaLine {
  /** "Bang Rak, Bangkok", or with `isNear` a landmark or a town and its province. */
  text: string;
  /** No address names the district, so the line should read "Near …". */
  isNear: boolean;
}

/** A station, or a point with no address. */
export type Located = Point & { address?: string; addressEn?: string };

const NEAR_SPOT_KM = 1.5;
const NEAR_TOWN_KM = 60;

const addressedDistricts = new WeakMap<Located, District | null>();

/** The district that a station's address names. */
export function addressedDistrict(place: Located): District | null {
  let district = addressedDistricts.get(place);
  if (district === undefined) {
    district = districtNamedIn(place.address ?? '', place) ?? districtNamedIn(place.addressEn ?? '', place) ?? null;
    addressedDistricts.set(place, district);
  }
  return district;
}

/** Where a landmark lies, as that language writes it. Empty when that is not known. */
export function areaOfLandmark({ area = '', areaEn = '' }: Landmark, language: Language): string {
  return language === 'en' ? areaEn : area.replaceAll(', ', ' ').replace('กรุงเทพมหานคร', 'กรุงเทพฯ');
}

function withProvince(landmark: Landmark, language: Language): string {
  return [placeName(landmark, language), areaOfLandmark(landmark, language)].join(language === 'en' ? ', ' : ' ');
}

/** Says where a station or a point is, in known names only. Null far from Thailand. It needs no search index. */
export function areaLine(place: Located, language: Language): AreaLine | null {
  const district = addressedDistrict(place);
  if (district) return { text: withProvince(district.landmark, language), isNear: false };

  const [spot] = nearest(builtIn().spots, place, 1);
  if (spot && distanceKm(place, spot) <= NEAR_SPOT_KM) return { text: placeName(spot, language), isNear: true };
  const [seat] = nearest(builtIn().seats, place, 1);
  return seat && distanceKm(place, seat) <= NEAR_TOWN_KM ? { text: withProvince(seat, language), isNear: true } : null;
}
