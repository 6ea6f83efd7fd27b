import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceChoice } from '../../../../domain/places/finder';
import type { Station } from '../../../../domain/stations/station';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useStationRefresh } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { colors, COMPACT_TEXT, space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';
import { LocationNotice } from '../../shared/LocationNotice';
import type { Mode, Send } from '../finderState';
import { useEmptyAdvice } from '../hooks/useEmptyAdvice';
import type { Results } from '../hooks/useResults';
import { PlaceSuggestion } from './PlaceSuggestion';
import { RecentSearches } from './RecentSearches';
import { ResultList } from './ResultList';
import { ResultNotice } from './ResultNotice';
import { ViewToggle } from './ViewToggle';

// Above a keyboard, more would push the first station out of sight.
const SUGGESTIONS_ABOVE_STATIONS = 2;

interface Props {
  mode: Mode;
  results: Results;
  request: string;
  surroundings: Surroundings;
  hasMap: boolean;
  send: Send;
  onChoose(station: Station): void;
  onChoosePlace(choice: PlaceChoice): void;
}

export const ListPane = memo(function ListPane({ mode, hasMap, send, onChoosePlace, ...rows }: Props): ReactNode {
  const { t } = useText();
  const { results, surroundings } = rows;
  const { found, list, order, isIndexing } = results;
  const { isRefreshing, refresh } = useStationRefresh();
  const advice = useEmptyAdvice(results);
  const isTyping = mode === 'search';
  const offered = isTyping ? (found?.suggestions ?? []) : [];
  const suggestions = list.count > 0 ? offered.slice(0, SUGGESTIONS_ABOVE_STATIONS) : offered;

  const header = (
    <View>
      {isTyping && !found && <RecentSearches onPick={(query) => send({ type: 'typed', query })} />}
      {!isTyping && !surroundings.isLive && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} style={styles.strip} />
      )}
      {!isTyping && !hasMap && (
        <Notice tone="neutral" icon="map-outline" message={t('stations.mapUnavailable')} style={styles.strip} />
      )}
      {!isTyping && <LocationNotice style={styles.strip} />}
      <ResultNotice results={results} style={styles.strip} />
      {suggestions.map((choice, at) => (
        <PlaceSuggestion key={at} {...choice} onChoose={onChoosePlace} />
      ))}
      {advice && (advice.action || suggestions.length === 0) && <EmptyState {...advice} />}
      {isIndexing && list.count === 0 && <Skeleton />}
    </View>
  );

  // Under a sheet it keeps its layout, and with that its scroll position.
  const isHidden = mode === 'sheetOverMap';
  return (
    <View aria-hidden={isHidden} collapsable={false} style={[styles.pane, isHidden && styles.hidden]}>
      <ResultList {...rows} header={header} isRefreshing={isRefreshing} onRefresh={refresh} />
      {!isTyping && (
        <Row style={styles.bar}>
          <View aria-live="polite" style={styles.summary}>
            <Text bold size="small" color="label" {...COMPACT_TEXT}>
              {t('stations.count', { count: list.count })}
            </Text>
            <Text size="caption" color="secondary" {...COMPACT_TEXT}>
              {t(`stations.order.${order}`)}
            </Text>
          </View>
          <IconButton icon="refresh-outline" label={t('stations.refresh')} disabled={isRefreshing} onPress={refresh} />
          {hasMap && <ViewToggle to="map" />}
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
  strip: { paddingHorizontal: space.page, borderRadius: 0 },
  bar: { paddingHorizontal: space.page, paddingVertical: space.tight, borderTopWidth: 1, borderColor: colors.border },
  summary: { flex: 1 },
});
