import type { Context } from '../context';
import { logError } from '../logError';
import type { Job, Sweep } from './job';
import { FOLLOW_UP_JOBS, JOBS } from './jobs';

// The next sweep starts in a minute.
const TIME_BUDGET_MS = 50_000;

/** Two jobs often find the same rider, and their transactions would block each other for seconds. So they queue. */
function riderQueues(context: Context): Sweep['forRider'] {
  const lastInQueue = new Map<string, Promise<unknown>>();
  return (uid) => ({
    ...context,
    queue(transaction) {
      const result = (lastInQueue.get(uid) ?? Promise.resolve()).then(transaction, transaction);
      lastInQueue.set(uid, result);
      return result;
    },
  });
}

/** The jobs run side by side, so that a backlog in one delays no other. */
export async function sweep(context: Context): Promise<void> {
  const stopAt = performance.now() + TIME_BUDGET_MS;
  const shared: Sweep = { ...context, hasTimeLeft: () => performance.now() < stopAt, forRider: riderQueues(context) };
  const run = (job: Job): Promise<unknown> =>
    job(shared).catch((error: unknown) => logError('A sweep job failed', error));

  const hasFoundWork = (await Promise.all(JOBS.map(run))).some(Boolean);
  for (const job of FOLLOW_UP_JOBS) {
    if (hasFoundWork && shared.hasTimeLeft()) await run(job);
  }
}
