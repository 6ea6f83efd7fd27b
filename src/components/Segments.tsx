import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../styles/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({ label, options, value, nameOf, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tray}>
      {options.map((option) => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View style={[styles.pill, option === value && styles.chosen]}>
            <Text
              bold
              centered
              size="small"
              maxFontSizeMultiplier={1.3}
              color={option === value ? 'onAction' : 'label'}
            >
              {nameOf(option)}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.tight,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, paddingVertical: space.tight },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.small },
  chosen: { backgroundColor: colors.action },
});
