import type { Corpus } from './corpus';
import { forEachOccurrence } from './occurrences';

// Each keystroke can only match where the one before it did. What is remembered here changes no result.

const MAX_REMEMBERED = 100;
/** To keep more places than this costs more than to scan again. */
const MAX_OCCURRENCES = 300;

function remember({ found }: Corpus, key: string, offsets: number[]): number[] {
  if (found.size > MAX_REMEMBERED) found.clear();
  found.set(key, offsets);
  return offsets;
}

export function remembered(corpus: Corpus, key: string, find: () => number[]): number[] {
  return corpus.found.get(key) ?? remember(corpus, key, find());
}

export const STEM_STEP = 3;

/** A word is tried only where its stem was found: its first 3, 6 or 9 letters or sounds, whichever is just shorter. */
export function stemLength(length: number): number {
  return Math.max(STEM_STEP, length - 1 - ((length - 1) % STEM_STEP));
}

/** Visits each offset at which the corpus has some letters. */
export function findLetters(corpus: Corpus, part: string, visit: (start: number) => void): void {
  const { letters, found } = corpus;
  const likely = found.get(part) ?? found.get(part.slice(0, -1));
  if (likely) {
    const narrowed = likely.filter((start) => letters.startsWith(part, start));
    return remember(corpus, part, narrowed).forEach((start) => visit(start));
  }
  const starts: number[] = [];
  forEachOccurrence(letters, part, (start) => {
    if (starts.length < MAX_OCCURRENCES) starts.push(start);
    visit(start);
  });
  if (starts.length < MAX_OCCURRENCES) remember(corpus, part, starts);
}
