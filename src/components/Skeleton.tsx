import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../i18n/useText';
import { colors, radii, space } from '../styles/theme';
import { Motion } from './Motion';
import { Row } from './Row';

const SHINE = [`${colors.card}00`, `${colors.card}B0`, `${colors.card}00`] as const;

/** Cards in the shape of the ones that are on their way. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useText();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: cards }, (_, index) => (
        <Row key={index} style={styles.card}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
          <Motion effect="sweep" style={StyleSheet.absoluteFill}>
            <LinearGradient colors={SHINE} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
          </Motion>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.wideGap },
  card: {
    padding: space.page,
    columnGap: space.wideGap,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  picture: { width: 56, height: 56, borderRadius: radii.control, backgroundColor: colors.border },
  lines: { flex: 1, gap: space.wideGap },
  line: { height: 14, borderRadius: radii.small, backgroundColor: colors.border },
  short: { width: '55%' },
});
