import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { createContext, memo, use, useCallback, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { StationRow } from '../../../components/stations/StationRow';
import { useStationNetwork, useStationRefresh } from '../../../hooks/useStations';
import type { Surroundings } from '../../../types/surroundings';
import type { Finger } from '../hooks/useSteady';
import type { ListItem } from '../listItems';
import { SectionHeading } from './SectionHeading';

const SCROLLING_DRAW_DISTANCE = 250;
// Anchoring would make re-sorted results jump.
const UNANCHORED = { disabled: true };

const typeOfItem = (item: ListItem): string => typeof item;

/** The header comes by context, so that a keystroke which leaves the rows as they are does not redraw the list. */
export const HeaderContext = createContext<ReactNode>(null);

function Header({ onHeight }: { onHeight(height: number): void }): ReactNode {
  return <View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>{use(HeaderContext)}</View>;
}

interface Props {
  ref: Ref<FlashListRef<ListItem>>;
  items: ListItem[];
  surroundings: Surroundings;
  /** Until the rider scrolls, no row beyond the screen's edge is drawn. */
  hasScrolled: boolean;
  finger: Finger;
  onScroll(offset: number): void;
  onEndReached(): void;
  onChoose(station: Station): void;
}

export const ResultRows = memo(function ResultRows(props: Props): ReactNode {
  const { ref, items, surroundings, hasScrolled, finger, onScroll, onEndReached, onChoose } = props;
  const { stock } = useStationNetwork();
  const { isRefreshing, refresh } = useStationRefresh();
  // FlashList measures where its rows start only when it renders.
  const [, setHeaderHeight] = useState(0);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      typeof item === 'string' ? (
        <SectionHeading section={item} place={surroundings.place} />
      ) : (
        <StationRow
          station={item.station}
          stock={stockOf(stock, item.station)}
          surroundings={surroundings}
          isCloseMatch={item.isClose}
          onPress={onChoose}
        />
      ),
    [stock, surroundings, onChoose],
  );

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      getItemType={typeOfItem}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : 0}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onScrollBeginDrag={finger.down}
      onScrollEndDrag={finger.up}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReachedThreshold={hasScrolled ? 1 : 0}
      onEndReached={onEndReached}
      ListHeaderComponent={<Header onHeight={setHeaderHeight} />}
    />
  );
});
