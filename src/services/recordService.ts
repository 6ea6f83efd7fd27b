import {
  collection,
  doc,
  getDocFromServer,
  limit,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { RECORD_SCHEMAS, type Records } from '../../domain/records';
import type { Battery } from '../../domain/records/back-office';
import { newAccount, type Account, type Rental } from '../../domain/records/rider';
import { idSchema } from '../../domain/stored';
import { db } from '../firebase/app';
import { reconnect } from './connectionService';
import { askFirestore } from './firestoreRequest';
import {
  documentFeed,
  liveSource,
  mapFeed,
  queryFeed,
  unavailableFeed,
  type LiveSource,
  type WritableSource,
} from './live';

export type RecordKind = 'rentals' | 'swaps' | 'payments';

export const OPEN_STATES = ['pending_payment', 'paid', 'active', 'overdue'];

export function ownRecords(uid: string, name: keyof Records, ...constraints: QueryConstraint[]): Query {
  return query(collection(db, name), where('userId', '==', uid), ...constraints);
}

/** Gives records that an earlier release saved the fields that have been added since. */
export function restoreRecords<Name extends keyof Records>(name: Name, saved: unknown[]): Records[Name][] {
  return saved.flatMap((record) => (RECORD_SCHEMAS[name].safeParse(record).data ?? []) as Records[Name] | []);
}

export function accountSource(uid: string): LiveSource<Account> {
  return liveSource(uid, 'account', {
    feed: mapFeed(documentFeed<Account>(`accounts/${uid}`), (account) => account ?? newAccount(uid)),
    restore: (saved) => restoreRecords('accounts', [saved])[0],
  });
}

export function openRentalSource(uid: string): WritableSource<Rental | null> {
  const open = ownRecords(uid, 'rentals', where('state', 'in', OPEN_STATES), limit(1));
  return liveSource(uid, 'openRental', {
    feed: mapFeed(queryFeed<Rental>(open), ([rental]) => rental ?? null),
    restore: (saved) => saved && restoreRecords('rentals', [saved])[0],
  });
}

export function batterySource(uid: string, batteryId: string): LiveSource<Battery | null> {
  return liveSource(uid, `batteries/${batteryId}`, {
    feed: documentFeed<Battery>(`batteries/${batteryId}`),
    restore: (saved) => saved && restoreRecords('batteries', [saved])[0],
    saveAs: 'battery',
  });
}

/** Its listener gets the answer too. */
export function refreshBattery(batteryId: string): Promise<unknown> {
  return askFirestore(async () => {
    await reconnect();
    await getDocFromServer(doc(db, 'batteries', batteryId));
  });
}

export function recordSource<Kind extends RecordKind>(
  uid: string,
  kind: Kind,
  id: string,
): WritableSource<Records[Kind] | null> {
  return liveSource(uid, `${kind}/${id}`, {
    // The id may come from a link.
    feed: idSchema.safeParse(id).success ? documentFeed<Records[Kind]>(`${kind}/${id}`) : unavailableFeed,
  });
}

export function rentalRecordsSource<Kind extends 'payments' | 'refunds'>(
  uid: string,
  kind: Kind,
  rentalId: string,
): LiveSource<Records[Kind][]> {
  return liveSource(uid, `rentals/${rentalId}/${kind}`, {
    feed: queryFeed<Records[Kind]>(ownRecords(uid, kind, where('rentalId', '==', rentalId))),
  });
}
