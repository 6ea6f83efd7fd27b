import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { logError } from '../logError';
import { recordOf, type CollectionName, type Collections } from '../store/collections';

const PAGE_SIZE = 50;
// When the gateway hangs, the next page starts after this, which sends it at most 100 records a second.
const GATEWAY_PAGE_WAIT_MS = 500;
const MAX_PAGES_IN_FLIGHT = 20;

/** What the jobs of one sweep share. */
export interface Sweep extends Context {
  hasTimeLeft(): boolean;
  /** For work on this rider's records. */
  forRider(uid: string): Context;
}

export interface JobSpec<Name extends CollectionName> {
  collection: Name;
  where(all: Query, now: Date): Query;
  handle(sweep: Sweep, record: Collections[Name]): Promise<unknown>;
  callsGateway?: boolean;
}

/** Resolves to whether it found work. */
export type Job = (sweep: Sweep) => Promise<boolean>;

interface Progress {
  count: number;
  /** Null when it reached the end. */
  stoppedAt: DocumentSnapshot | null;
}

/** Handles the records a page at a time, and goes on past one that fails. */
export async function handlePages<Name extends CollectionName>(
  sweep: Sweep,
  { collection, where, handle, callsGateway }: JobSpec<Name>,
  startAfter: DocumentSnapshot | null = null,
  maxRecords = Infinity,
): Promise<Progress> {
  async function handleOne(snapshot: DocumentSnapshot): Promise<void> {
    try {
      const record = recordOf(collection, snapshot);
      if (record) await handle(sweep, record);
    } catch (error) {
      logError(`The sweep skipped ${snapshot.ref.path}`, error);
    }
  }

  const query = where(sweep.db.collection(collection), new Date(sweep.clock())).limit(PAGE_SIZE);
  const progress: Progress = { count: 0, stoppedAt: startAfter };
  const pages: Promise<unknown>[] = [];
  try {
    do {
      const { docs } = await (progress.stoppedAt ? query.startAfter(progress.stoppedAt) : query).get();
      progress.count += docs.length;
      progress.stoppedAt = docs[PAGE_SIZE - 1] ?? null;
      const page = Promise.all(docs.map(handleOne));
      pages.push(page);
      await (callsGateway ? Promise.race([page, sleep(GATEWAY_PAGE_WAIT_MS)]) : page);
      await pages.at(-MAX_PAGES_IN_FLIGHT);
    } while (progress.stoppedAt && progress.count < maxRecords && sweep.hasTimeLeft());
  } finally {
    await Promise.all(pages);
  }
  return progress;
}

/** For records that a query finds when they are due, and that leave it once handled. */
export function dueJob<Name extends CollectionName>(spec: JobSpec<Name>): Job {
  return async (sweep) => (await handlePages(sweep, spec)).count > 0;
}
