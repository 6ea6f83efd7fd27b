import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export const IconButton = memo(function IconButton({ icon, label, color = 'label', style, ...rest }: Props): ReactNode {
  return (
    <Touch aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Touch>
  );
});

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
