import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../styles/theme';

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  fixed?: boolean;
  refresh?: { refreshing: boolean; onRefresh(): void };
  children: ReactNode;
}

export function Screen({ header, footer, fixed, refresh, children }: ScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it too leaves the keyboard for the app to avoid.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {header}
      {fixed ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: space.page + bottom }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: space.wideGap + bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.page, gap: space.wideGap },
  footer: {
    gap: space.gap,
    paddingHorizontal: space.page,
    paddingTop: space.wideGap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
