import { NOT_FOUND, runPricer } from './costs';
import type { VisitRun } from './runs';
import type { Corpus } from './text/corpus';

/** What the cheapest way to find all the terms costs in each item. */
export interface Scores {
  /** By item; 0 where a term is missing. */
  costs: Int32Array;
  /** The items that have every term. */
  found: number[];
  best: number;
}

export const NO_SCORES: Scores = { costs: new Int32Array(0), found: [], best: NOT_FOUND };

function lowerCost(scores: Scores, item: number, cost: number): void {
  const known = scores.costs[item];
  // Faster than push in Hermes.
  if (!known) scores.found[scores.found.length] = item;
  else if (known <= cost) return;
  scores.costs[item] = cost;
  if (cost < scores.best) scores.best = cost;
}

export function scoreRuns(corpus: Corpus, endsQuery: boolean, findRuns: (visit: VisitRun) => void): Scores {
  const { itemOf, itemCount } = corpus;
  const price = runPricer(corpus, endsQuery);
  let scores: Scores | undefined;
  findRuns((run) => {
    scores ??= { costs: new Int32Array(itemCount), found: [], best: NOT_FOUND };
    lowerCost(scores, itemOf[run.field] ?? 0, price(run));
  });
  return scores ?? NO_SCORES;
}

/** Each item at the lower of its two costs. */
export function mergeScores(a: Scores, b: Scores): Scores {
  if (a.found.length === 0) return b;
  const merged: Scores = { costs: a.costs.slice(), found: a.found.slice(), best: a.best };
  for (const item of b.found) lowerCost(merged, item, b.costs[item] ?? 0);
  return merged;
}
