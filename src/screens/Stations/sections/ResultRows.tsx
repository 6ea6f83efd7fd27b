import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { createContext, memo, use, useCallback, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStationRefresh } from '../../../hooks/useStations';
import { sizes } from '../../../styles/theme';
import type { Finger } from '../hooks/useSteady';
import type { ListItem } from '../listItems';
import { ListRow, type RowProps } from './ListRow';

// Anchoring would make re-sorted results jump.
const UNANCHORED = { disabled: true };

const typeOfItem = (item: ListItem): string => typeof item;

// What a keystroke changes comes by context, so that FlashList does not measure and draw again.
export const TopContext = createContext<ReactNode>(null);
export const HasMoreContext = createContext(false);

function Top(): ReactNode {
  return use(TopContext);
}

function RoomToScroll(): ReactNode {
  return use(HasMoreContext) && <View style={styles.room} />;
}

interface Props {
  ref: Ref<FlashListRef<ListItem>>;
  /** Those below the top. */
  items: ListItem[];
  rowProps: RowProps;
  finger: Finger;
  onScroll(offset: number): void;
  onEndReached(): void;
}

export const ResultRows = memo(function ResultRows(props: Props): ReactNode {
  const { ref, items, rowProps, finger, onScroll, onEndReached } = props;
  const { isRefreshing, refresh } = useStationRefresh();
  // FlashList measures where its rows start only when it renders.
  const [, setTopHeight] = useState(0);
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => <ListRow item={item} {...rowProps} />,
    [rowProps],
  );

  return (
    <FlashList
      ref={ref}
      testID="station-list"
      data={items}
      renderItem={renderItem}
      getItemType={typeOfItem}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onScrollBeginDrag={finger.down}
      onScrollEndDrag={finger.up}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReachedThreshold={1}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => items.length > 0 && setTopHeight(nativeEvent.layout.height)}>
          <Top />
        </View>
      }
      ListFooterComponent={RoomToScroll}
    />
  );
});

const styles = StyleSheet.create({ room: { height: 3 * sizes.stationRow } });
