import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Records } from '../../domain/records';
import type { Battery } from '../../domain/records/back-office';
import type { Account, Refund, Rental } from '../../domain/records/rider';
import type { History } from '../services/historyPages';
import { historySource, showHistory, type HistoryKind } from '../services/historyService';
import { profileSource, type Profile } from '../services/profileService';
import {
  accountSource,
  batterySource,
  openRentalSource,
  recordSource,
  refundsSource,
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
  return useLive(useCallback((uid: string) => historySource(uid, kind), [kind]));
}

export function useShownHistory<Kind extends HistoryKind>(kind: Kind): Live<History<Records[Kind]>> {
  useFocusEffect(useCallback(() => showHistory(kind), [kind]));
  return useHistory(kind);
}

/** Until the server answers, and offline, the record comes from the saved history. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | null | undefined): Live<Records[Kind]> {
  const record = useLive(useCallback((uid: string) => (id ? recordSource(uid, kind, id) : null), [kind, id]));
  const known = [useOpenRental().value, ...(useHistory(kind).value?.items ?? [])];
  return {
    ...record,
    value: record.value ?? (known.find((item) => id && item?.id === id) as Records[Kind] | undefined),
  };
}

export function useRefunds(rentalId: string): Refund[] {
  const refunds = useLive(useCallback((uid: string) => refundsSource(uid, rentalId), [rentalId]));
  return refunds.value ?? [];
}
