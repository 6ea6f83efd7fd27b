import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { StationRow } from '../../../components/stations/StationRow';
import { useStationNetwork, useStationRefresh } from '../../../hooks/useStations';
import { useMyStationIds } from '../hooks/useMyStationIds';
import { useSteady } from '../hooks/useSteady';
import { listItems, type ListItem } from '../listItems';
import { ListHeader, type ListHeaderProps } from './ListHeader';
import { SectionHeading } from './SectionHeading';

// FlashList lays out every item that it is given, on every keystroke.
const FIRST_ROWS = 20;
// Anchoring would make re-sorted results jump.
const UNANCHORED = { disabled: true };

const typeOfItem = (item: ListItem): string => typeof item;

export interface ResultListProps extends ListHeaderProps {
  /** Changes when the rider asks for other results. */
  request: string;
  onChoose(station: Station): void;
}

export const ResultList = memo(function ResultList({ request, onChoose, ...header }: ResultListProps): ReactNode {
  const { results, surroundings } = header;
  const { isRefreshing, refresh } = useStationRefresh();
  const flashList = useRef<FlashListRef<ListItem>>(null);
  const { stock } = useStationNetwork();
  const { value: steady, finger } = useSteady(results, request);
  const { list, found, highlight } = steady;
  const myIds = useMyStationIds();
  const showsMine = !found && !surroundings.place;

  const [extent, setExtent] = useState({ request, limit: FIRST_ROWS });
  const limit = extent.request === request ? extent.limit : FIRST_ROWS;
  const items = useMemo(() => listItems(list, limit, showsMine ? myIds : null), [list, limit, showsMine, myIds]);

  const scrolledBy = useRef(0);
  useEffect(() => {
    if (scrolledBy.current > 0) flashList.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      typeof item === 'string' ? (
        <SectionHeading section={item} place={surroundings.place} />
      ) : (
        <StationRow
          station={item.station}
          stock={stockOf(stock, item.station)}
          surroundings={surroundings}
          highlight={highlight}
          isCloseMatch={item.isClose}
          onPress={onChoose}
        />
      ),
    [stock, surroundings, highlight, onChoose],
  );

  return (
    <View style={styles.fill} onTouchStart={finger.down} onTouchEnd={finger.up} onTouchCancel={finger.up}>
      <FlashList
        ref={flashList}
        testID="station-list"
        data={items}
        renderItem={renderItem}
        getItemType={typeOfItem}
        drawDistance={120}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
        refreshing={isRefreshing}
        onRefresh={refresh}
        onScrollBeginDrag={finger.down}
        onScrollEndDrag={finger.up}
        onScroll={({ nativeEvent }) => {
          scrolledBy.current = nativeEvent.contentOffset.y;
          finger.scrolled();
        }}
        onEndReachedThreshold={1}
        onEndReached={() => limit < list.count && setExtent({ request, limit: 3 * limit })}
        ListHeaderComponent={<ListHeader {...header} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
