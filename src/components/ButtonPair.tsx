import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/theme';

/** Side by side where both labels fit, and stacked where they do not. */
export function ButtonPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, (button) => button && <View style={styles.half}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  half: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});
