import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { EmptyState, type Advice } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { StationRow } from '../../../components/stations/StationRow';
import { Text } from '../../../components/Text';
import { useStationNetwork, useStationRefresh } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { sizes, space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';
import type { Results } from '../hooks/useResults';
import { useSteadyRows } from '../hooks/useSteadyRows';

// FlashList lays out every item that it is given, on every keystroke.
const PAGE_ROWS = 60;
// Anchoring would make re-sorted results jump.
const UNANCHORED = { disabled: true };

interface Props {
  results: Results;
  /** Changes when the rider asks for other results. */
  request: string;
  surroundings: Surroundings;
  whenEmpty: Advice;
  onChoose(station: Station): void;
  children: ReactNode;
}

export function ResultList({ results, request, surroundings, whenEmpty, onChoose, children }: Props): ReactNode {
  const { t } = useText();
  const list = useRef<FlashListRef<Station>>(null);
  const { rows, finger } = useSteadyRows(results, request);
  const { shown, found, closeIds } = rows;
  const { stock } = useStationNetwork();
  const { isRefreshing, refresh } = useStationRefresh();

  const [firstVisible, setFirstVisible] = useState(0);
  const pages = Math.floor(firstVisible / PAGE_ROWS + 0.5) + 1;
  const data = useMemo(() => shown.slice(0, pages * PAGE_ROWS), [shown, pages]);

  const scrolledBy = useRef(0);
  useEffect(() => {
    if (scrolledBy.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  const renderItem = useCallback<ListRenderItem<Station>>(
    ({ item }) => (
      <StationRow
        station={item}
        stock={stockOf(stock, item)}
        surroundings={surroundings}
        highlight={found?.highlight}
        closeMatch={closeIds.has(item.id)}
        onPress={onChoose}
      />
    ),
    [stock, surroundings, found, closeIds, onChoose],
  );

  const unsearchedOrder = surroundings.position ? 'distance' : 'name';
  return (
    <View style={styles.fill} onTouchStart={finger.down} onTouchEnd={finger.up} onTouchCancel={finger.up}>
      <FlashList
        ref={list}
        data={data}
        renderItem={renderItem}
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
          setFirstVisible(Math.max(0, list.current?.getFirstVisibleIndex() ?? 0));
        }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<EmptyState {...whenEmpty} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <Row>
              <Text fill size="small" color="secondary" aria-live="polite">
                {`${t('stations.count', { count: shown.length })} · ${t(`stations.order.${found ? 'match' : unsearchedOrder}`)}`}
              </Text>
              {!found && (
                <IconButton
                  icon="refresh-outline"
                  color="secondary"
                  label={t('stations.refresh')}
                  disabled={isRefreshing}
                  onPress={refresh}
                />
              )}
            </Row>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.page, paddingBottom: sizes.target + 2 * space.wideGap },
  header: { gap: space.tight, paddingBottom: space.tight },
});
