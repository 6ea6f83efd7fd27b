import { collection } from 'firebase/firestore';
import { CATALOGUE_COLLECTIONS } from '../../domain/packs/head';
import type { Records } from '../../domain/records';
import { pricedPlanSchema, readPlans, type PricedPlan } from '../../domain/records/plans';
import { DAY_MS } from '../../domain/time';
import { db } from '../firebase/app';
import { loadCopy, saveCopy } from '../storage/savedCopy';
import { serverNow } from './clockService';
import { liveSource, queryFeed, saveValue, type LiveSource } from './live';
import { restoreRecords } from './recordService';
import { riderCopy, riderId } from './sessionService';
import { fetchPackedCatalogue } from './stations/packSource';

export type CataloguePart = 'brands' | 'models' | 'pickupPoints';

export function plansSource(uid: string): LiveSource<PricedPlan[]> {
  return liveSource(uid, 'plans', {
    feed: queryFeed(collection(db, 'plans'), readPlans),
    restore: (saved) => saved.flatMap((plan) => pricedPlanSchema.safeParse(plan).data ?? []),
  });
}

export function catalogueSource<Part extends CataloguePart>(uid: string, part: Part): LiveSource<Records[Part][]> {
  return liveSource(uid, part, {
    feed: queryFeed<Records[Part]>(collection(db, part)),
    restore: (saved) => restoreRecords(part, saved),
  });
}

/** Renews the saved catalogue once a day, for one read, where listening to it would cost one for each document. */
export async function saveCatalogue(uid: string): Promise<void> {
  const stamp = riderCopy(uid, 'catalogueSavedAt');
  const savedAt = (await loadCopy<number>(stamp))?.items[0] ?? 0;
  if (serverNow() - savedAt < DAY_MS) return;
  const catalogue = await fetchPackedCatalogue();
  if (!catalogue || riderId.get() !== uid) return;
  for (const part of CATALOGUE_COLLECTIONS) saveValue(riderCopy(uid, part), catalogue[part]);
  await saveCopy(stamp, [serverNow()]);
}
