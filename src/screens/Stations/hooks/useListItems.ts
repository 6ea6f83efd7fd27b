import { useEffect, useMemo, useState } from 'react';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { listItems, type ListItem } from '../listItems';
import { useMyStationIds } from './useMyStationIds';
import type { Results } from './useResults';

const NONE: ListItem[] = [];
// FlashList lays out every item that it is given.
const FIRST_BATCH = 20;
// After the list is painted, and before a thumb can reach the chip.
const PREPARE_AFTER_MS = 200;

interface Wanted {
  request: string;
  /** How many stations fill the screen. */
  firstCount: number;
  showsMine: boolean;
  isTyping: boolean;
}

interface ListItems {
  first: ListItem[];
  /** The first items, and those that one tap on "Has charged batteries" would bring. Some come twice. */
  prepared: ListItem[];
  /** Empty until the rider scrolls. */
  later: ListItem[];
  hasMore: boolean;
  showLater(): void;
  showMore(): void;
}

export function useListItems({ list, byChargedFilter }: Results, wanted: Wanted): ListItems {
  const { request, firstCount, showsMine, isTyping } = wanted;
  const myStationIds = useMyStationIds();
  const myIds = showsMine ? myStationIds : null;

  const [isAtRest, setAtRest] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAtRest(!isTyping), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isTyping]);
  const isPreparing = isAtRest && !isTyping;
  const firstByList = useMemo(
    () => new Map(isPreparing ? byChargedFilter.map((one) => [one, listItems(one, firstCount, myIds)]) : []),
    [isPreparing, byChargedFilter, firstCount, myIds],
  );
  const first = useMemo(
    () => firstByList.get(list) ?? listItems(list, firstCount, myIds),
    [firstByList, list, firstCount, myIds],
  );

  const [extent, setExtent] = useState({ request, count: 0 });
  if (extent.count > 0 && extent.request !== request) setExtent({ request, count: 0 });
  const limit = firstCount + extent.count;
  const later = useMemo(
    () => (extent.count > 0 ? listItems(list, limit, myIds).slice(first.length) : NONE),
    [extent.count, list, limit, myIds, first.length],
  );
  const hasMore = limit < list.count;
  const showLater = useLatestCallback(() => extent.count === 0 && setExtent({ request, count: FIRST_BATCH }));
  const showMore = useLatestCallback(() => hasMore && setExtent({ request, count: 3 * extent.count }));
  const prepared = isPreparing ? [...firstByList.values()].flat() : first;
  return { first, prepared, later, hasMore, showLater, showMore };
}
