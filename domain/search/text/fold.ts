import { CLASSIFIED, classify, Role, ROLE_SHIFT, thaiCode } from './alphabet';

/** A stretch of one script, or of digits, with case, accents, tone marks and look-alikes evened out. */
export interface Word {
  script: number;
  letters: string;
  /** The same as `letters`, except that a letter that carried a mark is replaced by the mark. */
  marks: string;
}

const { gap: GAP, invisible: INVISIBLE, mark: MARK, thai: THAI } = Role;
const SARA_E = thaiCode('เ');
const SARA_AA = thaiCode('า');
const NIKHAHIT = thaiCode('\u0e4d');
const SARA_AM = thaiCode('ำ');
const SARA_AE = thaiCode('แ');
const DO_CHADA = thaiCode('ฎ');
const TO_PATAK = thaiCode('ฏ');
const FIRST_STACKED_VOWEL = thaiCode('\u0e34');
const LAST_STACKED_VOWEL = thaiCode('\u0e39');

function toWord(script: number, codes: number[], marked: number[] | null): Word {
  const letters = String.fromCharCode.apply(null, codes);
  const marks = marked ? String.fromCharCode.apply(null, Object.assign(codes, marked)) : letters;
  return { script, letters, marks };
}

/** Splits text into words. `origins` receives, for each letter kept, its offset in `text`. */
export function foldWords(text: string, origins?: number[]): Word[] {
  const words: Word[] = [];
  let codes: number[] = [];
  let marked: number[] | null = null;
  let script: number = GAP;
  let previous = 0;
  let afterNikhahit = false;

  for (let at = 0, length = text.length; at < length; at++) {
    const original = text.charCodeAt(at);
    const classified = CLASSIFIED[original] || classify(original);
    const role = classified >> ROLE_SHIFT;
    let code = classified & 0xffff;
    if (role !== script) {
      if (role === INVISIBLE) continue;
      if (role === MARK) {
        if (code === NIKHAHIT) afterNikhahit = true;
        else if (script === THAI) (marked ??= [])[codes.length - 1] = code;
        continue;
      }
      if (script !== GAP) {
        words.push(toWord(script, codes, marked));
        codes = [];
        marked = null;
      }
      script = role;
      previous = 0;
    }
    if (role === THAI) {
      if (code === previous) {
        if (code === SARA_E) previous = codes[codes.length - 1] = SARA_AE;
        if (code === SARA_E || (code >= FIRST_STACKED_VOWEL && code <= LAST_STACKED_VOWEL)) continue;
      }
      if (afterNikhahit && code === SARA_AA) code = SARA_AM;
      else if (code === DO_CHADA) {
        // Signs and lists confuse ฎ with ฏ, so the difference counts only as much as a tone mark.
        (marked ??= [])[codes.length] = code;
        code = TO_PATAK;
      }
      afterNikhahit = false;
      previous = code;
    } else if (role === GAP) continue;
    codes.push(code);
    origins?.push(at);
  }
  if (script !== GAP) words.push(toWord(script, codes, marked));
  return words;
}

export function foldLetters(text: string): string {
  return foldWords(text)
    .map((word) => word.letters)
    .join('');
}

export function sliceWord({ script, letters, marks }: Word, start: number, end?: number): Word {
  return { script, letters: letters.slice(start, end), marks: marks.slice(start, end) };
}
