import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../styles/theme';
import { Heading } from './Heading';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  options: number[];
  value: number;
  nameOf(option: number): string;
  /** What a screen reader says, where the name is abbreviated. */
  fullNameOf?(option: number): string;
  onChange(option: number): void;
}

/** Many short choices, four across. */
export function ChoiceGrid({ title, options, value, nameOf, fullNameOf, onChange }: Props): ReactNode {
  return (
    <>
      <Heading>{title}</Heading>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Touch
            key={option}
            role="radio"
            aria-label={fullNameOf?.(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.cell, option === value && styles.chosen]}
          >
            <Text bold centered size="small" color={option === value ? 'onAction' : 'text'}>
              {nameOf(option)}
            </Text>
          </Touch>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: '25%', borderRadius: radii.control },
  chosen: { backgroundColor: colors.action },
});
