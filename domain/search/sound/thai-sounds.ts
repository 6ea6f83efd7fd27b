import { MARK_SHIFT, packThai, thaiCode } from '../text/alphabet';

/** Stands for a letter that is written but not spoken. */
export const SILENT = '_';

/** Letters that sound alike, or that Latin spelling does not tell apart. The first of each stands for all. */
const ALIKE = ['คขฃฅฆ', 'ชฉฌ', 'สซศษ', 'ทฐฑฒถธ', 'นณ', 'พผภ', 'ฟฝ', 'ลฬ', 'หฮ', 'ไใ', 'าๅ', 'ิี', 'ึื', 'ุู'];

const SOUND_OF = new Uint8Array(256).map((_, code) => code);
for (const letters of ALIKE) for (const letter of letters) SOUND_OF[thaiCode(letter)] = thaiCode(letters);

const FIRST_LEADING_VOWEL = thaiCode('เ');
const SILENCER = thaiCode('\u0e4c');
/** Endings whose silencer covers two letters, as in โพธิ์, จันทร์ and ลักษณ์. */
const TWO_SILENT = new RegExp(packThai('(?:.ิ|.ุ|[นสก][ทตฏ]ร|นทน|กส[นม])$'));

function silence(codes: Uint16Array, start: number, at: number): void {
  const ending = String.fromCharCode(...codes.subarray(Math.max(start, at - 2), at + 1));
  codes.fill(SILENT.charCodeAt(0), TWO_SILENT.test(ending) ? at - 1 : at, at + 1);
}

/** Respells a folded Thai word in place, in speaking order, letter for letter: เชียงใหม่ becomes ช เ ิ ย ง ห ไ ม. */
export function respellBySound(codes: Uint16Array, marks: Uint16Array, start: number, end: number): void {
  for (let at = start; at < end; at++) {
    const sound = SOUND_OF[codes[at] ?? 0] ?? 0;
    if (sound >= FIRST_LEADING_VOWEL && at + 1 < end) {
      codes[at] = SOUND_OF[codes[at + 1] ?? 0] ?? 0;
      at++;
    }
    codes[at] = sound;
    if ((marks[at] ?? 0) >> MARK_SHIFT === SILENCER) silence(codes, start, at);
  }
}

/** A vowel that Thai writes first is spoken after the next letter, which may be any if it is not typed yet. */
export function firstSoundOf(letters: string): string | undefined {
  const code = letters.charCodeAt((SOUND_OF[letters.charCodeAt(0)] ?? 0) >= FIRST_LEADING_VOWEL ? 1 : 0);
  return code ? String.fromCharCode(SOUND_OF[code] ?? code) : undefined;
}
