import { httpsCallable } from 'firebase/functions';
import { Refusal } from '../../domain/reasons';
import { functions } from '../firebase/app';
import { loadCopy, saveCopy } from '../storage/savedCopy';
import { onResume } from './connectionService';
import { observable, type Observable } from './observable';

const SAVED_OFFSET = 'clockOffset';
const TIMEOUT_MS = 20_000;
const RETRY_MS = 30_000;
// A clock this close is left alone, so that the times on screen do not twitch.
const TOLERANCE_MS = 500;

const offset = observable(0);
let isMeasured = false;

/** How far the server's clock is ahead of the phone's. */
export const clockOffsetMs: Observable<number> = offset;

/** The time for every deadline and age, whatever the phone's own clock says. */
export function serverNow(): number {
  return Date.now() + offset.get();
}

/** For alarms, which ring by the phone's clock. */
export function toDeviceTime(serverTime: number): number {
  return serverTime - offset.get();
}

async function measureOffset(): Promise<void> {
  const getServerTime = httpsCallable<object, { record: { now: number } }>(functions, 'getServerTime', {
    timeout: TIMEOUT_MS,
  });
  const sentAt = Date.now();
  const { now } = (await getServerTime({})).data.record;
  const tripMs = Date.now() - sentAt;
  if (tripMs < 0 || tripMs > TIMEOUT_MS) throw new Error('The app was paused, or its clock was set, meanwhile.');

  // Counted from the answer's arrival, so that a deadline which has passed here has passed on the server too.
  const measured = now - (sentAt + tripMs);
  isMeasured = true;
  if (Math.abs(measured - offset.get()) <= TOLERANCE_MS) return;
  offset.set(measured);
  await saveCopy(SAVED_OFFSET, [measured]);
}

/** For a time that is sent to the server, where an offset saved by an earlier start is not sure enough. */
export async function knownServerNow(): Promise<number> {
  if (!isMeasured) await measureOffset().catch(() => Promise.reject(new Refusal('no_connection')));
  return serverNow();
}

let retry: ReturnType<typeof setTimeout> | undefined;

function learnOffset(): void {
  clearTimeout(retry);
  measureOffset().catch(() => {
    clearTimeout(retry);
    retry = setTimeout(learnOffset, RETRY_MS);
  });
}

void loadCopy<number>(SAVED_OFFSET).then((saved) => {
  if (!isMeasured) offset.set(saved?.items[0] ?? 0);
  learnOffset();
  // The rider may have set the clock while the app was away.
  onResume(learnOffset);
});
