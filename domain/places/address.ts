import { distanceKm, type Point } from '../geo';
import { foldFields, foldLetters } from '../search/text/fold';
import { tidyTyped } from '../typed-text';
import { builtIn, type District } from './built-in';
import type { Landmark } from './landmark';

/** Some words of an address that are the name of one or more known areas. */
interface Mention<Area> {
  areas: Area[];
  start: number;
  end: number;
}

/** Areas by their folded names, in both scripts. */
type Directory<Area> = Map<string, Area[]>;

const LONGEST_ADDRESS = 600;
const MAX_WORDS_IN_NAME = 5;
/** No part of a district is farther than this from its main town. */
const MAX_DISTRICT_KM = 90;

/** Thai leaves no space around these. */
const JOINED_WORDS = /ถนน|ซอย|ตำบล|แขวง|อำเภอ|เขต|จังหวัด|จ\.|กรุงเทพ(?:มหานคร)?|กทม/g;
const SOI = /(?:ซอย|ซ\.) ?([ก-๏]{3,}(?: ?\d{1,3}\b)?)/;
const ROAD = /(?:ถนน|ถ\.) ?([ก-๏]{3,}(?: ?\d{1,3}\b)?)/;
const wordsOf = (list: string): string[] => foldLetters(list.split(' '));
const BEFORE_DISTRICT = wordsOf('อำเภอ อ เขต amphoe amphur khet');
const BEFORE_SUBDISTRICT = wordsOf('ตำบล ต แขวง tambon khwaeng');
const BEFORE_ROAD = wordsOf('ถนน ถ ซอย ซ thanon soi');
const AFTER_ROAD = ['road', 'rd'];
const CAPITAL = wordsOf('เมือง mueang muang');
const BANGKOK = wordsOf('กรุงเทพ กทม krungthep bkk');

function directoryOf<Area>(areas: readonly Area[], landmarkOf: (area: Area) => Landmark): Directory<Area> {
  const directory: Directory<Area> = new Map();
  for (const key of ['name', 'nameEn'] as const) {
    const names = foldLetters(areas.map((area) => landmarkOf(area)[key] ?? ''));
    areas.forEach((area, at) => {
      const name = names[at] ?? '';
      directory.set(name, directory.get(name)?.concat(area) ?? [area]);
    });
  }
  return directory;
}

let directories: { provinces: Directory<Landmark>; districts: Directory<District> } | undefined;

function addressWords(address: string): string[] {
  const { letters, starts } = foldFields([address.slice(-LONGEST_ADDRESS).replace(JOINED_WORDS, ' $& ')]);
  const words: string[] = [];
  for (let at = 1; at < starts.length; at++) words.push(letters.slice(starts[at - 1], starts[at]));
  return words;
}

/** Takes the longest name at each word, so that Bang Saphan Noi is not Bang Saphan, and passes over roads. */
function mentionsIn<Area>(words: string[], directory: Directory<Area>): Mention<Area>[] {
  const mentions: Mention<Area>[] = [];
  for (let start = 0; start < words.length; start++) {
    let longest: Mention<Area> | undefined;
    let name = '';
    for (let end = start + 1; end <= words.length && end <= start + MAX_WORDS_IN_NAME; end++) {
      name += words[end - 1];
      const areas = directory.get(name);
      if (areas) longest = { areas, start, end };
    }
    if (!longest) continue;
    const isRoad = BEFORE_ROAD.includes(words[start - 1] ?? '') || AFTER_ROAD.includes(words[longest.end] ?? '');
    if (!isRoad) mentions.push(longest);
    start = longest.end - 1;
  }
  return mentions;
}

/**
 * The district that an address names, in Thai or English: one that is called a district, or that comes with its
 * province. `position`, where it is known, rules out districts that are too far away.
 */
export function districtNamedIn(address: string, position?: Point): District | undefined {
  if (!address) return undefined;
  const { provinces, districts } = builtIn();
  directories ??= {
    provinces: directoryOf(provinces, (province) => province),
    districts: directoryOf(districts, ({ landmark }) => landmark),
  };
  const words = addressWords(address).map((word) => (BANGKOK.includes(word) ? 'bangkok' : word));
  const provinceMention = mentionsIn(words, directories.provinces).at(-1);
  const province = provinceMention?.areas[0];
  const isPossible = ({ landmark }: District): boolean => !position || distanceKm(position, landmark) < MAX_DISTRICT_KM;

  let withProvince: District | undefined;
  for (const { areas, start, end } of mentionsIn(words, directories.districts).reverse()) {
    const possible = areas.filter(isPossible);
    const inProvince = possible.find((district) => district.province === province);
    const before = words[start - 1] ?? '';
    const isCalledDistrict = BEFORE_DISTRICT.includes(before) || words[end] === 'district';
    if (isCalledDistrict && possible.length > 0) return inProvince ?? possible[0];
    if (start !== provinceMention?.start && !BEFORE_SUBDISTRICT.includes(before)) withProvince ??= inProvince;
  }
  if (withProvince || !province || !words.some((word) => CAPITAL.includes(word))) return withProvince;
  // "อ.เมือง จ.ตาก" is short for the district เมืองตาก.
  const capital = `เมือง${province.name}`;
  return districts.find((district) => district.landmark.name === capital && isPossible(district));
}

/** Which of a district's subdistricts an address names. */
export function subdistrictNamedIn(
  address: string,
  district: District,
  subdistricts: Landmark[],
): Landmark | undefined {
  const words = addressWords(address);
  const mentions = mentionsIn(
    words,
    directoryOf(subdistricts, (subdistrict) => subdistrict),
  );
  const mention =
    mentions.find(({ start }) => BEFORE_SUBDISTRICT.includes(words[start - 1] ?? '')) ??
    mentions.find(({ areas }) => areas[0]?.name !== district.landmark.name) ??
    // The district's own name stands for its subdistrict too only when it is written twice.
    mentions[1];
  return mention?.areas[0];
}

/** The number of พระราม 2 is the king's, and not a soi's. */
export function isNumberedSoi(street: string): boolean {
  return /\d/.test(street) && !street.startsWith('พระราม');
}

/** The soi and the road of a Thai address, the most exact first: สุขุมวิท 50, then สุขุมวิท. */
export function streetsNamedIn(address: string): string[] {
  const spaced = tidyTyped(address.replace(JOINED_WORDS, ' $& '));
  const streets = [SOI, ROAD].flatMap((street) => street.exec(spaced)?.[1] ?? []);
  return [...streets, ...streets.filter(isNumberedSoi).map((soi) => soi.replace(/[ \d]/g, ''))];
}
