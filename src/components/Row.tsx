import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../styles/theme';

export function Row({ wrap, style, ...rest }: ViewProps & { wrap?: boolean }): ReactNode {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.gap },
  wrap: { flexWrap: 'wrap' },
});
