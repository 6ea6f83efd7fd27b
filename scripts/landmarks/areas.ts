import { distanceKm, type Point } from '../../domain/geo';
import type { DistrictRow, ProvinceRecord, TownRow } from '../../domain/places/built-in';
import type { Centre, OfficialName, Sources, Town } from './sources';

/** Model-labelled: the English names that no two of the sources spell rightly. */
const ENGLISH_NAMES: Record<string, string> = {
  นครราชสีมา: 'Nakhon Ratchasima',
  นครสวรรค์: 'Nakhon Sawan',
  สุพรรณบุรี: 'Suphan Buri',
  กัลยาณิวัฒนา: 'Galyani Vadhana',
  ค่ายบางระจัน: 'Khai Bang Rachan',
  อุบลรัตน์: 'Ubolratana',
};

/** Model-labelled: the districts that neither source of positions has under a name that joins. */
const POSITIONS: Record<string, Point> = { วิภาวดี: { lat: 9.24, lng: 98.98 } };

/** A town farther than this from the middle of a district only shares its name. */
const MAX_SEAT_KM = 40;

const joinKey = (name: string): string => name.toLowerCase().replace(/^amphoe | district$|[^a-z]/g, '');
const rounded = ({ lat, lng }: Point): [number, number] => [Number(lat.toFixed(4)), Number(lng.toFixed(4))];

function hasEnglishName(place: Centre, { nameEn }: OfficialName): boolean {
  return [nameEn, `Ban ${nameEn}`].map(joinKey).includes(joinKey(place.nameEn));
}

function isNamed(town: Town, official: OfficialName): boolean {
  return town.thaiNames.includes(official.nameTh) || hasEnglishName(town, official);
}

/** A town that GeoNames names only in Latin letters takes the name of its subdistrict, or is left out. */
function townRows(town: Town, subdistricts: OfficialName[]): TownRow[] {
  const [shortest] = [...town.thaiNames].sort((a, b) => a.length - b.length);
  const name = subdistricts.find((subdistrict) => isNamed(town, subdistrict))?.nameTh ?? shortest;
  if (!name) return [];
  return [[name, name.startsWith('บ้าน') ? town.nameEn : town.nameEn.replace(/^Ban /, ''), ...rounded(town)]];
}

/** Joins the official names of a province's districts to the positions that the other two sources have. */
export async function readProvince(sources: Sources, province: OfficialName): Promise<Omit<ProvinceRecord, 'spots'>> {
  const provinceEn = ENGLISH_NAMES[province.nameTh] ?? province.nameEn;
  const capital = sources.towns.find(
    (town) => town.isCapital && (isNamed(town, province) || town.thaiNames.some((n) => n.endsWith(province.nameTh))),
  );
  if (!capital) throw new Error(`GeoNames has no capital for ${provinceEn}.`);
  const towns = sources.towns.filter((town) => town.region === capital.region && town !== capital);
  const centres = await sources.getCentres(province.code);
  const districts = await sources.getDistricts(province.code);
  const subdistricts = (await Promise.all(districts.map(({ code }) => sources.getSubDistricts(code)))).flat();

  const districtRow = (district: OfficialName): DistrictRow => {
    const isCapital = district.nameTh === `เมือง${province.nameTh}`;
    const namesake =
      towns.find((town) => town.thaiNames.includes(district.nameTh)) ?? towns.find((town) => isNamed(town, district));
    const seat = isCapital ? capital : namesake;
    const givenName = isCapital ? `Mueang ${provinceEn}` : ENGLISH_NAMES[district.nameTh];
    // The address package garbles some English names, so its spelling is kept only where another source agrees.
    const isConfirmed = [...centres, ...towns].some((other) => hasEnglishName(other, district));
    const nameEn = givenName ?? (isConfirmed || !seat ? district.nameEn : seat.nameEn);
    const centre = centres.find((other) => joinKey(other.nameEn) === joinKey(nameEn));
    // Ayutthaya has two districts called Bang Sai, and the centres have no Thai names to tell them apart.
    const isAmbiguous = districts.some((other) => other !== district && other.nameEn === district.nameEn);
    const middle = (isAmbiguous ? seat : centre) ?? seat ?? POSITIONS[district.nameTh];
    if (!middle) throw new Error(`No source has a position for ${nameEn}, ${provinceEn}.`);
    const isSeatInside = seat && distanceKm(seat, middle) < MAX_SEAT_KM;
    return [district.nameTh, nameEn, ...rounded(isSeatInside ? seat : middle), ...rounded(middle)];
  };

  return {
    province: [province.nameTh, provinceEn, ...rounded(capital)],
    districts: districts.map(districtRow),
    towns: towns
      .filter((town) => !districts.some((district) => isNamed(town, district)))
      .flatMap((town) => townRows(town, subdistricts)),
  };
}
