import type { CollectionName } from '../store/collections';
import { readNow } from '../store/readNow';
import { handlePages, type Job, type JobSpec } from './job';

interface Pace {
  /** Names the document in `scans` that keeps its place. */
  name: string;
  maxRecordsASweep?: number;
  /** The pause after the last record, before it starts again. */
  restMs?: number;
}

/** For what no query can single out, such as a missing field: it looks at each record in turn, across sweeps. */
export function scanJob<Name extends CollectionName>(
  { name, maxRecordsASweep, restMs = 0 }: Pace,
  spec: JobSpec<Name>,
): Job {
  return async (sweep) => {
    const { db, clock } = sweep;
    const place = await readNow(sweep, 'scans', name);
    if (place && clock() < place.resumeAt) return false;
    const last = place?.lastId ? await db.collection(spec.collection).doc(place.lastId).get() : null;
    const { count, stoppedAt } = await handlePages(sweep, spec, last?.exists ? last : null, maxRecordsASweep);
    const resumeAt = new Date(stoppedAt || restMs === 0 ? 0 : clock() + restMs);
    if (last || stoppedAt || restMs > 0) await db.doc(`scans/${name}`).set({ lastId: stoppedAt?.id ?? null, resumeAt });
    return count > 0;
  };
}
