import { addCosts, runPricer } from './costs';
import type { Matcher } from './matchers/matcher';
import { matchersFor } from './query/term-matchers';
import { anchorOf, type Term } from './query/terms';
import { createRecentCache } from './recent-cache';
import { areOptional, findMatches, nextRuns, type Run, type SoughtTerm } from './runs';
import { emptyScores, lowerCost, type Scores } from './scores';
import type { StationFields } from './station-fields';

/** What the cheapest way to find all the terms costs in each station. */
interface Scored {
  scores: Scores;
  sought: SoughtTerm[];
}

export interface Scorer {
  score(terms: readonly Term[]): Scored;
  /** Drops the work that the last search did not use. The rest spares the next keystroke all but its last word. */
  beginSearch(): void;
}

/** The state after some of the terms. */
interface Step {
  runs: Run[];
  scores: Scores;
}

const FIRST_STEP: Step = { runs: [], scores: emptyScores(0) };

function priceRuns(fields: StationFields, runs: Run[], endsQuery: boolean): Scores {
  const { corpus, stationOf, stationCount, hasEnglish } = fields;
  const price = runPricer(corpus, endsQuery, hasEnglish);
  const scores = emptyScores(stationCount);
  runs.forEach((run) => {
    lowerCost(scores, stationOf[run.field] ?? 0, run.costBefore ? addCosts(run.costBefore, price(run)) : price(run));
  });
  return scores;
}

/** 1 for each station that has the term. */
function stationsWith({ stationOf, stationCount }: StationFields, { matches }: SoughtTerm): Int32Array {
  const marked = new Int32Array(stationCount);
  matches.forEach((found) => found.forEach(({ field }) => (marked[stationOf[field] ?? 0] = 1)));
  return marked;
}

export function createScorer(fields: StationFields): Scorer {
  const { corpus, stationOf } = fields;
  const searches = createRecentCache<{ matcher: Matcher; matches: Run[] }>();
  const steps = createRecentCache<Step>();

  function seek(term: Term, before: Term | undefined): SoughtTerm {
    const done = matchersFor(term, before).map((matcher) =>
      searches.get(matcher.key, () => ({ matcher, matches: findMatches(corpus, matcher) })),
    );
    return { term, matchers: done.map(({ matcher }) => matcher), matches: done.map(({ matches }) => matches) };
  }

  function score(terms: readonly Term[]): Scored {
    // Common words such as "soi" are followed up only in the stations that have the query's most telling word.
    const anchorTerm = anchorOf(terms);
    const anchor = anchorTerm && seek(anchorTerm, terms[terms.indexOf(anchorTerm) - 1]);
    const sought: SoughtTerm[] = [];
    let step = FIRST_STEP;
    let key = JSON.stringify([anchorTerm]);
    for (const [at, term] of terms.entries()) {
      const next = anchor?.term === term ? anchor : seek(term, terms[at - 1]);
      const endsQuery = at === terms.length - 1;
      const earlier = terms.slice(0, at);
      const isSkippable = areOptional([...earlier, term]);
      sought.push(next);
      step = steps.get((key += JSON.stringify([term, endsQuery])), () => {
        const costs = areOptional(earlier) ? anchor && stationsWith(fields, anchor) : step.scores.costs;
        const runs = nextRuns(corpus, earlier, step.runs, next, costs && { costs, stationOf });
        return { runs, scores: priceRuns(fields, isSkippable ? [] : runs, endsQuery) };
      });
      if (step.runs.length === 0 && !isSkippable) break;
    }
    return { scores: step.scores, sought };
  }

  return {
    score,
    beginSearch() {
      searches.nextRound();
      steps.nextRound();
    },
  };
}
