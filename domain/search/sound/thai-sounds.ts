import { packThai, thaiCode } from '../text/alphabet';

/** Stands for a letter that is written but not spoken. */
export const SILENT = '_';

/** Letters that sound alike, or that Latin spelling does not tell apart. The first of each stands for all. */
const ALIKE = ['คขฃฅฆ', 'ชฉฌ', 'สซศษ', 'ทฐฑฒถธ', 'นณ', 'พผภ', 'ฟฝ', 'ลฬ', 'หฮ', 'ไใ', 'าๅ', 'ิี', 'ึื', 'ุู'];

const SOUND_OF = Uint8Array.from({ length: 256 }, (_, code) => code);
for (const letters of ALIKE) for (const letter of letters) SOUND_OF[thaiCode(letter)] = thaiCode(letters);

const FIRST_LEADING_VOWEL = thaiCode('เ');
const SILENCER = packThai('\u0e4c');
/** Endings whose silencer covers two letters, as in โพธิ์, จันทร์ and ลักษณ์. */
const TWO_SILENT = new RegExp(packThai('(?:.ิ|.ุ|[นสก][ทตฏ]ร|นทน|กส[นม])$'));

function silence(sounds: string, at: number): string {
  const count = TWO_SILENT.test(sounds.slice(Math.max(0, at - 2), at + 1)) ? 2 : 1;
  return sounds.slice(0, at + 1 - count) + SILENT.repeat(count) + sounds.slice(at + 1);
}

/** Respells a folded Thai word in speaking order, letter for letter: เชียงใหม่ becomes ช เ ิ ย ง ห ไ ม. */
export function thaiSounds(letters: string, marks: string): string {
  const codes: number[] = [];
  for (let at = 0, last = letters.length - 1; at <= last; at++) {
    const sound = SOUND_OF[letters.charCodeAt(at)] ?? 0;
    if (sound >= FIRST_LEADING_VOWEL && at < last) codes.push(SOUND_OF[letters.charCodeAt(++at)] ?? 0);
    codes.push(sound);
  }
  let sounds = String.fromCharCode.apply(null, codes);
  for (let at = marks.indexOf(SILENCER); at >= 0; at = marks.indexOf(SILENCER, at + 1)) sounds = silence(sounds, at);
  return sounds;
}
