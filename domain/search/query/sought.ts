import type { Matcher } from '../matchers/matcher';
import { matchersFor } from './term-matchers';
import type { Term } from './terms';

/** A term and the ways to find it. */
export interface SoughtTerm extends Term {
  /** Terms with the same key find the same text. */
  key: string;
  matchers: Matcher[];
  /** How many terms come before it. */
  place: number;
  /** A match need hold none of those. */
  opens: boolean;
}

const MAX_REMEMBERED = 100;
// Matchers hold compiled patterns, and each keystroke repeats all the terms but one.
const remembered = new Map<string, SoughtTerm>();

export function seek(terms: readonly Term[]): SoughtTerm[] {
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  return terms.map((term, place) => {
    const before = terms[place - 1];
    const opens = terms.slice(0, place).every((earlier) => earlier.optional);
    // A first term finds the same text whether or not it is optional.
    const traits = [term.finished, term.attached, place > 0 && term.optional, term.doubtful, term.respaced];
    const key = [term.marks, before?.letters, place, opens, traits, term.mended].join();
    const sought = remembered.get(key) ?? { ...term, key, place, opens, matchers: matchersFor(term, before) };
    remembered.set(key, sought);
    return sought;
  });
}
