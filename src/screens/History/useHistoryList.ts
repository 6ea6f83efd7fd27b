import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Records } from '../../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useHistory } from '../../hooks/useRecords';
import { online, reconnect } from '../../services/connectionService';
import { untilFirstGap } from '../../services/history/pages';
import { loadHistoryPage, type ListKind } from '../../services/historyService';

interface HistoryList<Item> {
  items: Item[] | undefined;
  failed: boolean;
  /** `cutShort`: some records are not on this device, and cannot be loaded now. */
  extent: 'whole' | 'hasMore' | 'cutShort';
  busy: boolean;
  loadMore(): void;
}

export function useHistoryList<Kind extends ListKind>(kind: Kind): HistoryList<Records[Kind]> {
  const { value: history, failed } = useHistory(kind);
  const { busy, run } = useAction();
  const isOnline = useObservable(online);
  const isFocused = useIsFocused();
  useEffect(() => {
    // The list itself shows a failure.
    if (isOnline && isFocused) loadHistoryPage(kind, 'first').catch(() => undefined);
  }, [kind, isOnline, isFocused]);

  const canLoad = isOnline && !failed;
  // Online, the list ends at a gap, so that scrolling fills it. Offline, it shows all that there is.
  const items = useMemo(() => history && (canLoad ? untilFirstGap(history) : history.items), [history, canLoad]);
  const partial = canLoad ? 'hasMore' : 'cutShort';
  return {
    items,
    failed: !canLoad,
    extent: history?.gaps.length ? partial : 'whole',
    busy,
    loadMore() {
      void reconnect();
      void run(() => loadHistoryPage(kind, history ? 'older' : 'first'));
    },
  };
}
