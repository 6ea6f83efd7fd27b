import type { Context } from '../context';
import { logError } from '../logError';
import { packCatalogue } from './catalogue';
import { packLandmarks } from './landmarks';
import { followStations } from './stations';

// Within Cloud Scheduler's three minutes. It is due each minute, and starts a late run as soon as the last one ends.
const RUN_MS = 165_000;

/** One run of the scheduled function that keeps the packs, which phones read, in step with the collections. */
export async function keepPacked(context: Context): Promise<void> {
  const jobs = [followStations(context, RUN_MS), packLandmarks(context), packCatalogue(context)];
  await Promise.all(jobs.map((job) => job.catch((error: unknown) => logError('Packing failed', error))));
}
