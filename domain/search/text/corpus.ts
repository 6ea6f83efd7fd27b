import { PLACE_PREFIXES } from '../query/word-forms';
import { Role } from './alphabet';
import { BREAK, foldFields, type Folded, type FoldedFields } from './fold';
import { forEachOccurrence } from './occurrences';
import { addSection, createSections, type Sections } from './sections';
import { addUse, createVocabulary, type Vocabulary } from './vocabulary';

/** A name or an address of one item, which is a station or a landmark. */
export interface Field {
  item: number;
  text: string;
  /** The item says the same in the other script, so this text need not be reached from there. */
  isTranslated: boolean;
}

type Vocabularies = [untranslated: Vocabulary, translated: Vocabulary];

/** Every field, folded and without spaces, end to end. It only grows, and can be searched at any size. */
export interface Corpus extends Folded {
  /** Set where a word starts or ends. */
  edges: Uint8Array;
  fields: Sections;
  /** By field. */
  itemOf: number[];
  isTranslated: boolean[];
  itemCount: number;
  /** Saves time: translated Thai is searched by sound only at word starts. */
  trustsEnglish: boolean;
  /** The names come before this offset, and the addresses from it on. */
  namesEnd: number;
  thai: Vocabularies;
  /** With numbers and any other script. */
  latin: Vocabularies;
  /** Where recent searches found things, for later ones to narrow down. It is emptied when the corpus grows. */
  found: Map<string, number[]>;
}

const LONGEST_FIELD = 1000;
/** Small enough to take a few milliseconds in Hermes. */
const LETTERS_IN_SLICE = 4000;

export function createCorpus(itemCount: number, trustsEnglish = false): Corpus {
  return {
    letters: '',
    marks: '',
    sounds: '',
    edges: new Uint8Array(0),
    fields: createSections(),
    itemOf: [],
    isTranslated: [],
    itemCount,
    trustsEnglish,
    namesEnd: 0,
    thai: [createVocabulary(), createVocabulary()],
    latin: [createVocabulary(), createVocabulary()],
    found: new Map(),
  };
}

function appendText(corpus: Corpus, { letters, marks, sounds, edges }: FoldedFields): void {
  const offset = corpus.letters.length;
  // Thai leaves no space in เขตบางนา, yet a word starts at บางนา.
  for (const prefix of PLACE_PREFIXES) {
    forEachOccurrence(letters, prefix, (at) => (edges[at + prefix.length] ||= Role.thai));
  }
  if (corpus.edges.length < offset + edges.length) {
    const larger = new Uint8Array(2 * offset + edges.length);
    larger.set(corpus.edges);
    corpus.edges = larger;
  }
  corpus.edges.set(edges, offset);
  corpus.letters += letters;
  corpus.marks += marks;
  corpus.sounds += sounds;
}

/** All the names must be added before the first address. */
export function addFields(corpus: Corpus, part: 'names' | 'addresses', fields: readonly Field[]): void {
  const folded = foldFields(fields.map(({ text }) => text.slice(0, LONGEST_FIELD)));
  const { edges, starts } = folded;
  const offset = corpus.letters.length;
  let word = 0;
  for (const { item, isTranslated } of fields) {
    const thai = corpus.thai[isTranslated ? 1 : 0];
    const latin = corpus.latin[isTranslated ? 1 : 0];
    let start = starts[word++] ?? 0;
    while (edges[start] !== Role.gap) {
      const end = starts[word++] ?? 0;
      addUse(edges[start] === Role.thai ? thai : latin, folded, start, end, offset + start);
      start = end;
    }
    addSection(corpus.fields, offset + start + BREAK.length);
    corpus.itemOf.push(item);
    corpus.isTranslated.push(isTranslated);
  }
  appendText(corpus, folded);
  corpus.found.clear();
  if (part === 'names') corpus.namesEnd = corpus.letters.length;
}

const THAI_LETTER = /[ก-ฮ]/;

/** A text and its English, either of which may be missing. The first need not be in Thai. */
export function fieldPair(item: number, text: string | undefined, english: string | undefined): Field[] {
  const fields: Field[] = [];
  if (text && text !== english) fields.push({ item, text, isTranslated: Boolean(english) });
  if (english) fields.push({ item, text: english, isTranslated: text !== english && THAI_LETTER.test(text ?? '') });
  return fields;
}

/** Adds the fields of every item, and pauses after each slice of the work. */
export function* addInSlices<Item>(
  corpus: Corpus,
  part: 'names' | 'addresses',
  items: readonly Item[],
  fieldsOf: (item: Item, at: number) => Field[],
): Generator<void> {
  let next = 0;
  const nextSlice = (): Field[] => {
    const slice: Field[] = [];
    let letters = 0;
    for (let item = items[next]; item && letters < LETTERS_IN_SLICE; item = items[++next], letters++) {
      for (const field of fieldsOf(item, next)) {
        slice.push(field);
        letters += field.text.length;
      }
    }
    return slice;
  };
  while (next < items.length) yield addFields(corpus, part, nextSlice());
}

/** Where a whole word without tone marks is used. */
export function usesOf({ thai, latin }: Corpus, letters: string): number[] {
  const [untranslated, translated] = letters >= '\x80' && letters < '\u0100' ? thai : latin;
  return (untranslated.usesByMarks.get(letters) ?? []).concat(translated.usesByMarks.get(letters) ?? []);
}
