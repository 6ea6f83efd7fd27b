import { useHistory } from './useRecords';

/** Keeps the saved copies current for when the signal goes. */
export function useSavedCopies(): void {
  useHistory('rentals');
  useHistory('swaps');
}
