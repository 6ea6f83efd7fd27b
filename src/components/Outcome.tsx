import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, space } from '../styles/theme';
import { Disc } from './Disc';
import { Text } from './Text';

const DISCS = {
  good: { icon: 'checkmark', ground: 'good' },
  error: { icon: 'close', ground: 'error' },
  neutral: { icon: 'remove', ground: 'secondary' },
} as const;

export interface OutcomeProps {
  kind: keyof typeof DISCS | 'waiting';
  title: string;
  hint?: string;
}

export function Outcome({ kind, title, hint }: OutcomeProps): ReactNode {
  // A short phone needs the room for what to do next.
  const size = useWindowDimensions().height >= sizes.tallPhone ? 100 : 56;
  return (
    <View role="status" aria-live="polite" style={styles.outcome}>
      {kind === 'waiting' ? (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      ) : (
        <Disc {...DISCS[kind]} size={size} ink="onAction" />
      )}
      <Text bold centered size={kind === 'waiting' ? 'title' : 'headline'}>
        {title}
      </Text>
      {hint && (
        <Text centered size="small" color="label">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'center', gap: space.gap, paddingVertical: space.gap } });
