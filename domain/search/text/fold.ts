import { CLASSIFIED, classify, Role, ROLE_SHIFT, thaiCode } from './alphabet';

/** A stretch of one script, or of digits, with case, accents, tone marks and look-alikes evened out. */
export interface Word {
  script: number;
  letters: string;
  /** The same as `letters`, except that a letter that carried a mark is replaced by the mark. */
  marks: string;
}

const { gap: GAP, invisible: INVISIBLE, mark: MARK, thai: THAI } = Role;
const DO_CHADA = thaiCode('ฎ');
const TO_PATAK = thaiCode('ฏ');

/** เ twice for แ, a ring and า for ำ, and a vowel sign typed twice, which draws as one. */
const LOOK_ALIKE = /เเ|\u0e4d[\u0e48-\u0e4b]?\u0e32|([\u0e34-\u0e39]|\u0e31)\1+/g;

/** Padded with an invisible character, so that offsets stay those of the original. */
function properForm(lookAlike: string, doubledVowel: string | undefined): string {
  const proper = doubledVowel ?? (lookAlike === 'เเ' ? 'แ' : `${lookAlike.slice(1, -1)}ำ`);
  return proper.padEnd(lookAlike.length, '\u200b');
}

/** `marked` holds pairs: the place of a letter, and its mark. */
function toWord(script: number, codes: number[], marked: number[]): Word {
  const letters = String.fromCharCode.apply(null, codes);
  if (marked.length === 0) return { script, letters, marks: letters };
  for (let at = 0; at < marked.length; at += 2) codes[marked[at] ?? 0] = marked[at + 1] ?? 0;
  return { script, letters, marks: String.fromCharCode.apply(null, codes) };
}

/** Splits text into words. `origins` receives, for each letter kept, its offset in the text. */
export function foldWords(original: string, origins?: number[]): Word[] {
  const text = original.replace(LOOK_ALIKE, properForm);
  const words: Word[] = [];
  let codes: number[] = [];
  let marked: number[] = [];
  let script: number = GAP;

  for (let at = 0, length = text.length; at < length; at++) {
    const classified = CLASSIFIED[text.charCodeAt(at)] || classify(text.charCodeAt(at));
    const role = classified >> ROLE_SHIFT;
    let code = classified & 0xffff;
    if (role !== script) {
      if (role === MARK && script === THAI) marked.push(codes.length - 1, code);
      if (role === MARK || role === INVISIBLE) continue;
      if (script !== GAP) {
        words.push(toWord(script, codes, marked));
        codes = [];
        marked = [];
      }
      script = role;
    }
    if (role === GAP) continue;
    if (code === DO_CHADA) {
      // Signs and lists confuse ฎ with ฏ, so the difference counts only as much as a tone mark.
      marked.push(codes.length, code);
      code = TO_PATAK;
    }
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
