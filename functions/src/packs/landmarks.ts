import { HEADS } from '../../../domain/packs/head';
import { landmarkSchema, MAX_LANDMARKS } from '../../../domain/packs/landmarks';
import { readDocument } from '../../../domain/records/documents';
import { HOUR_MS } from '../../../domain/time';
import type { Context } from '../context';
import { buildLandmarkPack } from './build';
import { PackWriter } from './PackWriter';
import { partition } from './partition';

/** They are many and hardly change, so they are read when their number changes, and otherwise hourly. */
export async function packLandmarks({ db, clock }: Context): Promise<void> {
  const readAt = clock();
  const collection = db.collection('landmarks');
  const documentCount = (await collection.count().get()).data().count;
  const head = await db.collection(HEADS).doc('landmarks').get();
  if (head.get('documentCount') === documentCount && readAt - head.get('readAt')?.toMillis() < HOUR_MS) return;

  if (documentCount > MAX_LANDMARKS) console.warn(`Only ${MAX_LANDMARKS} of ${documentCount} landmarks are packed.`);
  const { docs } = await collection.limit(MAX_LANDMARKS).get();
  const rows = docs.flatMap((document) => {
    const landmark = readDocument(landmarkSchema, document);
    return landmark ? { id: document.id, lat: landmark.lat, lng: landmark.lng, landmark } : [];
  });
  const writer = new PackWriter(db, 'landmarks');
  await writer.write(buildLandmarkPack(partition(rows, await writer.lastCuts()), readAt), { documentCount });
}
