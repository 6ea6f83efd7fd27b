import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../../../domain/stations/station';
import { HighlightContext, noHighlight } from '../../../components/stations/Highlighted';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { useStationNetwork } from '../../../hooks/useStations';
import { sizes } from '../../../styles/theme';
import { useFirstItems } from '../hooks/useFirstItems';
import { useLaterItems } from '../hooks/useLaterItems';
import { useMyStationIds } from '../hooks/useMyStationIds';
import { useSteady } from '../hooks/useSteady';
import type { ListItem } from '../listItems';
import { FirstRows } from './FirstRows';
import { ListHeader, shownSuggestions, type ListHeaderProps } from './ListHeader';
import { HasMoreContext, ResultRows, TopContext } from './ResultRows';

export interface ResultListProps extends ListHeaderProps {
  /** Changes when the rider asks for other results. */
  request: string;
  /** Serves until the list is measured. */
  likelyHeight: number;
  onChoose(station: Station): void;
}

export const ResultList = memo(function ResultList(props: ResultListProps): ReactNode {
  const { request, likelyHeight, onChoose, ...header } = props;
  const { results, surroundings, isTyping } = header;
  const { value: steady, finger } = useSteady(results, request);
  const { stock } = useStationNetwork();
  const rowProps = useMemo(() => ({ stock, surroundings, onChoose }), [stock, surroundings, onChoose]);

  const [height, setHeight] = useState(likelyHeight);
  const room = height - shownSuggestions(results, isTyping).length * sizes.target;
  const myIds = useMyStationIds();
  const firstScreen = {
    count: Math.max(1, Math.ceil(room / sizes.stationRow)),
    myIds: steady.found || surroundings.place ? null : myIds,
  };
  const { shown, prepared } = useFirstItems(steady, firstScreen, isTyping);
  const { later, hasMore, showLater, showMore } = useLaterItems(steady.list, firstScreen, request);

  const rows = useRef<FlashListRef<ListItem>>(null);
  const scrolledBy = useRef(0);
  const followScroll = useLatestCallback((offset: number) => {
    scrolledBy.current = offset;
    if (offset > 0) showLater();
    finger.scrolled();
  });
  useEffect(() => {
    if (scrolledBy.current > 0) rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  const top = (
    <>
      <ListHeader {...header} />
      <FirstRows shown={shown} prepared={prepared} rowProps={rowProps} />
    </>
  );
  return (
    <View
      style={styles.fill}
      // A hidden tab measures nothing.
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
      onTouchStart={finger.down}
      onTouchEnd={finger.up}
      onTouchCancel={finger.up}
    >
      <TopContext value={top}>
        <HighlightContext value={steady.highlight ?? noHighlight}>
          <HasMoreContext value={hasMore}>
            <ResultRows
              ref={rows}
              items={later}
              rowProps={rowProps}
              finger={finger}
              onScroll={followScroll}
              onEndReached={showMore}
            />
          </HasMoreContext>
        </HighlightContext>
      </TopContext>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
