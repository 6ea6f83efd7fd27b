import type { Folded } from './fold';
import { addSection, createSections, sectionAt, type Sections } from './sections';

/** Stands before and after each word of a vocabulary. */
export const GAP = ' ';

/** Each distinct word once, for the scans that are too slow to run over every address. */
export interface Vocabulary {
  letters: string;
  sounds: string;
  /** A word's section starts at the GAP before it. */
  words: Sections;
  /** By word, the offsets at which the corpus uses it. */
  uses: number[][];
  usesByMarks: Map<string, number[]>;
}

export type Report = (start: number, end: number, flaws: number) => void;

export function createVocabulary(): Vocabulary {
  return { letters: GAP, sounds: GAP, words: createSections(), uses: [], usesByMarks: new Map() };
}

/** Enters the word between two offsets of a text, which the corpus has at `use`. */
export function addUse(vocabulary: Vocabulary, text: Folded, start: number, end: number, use: number): void {
  const marks = text.marks.slice(start, end);
  const known = vocabulary.usesByMarks.get(marks);
  if (known) {
    known.push(use);
    return;
  }
  const uses = [use];
  vocabulary.usesByMarks.set(marks, uses);
  vocabulary.uses.push(uses);
  vocabulary.letters += text.letters.slice(start, end) + GAP;
  vocabulary.sounds += text.sounds.slice(start, end) + GAP;
  addSection(vocabulary.words, vocabulary.letters.length - GAP.length);
}

/** The first offset of the corpus that an offset of the vocabulary stands for. */
export function firstUse({ words, uses }: Vocabulary, offset: number): number {
  const word = sectionAt(words, offset);
  return offset + (uses[word]?.[0] ?? 0) - (words.starts[word] ?? 0) - GAP.length;
}

/** Reports a range of the vocabulary at each place before `limit` where the corpus uses its word. */
export function spread(
  vocabulary: Vocabulary,
  start: number,
  end: number,
  flaws: number,
  report: Report,
  limit = Infinity,
): void {
  const word = sectionAt(vocabulary.words, start);
  const wordStart = (vocabulary.words.starts[word] ?? 0) + GAP.length;
  const uses = vocabulary.uses[word] ?? [];
  for (let at = 0; at < uses.length; at++) {
    const shift = (uses[at] ?? 0) - wordStart;
    if (start + shift >= limit) return;
    report(start + shift, end + shift, flaws);
  }
}
