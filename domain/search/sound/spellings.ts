import { packThai } from '../text/alphabet';

/** `official` is the Royal Thai General System of road signs. `everyday` adds how people really write. */
export type Style = 'official' | 'everyday';

export type Spellings = Record<Style, Map<string, string[]>>;

/** A row gives Latin spellings, the Thai that they stand for officially, and what else they are used for. */
type Row = [latin: string, official: string, everyday?: string];

function table(rows: Row[]): Spellings {
  const spellings: Spellings = { official: new Map(), everyday: new Map() };
  const forms = (thai: string): string[] => packThai(thai).split(' ').filter(Boolean);
  for (const [latins, official, everyday = ''] of rows) {
    for (const latin of latins.split(' ')) {
      spellings.official.set(latin, forms(official));
      spellings.everyday.set(latin, forms(`${official} ${everyday}`));
    }
  }
  return spellings;
}

// The Thai below is in the reduced alphabet of thai-sounds.ts.

/** Consonants that open a syllable. Of a pair, one letter is silent or the two make one sound. */
export const ONSETS = table([
  ['', 'อ'],
  ['k', 'ก', 'ค'],
  ['kh', 'ค', 'ก'],
  ['g', '', 'ก จ'],
  ['c', '', 'ก ค ส'],
  ['q', '', 'ก ค'],
  ['ng', 'ง หง'],
  ['ch', 'จ ช'],
  ['j', '', 'จ ช'],
  ['sh', '', 'ช'],
  ['s', 'ส สร ทร'],
  ['z x', '', 'ส'],
  ['d', 'ด ฏ'],
  ['dh', '', 'ท ด'],
  ['t', 'ต ฏ', 'ท'],
  ['th', 'ท', 'ต ฏ'],
  ['n', 'น หน'],
  ['b', 'บ'],
  ['bh', '', 'พ'],
  ['p', 'ป', 'พ'],
  ['ph', 'พ', 'ป ฟ'],
  ['f', 'ฟ'],
  ['m', 'ม หม'],
  ['y', 'ย ญ หย หญ อย'],
  ['r', 'ร ฤ หร'],
  ['l', 'ล หล'],
  ['w', 'ว หว'],
  ['v', '', 'ว หว'],
  ['h', 'ห'],
]);

const K_ENDINGS = 'กร คร ก ค';
const T_ENDINGS = 'รติ ร(?=ต) รท ตร ทร ชร ติ ตุ ทิ ทท สท สฏร จ ช ส ด ต ฏ ท';
const P_ENDINGS = 'บ ป พ ฟ';

/** Consonants that close a syllable, with the unspoken letters of words such as สมุทร, ชาติ and พรหม. */
export const CODAS = table([
  ['k', K_ENDINGS],
  ['kh g c q', '', K_ENDINGS],
  ['x', '', 'กส ก'],
  ['ng', 'ง'],
  ['t', T_ENDINGS],
  ['th d dh', '', T_ENDINGS],
  ['ch j sh', '', 'ชร จ ช'],
  ['s z', '', 'ส'],
  ['n', 'น ญ ร ล'],
  ['l', '', 'ล'],
  ['p', P_ENDINGS],
  ['ph b bh', '', P_ENDINGS],
  ['f', '', 'ฟ'],
  ['m', 'หม มิ ม ำ'],
  ['v w', '', 'ว ฟ'],
]);

/** Vowels, with a dash for the consonant. What follows the dash is a regular expression. */
export const VOWELS = table([
  ['a', '-[ะัา] -รร -(?=ำ) -ร(?=ร)', 'แ-'],
  ['aa ar ah', '', '-[ะา] -รร -(?=ำ)'],
  ['i', '-ิ -(?<=ฤ)'],
  ['ee ii ih', '', '-ิ'],
  ['y', '', '-ิ ไ- -าย'],
  ['u', '-ุ', '-ึอ? -ั -(?=ำ) -(?<=ฤ)'],
  ['oo uu uh', '', '-ุ'],
  ['ue', '-ึอ? -(?<=ฤ)', 'เ-ึอ -ุ'],
  ['eu ur ir', '', '-ึอ? เ-[ิอ] -(?<=ฤ)'],
  ['e', 'เ-ะ?', 'แ- เ-ิ'],
  ['eh', '', 'เ-ะ?'],
  ['ae', 'แ-ะ?', 'เ-'],
  ['o', 'โ-ะ? -อ เ-าะ'],
  ['or oh', '', 'โ-ะ? -อ เ-าะ'],
  ['oe', 'เ-[ิอ]'],
  ['er', '', 'เ-[ิอ]'],
  ['ia', 'เ-ิยะ?', '-ยา'],
  ['ie ier', '', 'เ-ิย'],
  ['ea', '', 'เ-ิย แ- -ิ'],
  ['ua', '-ั?ว', 'เ-ึอ -วา'],
  ['uar', '', '-ั?ว แ-ว'],
  ['uea', 'เ-ึอ'],
  ['eua uae uer', '', 'เ-ึอ'],
  ['ai', 'ไ-ย? -[ัา]ย -ั(?=ย)'],
  ['ay aai', '', 'ไ-ย? -[ัา]ย เ-'],
  ['ao', 'เ-า -าว'],
  ['au aow aw', '', 'เ-า -าว -อ'],
  ['ow ou', '', 'เ-า -าว โ- -ุ'],
  ['ui', '-ุย'],
  ['uy', '', '-ุย'],
  ['oi', 'โ-ย -อย'],
  ['oy', '', 'โ-ย -อย'],
  ['oei', 'เ-ย'],
  ['oey ei ey eoy euy', '', 'เ-ย'],
  ['uai', '-วย'],
  ['uay uey uei', '', '-วย เ-ย'],
  ['ueai', 'เ-ึอย'],
  ['io', '-ิว'],
  ['iu iw', '', '-ิว'],
  ['eo', 'เ-ว', 'แ-ว'],
  ['aeo', 'แ-ว'],
  ['aew eaw ew', '', 'แ-ว เ-ว -ิว'],
  ['iao', 'เ-ิยว'],
  ['iaw ieo iew', '', 'เ-ิยว -ิว'],
]);
