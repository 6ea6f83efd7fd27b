import { Role } from '../text/alphabet';
import type { Corpus } from '../text/corpus';
import { sliceWord } from '../text/fold';
import { mendedSpellings } from './mend';
import { joinTerms, withKnownForms, type Term } from './terms';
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

function doubted(terms: Term[], corpora: readonly Corpus[]): Term[] {
  return terms.map((term) => {
    // A slip seldom makes a listed word, and those are the words that thousands of stations have.
    if (term.letters.length > 2 && KNOWN_FORMS.includes(term.letters)) return term;
    if (term.script === Role.latin) return { ...term, doubtful: true, mended: mendedSpellings(term, corpora) };
    return term.script === Role.thai ? { ...term, doubtful: true } : term;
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
