import { NOT_FOUND } from './costs';

export interface Scores {
  /** By station; 0 where a term is missing. */
  costs: Int32Array;
  /** The stations that have every term. */
  found: number[];
  best: number;
}

export function emptyScores(stationCount: number): Scores {
  return { costs: new Int32Array(stationCount), found: [], best: NOT_FOUND };
}

export function lowerCost(scores: Scores, station: number, cost: number): void {
  const known = scores.costs[station];
  if (!known) scores.found.push(station);
  else if (known <= cost) return;
  scores.costs[station] = cost;
  if (cost < scores.best) scores.best = cost;
}

/** Each station at the lower of its two costs. */
export function mergeScores(a: Scores, b: Scores): Scores {
  if (a.found.length === 0) return b;
  const merged: Scores = { costs: a.costs.slice(), found: a.found.slice(), best: a.best };
  b.found.forEach((station) => lowerCost(merged, station, b.costs[station] ?? 0));
  return merged;
}
