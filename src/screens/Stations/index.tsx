import { use, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Station } from '../../../domain/stations/station';
import { tidyTyped } from '../../../domain/typed-text';
import { MapSurfaceContext } from '../../components/map/surface';
import { Notice } from '../../components/Notice';
import type { SheetFrame } from '../../components/Sheet';
import { useLatestCallback } from '../../components/useLatestCallback';
import { useLiveStation, useStationNetwork, useSurroundings } from '../../hooks/useStations';
import { useUiDispatch, useUiState } from '../../hooks/useStore';
import { useLocationState } from '../../hooks/useLocationState';
import { searchUsed } from '../../store/slices/finderSlice';
import { colors, shadows, space } from '../../styles/theme';
import type { TabProps } from '../../types/routes';
import { useAdvice } from './hooks/useAdvice';
import { useFinder } from './hooks/useFinder';
import { useResults } from './hooks/useResults';
import { useSortOrigin } from './hooks/useSortOrigin';
import { finderLayout } from './layout';
import { FilterChips } from './sections/FilterChips';
import { FirstLoad } from './sections/FirstLoad';
import { MapPane, type MapStatus } from './sections/MapPane';
import { RecentSearches } from './sections/RecentSearches';
import { ResultList } from './sections/ResultList';
import { SameSpotSheet } from './sections/SameSpotSheet';
import { SearchField } from './sections/SearchField';
import { StationSheet } from './sections/StationSheet';
import { THUMB_BAR_HEIGHT, ThumbBar } from './sections/ThumbBar';

const NO_STATIONS: Station[] = [];

export function StationsScreen(screen: TabProps<'Stations'>): ReactNode {
  const dispatch = useUiDispatch();
  const filters = useUiState((state) => state.finder.filters);
  const view = useUiState((state) => state.finder.view);
  const [finder, send] = useFinder(screen);
  const { stations, stock } = useStationNetwork();
  const { position, status: location } = useLocationState('once');
  const surroundings = useSurroundings(position);
  const query = tidyTyped(finder.query);
  const results = useResults(
    stations ?? NO_STATIONS,
    query && finder.query,
    filters,
    useSortOrigin(position),
    surroundings.now,
  );
  const selected = useMemo(
    () => stations?.find(({ id }) => id === finder.selectedId) ?? null,
    [stations, finder.selectedId],
  );

  const surface = use(MapSurfaceContext);
  const [map, setMap] = useState<MapStatus>(surface ? 'fine' : 'unavailable');
  const hasMap = map !== 'unavailable';
  const hasSheet = selected !== null || finder.sameSpot !== null;
  const keepsList = finder.typing || !hasMap || view === 'list';
  const inList = keepsList && !(hasMap && hasSheet);

  const stationGone = useLiveStation(finder.selectedId).isGone;
  const advice = useAdvice({ results, location, map, live: surroundings.live, stationGone, inList }, send);

  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const statusBar = useSafeAreaInsets().top;
  const openSheet = finder.expanded ? 'expanded' : 'low';
  const layout = finderLayout(size?.height ?? 0, statusBar, hasSheet ? openSheet : 'none');
  const frame: SheetFrame = {
    height: layout.sheetHeight,
    tallest: layout.tallestSheet,
    expanded: finder.expanded,
    onExpand: (expanded) => send({ type: 'expanded', expanded }),
    onClose: () => send({ type: 'closed' }),
  };

  const rememberSearch = (): unknown =>
    query && results.matchCount > 0 && dispatch(searchUsed(results.found?.reading ?? query));
  const choose = useLatestCallback((station: Station) => {
    rememberSearch();
    send({ type: 'chose', station });
  });
  function submit(): void {
    rememberSearch();
    send({ type: 'submitted', stations: results.shown });
  }
  function goToRider(): void {
    send({ type: 'located' });
    advice.askForLocation();
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setSize(nativeEvent.layout)}
    >
      {surface && hasMap && stations && size && (
        <MapPane
          surface={surface}
          width={size.width}
          height={size.height}
          top={layout.top}
          bottom={layout.sheetHeight || THUMB_BAR_HEIGHT}
          stations={results.shown}
          stock={stock}
          selected={selected}
          aim={finder.aim}
          surroundings={surroundings}
          covered={inList}
          send={send}
          onStatus={setMap}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, inList && styles.opaque, { paddingTop: statusBar + space.gap }]}
      >
        {layout.showsSearch && (
          <SearchField query={finder.query} typing={finder.typing} overMap={!inList} send={send} onSubmit={submit} />
        )}
        {layout.showsChips && <FilterChips />}
        {!stations && <FirstLoad failed={!surroundings.live} />}
        {stations && !inList && !hasSheet && advice.notices[0] && (
          <Notice {...advice.notices[0]} style={styles.mapNotice} />
        )}
        {stations && keepsList && (
          <View style={inList ? styles.screen : styles.away}>
            <ResultList
              results={results}
              request={JSON.stringify([query, filters])}
              surroundings={surroundings}
              whenEmpty={advice.whenEmpty}
              onChoose={choose}
            >
              {finder.typing && !query && (
                <RecentSearches onPick={(recent) => send({ type: 'typed', query: recent })} />
              )}
              {advice.notices.map((notice) => (
                <Notice key={notice.message} {...notice} />
              ))}
            </ResultList>
          </View>
        )}
      </KeyboardAvoidingView>
      {stations && hasMap && !hasSheet && !finder.typing && (
        <ThumbBar inList={inList} count={results.shown.length} onLocate={goToRider} />
      )}
      {size && selected && (
        <StationSheet station={selected} surroundings={surroundings} frame={frame} onChoose={choose} />
      )}
      {finder.sameSpot && (
        <SameSpotSheet stations={finder.sameSpot} surroundings={surroundings} frame={frame} onChoose={choose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page, pointerEvents: 'auto' },
  away: { display: 'none' },
  mapNotice: { marginHorizontal: space.page, backgroundColor: colors.card, ...shadows.floating },
});
