import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockLevel } from '../../../domain/stations/availability';
import { useText } from '../../i18n/useText';
import { colors, radii, space, tones } from '../../styles/theme';
import { Text } from '../Text';
import { countTone, describeCount } from './describe';
import type { CountFacts } from './facts';

export const StockTile = memo(function StockTile(facts: CountFacts): ReactNode {
  const { t } = useText();
  const { charged, isCountOld } = facts;
  const { ink, ground } = tones[countTone(facts)];
  return (
    <View
      accessible
      role="img"
      aria-label={describeCount(charged, t) + (isCountOld ? `, ${t('common.stale')}` : '')}
      style={[styles.tile, { backgroundColor: colors[ground] }, isCountOld && styles.old]}
    >
      <Text bold size="headline" color={ink} maxFontSizeMultiplier={1.2} style={styles.count}>
        {charged ?? '?'}
      </Text>
      <Text size="caption" color={isCountOld ? 'warning' : ink} maxFontSizeMultiplier={1.2}>
        {t(`stations.level.${isCountOld ? 'old' : stockLevel(charged)}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    minWidth: 58,
    alignItems: 'center',
    paddingHorizontal: space.tight,
    paddingBottom: 3,
    borderRadius: radii.control,
  },
  old: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.card },
  count: { marginBottom: -space.gap },
});
