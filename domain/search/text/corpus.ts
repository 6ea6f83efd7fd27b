import { PLACE_PREFIXES } from '../query/word-forms';
import { thaiSounds } from '../sound/thai-sounds';
import { Role } from './alphabet';
import { foldWords, type Word } from './fold';
import { forEachOccurrence } from './occurrences';
import { BREAK, sectionsByOffset } from './sections';
import { buildVocabulary, type Entry, type Vocabulary } from './vocabulary';

/** Every field, folded and without spaces, end to end. The strings, `edges` and `fieldAt` share their offsets. */
export interface Corpus {
  letters: string;
  marks: string;
  sounds: string;
  /** 1 where a word starts or ends. */
  edges: Uint8Array;
  fieldAt: Int32Array;
  fieldStarts: number[];
  /** The names come before this offset, and the addresses from it on. */
  namesEnd: number;
  /** Where a whole word without tone marks is used. */
  usesOf(letters: string): readonly number[];
  thai: Vocabulary;
  latin: Vocabulary;
}

const LONGEST_FIELD = 1000;
const FIELD_END: Entry = { script: Role.gap, letters: BREAK, marks: BREAK, sounds: BREAK, uses: [] };

function enter(entries: Map<string, Entry>, { script, letters, marks }: Word): Entry {
  const key = marks === letters ? letters : letters + BREAK + marks;
  let entry = entries.get(key);
  if (!entry) {
    entry = { script, letters, marks, sounds: script === Role.thai ? thaiSounds(letters, marks) : letters, uses: [] };
    entries.set(key, entry);
  }
  return entry;
}

/** Addresses repeat their districts and roads, so each distinct chunk between spaces is folded only once. */
function readFields(fields: readonly string[], entries: Map<string, Entry>): Entry[] {
  const chunks = new Map<string, Entry[]>();
  const sequence: Entry[] = [];
  const toEntry = (word: Word): Entry => enter(entries, word);
  const readChunk = (chunk: string): void => {
    let words = chunks.get(chunk);
    if (!words) chunks.set(chunk, (words = foldWords(chunk).map(toEntry)));
    sequence.push(...words);
  };
  fields.forEach((field) => {
    if (field) field.slice(0, LONGEST_FIELD).split(' ').forEach(readChunk);
    sequence.push(FIELD_END);
  });
  return sequence;
}

export function buildCorpus(names: readonly string[], addresses: readonly string[]): Corpus {
  const entries = new Map<string, Entry>();
  const sequence = readFields(names.concat(addresses), entries);
  const letters = sequence.map((entry) => entry.letters).join('');
  const edges = new Uint8Array(letters.length);
  const fieldStarts = [0];
  let offset = 0;
  sequence.forEach((entry) => {
    edges[offset] = 1;
    if (entry === FIELD_END) fieldStarts.push(offset + BREAK.length);
    else entry.uses.push(offset);
    offset += entry.letters.length;
  });
  // Thai leaves no space in เขตบางนา, yet a word starts at บางนา.
  for (const prefix of PLACE_PREFIXES) forEachOccurrence(letters, prefix, (at) => (edges[at + prefix.length] = 1));

  const distinct = Array.from(entries.values());
  return {
    letters,
    marks: sequence.map((entry) => entry.marks).join(''),
    sounds: sequence.map((entry) => entry.sounds).join(''),
    edges,
    fieldStarts,
    namesEnd: fieldStarts[names.length] ?? 0,
    fieldAt: sectionsByOffset(fieldStarts),
    usesOf: (word) => entries.get(word)?.uses ?? [],
    thai: buildVocabulary(distinct.filter((entry) => entry.script === Role.thai)),
    latin: buildVocabulary(distinct.filter((entry) => entry.script === Role.latin)),
  };
}
