import { Role } from '../text/alphabet';
import type { Corpus } from '../text/corpus';
import { sliceWord } from '../text/fold';
import { GAP } from '../text/vocabulary';
import { mendedSpellings } from './mend';
import { isTiny, joinTerms, withKnownForms, type Term } from './terms';
import { KNOWN_FORMS } from './word-forms';

const SHORTEST_HALF = 4;
const MAX_CUTS = 3;

/** How many letters from the start of `letters` occur together in `text`. */
function longestKnownStart(text: string, letters: string): number {
  let length = 0;
  for (let at = 0; length < letters.length; length++) {
    at = text.indexOf(letters.slice(0, length + 1), at);
    if (at < 0) break;
  }
  return length;
}

/** Ways to read an unknown word as two known ones, typed with no space between: บางนาโลตัส. */
function cutsInTwo(term: Term, corpora: readonly Corpus[]): Term[][] {
  const { letters } = term;
  if (term.script === Role.digit || letters.length < 2 * SHORTEST_HALF) return [];
  const texts = corpora.flatMap(({ thai, latin }) => (term.script === Role.thai ? thai : latin));
  const isKnown = (part: string): boolean => texts.some((text) => text.letters.includes(part));
  const known = Math.max(...texts.map((text) => longestKnownStart(text.letters, letters)));
  if (known === letters.length) return [];

  const cuts: Term[][] = [];
  let cut = Math.min(known, letters.length - SHORTEST_HALF);
  for (; cut >= SHORTEST_HALF - 1 && cuts.length < MAX_CUTS && isKnown(letters.slice(cut)); cut--) {
    cuts.push([
      { ...sliceWord(term, 0, cut), finished: true },
      { ...sliceWord(term, cut), finished: term.finished, respaced: true },
    ]);
  }
  return cuts;
}

function hasWord({ thai, latin }: Corpus, { script, letters, finished }: Term): boolean {
  if (script === Role.thai) return thai.some((vocabulary) => vocabulary.letters.includes(letters));
  return latin.some((vocabulary) => vocabulary.letters.includes(GAP + letters + (finished ? GAP : '')));
}

/** Lets terms have a slip: the words that no text has, or all of them if there is no such word. */
function doubted(terms: Term[], corpora: readonly Corpus[]): Term[] {
  // A slip seldom makes a listed word, and those are the words that thousands of stations have.
  const isListed = ({ letters }: Term): boolean => letters.length > 2 && KNOWN_FORMS.includes(letters);
  const words = terms.filter((term) => (term.script === Role.latin || term.script === Role.thai) && !isListed(term));
  const unknown = words.filter((term) => !isTiny(term) && !corpora.some((corpus) => hasWord(corpus, term)));
  return terms.map((term) => {
    if (unknown.includes(term)) return { ...term, doubtful: true, mended: mendedSpellings(term, corpora) };
    // A letter or two may be what a slip left of a word.
    const isSuspect = unknown.length === 0 || isTiny(term);
    return isSuspect && words.includes(term) ? { ...term, doubtful: true } : term;
  });
}

/** Looser readings of a query that found nothing convincing: other spacing, and slips of the finger. */
export function repairs(typed: Term[], corpora: readonly Corpus[]): Term[][] {
  const split = withKnownForms(typed);
  const joined = joinTerms(typed);
  const cut = typed.flatMap((term, at) =>
    cutsInTwo(term, corpora).map((halves) => [...typed.slice(0, at), ...halves, ...typed.slice(at + 1)]),
  );
  return [
    doubted(split, corpora),
    // A slip may have made or broken a known form, and then the split is in the wrong place.
    ...(split.length > typed.length ? [doubted(typed, corpora)] : []),
    ...(joined.length < typed.length ? [joined] : []),
    ...cut.slice(0, MAX_CUTS),
  ];
}
