import { createContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Highlight } from '../../../domain/search/highlight';
import { colors } from '../../styles/theme';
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

/** Its children come before the text. */
export function Highlighted({ text, ranges, fromMatch, children, ...rest }: Props): ReactNode {
  const from = fromMatch ? text.lastIndexOf(' ', ranges[0]?.[0] ?? 0) + 1 : 0;
  return (
    <Text {...rest}>
      {children}
      {from > 0 && '…'}
      {ranges.flatMap(([start, end], index) => [
        text.slice(ranges[index - 1]?.[1] ?? from, start),
        <Text key={index} testID="match" bold size={rest.size} color="action" style={styles.match}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? from)}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { backgroundColor: colors.accentTint } });
