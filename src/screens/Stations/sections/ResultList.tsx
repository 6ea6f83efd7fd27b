import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../../../domain/stations/station';
import { HighlightContext, noHighlight } from '../../../components/stations/Highlighted';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { useMyStationIds } from '../hooks/useMyStationIds';
import { useSteady } from '../hooks/useSteady';
import { areSameItems, listItems, type ListItem } from '../listItems';
import { ListHeader, type ListHeaderProps } from './ListHeader';
import { HeaderContext, ResultRows } from './ResultRows';

// FlashList lays out every item that it is given, on every keystroke.
const FIRST_ROWS = 14;

export interface ResultListProps extends ListHeaderProps {
  /** Changes when the rider asks for other results. */
  request: string;
  onChoose(station: Station): void;
}

export const ResultList = memo(function ResultList({ request, onChoose, ...header }: ResultListProps): ReactNode {
  const { results, surroundings } = header;
  const { value: steady, finger } = useSteady(results, request);
  const { list, found, highlight = noHighlight } = steady;
  const myIds = useMyStationIds();
  const showsMine = !found && !surroundings.place;

  const [extent, setExtent] = useState({ request, limit: FIRST_ROWS });
  const limit = extent.request === request ? extent.limit : FIRST_ROWS;
  const extend = useLatestCallback(() => limit < list.count && setExtent({ request, limit: 3 * limit }));
  const latest = useMemo(() => listItems(list, limit, showsMine ? myIds : null), [list, limit, showsMine, myIds]);
  const [items, setItems] = useState(latest);
  if (!areSameItems(items, latest)) setItems(latest);

  const rows = useRef<FlashListRef<ListItem>>(null);
  const scrolledBy = useRef(0);
  const [scrolledDuring, setScrolledDuring] = useState<string>();
  const followScroll = useLatestCallback((offset: number) => {
    scrolledBy.current = offset;
    setScrolledDuring(request);
    finger.scrolled();
  });
  useEffect(() => {
    if (scrolledBy.current > 0) rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  return (
    <View style={styles.fill} onTouchStart={finger.down} onTouchEnd={finger.up} onTouchCancel={finger.up}>
      <HeaderContext value={<ListHeader {...header} />}>
        <HighlightContext value={highlight}>
          <ResultRows
            ref={rows}
            items={items}
            surroundings={surroundings}
            hasScrolled={scrolledDuring === request}
            finger={finger}
            onScroll={followScroll}
            onEndReached={extend}
            onChoose={onChoose}
          />
        </HighlightContext>
      </HeaderContext>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
