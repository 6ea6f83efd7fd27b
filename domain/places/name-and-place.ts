import { distanceKm } from '../geo';
import { isConvincing, isInName, isWholeName } from '../search/costs';
import { readPlainly, withRepairs } from '../search/interpret';
import { isName, type Term } from '../search/query/terms';
import { isChain } from '../search/query/word-forms';
import { Role } from '../search/text/alphabet';
import { placeOfAddress } from './address-place';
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

/** A chain needs no station at the place, since the list then shows its nearest and says so. */
function placeForChain(search: Search, stationTerms: Term[], placeTerms: Term[]): Landmark | undefined {
  const { best } = search.scores;
  let place = landmarkNamed(search, placeTerms, !isConvincing(best) && !isWholeName(best));
  // "ปตท บางนา กรุงเทพ", but not a whole address that starts with the name of a shop.
  if (placeTerms.length > 1 && placeTerms.every(({ script }) => script !== Role.digit))
    place ??= placeOfAddress(search);
  return place && (!isInName(best) || hasStationAt(search, { place, stationTerms })) ? place : undefined;
}

function placeForName(search: Search, stationTerms: Term[], placeTerms: Term[]): Landmark | undefined {
  const { best } = search.scores;
  if (isInName(best) || isWholeName(best)) return undefined;
  const place = landmarkNamed(search, placeTerms, false);
  // In "พระนคร เสาชิงช้า" the spot is the name, and the district is the place.
  if (!place || (!isRegion(place) && isConvincing(best))) return undefined;
  const secondPlace = landmarkNamed(search, stationTerms, false);
  if (secondPlace && isRegion(secondPlace)) return undefined;
  return hasStationAt(search, { place, stationTerms }) ? place : undefined;
}

/** Reads "ปตท บางนา" and "บางนา ปตท", taking the longest name of a place that leaves a name for the stations. */
export function readNameAndPlace(search: Search): PlaceReading | undefined {
  const { terms } = search;
  for (let size = Math.min(MAX_TERMS_IN_PLACE, terms.length - 1); size > 0; size--) {
    const splits = [{ stationTerms: terms.slice(0, -size), placeTerms: terms.slice(-size) }];
    // The BTS of "คลองเตย BTS อโศก" goes with the name after it.
    if (!terms[size - 1]?.optional) splits.push({ stationTerms: terms.slice(size), placeTerms: terms.slice(0, size) });
    for (const { stationTerms, placeTerms } of splits.filter((split) => split.stationTerms.some(isName))) {
      const place = (namesChain(stationTerms) ? placeForChain : placeForName)(search, stationTerms, placeTerms);
      if (place) return { place, stationTerms };
    }
  }
  return undefined;
}
