import { onAuthStateChanged, signOut } from 'firebase/auth';
import { Refusal } from '../../domain/reasons';
import { auth } from '../firebase/app';
import { loadCopy, removeCopies, saveCopy } from '../storage/savedCopy';
import { observable, type Observable } from './observable';

const RIDER_COPIES = 'rider/';
const LAST_RIDER = `${RIDER_COPIES}id`;
/** Saved from the tap on Sign out until Firebase has forgotten the rider too. */
const SIGNING_OUT = 'signingOut';

const current = observable<string | null | undefined>(undefined);
let isSigningOut = false;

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

/** Settles once Firebase has a token at hand, or has failed to get one. */
export async function refreshToken(): Promise<void> {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken().catch(() => undefined);
}

function setRider(uid: string | null): void {
  if (uid === current.get()) return;
  void removeCopies(RIDER_COPIES);
  if (uid) void saveCopy(LAST_RIDER, [uid]);
  current.set(uid);
}

/** Signs out at once. Firebase may first wait for its server, so the next start finishes what is left. */
export function endSession(): void {
  isSigningOut = true;
  void saveCopy(SIGNING_OUT, [true]);
  setRider(null);
  void signOut(auth)
    .then(() => void removeCopies(SIGNING_OUT))
    .finally(() => (isSigningOut = false));
}

// Firebase asks its server before it reports a saved sign-in, which takes up to a minute on a weak signal.
void Promise.all([loadCopy<string>(LAST_RIDER), loadCopy(SIGNING_OUT)]).then(([lastRider, signingOut]) => {
  if (signingOut) endSession();
  else current.set(lastRider?.items[0]);
  onAuthStateChanged(auth, (user) => {
    if (!isSigningOut) setRider(user?.uid ?? null);
  });
});
