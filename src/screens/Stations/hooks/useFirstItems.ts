import { useEffect, useMemo, useState } from 'react';
import { listItems, type FirstScreen, type ListItem } from '../listItems';
import type { Results } from './useResults';

// After the list is painted, and before a thumb can reach the chip.
const PREPARE_AFTER_MS = 200;

interface FirstItems {
  shown: ListItem[];
  /** Those shown, and those that one tap on "Has charged batteries" would bring. Some come twice. */
  prepared: ListItem[];
}

/** The items that are in view before any scrolling. */
export function useFirstItems(results: Results, { count, myIds }: FirstScreen, isTyping: boolean): FirstItems {
  const { list, byChargedFilter } = results;
  const [isAtRest, setAtRest] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAtRest(!isTyping), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isTyping]);

  const isPreparing = isAtRest && !isTyping;
  const itemsByList = useMemo(
    () => new Map(isPreparing ? byChargedFilter.map((one) => [one, listItems(one, count, myIds)]) : []),
    [isPreparing, byChargedFilter, count, myIds],
  );
  const shown = useMemo(
    () => itemsByList.get(list) ?? listItems(list, count, myIds),
    [itemsByList, list, count, myIds],
  );
  return { shown, prepared: isPreparing ? [...itemsByList.values()].flat() : shown };
}
