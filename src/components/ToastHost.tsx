import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, shadows, sizes, space, type Tone } from '../styles/theme';
import { Notice } from './Notice';
import { Touch } from './Touch';
import { useReducedMotion } from './useReducedMotion';

const AT_ONCE = { type: 'timing', duration: 0 } as const;

function inTone(tone: Tone): ToastConfig[string] {
  return function ToastNotice({ text1, isVisible, hide }) {
    return (
      isVisible && (
        <Touch onPress={() => hide()} style={styles.place}>
          <Notice tone={tone} message={text1 ?? ''} style={styles.toast} />
        </Touch>
      )
    );
  };
}

const config: ToastConfig = { success: inTone('good'), info: inTone('info'), error: inTone('error') };

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? AT_ONCE : undefined;
  // The header holds Back.
  const underHeader = top + sizes.header + space.tight;
  return <Toast config={config} animationConfig={animationConfig} topOffset={underHeader} visibilityTime={5000} />;
}

const styles = StyleSheet.create({
  place: { width: '94%' },
  toast: {
    paddingVertical: space.wideGap,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.floating,
  },
});
