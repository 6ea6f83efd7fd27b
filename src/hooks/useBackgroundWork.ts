import { usePaymentRecheck } from './usePaymentRecheck';
import { usePreferenceSync } from './usePreferenceSync';
import { useReminders } from './useReminders';
import { useSavedCopies } from './useSavedCopies';

/** What goes on for a signed-in rider, whichever screen is open. */
export function useBackgroundWork(): void {
  usePreferenceSync();
  usePaymentRecheck();
  useReminders();
  useSavedCopies();
}
