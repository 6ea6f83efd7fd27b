import { LONGEST_FRAGMENT } from './matchers/matcher';
import type { SoughtTerm } from './query/sought';
import { isChain } from './query/word-forms';
import { createRecentCache } from './recent-cache';
import { continueRuns, startRuns, type Run, type VisitRun } from './runs';
import { NO_SCORES, scoreRuns, type Scores } from './scores';
import { Role } from './text/alphabet';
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

  function findRuns(before: Step, term: SoughtTerm, visit: VisitRun): void {
    const goesOn = continueRuns(corpus, before.runs, term, visit);
    // By itself a first letter or a short number is only a guess, which is not shown beside the runs that go on.
    const isStray =
      term.letters.length <= (term.script === Role.digit ? LONGEST_FRAGMENT : 1) && !isChain(term.letters);
    if (goesOn && isStray && !term.finished) return;
    const costsBefore = (): Int32Array =>
      (before.scores ??= scoreRuns(corpus, false, (visitEarlier) => before.runs.forEach(visitEarlier))).costs;
    startRuns(corpus, term, term.opens ? null : costsBefore, visit);
  }

  function nextStep(before: Step, term: SoughtTerm): Step {
    const runs: Run[] = [];
    findRuns(before, term, (run) => runs.push(run));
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
      scoreRuns(corpus, true, (visit) => (last.finished ? step.runs.forEach(visit) : findRuns(step, last, visit))),
    );
  }

  function beginSearch(): void {
    steps.nextRound();
    results.nextRound();
  }

  return { corpus, score, beginSearch };
}
