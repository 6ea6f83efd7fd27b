import { useEffect, useSyncExternalStore } from 'react';
import { runAfter } from '../services/scheduling';
import { keepIndexed, searcher, type Searcher } from '../services/searchService';

// After the first paint, and before the first keystroke.
const INDEX_AFTER_MS = 300;

/** Null, and deaf to the index's progress, while it is not needed. */
export function useSearcher(isNeeded: boolean): Searcher | null {
  useEffect(() => runAfter(INDEX_AFTER_MS, keepIndexed), []);
  return useSyncExternalStore(searcher.subscribe, () => (isNeeded ? searcher.get() : null));
}
