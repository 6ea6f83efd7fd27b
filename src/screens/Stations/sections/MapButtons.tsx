import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Battery } from '../../../../domain/records/back-office';
import { isLow } from '../../../../domain/rentals/swaps';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { withRange } from '../../../components/stations/describe';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useLocationRequest } from '../../../hooks/useLocationState';
import { useBattery } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { colors, radii, shadows, sizes, space } from '../../../styles/theme';
import type { FinderState, Send } from '../finderState';
import { ViewToggle } from './ViewToggle';

const PILL_TEXT = { size: 'small', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

function BatteryPill({ battery }: { battery: Battery }): ReactNode {
  const { t } = useText();
  const summary = withRange(`${battery.chargePct}%`, battery.estRangeKm, t);
  const isNarrow = useWindowDimensions().width < sizes.narrowPhone;
  const color = isLow(battery) ? 'error' : 'good';
  return (
    <Row accessible role="img" aria-label={t('stations.battery', { summary })} style={[styles.floating, styles.pill]}>
      {!isNarrow && (
        <Icon name={isLow(battery) ? 'battery-dead-outline' : 'battery-half-outline'} size={20} color={color} />
      )}
      <Text bold color={color} {...PILL_TEXT}>
        {summary}
      </Text>
    </Row>
  );
}

interface Props {
  count: number;
  finder: FinderState;
  send: Send;
  onOpenList(): void;
}

export const MapButtons = memo(function MapButtons({ count, finder, send, onOpenList }: Props): ReactNode {
  const { t } = useText();
  const battery = useBattery().value;
  const { isLocating, request } = useLocationRequest();
  return (
    <Row style={styles.bar}>
      {battery ? (
        <BatteryPill battery={battery} />
      ) : (
        <View style={[styles.floating, styles.pill]}>
          <Text color="label" aria-live="polite" {...PILL_TEXT}>
            {t('stations.count', { count })}
          </Text>
        </View>
      )}
      <Touch
        aria-label={t('stations.myLocation')}
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={() => request().then(() => send({ type: 'riderFound', askedIn: finder }))}
        style={styles.floating}
      >
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.action} />
        ) : (
          <Icon name="locate-outline" color="action" />
        )}
      </Touch>
      <ViewToggle to="list" onPress={onOpenList} />
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end', paddingHorizontal: space.gap, pointerEvents: 'box-none' },
  floating: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.card, ...shadows.floating },
  pill: {
    flexShrink: 1,
    columnGap: space.tight,
    marginRight: 'auto',
    paddingHorizontal: space.wideGap,
    paddingVertical: space.tight,
  },
});
