import { createFinder, type Finder } from '../../domain/places/finder';
import { observable, type Observable } from './observable';
import { lacksLandmarks, operatorLandmarks, stationNetwork } from './stationService';

// Half a frame, so that neither typing nor the map waits for the index.
const SLICE_MS = 8;
const ANNOUNCE_EVERY_MS = 400;

/** A new object whenever the same search could give a better answer. */
export interface Searcher extends Pick<Finder, 'search' | 'near'> {
  isIndexing: boolean;
  lacksLandmarks: boolean;
}

const finder = createFinder();

function searcherFor(isIndexing: boolean): Searcher {
  return { search: finder.search, near: finder.near, isIndexing, lacksLandmarks: lacksLandmarks.get() };
}

const current = observable(searcherFor(true));

export const searcher: Observable<Searcher> = current;

let nextSlice: ReturnType<typeof setTimeout> | undefined;
let announcedAt = 0;

const warmUpQueries = ['ปตท พหลโยธิน', 'phahon', 'เขตดุสิต กรุงเทพ'];

/** A first search loads code and builds tables, which the rider's first keystroke would otherwise wait for. */
function warmUp(): void {
  const [anyStation] = stationNetwork.get().stations ?? [];
  const query = anyStation && warmUpQueries.shift();
  if (!query) return;
  finder.search(query, anyStation).stations.highlight(query);
  setTimeout(warmUp);
}

function indexSlice(): void {
  const startedAt = performance.now();
  let hasMore = finder.step();
  while (hasMore && performance.now() - startedAt < SLICE_MS) hasMore = finder.step();
  nextSlice = hasMore ? setTimeout(indexSlice) : undefined;
  if (!hasMore) setTimeout(warmUp);
  if (hasMore && startedAt - announcedAt < ANNOUNCE_EVERY_MS) return;
  announcedAt = startedAt;
  current.set(searcherFor(hasMore));
}

let isStarted = false;
let indexedStations: unknown;

function reindex(): void {
  indexedStations = stationNetwork.get().stations;
  finder.setStations(stationNetwork.get().stations ?? []);
  finder.setLandmarks(operatorLandmarks.get());
  nextSlice ??= setTimeout(indexSlice);
}

/** From the first call on, keeps the index in step with the stations and the landmarks. */
export function startIndexing(): void {
  if (isStarted) return;
  isStarted = true;
  stationNetwork.subscribe(() => stationNetwork.get().stations !== indexedStations && reindex());
  operatorLandmarks.subscribe(reindex);
  lacksLandmarks.subscribe(reindex);
  reindex();
}
