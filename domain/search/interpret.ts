import { isConvincing, isClearlyInName, Tier } from './costs';
import { otherLayoutReadings } from './query/keyboard';
import { repairs } from './query/repairs';
import { seek, type SoughtTerm } from './query/sought';
import { isTiny, typedTerms, withKnownForms, type Term } from './query/terms';
import { startsDispensable } from './query/word-forms';
import type { Scorer } from './scorer';
import { mergeScores, NO_SCORES, type Scores } from './scores';
import { usesOf } from './text/corpus';

/** One reading of a query, across several corpora. */
export interface Interpretation {
  /** All the terms, before any repair. */
  terms: Term[];
  /** For each scorer, in their order. */
  scores: Scores[];
  /** Each way of splitting the query into terms that went into the scores. */
  splits: SoughtTerm[][];
  /** The query on the other keyboard layout, if that was searched. */
  reading?: string;
  /** The word that was barely begun was left out. */
  isShortened?: boolean;
}

/** Room for a pasted name and address. The rest of a longer paste is not read. */
const LONGEST_QUERY = 160;
/** Shorter words turn up by chance between the punctuation of Thai typed on the US layout. */
const SHORTEST_TRUSTED_WORD = 3;

function bestOf({ scores }: Interpretation): number {
  return Math.min(...scores.map(({ best }) => best));
}

/** Among thousands of landmarks, scattered words and pieces of sound turn up by chance, so more is asked of them. */
function isSettled({ scores }: Interpretation): boolean {
  return scores.some(({ best }, at) => (at === 0 ? isConvincing(best) : isClearlyInName(best)));
}

function isBarelyBegun(term: Term): boolean {
  return !term.finished && (isTiny(term) || startsDispensable(term.letters));
}

export function readPlainly(scorers: readonly Scorer[], terms: Term[]): Interpretation {
  const sought = seek(terms);
  return { terms, scores: scorers.map((scorer) => scorer.score(sought)), splits: [sought] };
}

function readOnOtherLayout(scorers: readonly Scorer[], query: string): Interpretation | null {
  const isKnownWord = (chunk: string): boolean =>
    scorers.some(({ corpus }) => usesOf(corpus, chunk.toLowerCase()).length > 0);
  for (const reading of otherLayoutReadings(query, isKnownWord)) {
    const switched = readPlainly(scorers, withKnownForms(typedTerms(reading)));
    if (isSettled(switched)) return { ...switched, reading: reading.trim() };
  }
  return null;
}

export function withRepairs(scorers: readonly Scorer[], typed: Term[], plain: Interpretation): Interpretation {
  if (isSettled(plain)) return plain;
  const scores = [...plain.scores];
  const splits = new Set(plain.splits);
  const corpora = scorers.map(({ corpus }) => corpus);
  for (const sought of repairs(typed, corpora).map(seek)) {
    scorers.forEach((scorer, at) => {
      const repaired = scorer.score(sought);
      if (repaired.best >= Tier.guess) return;
      scores[at] = mergeScores(scores[at] ?? NO_SCORES, repaired);
      splits.add(sought);
    });
  }
  return { terms: plain.terms, scores, splits: [...splits] };
}

/** Reads a query as typed, and turns to the other keyboard layout and then to repairs only when that fails. */
export function interpret(scorers: readonly Scorer[], wholeQuery: string): Interpretation {
  const query = wholeQuery.trimStart().slice(0, LONGEST_QUERY);
  const typed = typedTerms(query);
  const plain = readPlainly(scorers, withKnownForms(typed));
  const isTrusted = plain.terms.some((term) => term.letters.length >= SHORTEST_TRUSTED_WORD);
  if (isTrusted && isSettled(plain)) return plain;

  const looser = readOnOtherLayout(scorers, query) ?? withRepairs(scorers, typed, plain);
  const last = typed.at(-1);
  if (bestOf(looser) < Tier.guess || !isTrusted || !last || !isBarelyBegun(last)) return looser;

  // The list would otherwise go blank for the first letters of each new word.
  const shorter = typed.slice(0, -1);
  const shortened = withRepairs(scorers, shorter, readPlainly(scorers, withKnownForms(shorter)));
  return { ...shortened, terms: plain.terms, isShortened: true };
}
