import type { Query, QueryDocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { readDocument } from '../../../domain/records/documents';
import { stationSchema, type StationDocument } from '../../../domain/stations/document';
import type { Context } from '../context';
import { logError } from '../logError';
import { buildStationPack } from './build';
import { PackWriter } from './PackWriter';
import { partition } from './partition';

// Every write costs each open app one read. This is as seldom as keeps stock right within 20 seconds.
export const WRITE_EVERY_MS = 18_000;

// A listener hands over the same snapshot until its document changes, so each is checked, and logged, once.
const checked = new WeakMap<QueryDocumentSnapshot, StationDocument | null>();

function readStations({ docs }: QuerySnapshot): StationDocument[] {
  return docs.flatMap((document) => {
    if (!checked.has(document)) checked.set(document, readDocument(stationSchema, document));
    return checked.get(document) ?? [];
  });
}

async function write(writer: PackWriter, snapshot: QuerySnapshot, readAt: number): Promise<void> {
  await writer.write(buildStationPack(partition(readStations(snapshot), await writer.lastCuts()), readAt));
}

export async function packStations({ db, clock }: Context): Promise<void> {
  const readAt = clock();
  await write(new PackWriter(db, 'stations'), await db.collection('stations').get(), readAt);
}

interface Listener {
  /** Rejects once the listener has failed for good. */
  latest(): Promise<QuerySnapshot>;
  stop(): void;
}

function listenTo(query: Query): Listener {
  let stop = (): void => undefined;
  let newest: QuerySnapshot | undefined;
  let failure: Error | undefined;
  const first = new Promise<QuerySnapshot>((resolve, reject) => {
    stop = query.onSnapshot(
      (snapshot) => resolve((newest = snapshot)),
      (error) => reject((failure = error)),
    );
  });
  async function latest(): Promise<QuerySnapshot> {
    const oldest = await first;
    if (failure) throw failure;
    return newest ?? oldest;
  }
  return { latest, stop };
}

/**
 * Packs the whole collection again and again. A listener pays for each station once and then only for changes, and
 * since it is the state that is packed and not the events, none can be missed, repeated or taken out of order.
 */
export async function followStations({ db, clock }: Context, forMs: number, everyMs = WRITE_EVERY_MS): Promise<void> {
  const endAt = clock() + forMs;
  const writer = new PackWriter(db, 'stations');
  // Keeps the beat of the run before.
  let dueAt = Math.min((await writer.lastHead())?.readAt ?? 0, clock()) + everyMs;
  const listener = listenTo(db.collection('stations'));
  try {
    await listener.latest();
    do {
      await sleep(Math.max(0, dueAt - clock()));
      const snapshot = await listener.latest();
      const readAt = clock();
      dueAt = readAt + everyMs;
      await write(writer, snapshot, readAt).catch((error: unknown) => logError('The stations were not packed', error));
    } while (dueAt < endAt);
  } finally {
    listener.stop();
  }
}
