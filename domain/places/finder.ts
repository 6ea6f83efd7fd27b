import { distanceKm, type Point } from '../geo';
import { highlighter, type Highlight } from '../search/highlight';
import { interpret } from '../search/interpret';
import { rankByReach } from '../search/ranking';
import { NO_SCORES } from '../search/scores';
import { createStationIndex, type StationIndex } from '../search/station-index';
import type { StationList } from '../search/station-list';
import { foldFields } from '../search/text/fold';
import type { Station } from '../stations/station';
import { areaOf } from './area';
import { bestPlace } from './best-place';
import { builtInLandmarks } from './built-in';
import { placeAt, type Landmark } from './landmark';
import { bestLandmarks, createLandmarkIndex, type LandmarkIndex } from './landmark-index';
import { readPasted } from './pasted';
import type { PlaceReading, Search } from './search';
import { stationsNear } from './stations-near';

/** A place to list stations from. It is plain data. */
export interface PlaceChoice {
  place: Landmark;
  /** What the stations there must match, as the "ปตท" of "ปตท บางนา". Mostly empty. */
  words: string;
}

export interface StationResults extends StationList {
  highlight: Highlight;
}

export interface SearchResult {
  /** The places to offer above the stations, likeliest first. */
  suggestions: PlaceChoice[];
  /** What the Search key should choose, when a place is the best reading. It is also the first suggestion. */
  choice: PlaceChoice | null;
  /** The stations that match the text. For a choice with words, those stations at its place. */
  stations: StationResults;
  /** The query as re-read through the other keyboard layout, when that is what was searched. */
  reading: string | null;
  /** A short link was pasted, which cannot be read offline. */
  isUnreadableLink: boolean;
}

export interface Finder {
  /** Until the new list is indexed, searches answer from the last one that was, or from what there is of the first. */
  setStations(stations: readonly Station[]): void;
  /** The operator's landmarks, which add to the built-in ones. */
  setLandmarks(landmarks: readonly Landmark[]): void;
  /** Indexes for a few milliseconds, stations first. False when there was nothing left to do. */
  step(): boolean;
  search(query: string, rider: Point | null): SearchResult;
  /** The stations from a place, nearest first, except that those inside an area come before the rest. */
  near(choice: PlaceChoice): StationResults;
}

const MAX_SUGGESTIONS = 5;
/** An operator's list repeats the built-in spots, and has a stop on each side of the road. */
const SAME_SPOT_KM = 1;
/** Room for a delivery note with an address in it. */
const LONGEST_TEXT = 600;

function withoutRepeats(choices: PlaceChoice[]): PlaceChoice[] {
  const isSame = (a: Landmark, b: Landmark): boolean =>
    (a.name === b.name || (a.nameEn !== undefined && a.nameEn === b.nameEn)) && distanceKm(a, b) < SAME_SPOT_KM;
  return choices.filter(({ place }, at) => choices.findIndex((other) => isSame(other.place, place)) === at);
}

/** Gives the station terms back as they were typed. They are the first terms of the query or the last. */
function toChoice({ query, terms }: Search, { place, stationTerms }: PlaceReading): PlaceChoice {
  if (stationTerms.length === 0) return { place, words: '' };
  const comeFirst = stationTerms[0] === terms[0];
  const before = comeFirst ? stationTerms : terms.slice(0, -stationTerms.length);
  const origins: number[] = [];
  foldFields([query], origins);
  const cut = origins[before.reduce((sum, { letters }) => sum + letters.length, 0)];
  return { place, words: (comeFirst ? query.slice(0, cut) : query.slice(cut)).trim() };
}

export function createFinder(): Finder {
  const noLandmarks = createLandmarkIndex([]);
  let newest = createStationIndex([]);
  let indexed: StationIndex | undefined;
  let builtIn: LandmarkIndex | undefined;
  let loaded = noLandmarks;

  function near({ place, words }: PlaceChoice): StationResults {
    const index = indexed ?? newest;
    const area = areaOf(place, loaded);
    if (!words) return { ...stationsNear(index, place, area), highlight: () => [] };
    const found = interpret([index.scorer], words);
    return { ...stationsNear(index, place, area, found), highlight: highlighter(found) };
  }

  function searchText(query: string, rider: Point | null): SearchResult {
    const stations = indexed ?? newest;
    const { length } = query.trim();
    // One letter starts too many names to be worth an offer, and so do two among an operator's thousands.
    const landmarks: Search['landmarks'] = [(length > 1 && builtIn) || noLandmarks, length > 2 ? loaded : noLandmarks];
    const scorers = [stations, ...landmarks].map(({ scorer }) => scorer);
    for (const scorer of scorers) scorer.beginSearch();
    const found = interpret(scorers, query);

    const [scores = NO_SCORES, ...landmarkScores] = found.scores;
    const { terms, reading = null } = found;
    const search = { query: reading ?? query, rider, stations, landmarks, terms, scores };
    const matches = bestLandmarks(landmarks, { terms, scores: landmarkScores }, rider, 3 * MAX_SUGGESTIONS);
    const best = bestPlace(search, matches[0]);
    const choice = best ? toChoice(search, best) : null;
    const offers = matches.map(({ landmark }) => ({ place: landmark, words: '' }));
    return {
      suggestions: withoutRepeats(choice ? [choice, ...offers] : offers).slice(0, MAX_SUGGESTIONS),
      choice,
      stations: choice?.words
        ? near(choice)
        : { ...rankByReach(stations, found, rider), highlight: highlighter(found) },
      reading,
      isUnreadableLink: false,
    };
  }

  return {
    setStations(stations) {
      if (stations !== newest.stations) newest = createStationIndex(stations);
    },
    setLandmarks(landmarks) {
      if (landmarks !== loaded.landmarks) loaded = createLandmarkIndex(landmarks);
    },
    step() {
      if (!newest.building.next().done) return true;
      const wasIndexed = indexed;
      indexed = newest.stations.length > 0 ? newest : undefined;
      if (indexed !== wasIndexed) return true;
      builtIn ??= createLandmarkIndex(builtInLandmarks());
      return !builtIn.building.next().done || !loaded.building.next().done;
    },
    search(query, rider) {
      const pasted = readPasted(query);
      if (!pasted) return searchText(query.slice(0, LONGEST_TEXT), rider);
      if (pasted.kind === 'name') return searchText(pasted.name, rider);
      if (pasted.kind === 'unreadable link') return { ...searchText('', rider), isUnreadableLink: true };
      const choice = { place: placeAt(pasted.point), words: '' };
      return { ...searchText('', rider), suggestions: [choice], choice };
    },
    near,
  };
}
