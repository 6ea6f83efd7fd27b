import type { ReactNode } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  StyleSheet,
  type TextProps as NativeProps,
  type TextStyle,
} from 'react-native';
import { colors, fonts, fontSizes, LINE_HEIGHT, type ColorName } from '../styles/theme';

export interface TextProps extends NativeProps {
  size?: keyof typeof fontSizes;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Takes the free width of a row, and wraps inside it. */
  fill?: boolean;
}

export function Text({ size = 'body', color = 'text', bold, centered, fill, style, ...rest }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        bold ? styles.bold : styles.regular,
        sized[size],
        colored[color],
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

/** Large text needs more lines for the same words. */
export function scaledLines(lines: number): number {
  return Math.round(lines * Math.max(1, PixelRatio.getFontScale()));
}

function stylesOf<Value>(
  tokens: Record<string, Value>,
  toStyle: (value: Value) => TextStyle,
): Record<string, TextStyle> {
  return StyleSheet.create(Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, toStyle(value)])));
}

const sized = stylesOf(fontSizes, (fontSize) => ({ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) }));
const colored = stylesOf(colors, (color) => ({ color }));
const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
