import { packThai } from '../text/alphabet';
import { GAP } from '../text/vocabulary';
import { SILENT } from './thai-sounds';

function table(rows: Record<string, string>): Map<string, string[]> {
  return new Map(Object.entries(rows).map(([thai, latin]) => [packThai(thai), latin.split(' ')]));
}

/** The ห of หนอง is silent, and that of พหล is not. No sound is written with this letter, so it can stand for those. */
const MAYBE_SILENT_H = 'ฮ';
const H_BEFORE_SONORANT = new RegExp(packThai('ห(?=[เ-ไ]?[งญนมยรลว])'), 'g');

// The Thai below is in the reduced alphabet of thai-sounds.ts, and the Latin is regular expressions. They cover
// English loan words as well as Thai names, since a mall or a condominium is as often the one as the other.

/** How a consonant is written where it opens a syllable, and where it closes one. */
const CONSONANTS = table({
  ก: 'k|g|c|q ck|k|g|c|x',
  ค: 'kh?|c|ch(?=r)|q ck|kh?|c|que',
  ง: 'ng ng|n(?=[kc])',
  จ: 'ch?|j|g t|d?ge?|j',
  ช: '[cs]h|j|ti [cs]h|t|j|d',
  ส: 'ss?|c|z|x|(?<=x) ss?|t|d|c|z|(?<=[xt])',
  ด: 'dd? t|d',
  ฏ: 'd|t t|d|(?<=t)',
  ต: 'tt?h?|d th?|d|(?<=t)',
  ท: 'tt?h?|dh? th?|dh?|s|(?<=t)',
  น: 'nn? n',
  บ: 'bb? p|b',
  ป: 'pp?h?|b p|b',
  พ: 'pp?h?|bh?|v ph?|b',
  ฟ: 'ff?|ph ff?|p|v',
  ม: 'mm? m',
  ญ: 'n?y n',
  ย: 'i?y|i i|y|(?<=[iy])',
  ร: 'rr? o?r?n|r|',
  ล: 'll? ll?|n',
  ว: 'w|v|u ua|ue|o|w|u|v',
  ห: 'h h',
  [MAYBE_SILENT_H]: 'h? h',
  อ: '(?:) o[rh]?|a[wu]?',
});

const VOWELS = table({
  ะ: 'a[rh]?',
  า: 'a[arh]?',
  'ั': 'a|u|o|e',
  'ัว': 'ua|oa',
  รร: '[au]r?n?',
  ำ: '[au]m',
  'ิ': 'ee|ea|i|y|e|(?<=[tm])',
  'ึ': 'ue|eu|u',
  'ึอ': 'ue|eu|ur?',
  'ุ': 'oo|ou|ue?|(?<=t)',
  ฤ: 'r(?:ue|i|u)',
  เ: 'ay|ai|e|a',
  เะ: 'e',
  เา: 'aow?|au|ou|ow',
  เาะ: 'o[hr]?',
  เอ: 'oe|[eoiu]r?',
  เิ: 'oe|[eoiu]r?',
  เิย: 'ia|ie|ea',
  เึอ: 'uea|eua|ua|ue',
  เย: '[oe]{1,2}[iy]|ay',
  แ: 'ae|ai|ea|a|e',
  แะ: 'ae|a',
  โ: 'o[ah]?',
  โะ: 'o',
  ไ: 'a[iy]|igh|i|y',
  ไย: 'a[iy](?:y?a)?',
  [SILENT]: '[dklnrst]?e?',
});

const VOWEL_CARRIER = packThai('อ');
const TRAIL = 'ิย|ึอ|าะ|[ิาะ]|[อย](?![ะ-ไ])';
/** A vowel that Thai writes first, with the consonant and vowel after it; or another vowel; or a consonant. */
const PIECE = new RegExp(
  packThai(`([เ-ไ])(?:(${TRAIL})|([ก-ฮ])(?![ัำุเ-ไ])(${TRAIL})?)?|(ัว|ึอ|รร|[ฤะ-ุ${SILENT}])|(.)(?=([ะ-ไ])?)`),
  'g',
);
const DANGLING_VOWEL = new RegExp(packThai('(?<![ก-ฮ])[เ-ไ]$'));

const vowel = (thai: string): string => `(?:${VOWELS.get(thai)?.[0] ?? '[]'})`;
const opening = (thai: string): string => `(?:${CONSONANTS.get(thai)?.[0] ?? '[]'})`;

/** With no vowel written, a consonant closes a syllable, starts a cluster, carries an a or o, or does two of these. */
function loneConsonant(thai: string, isLast: boolean): string {
  const closing = `(?:${CONSONANTS.get(thai)?.[1] ?? '[]'})`;
  if (thai === VOWEL_CARRIER) return closing;
  if (isLast) return `(?:${closing}e?|${opening(thai)})`;
  return `(?:${opening(thai)}[aoe]?|${closing}(?:e|${opening(thai)}a)?)`;
}

/**
 * A regular expression for the Latin spellings of each Thai sound. Each gives way at the end of a vocabulary's word,
 * so that ลาดพร้าว finds the "Lat" that may be the start of "Lat Phrao".
 */
export function latinPatterns(sounds: string): string[] {
  const spoken = sounds.replace(DANGLING_VOWEL, '').replace(H_BEFORE_SONORANT, packThai(MAYBE_SILENT_H));
  const piecePattern = (match: RegExpExecArray): string => {
    const [piece, lead, trail = '', second, secondTrail = '', otherVowel, consonant = '', vowelAfter] = match;
    const isLast = match.index + piece.length === spoken.length;
    if (otherVowel) return vowel(otherVowel);
    if (!lead) return vowelAfter ? opening(consonant) : loneConsonant(consonant, isLast);
    if (!second) return vowel(lead + trail);
    // The vowel is spoken before the second consonant in เวลา, and after it in เปล่า and เกษม.
    const rest = secondTrail ? opening(second) + latinPatterns(secondTrail).join('') : loneConsonant(second, isLast);
    return `${vowel(lead)}(?:${rest}|(?=${GAP}))|a?${opening(second)}${vowel(lead + secondTrail)}`;
  };
  return Array.from(spoken.matchAll(PIECE), (match) => `(?:${piecePattern(match)}|(?=${GAP}))`);
}

/** The Latin letters with which a spelling of some Thai sounds can start. */
export function firstLettersOf(sounds: string): string {
  if (sounds.startsWith(VOWEL_CARRIER)) return 'aeiouy';
  if (sounds.search(H_BEFORE_SONORANT) === 0) return 'hlmnrvwy';
  const [spellings = ''] = CONSONANTS.get(sounds.charAt(0)) ?? VOWELS.get(sounds.charAt(0)) ?? [];
  return [...new Set(spellings.match(/[a-z]/g))].join('');
}
