import { onAuthStateChanged } from 'firebase/auth';
import { Refusal } from '../../domain/reasons';
import { auth } from '../firebase/app';
import { loadCopy, removeCopies, saveCopy } from '../storage/savedCopy';
import { observable, type Observable } from './observable';

const RIDER_COPIES = 'rider/';
const LAST_RIDER = `${RIDER_COPIES}id`;

const current = observable<string | null | undefined>(undefined);

/** The signed-in rider's uid; null when signed out, undefined until that is known. */
export const riderId: Observable<string | null | undefined> = current;

export function requireRider(): string {
  const uid = current.get();
  if (!uid) throw new Refusal('not_signed_in');
  return uid;
}

/** Names a saved copy that belongs to one rider and is removed when they leave. */
export function riderCopy(uid: string, subject: string): string {
  return `${RIDER_COPIES}${uid}/${subject}`;
}

// Firebase asks its server before it reports a saved sign-in, which takes up to a minute on a weak signal.
void loadCopy<string>(LAST_RIDER).then((copy) => {
  current.set(copy?.items[0]);
  onAuthStateChanged(auth, (user) => {
    const uid = user?.uid ?? null;
    if (uid === current.get()) return;
    void removeCopies(RIDER_COPIES);
    if (uid) void saveCopy(LAST_RIDER, [uid]);
    current.set(uid);
  });
});
