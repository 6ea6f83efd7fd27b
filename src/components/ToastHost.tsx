import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, shadows, sizes, space, type Tone } from '../styles/theme';
import { Notice } from './Notice';

function inTone(tone: Tone): ToastConfig[string] {
  return function ToastNotice({ text1, isVisible }) {
    return isVisible && <Notice tone={tone} message={text1 ?? ''} style={styles.toast} />;
  };
}

const config: ToastConfig = { success: inTone('good'), info: inTone('info'), error: inTone('error') };

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  // Below the header, so that it never covers the back arrow.
  return <Toast config={config} topOffset={top + sizes.header + space.tight} visibilityTime={5000} />;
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
