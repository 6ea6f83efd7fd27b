import { respellBySound } from '../sound/thai-sounds';
import { CLASSIFIED, classify, MARK_SHIFT, Role, ROLE_SHIFT, thaiCode } from './alphabet';

/** Text with case, accents, look-alikes and spaces evened out. The three strings share their offsets. */
export interface Folded {
  /** Without tone marks. */
  letters: string;
  /** The same, except that a letter that carried a mark holds it from MARK_SHIFT up. */
  marks: string;
  /** The same, except that Thai is respelled as it is spoken. */
  sounds: string;
}

/** A stretch of one script, or of digits. */
export interface Word extends Folded {
  script: number;
}

export interface FoldedFields extends Folded {
  /** The script of the word that starts at an offset, Role.gap at each BREAK, and 0 inside a word. */
  edges: Uint8Array;
  /** The offsets at which `edges` is set. */
  starts: Int32Array;
}

/** Ends each field. No folded word holds it. */
export const BREAK = '\n';

const BREAK_CODE = BREAK.charCodeAt(0);
const SARA_E = thaiCode('เ');
const SARA_AE = thaiCode('แ');
const SARA_AA = thaiCode('า');
const SARA_AM = thaiCode('ำ');
const MAI_HAN_AKAT = thaiCode('\u0e31');
const DO_CHADA = thaiCode('ฎ');
const TO_PATAK = thaiCode('ฏ');

function toText(codes: Uint16Array, length: number): string {
  return Reflect.apply(String.fromCharCode, null, codes.subarray(0, length));
}

/** The codes of the fields folded so far. */
interface Codes extends Pick<FoldedFields, 'edges' | 'starts'> {
  letters: Uint16Array;
  marks: Uint16Array;
  length: number;
  words: number;
}

/** This loop is half of the time that an index takes to build, so it calls nothing of its own for a known letter. */
function foldField(field: string, codes: Codes, origins?: number[]): void {
  const { gap, invisible, ring, mark, thai } = Role;
  const { letters, marks, edges, starts } = codes;
  let { length } = codes;
  let script: number = gap;
  let previous = 0;
  let ringAt = -1;
  for (let at = 0, end = field.length; at < end; at++) {
    const classified = CLASSIFIED[field.charCodeAt(at)] || classify(field.charCodeAt(at));
    const role = classified >> ROLE_SHIFT;
    let code = classified & 0xffff;
    if (role !== script || role === gap) {
      if (role === mark && script === thai) marks[length - 1] = previous | (code << MARK_SHIFT);
      if (role === ring) ringAt = length;
      if (role === mark || role === ring || role === invisible) continue;
      script = role;
      if (role === gap) continue;
      edges[length] = role;
      starts[codes.words++] = length;
    } else if (code === previous && role === thai) {
      // เ twice draws like แ, and a vowel sign twice draws like one.
      if (code === SARA_E) letters[length - 1] = marks[length - 1] = previous = SARA_AE;
      if (code === MAI_HAN_AKAT || (code > SARA_AM && code <= SARA_E)) continue;
    } else if (ringAt === length && code === SARA_AA) code = SARA_AM;
    marks[length] = previous = code;
    // Signs and lists confuse ฎ with ฏ, so the difference counts only as much as a tone mark.
    letters[length++] = code === DO_CHADA ? TO_PATAK : code;
    if (origins) origins.push(at);
  }
  letters[length] = marks[length] = BREAK_CODE;
  edges[length] = gap;
  starts[codes.words++] = length;
  codes.length = length + BREAK.length;
}

/** Folds some thousands of characters at most. `origins` receives, for each letter kept, its offset in its field. */
export function foldFields(fields: readonly string[], origins?: number[]): FoldedFields {
  const room = fields.reduce((sum, field) => sum + field.length + BREAK.length, 0);
  const letters = new Uint16Array(room);
  const marks = new Uint16Array(room);
  const edges = new Uint8Array(room);
  const starts = new Int32Array(room);
  const codes = { letters, marks, edges, starts, length: 0, words: 0 };
  for (const field of fields) foldField(field, codes, origins);
  const { length, words } = codes;

  const folded = toText(letters, length);
  const hasThai = edges.includes(Role.thai);
  for (let word = 0; hasThai && word < words; word++) {
    const start = starts[word] ?? 0;
    if (edges[start] === Role.thai) respellBySound(letters, marks, start, starts[word + 1] ?? 0);
  }
  return {
    letters: folded,
    marks: hasThai ? toText(marks, length) : folded,
    sounds: hasThai ? toText(letters, length) : folded,
    edges: edges.subarray(0, length),
    starts: starts.subarray(0, words),
  };
}

export function sliceWord(word: Word, start: number, end?: number): Word {
  return {
    script: word.script,
    letters: word.letters.slice(start, end),
    marks: word.marks.slice(start, end),
    sounds: word.sounds.slice(start, end),
  };
}

export function foldWords(text: string): Word[] {
  const { letters, marks, sounds, edges, starts } = foldFields([text]);
  const words: Word[] = [];
  for (let word = 0; word < starts.length - 1; word++) {
    const start = starts[word] ?? 0;
    words.push(sliceWord({ script: edges[start] ?? 0, letters, marks, sounds }, start, starts[word + 1]));
  }
  return words;
}

/** The folded letters of each text. */
export function foldLetters(texts: readonly string[]): string[] {
  return foldFields(texts).letters.split(BREAK, texts.length);
}
