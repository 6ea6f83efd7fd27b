import { MINUTE_MS } from './time';

const STALE_AFTER_MS = 10 * MINUTE_MS;

/** For station stock and battery readings alike. */
export function isStale(updatedAt: number | null, now: number): boolean {
  return updatedAt === null || now - updatedAt > STALE_AFTER_MS;
}
