import type { Context } from '../context';
import { logError } from '../logError';
import { sweepJobs } from './jobs';

// The next sweep starts in a minute.
const TIME_BUDGET_MS = 50_000;

/** The jobs take turns, a page at a time, so that a backlog in one starves no other. */
export async function sweep(context: Context): Promise<void> {
  const stopAt = performance.now() + TIME_BUDGET_MS;
  const unfinished = new Set(sweepJobs(context));
  while (unfinished.size > 0 && performance.now() < stopAt) {
    for (const nextPage of unfinished) {
      const hasMore = await nextPage().catch((error: unknown) => logError('A sweep query failed', error));
      if (!hasMore) unfinished.delete(nextPage);
    }
  }
}
