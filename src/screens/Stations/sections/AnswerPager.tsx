import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { whyUnusable } from '../../../../domain/stations/availability';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { describePlace } from '../../../components/stations/describePlace';
import { useLiveStation, useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';
import { AnswerCard } from '../../shared/AnswerCard';
import type { Answers } from '../hooks/useAnswers';

const GAP = space.gap;
// The edge of the next card shows that there is one.
const PEEK = space.card + GAP;

interface Props {
  answers: Answers;
  surroundings: Surroundings;
  isSearched: boolean;
  width: number;
  onChoose(station: Station): void;
}

export function AnswerPager({ answers, surroundings, isSearched, width, onChoose }: Props): ReactNode {
  const { t, format } = useText();
  const { stations, page, turnTo, finger } = answers;
  const { place, position, now } = surroundings;
  const { stock } = useStationNetwork();
  useLiveStation(stations[page]?.id);

  const endRoom = stations.length > 1 ? PEEK : GAP;
  const pageWidth = width - endRoom;
  const pager = useRef<ScrollView>(null);
  const scrolledTo = useRef(0);
  useEffect(() => {
    if (scrolledTo.current !== page) pager.current?.scrollTo({ x: page * pageWidth, animated: false });
    scrolledTo.current = page;
  }, [page, pageWidth]);

  function followScroll(offset: number): void {
    finger.scrolled();
    scrolledTo.current = Math.round(offset / pageWidth);
    if (scrolledTo.current !== page) turnTo(scrolledTo.current);
  }

  function titleOf(station: Station, at: number): string {
    if (whyUnusable(station, stockOf(stock, station), position, now)) return t('stations.noneUsable');
    if (at > 0) return t('stations.also');
    if (place) return t('stations.nearestTo', { place: describePlace(place, t, format) });
    return t(isSearched ? 'stations.bestMatch' : 'stations.nearest');
  }

  return (
    <ScrollView
      ref={pager}
      testID="station-cards"
      horizontal
      pagingEnabled
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.x)}
      onTouchStart={finger.down}
      onTouchEnd={finger.up}
      onTouchCancel={finger.up}
      onScrollEndDrag={finger.up}
      style={styles.pager}
      contentContainerStyle={{ paddingRight: endRoom }}
    >
      {stations.map((station, at) => (
        <View key={at} style={[styles.page, { width: pageWidth }]}>
          {at <= page + 1 && (
            <AnswerCard
              station={station}
              stock={stockOf(stock, station)}
              surroundings={surroundings}
              title={titleOf(station, at)}
              isNearest={at === 0 && !place && !isSearched}
              pageLabel={stations.length > 1 ? `${at + 1}/${stations.length}` : undefined}
              onPress={onChoose}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0 },
  page: { paddingLeft: GAP, paddingVertical: GAP },
});
