import { distanceKm, type Point } from '../geo';
import { costLimit, NOT_FOUND } from './costs';
import type { Scores } from './scores';

const HALF_EARTH_KM = 20_100;

/**
 * Orders the stations found by cost, then distance, then their place in the list. The three are packed into one
 * number, because a typed array sorts far faster than a comparison function runs without a JIT.
 */
export function createRanker(places: readonly Point[]): (scores: Scores, near?: Point | null) => number[] {
  const count = places.length;
  const distanceSteps = Math.floor(Number.MAX_SAFE_INTEGER / NOT_FOUND / count);
  const costUnit = distanceSteps * count;
  const tieBreaks = new Float64Array(count);
  let origin: Point | null = null;

  const measure = (station: number): number => {
    const place = places[station];
    // The square root spends the steps on the nearest stations, where metres matter.
    const share = origin && place ? Math.sqrt(distanceKm(origin, place) / HALF_EARTH_KM) || 0 : 0;
    return (tieBreaks[station] = Math.floor(share * distanceSteps) * count + station);
  };

  return ({ costs, found, best }, near) => {
    if (near?.lat !== origin?.lat || near?.lng !== origin?.lng) tieBreaks.fill(0);
    origin = near ? { lat: near.lat, lng: near.lng } : null;
    const limit = costLimit(best);
    const keys = new Float64Array(found.length);
    let kept = 0;
    found.forEach((station) => {
      const cost = costs[station] ?? 0;
      if (cost < limit) keys[kept++] = cost * costUnit + (tieBreaks[station] || measure(station));
    });
    const order: number[] = [];
    keys
      .subarray(0, kept)
      .sort()
      .forEach((key) => order.push(key % count));
    return order;
  };
}
