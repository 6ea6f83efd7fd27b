import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { searcher, startIndexing, type Searcher } from '../services/searchService';

// After the first paint, and before the first keystroke.
const INDEX_AFTER_MS = 300;

/** Null, and deaf to the index's progress, while it is not needed. */
export function useSearcher(isNeeded: boolean): Searcher | null {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(startIndexing, isNeeded ? 0 : INDEX_AFTER_MS);
      return () => clearTimeout(timer);
    }, [isNeeded]),
  );
  return useSyncExternalStore(searcher.subscribe, () => (isNeeded ? searcher.get() : null));
}
