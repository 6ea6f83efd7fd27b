import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockLevel, type StockLevel } from '../../../domain/stations/availability';
import { useText } from '../../i18n/useText';
import { colors, radii, space, tones, type Tone } from '../../styles/theme';
import { Text } from '../Text';
import { describeCount } from './describe';

const TONES: Record<StockLevel, Tone> = { stocked: 'good', low: 'warning', empty: 'error', unknown: 'neutral' };

export const StockTile = memo(function StockTile({
  charged,
  closed,
}: {
  charged: number | null;
  closed: boolean;
}): ReactNode {
  const { t } = useText();
  const level = stockLevel(charged);
  const { ink, ground } = tones[closed ? 'neutral' : TONES[level]];
  return (
    <View
      accessible
      role="img"
      aria-label={describeCount(charged, t)}
      style={[styles.tile, { backgroundColor: colors[ground] }]}
    >
      <Text bold size="headline" color={ink} maxFontSizeMultiplier={1.2} style={styles.count}>
        {charged ?? '?'}
      </Text>
      <Text size="caption" color={ink} maxFontSizeMultiplier={1.2}>
        {t(`stations.level.${level}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { minWidth: 60, alignItems: 'center', padding: space.tight, borderRadius: radii.control },
  count: { marginBottom: -space.gap },
});
