import type { SoughtTerm } from './query/sought';
import { createRecentCache } from './recent-cache';
import { findRuns, type Run, type VisitRun } from './runs';
import { NO_SCORES, scoreRuns, type Scores } from './scores';
import type { Corpus } from './text/corpus';

export interface Scorer {
  corpus: Corpus;
  score(terms: readonly SoughtTerm[]): Scores;
  /** Drops the work that the last search did not use. The rest spares the next keystroke all but its last word. */
  beginSearch(): void;
}

/** The state after some finished terms. */
interface Step {
  runs: Run[];
  /** What those terms cost when more follow. It is worked out when first needed. */
  scores?: Scores;
}

const FIRST_STEP: Step = { runs: [], scores: NO_SCORES };

export function createScorer(corpus: Corpus): Scorer {
  const steps = createRecentCache<Step>();
  const results = createRecentCache<Scores>();

  function runsAfter(before: Step, term: SoughtTerm, visit: VisitRun): void {
    const costsBefore = (): Int32Array =>
      (before.scores ??= scoreRuns(corpus, false, (visitEarlier) => before.runs.forEach(visitEarlier))).costs;
    findRuns(corpus, before.runs, term, term.opens ? null : costsBefore, visit);
  }

  function nextStep(before: Step, term: SoughtTerm): Step {
    const runs: Run[] = [];
    runsAfter(before, term, (run) => runs.push(run));
    return { runs };
  }

  function score(terms: readonly SoughtTerm[]): Scores {
    const last = terms.at(-1);
    if (!last || corpus.letters === '') return NO_SCORES;
    let step = FIRST_STEP;
    // Work that was done before the corpus last grew is of no use.
    let key = String(corpus.letters.length);
    for (const term of last.finished ? terms : terms.slice(0, -1)) {
      key += `|${term.key}`;
      step = steps.get(key, () => nextStep(step, term));
      if (step.runs.length === 0 && !(term.opens && term.optional)) return NO_SCORES;
    }
    // The runs of an unfinished word are priced as they are found and not kept, since nothing will follow them.
    return results.get(`${key}|${last.key}`, () =>
      scoreRuns(corpus, true, (visit) => (last.finished ? step.runs.forEach(visit) : runsAfter(step, last, visit))),
    );
  }

  function beginSearch(): void {
    steps.nextRound();
    results.nextRound();
  }

  return { corpus, score, beginSearch };
}
