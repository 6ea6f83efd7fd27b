import { addCosts, NOT_FOUND, runPricer } from './costs';
import type { Term } from './query/terms';
import { nextRuns, type Run } from './runs';
import type { StationFields } from './station-fields';

export interface Scores {
  /** By station; 0 where a term is missing. */
  costs: Uint16Array;
  /** The stations that have every term. */
  found: number[];
  best: number;
}

interface Step extends Scores {
  runs: Run[];
}

export interface Scorer {
  /** What the cheapest way to find all the terms costs in each station. */
  score(terms: readonly Term[]): Scores;
  /** Drops the work that the last search did not use. The rest saves the next keystroke all but its last word. */
  beginSearch(): void;
}

const START: Step = { costs: new Uint16Array(0), found: [], best: NOT_FOUND, runs: [] };

function lower(scores: Scores, station: number, cost: number): void {
  const known = scores.costs[station];
  if (!known) scores.found.push(station);
  else if (known <= cost) return;
  scores.costs[station] = cost;
  if (cost < scores.best) scores.best = cost;
}

function takeStep(fields: StationFields, previous: Step, terms: readonly Term[], endsQuery: boolean): Step {
  const { corpus, stationOf, stationCount, hasEnglish } = fields;
  const runs = nextRuns(corpus, terms, previous.runs, (field) => previous.costs[stationOf[field] ?? 0] ?? 0);
  const price = runPricer(corpus, endsQuery, hasEnglish);
  const step: Step = { costs: new Uint16Array(stationCount), found: [], best: NOT_FOUND, runs };
  runs.forEach((run) => {
    lower(step, stationOf[run.field] ?? 0, run.costBefore ? addCosts(run.costBefore, price(run)) : price(run));
  });
  return step;
}

export function createScorer(fields: StationFields): Scorer {
  let earlier = new Map<string, Step>();
  let current = new Map<string, Step>();
  return {
    beginSearch() {
      [earlier, current] = [current, new Map()];
    },
    score(terms) {
      let step = START;
      let key = '';
      for (const [at, term] of terms.entries()) {
        const endsQuery = at === terms.length - 1;
        key += JSON.stringify([term, endsQuery]);
        step = current.get(key) ?? earlier.get(key) ?? takeStep(fields, step, terms.slice(0, at + 1), endsQuery);
        current.set(key, step);
        if (step.found.length === 0 && !term.optional) break;
      }
      return step;
    },
  };
}

/** Each station at the lowest cost that either reading gives it. */
export function mergeScores(a: Scores, b: Scores): Scores {
  if (a.found.length === 0) return b;
  if (b.found.length === 0) return a;
  const merged: Scores = { costs: a.costs.slice(), found: a.found.slice(), best: a.best };
  b.found.forEach((station) => lower(merged, station, b.costs[station] ?? 0));
  return merged;
}
