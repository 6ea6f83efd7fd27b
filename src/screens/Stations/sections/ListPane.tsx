import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useStationRefresh } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { colors, COMPACT_TEXT, space } from '../../../styles/theme';
import type { Mode } from '../finderState';
import { ResultList, type ResultListProps } from './ResultList';
import { ViewToggle } from './ViewToggle';

const RefreshButton = memo(function RefreshButton(): ReactNode {
  const { t } = useText();
  const { isRefreshing, refresh } = useStationRefresh();
  const icon = isRefreshing ? 'hourglass-outline' : 'refresh-outline';
  return <IconButton icon={icon} label={t('stations.refresh')} disabled={isRefreshing} onPress={refresh} />;
});

export function ListPane({ mode, ...list }: { mode: Mode } & Omit<ResultListProps, 'isTyping'>): ReactNode {
  const { t } = useText();
  // Under a sheet it keeps its layout, and with that its scroll position.
  const isHidden = mode === 'sheetOverMap';
  return (
    <View aria-hidden={isHidden} collapsable={false} style={[styles.pane, isHidden && styles.hidden]}>
      <ResultList {...list} isTyping={mode === 'search'} />
      {mode !== 'search' && (
        <Row style={styles.bar}>
          <View aria-live="polite" style={styles.summary}>
            <Text bold size="small" color="label" {...COMPACT_TEXT}>
              {t('stations.count', { count: list.results.list.count })}
            </Text>
            <Text size="caption" color="secondary" {...COMPACT_TEXT}>
              {t(`stations.order.${list.results.order}`)}
            </Text>
          </View>
          <RefreshButton />
          {list.hasMap && <ViewToggle to="map" />}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
  bar: { paddingHorizontal: space.page, paddingVertical: space.tight, borderTopWidth: 1, borderColor: colors.border },
  summary: { flex: 1 },
});
