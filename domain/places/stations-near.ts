import FlatQueue from 'flatqueue';
import { costLimit, gradeOf, isSure, Tier } from '../search/costs';
import type { Interpretation } from '../search/interpret';
import { kmFrom, MAX_KM, REACH_KM } from '../search/positions';
import { namedInFull, SECTION } from '../search/ranking';
import type { StationIndex } from '../search/station-index';
import { lazyList, type StationList } from '../search/station-list';
import type { Area } from './area';
import type { Landmark } from './landmark';

const OUTSIDE = SECTION;
const FAR = 2 * SECTION;

/**
 * Lists stations from a place: those that match some `words`, or else all. The ones inside its area come first, and
 * whether a station is inside is worked out only when the list is read that far.
 */
export function stationsNear(
  index: StationIndex,
  place: Landmark,
  area: Area | null,
  words?: Interpretation,
): StationList {
  const scores = words?.scores[0];
  const named = words && scores ? namedInFull(words.terms, scores) : [];
  const kmTo = kmFrom(index.positions, place);
  const limit = scores ? costLimit(scores.best) : Infinity;
  const found = scores?.found ?? index.positions.xs.map((_, at) => at);
  const queue = new FlatQueue(found.length);

  for (const at of found) {
    const cost = scores?.costs[at] ?? 0;
    const km = kmTo(at);
    const mayBeInside = area !== null && km <= area.radiusKm;
    const isFar = !mayBeInside && km > REACH_KM;
    if (cost >= limit || (isFar && !isSure(cost))) continue;
    const section = isFar ? FAR : area && !mayBeInside ? OUTSIDE : 0;
    queue.push(at, section + (named.length > 0 && named.includes(at) ? 0 : gradeOf(cost)) * MAX_KM + km);
  }

  return lazyList(index.stations, queue, (station, at, rank) => {
    if (area && rank < OUTSIDE && !area.has(station)) {
      queue.push(at, rank + (kmTo(at) > REACH_KM ? FAR : OUTSIDE));
      return null;
    }
    const isClose = (scores?.costs[at] ?? 0) >= Tier.close;
    return { station, isClose, isFar: !area && rank >= FAR, isOutside: area !== null && rank >= OUTSIDE };
  });
}
