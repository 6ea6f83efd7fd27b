import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';

interface Layout {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** In a browser, the keyboard could otherwise reach a screen that another covers. */
function InertWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const webProps = { inert: !useIsFocused() };
  if (Platform.OS !== 'web') return children;
  return (
    <View style={styles.fill} {...webProps}>
      {children}
    </View>
  );
}

/** A screen that fails to render leaves the others, and the way back to them, working. */
export function guardScreen({ navigation, children }: Layout): ReactElement {
  return (
    <InertWhenCovered>
      <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>{children}</ErrorBoundary>
    </InertWhenCovered>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
