import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones, type Tone } from '../styles/theme';
import { Text } from './Text';

export interface BadgeProps {
  tone: Tone;
  label: string;
}

export function Badge({ tone, label }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].ground] }]}>
      <Text bold size="caption" color={tones[tone].ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: space.gap, paddingVertical: 2, borderRadius: radii.control },
});
