import FlatQueue from 'flatqueue';
import type { Point } from '../geo';
import { costLimit, gradeOf, GRADES, isInName, isSure, isWholeName, lacksWord, Tier } from './costs';
import type { Interpretation } from './interpret';
import { kmFrom, MAX_KM, REACH_KM } from './positions';
import type { Term } from './query/terms';
import { otherForms } from './query/word-forms';
import { NO_SCORES, type Scores } from './scores';
import type { StationIndex } from './station-index';
import { lazyList, type StationList } from './station-list';

/** Words that are in the names of this many stations are those of a chain, listed or not. */
export const FEWEST_IN_CHAIN = 8;
/** More than the rank of any grade and distance. */
export const SECTION = GRADES * MAX_KM;

/** "Big C" and "hospital" ask for the nearest one, even where one station or landmark has just that name. */
export function isCommonName(terms: readonly Term[], { costs, found }: Scores): boolean {
  const [word, ...others] = terms.filter((term) => !term.optional);
  if (word && others.length === 0 && otherForms(word.letters).length > 0) return true;
  let inNames = 0;
  return found.some((at) => isInName(costs[at] ?? 0) && ++inNames === FEWEST_IN_CHAIN);
}

/** The stations whose own name is the query, and which no other station matches better. */
export function namedInFull(terms: readonly Term[], scores: Scores): number[] {
  const { costs, found, best } = scores;
  if (!isWholeName(best) || isCommonName(terms, scores)) return [];
  const isNamed = (cost: number): boolean =>
    isWholeName(cost) && gradeOf(cost) <= gradeOf(best) && lacksWord(cost) === lacksWord(best);
  return found.filter((at) => isNamed(costs[at] ?? 0));
}

/**
 * Orders the stations of an interpretation, whose first scores must be theirs: any that is named in full, then those
 * within reach, then the rest, each by grade and then distance. With no position, by cost and then name.
 */
export function rankByReach(index: StationIndex, found: Interpretation, rider: Point | null): StationList {
  const [scores = NO_SCORES] = found.scores;
  const { costs } = scores;
  const limit = costLimit(scores.best);
  const named = namedInFull(found.terms, scores);
  const kmTo = rider && kmFrom(index.positions, rider);
  const queue = new FlatQueue(scores.found.length);

  for (const at of scores.found) {
    const cost = costs[at] ?? 0;
    if (cost >= limit) continue;
    if (!kmTo) {
      queue.push(at, cost * index.stations.length + (index.nameOrder()[at] ?? 0));
      continue;
    }
    const km = kmTo(at);
    if (named.length > 0 && named.includes(at)) queue.push(at, km - MAX_KM);
    else if (km <= REACH_KM) queue.push(at, gradeOf(cost) * MAX_KM + km);
    else if (isSure(cost)) queue.push(at, SECTION + gradeOf(cost) * MAX_KM + km);
  }

  return lazyList(index.stations, queue, (station, at, rank) => ({
    station,
    isClose: found.isShortened === true || (costs[at] ?? 0) >= Tier.close,
    isFar: rider !== null && rank >= SECTION,
    isOutside: false,
  }));
}
