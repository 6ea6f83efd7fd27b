import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, shadows, space } from '../styles/theme';
import { Notice } from './Notice';

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Notice tone="good" message={text1 ?? ''} style={styles.toast} />,
  error: ({ text1, isVisible }) => isVisible && <Notice tone="error" message={text1 ?? ''} style={styles.toast} />,
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + space.gap} visibilityTime={5000} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    paddingVertical: space.wideGap,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.floating,
  },
});
