import { arrayRemove, arrayUnion, doc, updateDoc } from 'firebase/firestore';
import { db } from '../firebase/app';

/** Changes one star, so that those set on another device stay. Settles when the server has it, however late. */
export function saveStar(uid: string, stationId: string, isStarred: boolean): Promise<void> {
  return updateDoc(doc(db, 'users', uid), {
    starredStationIds: isStarred ? arrayUnion(stationId) : arrayRemove(stationId),
  });
}
