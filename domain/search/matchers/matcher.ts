import type { Corpus } from '../text/corpus';
import type { Report } from '../text/vocabulary';

/** How a match differs from what was typed. Flaws are bits, so that those of several words combine. */
export const Flaw = {
  none: 0,
  otherMarks: 1,
  otherForm: 2,
  kindWordMissing: 4,
  officialSound: 8,
  everydaySound: 16,
  slip: 32,
  respaced: 64,
  guess: 128,
} as const;

/** One way to find one word of a query. */
export interface Matcher {
  /** Reports every match in the corpus. */
  findAll(corpus: Corpus, report: Report): void;
  /** Reports the matches that start at an offset, which is where the word before ended. */
  findAt(corpus: Corpus, start: number, report: Report): void;
}

export function forEachOccurrence(text: string, part: string, visit: (start: number) => void): void {
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) visit(at);
}
