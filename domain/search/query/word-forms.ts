import { foldLetters, foldWords } from '../text/fold';
import { stickyTest } from '../text/occurrences';
import { GAP } from '../text/vocabulary';
import { CHAIN_SPELLINGS } from './chains';

function groups(lines: string[]): string[][] {
  return lines.map((line) => foldLetters(line.split(' ')));
}

/** Words that say what kind of place a name is. Addresses often leave them out. */
const KINDS = groups([
  'ซอย ซ soi',
  'ถนน ถ road rd thanon',
  'ตำบล ต tambon subdistrict',
  'แขวง khwaeng subdistrict',
  'อำเภอ อ amphoe amphur district',
  'เขต khet district',
  'จังหวัด จ changwat province',
  'สาขา branch',
]);

const RAIL_WORDS = 'bts mrt arl srt บีทีเอส เอ็มอาร์ที รถไฟฟ้า skytrain';

/** Words that riders put around the name of a place, and that few stations have. */
const ASIDES = groups(['สถานี station ปั๊ม แถว ใกล้ near ประเทศไทย thailand', RAIL_WORDS]).flat();

/** Short forms, and English words that cannot be told from the sound of the Thai. */
const SAME_MEANING = groups([
  'กรุงเทพมหานคร กรุงเทพ กทม bangkok bkk',
  'นครราชสีมา โคราช korat khorat',
  'พระนครศรีอยุธยา อยุธยา ayutthaya',
  'พระราม พระรามที่ rama',
  'เดอะ the',
  'ศรีนครินทร์ srinagarindra',
  'วิทยุ wireless',
  'โรงพยาบาล รพ hospital',
  'โรงเรียน รร school',
  'โรงแรม รร hotel',
  'มหาวิทยาลัย มหาลัย ม university univ',
  'หมู่บ้าน มบ ม village',
  'หมู่ที่ หมู่ ม moo',
  'สถานีตำรวจ สน สภ police',
  'สำนักงาน สนง office',
  'บริษัท บจก บจ company',
  'กิโลเมตร กม km',
  'วิทยาลัย college',
  'สถานี station stn',
  'สนามบิน ท่าอากาศยาน airport',
  'ตลาด market',
  'วัด temple',
  'แยก intersection junction',
  'สะพาน bridge',
  'ท่าเรือ pier',
  'อาคาร building bldg',
  'อนุสาวรีย์ monument',
  'หาด beach',
  'เกาะ ko koh',
  'มอลล์ mall',
  'พลาซ่า plaza',
  'บีทีเอส bts',
  'เอ็มอาร์ที mrt',
]);

/** The numbers of the roads named after kings, which mean the same only after พระราม. */
const REIGNS = groups([
  '1 i หนึ่ง',
  '2 ii สอง',
  '3 iii สาม',
  '4 iv สี่',
  '5 v ห้า',
  '6 vi หก',
  '7 vii เจ็ด',
  '8 viii แปด',
  '9 ix เก้า',
]);

function byForm(all: string[][]): Map<string, string[]> {
  const found = new Map<string, string[]>();
  for (const group of all) {
    for (const form of group) found.set(form, [...(found.get(form) ?? []), ...group.filter((other) => other !== form)]);
  }
  return found;
}

const CHAINS = groups(CHAIN_SPELLINGS);
const CHAIN_FORMS = new Set(CHAINS.flat());
const OTHER_FORMS = byForm([...KINDS, ...SAME_MEANING, ...CHAINS]);
const OTHER_REIGN_FORMS = byForm(REIGNS);
const DISPENSABLE = [...KINDS.flat(), ...ASIDES];

export const KNOWN_FORMS: readonly string[] = [...new Set([...OTHER_FORMS.keys(), ...ASIDES])];
/** Words that are written with no space before the name of a place. */
export const PLACE_PREFIXES: readonly string[] = groups(['ซอย ถนน ตำบล แขวง อำเภอ เขต จังหวัด เมือง สาขา']).flat();

export function isChain(letters: string): boolean {
  return CHAIN_FORMS.has(letters);
}

export function isDispensable(letters: string): boolean {
  return DISPENSABLE.includes(letters);
}

export function startsDispensable(letters: string): boolean {
  return DISPENSABLE.some((word) => word.startsWith(letters));
}

const THAI_KINDS = KINDS.flat().filter((word) => !/[a-z]/.test(word));
export const KIND_WORD_INITIALS = THAI_KINDS.map((word) => word[0]).join('');
/** Where the Thai kind word at an offset of a vocabulary ends, or -1. */
export const kindWordEnd = stickyTest(() =>
  THAI_KINDS.map((word) => (word.length > 1 ? word : `${word}(?=${GAP})`)).join('|'),
);

/** Words that may stand between a road and its number. */
const FILLERS = foldWords('ซอย ซ soi ที่ สาย sai');
export const FILLER_SOUNDS = FILLERS.map(({ sounds }) => sounds[0]).join('');
/** Where such a word at an offset ends, or -1. */
export const fillerEnd = stickyTest(() => FILLERS.map(({ letters }) => letters).join('|'));

export function otherForms(letters: string): readonly string[] {
  return OTHER_FORMS.get(letters) ?? [];
}

export function otherReignForms(letters: string, wordBefore: string): readonly string[] {
  const isReign = wordBefore === 'rama' || otherForms(wordBefore).includes('rama');
  return (isReign && OTHER_REIGN_FORMS.get(letters)) || [];
}
