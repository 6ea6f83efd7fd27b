import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { View as AnimatedView } from 'react-native-animatable';
import { sizes } from '../styles/theme';
import { useReducedMotion } from './useReducedMotion';

const EFFECTS = {
  fadeUp: { animation: { from: { opacity: 0, translateY: 12 }, to: { opacity: 1, translateY: 0 } }, duration: 250 },
  sweep: {
    animation: { from: { translateX: -sizes.phoneColumn }, to: { translateX: sizes.phoneColumn } },
    duration: 1600,
    iterationCount: 'infinite',
  },
} as const;

interface Props {
  effect: keyof typeof EFFECTS;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Motion({ effect, ...rest }: Props): ReactNode {
  if (useReducedMotion()) return <View {...rest} />;
  return <AnimatedView {...EFFECTS[effect]} useNativeDriver={Platform.OS !== 'web'} {...rest} />;
}
