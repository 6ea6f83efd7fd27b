import { use, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { MapSurfaceContext } from '../../components/map/surface';
import { Pending } from '../../components/Pending';
import { ProgressBar } from '../../components/ProgressBar';
import { useLocationState } from '../../hooks/useLocationState';
import { useStationNetwork, useStationRefresh, useSurroundings } from '../../hooks/useStations';
import { useUiState } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { colors, shadows, sizes, space } from '../../styles/theme';
import type { TabProps } from '../../types/routes';
import { modeOf, selectedIdOf, showsMap } from './finderState';
import { useBackPress } from './hooks/useBackPress';
import { useFinder } from './hooks/useFinder';
import { useFinderLayout } from './hooks/useFinderLayout';
import { useResults } from './hooks/useResults';
import { useReturnToRider } from './hooks/useReturnToRider';
import { useSearchActions } from './hooks/useSearchActions';
import { FilterChips } from './sections/FilterChips';
import { ListPane } from './sections/ListPane';
import type { MapStatus } from './sections/MapLoader';
import { hasMapNotice, MapNotice } from './sections/MapNotice';
import { MapPane } from './sections/MapPane';
import { SearchField } from './sections/SearchField';
import { FinderSheet } from './sheet/FinderSheet';

export function StationsScreen(screen: TabProps<'Stations'>): ReactNode {
  const { t } = useText();
  const filters = useUiState((state) => state.finder.filters);
  const view = useUiState((state) => state.finder.view);
  const [finder, send] = useFinder(screen);
  const { query, place, panel } = finder;
  const { stations, progress } = useStationNetwork();
  const { refresh } = useStationRefresh();
  const surroundings = useSurroundings(useLocationState('once'), place);
  const results = useResults(finder, filters, surroundings.position, surroundings.now);
  const selectedId = selectedIdOf(panel);
  const selected = useMemo(() => stations?.find(({ id }) => id === selectedId) ?? null, [stations, selectedId]);

  const surface = use(MapSurfaceContext);
  const [mapStatus, setMapStatus] = useState<MapStatus>('fine');
  const hasMap = surface !== null && mapStatus !== 'unavailable';
  const mode = modeOf(panel, view, hasMap);
  const notice = { results, surroundings, isMapSlow: mapStatus === 'slow' };
  const { layout, frame, statusBar, onLayout } = useFinderLayout(mode, hasMapNotice(notice));
  // A rider who keeps to the list never pays for loading the map.
  const [wasMapShown, setMapShown] = useState(showsMap(mode));
  if (!wasMapShown && showsMap(mode)) setMapShown(true);

  const { chooseStation, choosePlace, submit, goBack } = useSearchActions(finder, results, send);
  useBackPress(panel.kind === 'none' ? null : goBack);
  useReturnToRider(finder, selected, surroundings.position, send);

  const shared = { mode, results, surroundings, send };
  return (
    <View style={styles.screen} onLayout={onLayout}>
      {stations && hasMap && wasMapShown && (
        <MapPane
          {...shared}
          surface={surface}
          frame={frame}
          finder={finder}
          filters={filters}
          selected={selected}
          onStatus={setMapStatus}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, !showsMap(mode) && styles.opaque, { paddingTop: statusBar + space.gap }]}
      >
        {layout.showsSearch && <SearchField query={query} mode={mode} send={send} onSubmit={submit} onBack={goBack} />}
        {layout.showsChips && <FilterChips place={place} send={send} />}
        {progress !== null && surroundings.isLive && (
          <ProgressBar label={t('stations.loading')} share={progress} style={styles.progress} />
        )}
        {!stations && (
          <ScrollView contentContainerStyle={styles.pending}>
            <Pending failed={!surroundings.isLive} onRetry={refresh} />
          </ScrollView>
        )}
        {stations && mode === 'map' && <MapNotice {...notice} />}
        {stations && (view === 'list' || !showsMap(mode)) && (
          <ListPane
            {...shared}
            request={JSON.stringify([query, place, filters])}
            likelyHeight={frame.height - frame.top - (mode === 'search' ? 0 : sizes.header)}
            hasMap={hasMap}
            onChoose={chooseStation}
            onChoosePlace={choosePlace}
          />
        )}
      </KeyboardAvoidingView>
      <FinderSheet
        panel={panel}
        selected={selected}
        layout={layout}
        surroundings={surroundings}
        send={send}
        onChoose={chooseStation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page, pointerEvents: 'auto' },
  pending: { flexGrow: 1, paddingHorizontal: space.page },
  progress: {
    marginHorizontal: space.page,
    marginBottom: space.tight,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
