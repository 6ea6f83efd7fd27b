import { doc } from 'firebase/firestore';
import type { Point } from '../../domain/geo';
import type { Landmark } from '../../domain/places/landmark';
import { Refusal } from '../../domain/reasons';
import { readDocument } from '../../domain/records/documents';
import { stationSchema } from '../../domain/stations/document';
import type { Station } from '../../domain/stations/station';
import { idSchema } from '../../domain/stored';
import { db } from '../firebase/app';
import { migrateStations } from '../storage/migrateStations';
import { savedPacks } from '../storage/SavedPack';
import type { StationNetwork } from '../types/stations';
import { clockOffsetMs } from './clockService';
import { isOnScreen, reconnect, requireConnection } from './connectionService';
import { listenToDocument } from './listen';
import { locationState } from './locationService';
import { observable, type Observable } from './observable';
import { runWhile } from './scheduling';
import { riderId } from './sessionService';
import { followPack } from './stations/followPack';
import { isPartial, missingParts, PackLoader } from './stations/PackLoader';
import { fetchHead, fetchPart } from './stations/packSource';
import { StationStore } from './stations/StationStore';

// Unpacking them would otherwise compete with the first screen.
const LANDMARKS_AFTER_MS = 1500;

const riderPosition = (): Point | null => locationState.get().position;
const stationPack = new PackLoader<Station>(savedPacks.stations, fetchPart, riderPosition);
const landmarkPack = new PackLoader<Landmark>(savedPacks.landmarks, fetchPart, riderPosition);
const store = new StationStore(clockOffsetMs.get);
const landmarks = observable<readonly Landmark[]>([]);
const areLandmarksRestored = observable(false);
const areLandmarksPartial = observable(true);

export const stationNetwork: Observable<StationNetwork> = store.network;
/** Those that the operator has added to the built-in ones. */
export const operatorLandmarks: Observable<readonly Landmark[]> = landmarks;
export const lacksLandmarks: Observable<boolean> = areLandmarksPartial;

// A delivery rider's app lies behind others for hours, and each update that it heard there would be billed.
function whileInUse(start: () => () => void): () => void {
  return runWhile(riderId, () => runWhile(isOnScreen, start));
}

/** Follows one station's own document, which is quicker than the pack, and says whether it is listed. */
export function followStation(id: string, onAnswer: (isListed: boolean) => void): () => void {
  // The id may come from a link.
  if (!idSchema.safeParse(id).success) {
    onAnswer(false);
    return () => undefined;
  }
  return whileInUse(() => {
    const stopListening = listenToDocument(doc(db, 'stations', id), {
      onServer(snapshot) {
        const document = readDocument(stationSchema, snapshot);
        store.setReading(id, document, Date.now());
        onAnswer(document !== null);
      },
    });
    return () => {
      stopListening();
      store.endReadings(id);
    };
  });
}

export async function refreshStations(): Promise<void> {
  requireConnection();
  await reconnect();
  const head = await fetchHead('stations').catch(() => null);
  if (head !== null) await stationPack.accept(head);
  if (head === null || missingParts(stationPack.state.get()).length > 0) throw new Refusal('no_connection');
}

let publishedLandmarks = landmarkPack.state.get().parts;

/** Not after each batch of parts, since a new list means a new search index. */
function publishLandmarks(): void {
  const { parts } = landmarkPack.state.get();
  if (parts !== publishedLandmarks) landmarks.set([...parts.values()].flat());
  publishedLandmarks = parts;
  areLandmarksPartial.set(isPartial(landmarkPack.state.get()));
}

function followPacks(): () => void {
  let stopLandmarks: (() => void) | undefined;
  const stopStations = followPack('stations', stationPack, () => {
    stopLandmarks ??= runWhile(areLandmarksRestored, () => followPack('landmarks', landmarkPack, publishLandmarks));
  });
  return () => {
    stopStations();
    stopLandmarks?.();
  };
}

async function start(): Promise<void> {
  stationPack.state.subscribe(() => store.setPack(stationPack.state.get()));
  await migrateStations(savedPacks.stations).catch((error: unknown) => console.warn('Stations were not kept', error));
  const stationsRestored = stationPack.restore();
  whileInUse(followPacks);
  await stationsRestored;
  await new Promise((resolve) => setTimeout(resolve, LANDMARKS_AFTER_MS));
  await landmarkPack.restore();
  publishLandmarks();
  areLandmarksRestored.set(true);
}

void start();
