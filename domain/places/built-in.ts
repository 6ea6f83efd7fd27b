import type { Point } from '../geo';
import records from './built-in.generated.json';
import type { Landmark } from './landmark';

export type TownRow = [name: string, nameEn: string, lat: number, lng: number];
export type DistrictRow = [...TownRow, middleLat: number, middleLng: number];
export type SpotRow = [...TownRow, kind: string, district: string, otherNames: string[]];

/** What `npm run landmarks` writes for each province. */
export interface ProvinceRecord {
  province: TownRow;
  districts: DistrictRow[];
  /** Those that are not the seat of a district. */
  towns: TownRow[];
  spots: SpotRow[];
}

/** A district stands at its main town, which is where riders who name it mean to go. */
export interface District {
  landmark: Landmark;
  province: Landmark;
  middle: Point;
}

interface BuiltIn {
  provinces: Landmark[];
  districts: District[];
  /** The landmark of each district. */
  seats: Landmark[];
  /** The other towns and the best-known spots. */
  spots: Landmark[];
}

/** The area of something that lies in these, smallest first. */
function lyingIn(...areas: Landmark[]): Pick<Landmark, 'area' | 'areaEn'> {
  return { area: areas.map(({ name }) => name).join(', '), areaEn: areas.map(({ nameEn }) => nameEn).join(', ') };
}

function unpack(): BuiltIn {
  const all: BuiltIn = { provinces: [], districts: [], seats: [], spots: [] };
  for (const record of records as ProvinceRecord[]) {
    const [area, areaEn, lat, lng] = record.province;
    const province = { kind: 'province', name: area, nameEn: areaEn, lat, lng };
    const districts = record.districts.map(([name, nameEn, lat, lng, middleLat, middleLng]) => ({
      landmark: { kind: 'district', name, nameEn, lat, lng, area, areaEn },
      province,
      middle: { lat: middleLat, lng: middleLng },
    }));
    all.provinces.push(province);
    all.districts.push(...districts);
    all.seats.push(...districts.map(({ landmark }) => landmark));
    for (const [name, nameEn, lat, lng] of record.towns) {
      all.spots.push({ kind: 'town', name, nameEn, lat, lng, area, areaEn });
    }
    for (const [name, nameEn, lat, lng, kind, districtName, otherNames] of record.spots) {
      const district = districts.find(({ landmark }) => landmark.name === districtName);
      all.spots.push({
        kind,
        name,
        nameEn,
        lat,
        lng,
        otherNames,
        ...(district && lyingIn(district.landmark, province)),
      });
    }
  }
  return all;
}

let unpacked: BuiltIn | undefined;

export function builtIn(): BuiltIn {
  return (unpacked ??= unpack());
}

export function builtInLandmarks(): Landmark[] {
  const { provinces, seats, spots } = builtIn();
  return [...provinces, ...spots, ...seats];
}
