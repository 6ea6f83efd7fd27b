import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { searcher, startIndexing, type Searcher } from '../services/searchService';

// Indexing would otherwise compete with the drawing of the map.
const INDEX_AFTER_MS = 1200;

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
