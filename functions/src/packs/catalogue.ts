import { pack } from '../../../domain/packs/codec';
import { CATALOGUE_COLLECTIONS, HEADS } from '../../../domain/packs/head';
import { readRecords } from '../../../domain/records';
import type { Context } from '../context';

/** Lets a phone keep the catalogue for offline use at the cost of one read. */
export async function packCatalogue({ db, clock }: Context): Promise<void> {
  const readAt = new Date(clock());
  const collections = await Promise.all(
    CATALOGUE_COLLECTIONS.map(async (name) => [name, readRecords((await db.collection(name).get()).docs)]),
  );
  const data = pack(Object.fromEntries(collections));
  await db.collection(HEADS).doc('catalogue').set({ readAt, data });
}
