import { CHEAPEST_SLIP, Tier } from './costs';
import { otherLayoutReadings } from './query/keyboard';
import { repairs } from './query/repairs';
import { typedTerms, withKnownForms, type Term } from './query/terms';
import { mergeScores, type Scorer, type Scores } from './scorer';
import type { Corpus } from './text/corpus';

export interface Interpretation {
  scores: Scores;
  /** The ways of splitting the query into terms that found something. */
  termLists: Term[][];
  reading: string | null;
}

/** Shorter words turn up by chance between the punctuation of Thai typed on the US layout. */
const SHORTEST_TRUSTED_WORD = 3;

function readPlainly(scorer: Scorer, typed: Term[], reading: string | null): Interpretation {
  const terms = withKnownForms(typed);
  return { scores: scorer.score(terms), termLists: [terms], reading };
}

function readOnOtherLayout(scorer: Scorer, corpus: Corpus, query: string): Interpretation | null {
  const isKnownWord = (chunk: string): boolean => corpus.usesOf(chunk.toLowerCase()).length > 0;
  for (const reading of otherLayoutReadings(query, isKnownWord)) {
    const switched = readPlainly(scorer, typedTerms(reading), reading.trim());
    if (switched.scores.best < CHEAPEST_SLIP) return switched;
  }
  return null;
}

function readWithRepairs(scorer: Scorer, plain: Interpretation, repaired: Term[][]): Interpretation {
  return repaired.reduce((sofar, terms) => {
    const scores = scorer.score(terms);
    if (scores.best >= Tier.guess) return sofar;
    return { scores: mergeScores(sofar.scores, scores), termLists: [...sofar.termLists, terms], reading: null };
  }, plain);
}

/** Reads a query as typed, and turns to the other keyboard layout and then to repairs only when that fails. */
export function interpret(scorer: Scorer, corpus: Corpus, query: string): Interpretation {
  const typed = typedTerms(query);
  const plain = readPlainly(scorer, typed, null);
  const isConvincing = plain.scores.best < CHEAPEST_SLIP;
  if (isConvincing && typed.some((term) => term.letters.length >= SHORTEST_TRUSTED_WORD)) return plain;
  return (
    readOnOtherLayout(scorer, corpus, query) ??
    (isConvincing ? plain : readWithRepairs(scorer, plain, repairs(typed, corpus)))
  );
}
