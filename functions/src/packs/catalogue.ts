import { pack } from '../../../domain/packs/codec';
import { HEADS, type PackedCatalogue } from '../../../domain/packs/head';
import { readRecords } from '../../../domain/records';
import type { Snapshot } from '../../../domain/records/documents';
import { readPlans } from '../../../domain/records/plans';
import type { Context } from '../context';

/** Lets a phone keep the catalogue for offline use at the cost of one read. */
export async function packCatalogue({ db, clock }: Context): Promise<void> {
  const readAt = new Date(clock());
  const documentsIn = async (name: string): Promise<Snapshot[]> => (await db.collection(name).get()).docs;
  const data = pack({
    brands: readRecords(await documentsIn('brands')),
    models: readRecords(await documentsIn('models')),
    plans: readPlans(await documentsIn('plans')),
    pickupPoints: readRecords(await documentsIn('pickupPoints')),
  } satisfies PackedCatalogue);
  await db.collection(HEADS).doc('catalogue').set({ readAt, data });
}
