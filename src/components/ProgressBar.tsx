import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, COMPACT_TEXT, radii, space } from '../styles/theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, share, style }: Props): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={[styles.frame, style]}>
      <Text size="caption" color="label" {...COMPACT_TEXT}>{`${label} · ${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.track, styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: 2,
    paddingHorizontal: space.wideGap,
    paddingTop: space.tight,
    paddingBottom: space.gap,
    borderRadius: radii.control,
  },
  track: { height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  done: { backgroundColor: colors.accent },
});
