import { distanceKm, type Point } from '../geo';
import { gradeOf, isConvincing, isInName, isSure, isWholeName, Tier } from '../search/costs';
import { readPlainly, withRepairs, type Interpretation } from '../search/interpret';
import { kmFrom, REACH_KM } from '../search/positions';
import { isName, type Term } from '../search/query/terms';
import { isChain } from '../search/query/word-forms';
import { isCommonName, namedInFull } from '../search/ranking';
import { NO_SCORES } from '../search/scores';
import type { StationIndex } from '../search/station-index';
import { districtNamedIn, subdistrictNamedIn } from './address';
import { areaOf, subdistrictsOf } from './area';
import type { Landmark } from './landmark';
import { bestLandmarks, kindAsked, type LandmarkIndex, type LandmarkMatch } from './landmark-index';
import { stationsNear } from './stations-near';

export interface Search {
  stations: StationIndex;
  landmarks: [builtIn: LandmarkIndex, loaded: LandmarkIndex];
  query: string;
  rider: Point | null;
  /** Its scores are the stations', then those of each landmark index. */
  found: Interpretation;
}

export interface PlaceReading {
  place: Landmark;
  /** The terms that say which stations are wanted there. */
  stationTerms: Term[];
}

const MAX_TERMS_IN_PLACE = 5;
/** How near a spot a station must be to be "at" it. */
const AT_SPOT_KM = 2;

const isRegion = ({ kind }: Landmark): boolean => kind === 'province' || kind === 'district';

/** Whether the query is likelier to mean this landmark than the stations whose text it matches. */
function meansLandmark({ stations, found, rider }: Search, { landmark, cost }: LandmarkMatch): boolean {
  const [scores = NO_SCORES] = found.scores;
  const asked = kindAsked(found.terms);
  if (asked === landmark.kind && (isWholeName(cost) || (asked === 'rail' && isSure(cost)))) return true;
  if (!isConvincing(scores.best)) return isSure(cost) || (isWholeName(cost) && gradeOf(cost) <= gradeOf(scores.best));
  if (asked === 'road' || !isSure(cost)) return false;
  if (isRegion(landmark) && isWholeName(cost)) return cost < Tier.close || scores.best >= Tier.close;
  if (landmark.kind !== 'rail' && landmark.kind !== 'quarter' && isCommonName(found.terms, scores)) return false;

  const isMinor = landmark.kind === 'stop' || landmark.kind === 'subdistrict';
  if (!isMinor && isWholeName(cost) && (cost < Tier.close || scores.best >= Tier.close)) return true;
  if (!rider || distanceKm(rider, landmark) > REACH_KM) return false;
  const kmTo = kmFrom(stations.positions, rider);
  return !scores.found.some((at) => isConvincing(scores.costs[at] ?? 0) && kmTo(at) <= REACH_KM);
}

/** A station of just that name is what was meant, unless it is far from both the rider and the place. */
function meansStation({ stations, found, rider }: Search, place: Landmark): boolean {
  const named = namedInFull(found.terms, found.scores[0] ?? NO_SCORES);
  if (named.length === 0 || kindAsked(found.terms) === place.kind) return false;
  const isNear = (from: Point): boolean => named.some((at) => kmFrom(stations.positions, from)(at) <= REACH_KM);
  return !rider || isNear(rider) || isNear(place);
}

function readAddress({ query, found, landmarks: [, loaded] }: Search): Landmark | undefined {
  const district = found.terms.length > 1 ? districtNamedIn(query) : undefined;
  return district && (subdistrictNamedIn(query, district, subdistrictsOf(district, loaded)) ?? district.landmark);
}

function landmarkNamed({ landmarks, rider }: Search, terms: Term[], mayHaveSlip: boolean): Landmark | undefined {
  if (terms.length > MAX_TERMS_IN_PLACE || !terms.some(isName) || kindAsked(terms) === 'road') return undefined;
  const scorers = landmarks.map(({ scorer }) => scorer);
  const plain = readPlainly(scorers, terms);
  const found = mayHaveSlip ? withRepairs(scorers, terms, plain) : plain;
  if (!found.scores.some(({ best }) => isWholeName(best))) return undefined;
  const [best] = bestLandmarks(landmarks, found, rider, 1);
  return best && isWholeName(best.cost) && best.landmark.kind !== 'stop' ? best.landmark : undefined;
}

function hasStationAt({ stations, landmarks: [, loaded] }: Search, { place, stationTerms }: PlaceReading): boolean {
  const [scores = NO_SCORES] = readPlainly([stations.scorer], stationTerms).scores;
  if (!isInName(scores.best)) return false;
  const area = areaOf(place, loaded);
  const [hit] = stationsNear(stations, place, area, scores).first(1);
  return hit !== undefined && (area ? !hit.isOutside : distanceKm(place, hit.station) <= AT_SPOT_KM);
}

/** "ปตท บางนา" and "บางนา ปตท". A name that is not a chain's must be that of a station there. */
function readNameAndPlace(search: Search): PlaceReading | undefined {
  const { terms, scores } = search.found;
  const { best } = scores[0] ?? NO_SCORES;
  for (let size = Math.min(MAX_TERMS_IN_PLACE, terms.length - 1); size > 0; size--) {
    const splits = [
      { stationTerms: terms.slice(0, -size), placeTerms: terms.slice(-size) },
      { stationTerms: terms.slice(size), placeTerms: terms.slice(0, size) },
    ];
    for (const { stationTerms, placeTerms } of splits) {
      const isOfChain = stationTerms.every((term) => term.optional || isChain(term.letters));
      if (!stationTerms.some(isName) || (!isOfChain && isInName(best))) continue;
      const place = landmarkNamed(search, placeTerms, isOfChain && !isConvincing(best));
      if (!place) continue;
      const isCertain = isOfChain && !isInName(best);
      if (isCertain || hasStationAt(search, { place, stationTerms })) return { place, stationTerms };
    }
  }
  return undefined;
}

/** The place that a query stands for, if that is a better reading of it than the text of some stations. */
export function bestPlace(search: Search, likeliest: LandmarkMatch | undefined): PlaceReading | undefined {
  const meant = likeliest && meansLandmark(search, likeliest) ? likeliest : undefined;
  const isNamedInFull = meant && isWholeName(meant.cost) && meant.landmark.kind !== 'stop';
  if (isNamedInFull)
    return meansStation(search, meant.landmark) ? undefined : { place: meant.landmark, stationTerms: [] };

  const nameAndPlace = readNameAndPlace(search);
  if (nameAndPlace) return nameAndPlace;
  const isStationsOwnText = isConvincing(search.found.scores[0]?.best ?? Infinity);
  const place = meant?.landmark ?? (isStationsOwnText ? undefined : readAddress(search));
  return place && !meansStation(search, place) ? { place, stationTerms: [] } : undefined;
}
