import type { SoughtTerm } from './query/term-matchers';
import { createRecentCache } from './recent-cache';
import { continueRuns, startRuns, type Run, type VisitRun } from './runs';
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

function nextStep(corpus: Corpus, before: Step, term: SoughtTerm, endsQuery: boolean): Step {
  const runs: Run[] = [];
  const findRuns = (visit: VisitRun): void => {
    continueRuns(corpus, before.runs, term, visit);
    startRuns(corpus, term, term.opens ? null : before.scores.costs, visit);
  };
  if (endsQuery) return { runs, scores: scoreRuns(corpus, true, findRuns) };

  findRuns((run) => runs.push(run));
  const isSkippable = term.opens && term.optional;
  return { runs, scores: isSkippable ? NO_SCORES : scoreRuns(corpus, false, (visit) => runs.forEach(visit)) };
}

export function createScorer(corpus: Corpus): Scorer {
  const steps = createRecentCache<Step>();
  return {
    corpus,
    beginSearch: steps.nextRound,
    score(terms) {
      if (corpus.letters === '') return NO_SCORES;
      let step = FIRST_STEP;
      // Work that was done before the corpus last grew is of no use.
      let key = String(corpus.letters.length);
      terms.every((term) => {
        const endsQuery = term.place === terms.length - 1;
        key += `|${term.key}${endsQuery ? '$' : ''}`;
        step = steps.get(key, () => nextStep(corpus, step, term, endsQuery));
        return step.runs.length > 0 || (term.opens && term.optional);
      });
      return step.scores;
    },
  };
}
