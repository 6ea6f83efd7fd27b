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
import { Refusal } from '../../domain/reasons';
import type { Records } from '../../domain/records';
import type { Battery } from '../../domain/records/back-office';
import { newAccount, type Account, type Refund, type Rental } from '../../domain/records/rider';
import { idSchema } from '../../domain/stored';
import { db } from '../firebase/app';
import { reconnect, requireConnection } from './connectionService';
import { documentFeed, liveSource, mapFeed, queryFeed, unavailableFeed, whole, type LiveSource } from './live';

export type RecordKind = 'rentals' | 'swaps' | 'payments';
export type CataloguePart = 'brands' | 'models' | 'plans' | 'pickupPoints';

const OPEN_STATES = ['pending_payment', 'paid', 'active', 'overdue'];

export function ownRecords(uid: string, name: keyof Records, ...constraints: QueryConstraint[]): Query {
  return query(collection(db, name), where('userId', '==', uid), ...constraints);
}

export function catalogueSource<Part extends CataloguePart>(uid: string, part: Part): LiveSource<Records[Part][]> {
  return liveSource(uid, part, { feed: () => queryFeed<Records[Part]>(collection(db, part)), keep: whole });
}

export function accountSource(uid: string): LiveSource<Account> {
  const feed = mapFeed(documentFeed<Account>(`accounts/${uid}`), (account) => account ?? newAccount(uid));
  return liveSource(uid, 'account', { feed: () => feed, keep: whole });
}

export function openRentalSource(uid: string): LiveSource<Rental | null> {
  const open = ownRecords(uid, 'rentals', where('state', 'in', OPEN_STATES), limit(1));
  return liveSource(uid, 'openRental', {
    feed: () => mapFeed(queryFeed<Rental>(open), ([rental]) => rental ?? null),
    keep: whole,
  });
}

export function batterySource(uid: string, batteryId: string): LiveSource<Battery | null> {
  return liveSource(uid, `batteries/${batteryId}`, {
    feed: () => documentFeed<Battery>(`batteries/${batteryId}`),
    keep: whole,
    keepAs: 'battery',
  });
}

/** Its listener gets the answer too. */
export async function refreshBattery(batteryId: string): Promise<void> {
  requireConnection();
  await reconnect();
  await getDocFromServer(doc(db, 'batteries', batteryId)).catch(() => Promise.reject(new Refusal('no_answer')));
}

export function recordSource<Kind extends RecordKind>(
  uid: string,
  kind: Kind,
  id: string,
): LiveSource<Records[Kind] | null> {
  return liveSource(uid, `${kind}/${id}`, {
    // The id may come from a link.
    feed: () => (idSchema.safeParse(id).success ? documentFeed<Records[Kind]>(`${kind}/${id}`) : unavailableFeed),
  });
}

export function refundsSource(uid: string, rentalId: string): LiveSource<Refund[]> {
  return liveSource(uid, `refunds/${rentalId}`, {
    feed: () => queryFeed<Refund>(ownRecords(uid, 'refunds', where('rentalId', '==', rentalId))),
  });
}
