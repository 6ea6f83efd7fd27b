import { useEffect } from 'react';
import { draftChanged } from '../store/slices/draftSlice';
import { usePaymentRecheck } from './usePaymentRecheck';
import { usePreferenceSync } from './usePreferenceSync';
import { useOpenRental } from './useRecords';
import { useReminders } from './useReminders';
import { useSavedCopies } from './useSavedCopies';
import { useUiDispatch } from './useStore';

/** The draft outlives a declined payment. Once it is paid, its place and time say nothing about the next booking. */
function useDraftReset(): void {
  const dispatch = useUiDispatch();
  const rental = useOpenRental().value;
  const paidId = rental?.state === 'paid' ? rental.id : null;
  useEffect(() => {
    if (paidId) dispatch(draftChanged({ pickupPointId: null, startAt: null }));
  }, [paidId, dispatch]);
}

/** What goes on for a signed-in rider, whichever screen is open. */
export function useBackgroundWork(): void {
  useDraftReset();
  usePreferenceSync();
  usePaymentRecheck();
  useReminders();
  useSavedCopies();
}
