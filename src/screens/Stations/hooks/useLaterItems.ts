import { useMemo, useState } from 'react';
import type { StationList } from '../../../../domain/search/station-list';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { listItems, type FirstScreen, type ListItem } from '../listItems';

const NONE: ListItem[] = [];
// FlashList lays out every item that it is given.
const FIRST_BATCH = 20;

interface LaterItems {
  /** Empty until the rider scrolls. */
  later: ListItem[];
  hasMore: boolean;
  showLater(): void;
  showMore(): void;
}

/** The items below the first screen, in batches that grow. A new `request` starts again with none. */
export function useLaterItems(list: StationList, { count, myIds }: FirstScreen, request: string): LaterItems {
  const [extent, setExtent] = useState({ request, count: 0 });
  if (extent.count > 0 && extent.request !== request) setExtent({ request, count: 0 });
  const limit = count + extent.count;
  const later = useMemo(
    () => (limit > count ? listItems(list, limit, myIds).slice(listItems(list, count, myIds).length) : NONE),
    [list, count, limit, myIds],
  );
  const hasMore = limit < list.count;
  const showLater = useLatestCallback(() => extent.count === 0 && setExtent({ request, count: FIRST_BATCH }));
  const showMore = useLatestCallback(() => hasMore && setExtent({ request, count: 3 * extent.count }));
  return { later, hasMore, showLater, showMore };
}
