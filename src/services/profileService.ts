import { doc, runTransaction, serverTimestamp, updateDoc } from 'firebase/firestore';
import { isComplete, type Details, type Preferences, type User } from '../../domain/riders/profile';
import { db } from '../firebase/app';
import { askFirestore } from './firestoreRequest';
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
    feed: mapFeed(documentFeed<User>(`users/${uid}`), (user) => ({
      fullName: user?.fullName ?? '',
      stage: isComplete(user) ? 'complete' : 'incomplete',
      user,
    })),
    restore: (saved) => saved,
    redact: ({ fullName, stage }) => ({ fullName, stage: stage === 'complete' ? stage : 'unknown', user: null }),
  });
}

/** Writes these fields and leaves the others, such as starred stations, as they are. */
export async function saveProfile(fields: Partial<Details & Preferences>): Promise<void> {
  const user = doc(db, 'users', requireRider());
  // A transaction fails without a connection, where a plain write would be sent whenever one comes.
  await askFirestore((timeout) =>
    runTransaction(
      db,
      async (transaction) => {
        const isNew = !(await transaction.get(user)).exists();
        // The rider has been told that it failed.
        if (timeout.aborted) return;
        const identity = isNew && { authUid: user.id, createdAt: serverTimestamp() };
        transaction.set(user, { ...fields, ...identity }, { merge: true });
      },
      { maxAttempts: 2 },
    ),
  );
}

/** Settles when the server has them, however long that takes. */
export function savePreferences(uid: string, preferences: Partial<Preferences>): Promise<void> {
  return updateDoc(doc(db, 'users', uid), { ...preferences });
}
