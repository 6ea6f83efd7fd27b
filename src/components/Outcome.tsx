import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, space } from '../styles/theme';
import { Disc } from './Disc';
import { Text } from './Text';

const ICONS = { good: 'checkmark', error: 'close' } as const;

interface Props {
  kind: 'good' | 'error' | 'waiting';
  title: string;
  hint?: string;
}

export function Outcome({ kind, title, hint }: Props): ReactNode {
  // A short phone needs the room for what to do next.
  const size = useWindowDimensions().height >= sizes.tallPhone ? 100 : 56;
  return (
    <View role="status" aria-live="polite" style={styles.outcome}>
      {kind === 'waiting' ? (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      ) : (
        <Disc icon={ICONS[kind]} size={size} ground={kind} ink="onAction" />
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
