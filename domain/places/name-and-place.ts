import { distanceKm } from '../geo';
import { isConvincing, isInName, isWholeName } from '../search/costs';
import { readPlainly, withRepairs } from '../search/interpret';
import { isName, type Term } from '../search/query/terms';
import { isChain } from '../search/query/word-forms';
import { areaOf } from './area';
import { isRegion, type Landmark } from './landmark';
import { bestLandmarks, kindAsked } from './landmark-index';
import type { PlaceReading, Search } from './search';
import { stationsNear } from './stations-near';

const MAX_TERMS_IN_PLACE = 5;
/** How near a spot a station must be to be "at" it. */
const AT_SPOT_KM = 2;

export function namesChain(terms: readonly Term[]): boolean {
  return terms.every((term) => term.optional || isChain(term.letters));
}

/** With `isLoose`, the name may be unfinished or have a slip. */
function landmarkNamed({ landmarks, rider }: Search, terms: Term[], isLoose: boolean): Landmark | undefined {
  if (!terms.some(isName) || kindAsked(terms) === 'road') return undefined;
  const scorers = landmarks.map(({ scorer }) => scorer);
  const plain = readPlainly(scorers, terms);
  const found = isLoose ? withRepairs(scorers, terms, plain) : plain;
  const isNamed = (cost: number): boolean => isWholeName(cost) || (isLoose && isInName(cost));
  if (!found.scores.some(({ best }) => isNamed(best))) return undefined;
  const [best] = bestLandmarks(landmarks, found, rider, 1);
  return best && isNamed(best.cost) && best.landmark.kind !== 'stop' ? best.landmark : undefined;
}

/** Whether a station with those terms in its name, or any if there are none, is in an area or at a spot. */
export function hasStationAt(
  { stations, landmarks: [, loaded] }: Search,
  { place, stationTerms }: PlaceReading,
): boolean {
  const words = stationTerms.length > 0 ? readPlainly([stations.scorer], stationTerms) : undefined;
  if (words?.scores.every(({ best }) => !isInName(best))) return false;
  const area = areaOf(place, loaded);
  const [hit] = stationsNear(stations, place, area, words).first(1);
  return hit !== undefined && (area ? !hit.isOutside : distanceKm(place, hit.station) <= AT_SPOT_KM);
}

/** "ปตท บางนา" and "บางนา ปตท". A name that is not a chain's must be that of a station there. */
export function readNameAndPlace(search: Search): PlaceReading | undefined {
  const { terms } = search;
  const { best } = search.scores;
  for (let size = Math.min(MAX_TERMS_IN_PLACE, terms.length - 1); size > 0; size--) {
    const splits = [
      { stationTerms: terms.slice(0, -size), placeTerms: terms.slice(-size) },
      { stationTerms: terms.slice(size), placeTerms: terms.slice(0, size) },
    ];
    for (const { stationTerms, placeTerms } of splits) {
      const isOfChain = namesChain(stationTerms);
      if (!stationTerms.some(isName) || (!isOfChain && (isInName(best) || isWholeName(best)))) continue;
      // The BTS of "คลองเตย BTS อโศก" goes with the name after it.
      if (placeTerms[0] === terms[0] && placeTerms.at(-1)?.optional) continue;
      const place = landmarkNamed(search, placeTerms, isOfChain && !isConvincing(best) && !isWholeName(best));
      // In "พระนคร เสาชิงช้า" the spot is the name, and the district is the place.
      if (!place || (!isOfChain && !isRegion(place) && isConvincing(best))) continue;
      const isCertain = isOfChain && !isInName(best);
      if (isCertain || hasStationAt(search, { place, stationTerms })) return { place, stationTerms };
    }
  }
  return undefined;
}
