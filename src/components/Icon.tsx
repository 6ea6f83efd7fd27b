import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { colors, type ColorName } from '../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
