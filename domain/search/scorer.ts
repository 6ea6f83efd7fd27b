import type { Matcher } from './matchers/matcher';
import type { SoughtTerm } from './query/term-matchers';
import { anchorOf } from './query/terms';
import { createRecentCache } from './recent-cache';
import { areOptional, continueRuns, findMatches, startRuns, type Run } from './runs';
import { NO_SCORES, scoreRuns, type Scores } from './scores';
import type { Corpus } from './text/corpus';

export interface Scorer {
  corpus: Corpus;
  score(terms: readonly SoughtTerm[]): Scores;
  /** Drops the work that the last search did not use. The rest spares the next keystroke all but its last word. */
  beginSearch(): void;
}

/** The state after some of the terms. */
interface Step {
  runs: Run[];
  scores: Scores;
}

const FIRST_STEP: Step = { runs: [], scores: NO_SCORES };

export function createScorer(corpus: Corpus): Scorer {
  const searches = createRecentCache<Run[]>();
  const steps = createRecentCache<Step>();
  let searchedLength = 0;

  const matchesOf = (matcher: Matcher): Run[] => searches.get(matcher.key, () => findMatches(corpus, matcher));

  /** 1 for each item that has the term. */
  function itemsWith({ matchers }: SoughtTerm): Int32Array {
    const { itemOf, itemCount } = corpus;
    const marked = new Int32Array(itemCount);
    for (const matcher of matchers) for (const { field } of matchesOf(matcher)) marked[itemOf[field] ?? 0] = 1;
    return marked;
  }

  function score(terms: readonly SoughtTerm[]): Scores {
    if (corpus.letters === '') return NO_SCORES;
    if (corpus.letters.length > searchedLength) {
      searchedLength = corpus.letters.length;
      searches.clear();
      steps.clear();
    }
    // Common words such as "soi" are followed up only in the items that have the query's most telling word.
    const anchor = anchorOf(terms);
    let step = FIRST_STEP;
    let key = anchor?.key ?? '';
    terms.every((term, at) => {
      const endsQuery = at === terms.length - 1;
      const earlier = terms.slice(0, at);
      const opens = areOptional(earlier);
      const isSkippable = opens && term.optional;
      key += `|${term.key}${endsQuery ? '$' : ''}`;
      step = steps.get(key, () => {
        const allowed = opens ? anchor && itemsWith(anchor) : step.scores.costs;
        const started = term.matchers.map((matcher) => startRuns(corpus, earlier, term, matchesOf(matcher), allowed));
        const runs = continueRuns(corpus, step.runs, term.matchers).concat(...started);
        return { runs, scores: isSkippable ? NO_SCORES : scoreRuns(corpus, runs, endsQuery) };
      });
      return step.runs.length > 0 || isSkippable;
    });
    return step.scores;
  }

  return {
    corpus,
    score,
    beginSearch() {
      searches.nextRound();
      steps.nextRound();
    },
  };
}
