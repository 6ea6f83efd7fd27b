import { distanceKm, type Point } from '../geo';
import type { Station } from '../stations/station';
import { costLimit, NOT_FOUND } from './costs';
import type { Scores } from './scores';

export interface SearchHit {
  station: Station;
  /** Found by a slip or by sound, not as typed. */
  close: boolean;
}

/** `closeFrom` is the cost from which a hit is marked as close. */
type Ranker = (scores: Scores, closeFrom: number, near?: Point | null) => SearchHit[];

const HALF_EARTH_KM = 20_100;

/**
 * Orders the stations found by cost, then distance, then their place in the list. The three are packed into one
 * number, because a typed array sorts far faster than a comparison function runs without a JIT.
 */
export function createRanker(stations: readonly Station[]): Ranker {
  const count = stations.length;
  const distanceSteps = Math.floor(Number.MAX_SAFE_INTEGER / NOT_FOUND / count);
  const costUnit = distanceSteps * count;
  const tieBreaks = new Float64Array(count);
  let origin: Point | null = null;

  const measure = (station: number): number => {
    const place = stations[station];
    // The square root spends the steps on the nearest stations, where metres matter.
    const share = origin && place ? Math.sqrt(distanceKm(origin, place) / HALF_EARTH_KM) || 0 : 0;
    return (tieBreaks[station] = Math.floor(share * distanceSteps) * count + station);
  };

  return ({ costs, found, best }, closeFrom, near) => {
    if (near?.lat !== origin?.lat || near?.lng !== origin?.lng) tieBreaks.fill(0);
    origin = near ? { lat: near.lat, lng: near.lng } : null;
    const limit = costLimit(best);
    const keys = new Float64Array(found.length);
    let kept = 0;
    found.forEach((station) => {
      const cost = costs[station] ?? 0;
      if (cost < limit) keys[kept++] = cost * costUnit + (tieBreaks[station] || measure(station));
    });
    const hits: SearchHit[] = [];
    keys
      .subarray(0, kept)
      .sort()
      .forEach((key) => {
        const at = key % count;
        const station = stations[at];
        if (station) hits.push({ station, close: (costs[at] ?? 0) >= closeFrom });
      });
    return hits;
  };
}
