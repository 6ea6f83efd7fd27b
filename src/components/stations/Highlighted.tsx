import { createContext, memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Highlight } from '../../../domain/search/highlight';
import { colors, fonts } from '../../styles/theme';
import { Text, type TextProps } from '../Text';

export const noHighlight: Highlight = () => [];

/** What the search matched. It comes by context, so that a keystroke redraws a row's words and not the row. */
export const HighlightContext = createContext(noHighlight);

interface Props extends TextProps {
  text: string;
  ranges: readonly [start: number, end: number][];
  /** Drops the words before the first match, for text that may be cut off at its end. */
  fromMatch?: boolean;
}

function MarkedText({ text, ranges, fromMatch, children, ...rest }: Props): ReactNode {
  const from = fromMatch ? text.lastIndexOf(' ', ranges[0]?.[0] ?? 0) + 1 : 0;
  return (
    <Text {...rest}>
      {children}
      {from > 0 && '…'}
      {ranges.flatMap(([start, end], index) => [
        text.slice(ranges[index - 1]?.[1] ?? from, start),
        <NativeText key={index} testID="match" style={styles.match}>
          {text.slice(start, end)}
        </NativeText>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? from)}
    </Text>
  );
}

function areSameProps({ ranges, ...rest }: Props, { ranges: nextRanges, ...nextRest }: Props): boolean {
  return ranges.join() === nextRanges.join() && shallowEqual(rest, nextRest);
}

/** Its children come before the text. */
export const Highlighted = memo(MarkedText, areSameProps);

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold, color: colors.action, backgroundColor: colors.accentTint },
});
