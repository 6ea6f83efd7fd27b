import { doc, runTransaction, serverTimestamp, updateDoc } from 'firebase/firestore';
import { Refusal } from '../../domain/reasons';
import { isComplete, type Details, type Preferences, type User } from '../../domain/riders/profile';
import { db } from '../firebase/app';
import { requireConnection } from './connectionService';
import { documentFeed, liveSource, mapFeed, type LiveSource } from './live';
import { requireRider } from './sessionService';

export interface Profile {
  fullName: string;
  /** Only the server can say that a profile is incomplete. */
  stage: 'complete' | 'incomplete' | 'unknown';
  /** Only from the server: ID and licence numbers are never kept on the device. */
  user: User | null;
}

export function profileSource(uid: string): LiveSource<Profile> {
  return liveSource<Profile>(uid, 'profile', {
    feed: () =>
      mapFeed(documentFeed<User>(`users/${uid}`), (user) => ({
        fullName: user?.fullName ?? '',
        stage: isComplete(user) ? 'complete' : 'incomplete',
        user,
      })),
    keep: ({ fullName, stage }) => ({ fullName, stage: stage === 'complete' ? stage : 'unknown', user: null }),
  });
}

export async function saveDetails(details: Details, preferences: Preferences): Promise<void> {
  requireConnection();
  const user = doc(db, 'users', requireRider());
  // A transaction fails without a connection, where a plain write would wait for ever.
  const save = runTransaction(
    db,
    async (transaction) => {
      const birth = !(await transaction.get(user)).exists() && { authUid: user.id, createdAt: serverTimestamp() };
      transaction.set(user, { ...details, ...preferences, ...birth }, { merge: true });
    },
    { maxAttempts: 2 },
  );
  await save.catch(({ code }: { code?: string }) =>
    Promise.reject(new Refusal(code === 'permission-denied' ? 'not_signed_in' : 'no_answer')),
  );
}

/** Settles when the server has them, however long that takes. */
export function savePreferences(uid: string, preferences: Partial<Preferences>): Promise<void> {
  return updateDoc(doc(db, 'users', uid), { ...preferences });
}
