import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../styles/theme';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

const CIRCLE = 30;

/** It repeats what the badge beside it says, so screen readers skip it. */
export function StepTracker({ steps, reached }: { steps: [IconName, label: string][]; reached: number }): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {steps.map(([icon, label], index) => (
        <View key={icon} style={styles.step}>
          {index < steps.length - 1 && <View style={[styles.line, index < reached && styles.travelled]} />}
          <Disc
            icon={icon}
            size={CIRCLE}
            ground={index <= reached ? 'action' : 'border'}
            ink={index <= reached ? 'onAction' : 'secondaryOnInset'}
          />
          <Text centered size="caption" bold={index === reached} color={index <= reached ? 'action' : 'secondary'}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: space.tight },
  line: {
    position: 'absolute',
    top: CIRCLE / 2 - 1,
    left: '50%',
    width: '100%',
    height: 2,
    backgroundColor: colors.border,
  },
  travelled: { backgroundColor: colors.accent },
});
