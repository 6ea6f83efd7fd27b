import { isConvincing, Tier } from './costs';
import { otherLayoutReadings } from './query/keyboard';
import { repairs } from './query/repairs';
import { isTiny, typedTerms, withKnownForms, type Term } from './query/terms';
import { startsDispensable } from './query/word-forms';
import type { SoughtTerm } from './runs';
import type { Scorer } from './scorer';
import { mergeScores, type Scores } from './scores';
import type { Corpus } from './text/corpus';

interface Interpretation {
  scores: Scores;
  /** Each way of splitting the query into terms that went into the scores. */
  splits: SoughtTerm[][];
  /** The query on the other keyboard layout, if that was searched. */
  reading?: string;
  /** The word that was barely begun was left out. */
  shortened?: boolean;
}

/** Shorter words turn up by chance between the punctuation of Thai typed on the US layout. */
const SHORTEST_TRUSTED_WORD = 3;

function isBarelyBegun(term: Term): boolean {
  return !term.finished && (isTiny(term) || startsDispensable(term.letters));
}

function readPlainly(scorer: Scorer, typed: Term[]): Interpretation {
  const { scores, sought } = scorer.score(withKnownForms(typed));
  return { scores, splits: [sought] };
}

function readOnOtherLayout(scorer: Scorer, corpus: Corpus, query: string): Interpretation | null {
  const isKnownWord = (chunk: string): boolean => corpus.usesOf(chunk.toLowerCase()).length > 0;
  for (const reading of otherLayoutReadings(query, isKnownWord)) {
    const switched = readPlainly(scorer, typedTerms(reading));
    if (isConvincing(switched.scores.best)) return { ...switched, reading: reading.trim() };
  }
  return null;
}

function withRepairs(scorer: Scorer, corpus: Corpus, typed: Term[], plain: Interpretation): Interpretation {
  if (isConvincing(plain.scores.best)) return plain;
  return repairs(typed, corpus).reduce((sofar, terms) => {
    const { scores, sought } = scorer.score(terms);
    if (scores.best >= Tier.guess) return sofar;
    return { scores: mergeScores(sofar.scores, scores), splits: [...sofar.splits, sought] };
  }, plain);
}

/** Reads a query as typed, and turns to the other keyboard layout and then to repairs only when that fails. */
export function interpret(scorer: Scorer, corpus: Corpus, query: string): Interpretation {
  const typed = typedTerms(query);
  const plain = readPlainly(scorer, typed);
  const isTrusted = typed.some((term) => term.letters.length >= SHORTEST_TRUSTED_WORD);
  if (isTrusted && isConvincing(plain.scores.best)) return plain;

  const looser = readOnOtherLayout(scorer, corpus, query) ?? withRepairs(scorer, corpus, typed, plain);
  const last = typed.at(-1);
  if (looser.scores.best < Tier.guess || !isTrusted || !last || !isBarelyBegun(last)) return looser;

  // The list would otherwise go blank for the first letters of each new word.
  const shorter = typed.slice(0, -1);
  return { ...withRepairs(scorer, corpus, shorter, readPlainly(scorer, shorter)), shortened: true };
}
