import { distanceKm, type Point } from '../geo';
import { gradeOf, isConvincing, isSure, isWholeName, lacksWord, Tier } from '../search/costs';
import { kmFrom, REACH_KM } from '../search/positions';
import { FEWEST_IN_CHAIN, isCommonName, namedInFull } from '../search/ranking';
import { placeOfAddress } from './address-place';
import { isMinor, isRegion, type Landmark } from './landmark';
import { kindAsked, type LandmarkMatch } from './landmark-index';
import { hasStationAt, namesChain, readNameAndPlace } from './name-and-place';
import type { PlaceReading, Search } from './search';

/** With no position, every station counts as near. */
function countMatchesNear({ stations, scores, rider }: Search): number {
  const kmTo = rider && kmFrom(stations.positions, rider);
  return scores.found.filter((at) => isConvincing(scores.costs[at] ?? 0) && (!kmTo || kmTo(at) <= REACH_KM)).length;
}

/** Whether the query is likelier to mean this landmark than the stations whose text it matches. */
function meansLandmark(search: Search, { landmark, cost }: LandmarkMatch): boolean {
  const { terms, scores, rider } = search;
  const { kind } = landmark;
  const asked = kindAsked(terms);
  const isWhole = isWholeName(cost);
  // "เขตบางนา" or "BTS บางจาก". A rail station may be listed only by its exits, and so not be named in full.
  if (asked === kind && isSure(cost) && (isWhole || (kind === 'rail' && lacksWord(scores.best)))) return true;
  if (namesChain(terms)) return false;
  if (!isConvincing(scores.best)) return isSure(cost) || (isWhole && gradeOf(cost) <= gradeOf(scores.best));

  // From here on, some stations do have the words.
  if (asked === 'road' || !isSure(cost)) return false;
  const isNamedAsWell = isWhole && (cost < Tier.close || scores.best >= Tier.close);
  const isInReach = rider !== null && distanceKm(rider, landmark) <= REACH_KM;
  if (isNamedAsWell && isRegion(landmark)) {
    if (isInReach) return true;
    // วิภาวดี is a main road of Bangkok, and a remote district with no station.
    const hasRivals = countMatchesNear(search) >= FEWEST_IN_CHAIN;
    return !hasRivals || hasStationAt(search, { place: landmark, stationTerms: [] });
  }
  if (kind !== 'rail' && kind !== 'quarter' && kind !== 'town' && isCommonName(terms, scores)) return false;
  if (isNamedAsWell && !isMinor(landmark)) return true;
  return isInReach && countMatchesNear(search) === 0;
}

/** A station of just that name is what was meant, unless it is far from both the rider and the place. */
function meansStation({ stations, terms, scores, rider }: Search, place: Landmark): boolean {
  if (!isWholeName(scores.best) || lacksWord(scores.best)) return false;
  const named = namedInFull(terms, scores);
  const isNear = (from: Point): boolean => named.some((at) => kmFrom(stations.positions, from)(at) <= REACH_KM);
  return !rider || isNear(rider) || isNear(place);
}

/** The place that a query stands for, if that is a better reading of it than the text of some stations. */
export function bestPlace(search: Search, likeliest: LandmarkMatch | undefined): PlaceReading | undefined {
  const meant = likeliest && meansLandmark(search, likeliest) ? likeliest : undefined;
  const isNamedInFull = meant && isWholeName(meant.cost) && meant.landmark.kind !== 'stop';
  const nameAndPlace = isNamedInFull ? undefined : readNameAndPlace(search);
  if (nameAndPlace) return nameAndPlace;
  // An address that some stations have finds those stations.
  const place = meant?.landmark ?? (isConvincing(search.scores.best) ? undefined : placeOfAddress(search));
  return place && !meansStation(search, place) ? { place, stationTerms: [] } : undefined;
}
