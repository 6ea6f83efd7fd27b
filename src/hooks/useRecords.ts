import { useCallback, useEffect } from 'react';
import type { Records } from '../../domain/records';
import type { Battery } from '../../domain/records/back-office';
import type { Account, Payment, PaymentPurpose, Rental } from '../../domain/records/rider';
import type { HistoryKind } from '../services/history/HistoryStore';
import type { History } from '../services/history/pages';
import { historyStore, rememberRecords } from '../services/historyService';
import { profileSource, type Profile } from '../services/profileService';
import {
  accountSource,
  batterySource,
  openRentalSource,
  recordSource,
  rentalRecordsSource,
  type RecordKind,
} from '../services/recordService';
import type { Live } from '../types/live';
import { useLive } from './useLive';

export const useProfile = (): Live<Profile> => useLive(profileSource);
export const useAccount = (): Live<Account> => useLive(accountSource);
export const useOpenRental = (): Live<Rental | null> => useLive(openRentalSource);

/** The battery on the rider's bike. Null without one. */
export function useBattery(): Live<Battery | null> {
  const rental = useOpenRental();
  const id = rental.value?.batteryId;
  const battery = useLive(useCallback((uid: string) => (id ? batterySource(uid, id) : null), [id]));
  if (!id) return { ...rental, value: rental.value === undefined ? undefined : null };
  // Just after a swap, the saved copy is still of the old battery.
  return battery.value && battery.value.id !== id ? { ...battery, value: undefined } : battery;
}

export function useHistory<Kind extends HistoryKind>(kind: Kind): Live<History<Records[Kind]>> {
  return useLive(useCallback((uid: string) => historyStore(uid, kind), [kind]));
}

/** Until the server answers, and offline, the record comes from the saved history. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | null | undefined): Live<Records[Kind]> {
  const record = useLive(useCallback((uid: string) => (id ? recordSource(uid, kind, id) : null), [kind, id]));
  useEffect(() => rememberRecords(kind, record.value ? [record.value] : []), [kind, record.value]);
  const openRental = useOpenRental().value;
  const saved = useHistory(kind).value?.items.find((item) => item.id === id);
  const isOpenRental = kind === 'rentals' && openRental && openRental.id === id;
  return { ...record, value: record.value ?? (isOpenRental ? (openRental as Records[Kind]) : saved) };
}

/** The latest attempt at something owed. While the listeners are cut off, its record still names the one before. */
export function useLastAttempt(
  purpose: PaymentPurpose,
  targetId: string,
  namedId: string | null | undefined,
): Payment | undefined {
  const named = useRecord('payments', namedId).value;
  const newest = useHistory('payments').value?.items.find(
    (payment) => payment.purpose === purpose && (payment.swapId ?? payment.rentalId) === targetId,
  );
  return !namedId || (named && newest && newest.createdAt > named.createdAt) ? newest : named;
}

/** A rental's payments or refunds, newest first. */
export function useRentalRecords<Kind extends 'payments' | 'refunds'>(kind: Kind, rentalId: string): Records[Kind][] {
  const live = useLive(useCallback((uid: string) => rentalRecordsSource(uid, kind, rentalId), [kind, rentalId]));
  useEffect(() => rememberRecords(kind, live.value ?? []), [kind, live.value]);
  return useHistory(kind).value?.items.filter((record) => record.rentalId === rentalId) ?? [];
}
