import { useEffect } from 'react';
import { saveCatalogue } from '../services/catalogueService';
import { online } from '../services/connectionService';
import { historyStore, watchHistories } from '../services/historyService';
import { riderId } from '../services/sessionService';
import { useObservable } from './useObservable';
import { useAccount, useHistory } from './useRecords';

// Whatever fails here is tried again when the connection comes back, and its screen loads it in any case.
const ignore = (): void => undefined;

/** A CO2 record is written once, for a returned rental, so there is nothing to listen for in between. */
function useLacksCo2Record(): boolean {
  const hasSavings = Object.keys(useAccount().value?.savingsByMonth ?? {}).length > 0;
  const lastRide = useHistory('rentals').value?.items.find(({ returnedAt, co2Pending }) => returnedAt && !co2Pending);
  const { value: saved, isLoading } = useHistory('co2Records');
  return hasSavings && !isLoading && !saved?.items.some(({ rentalId }) => !lastRide || rentalId === lastRide.id);
}

/** Keeps the saved copies current for when the signal goes. */
export function useSavedCopies(): void {
  const uid = useObservable(riderId);
  const isOnline = useObservable(online);
  const lacksCo2Record = useLacksCo2Record();
  useEffect(() => (uid ? watchHistories(uid) : undefined), [uid]);
  useEffect(() => {
    if (uid && isOnline) saveCatalogue(uid).catch(ignore);
  }, [uid, isOnline]);
  useEffect(() => {
    if (uid && isOnline && lacksCo2Record) historyStore(uid, 'co2Records').loadNewest().catch(ignore);
  }, [uid, isOnline, lacksCo2Record]);
}
