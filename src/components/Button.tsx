import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space, type ColorName } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

type Kind = 'primary' | 'secondary' | 'danger' | 'link';

interface Props extends TouchProps {
  label: string;
  kind?: Kind;
  icon?: IconName;
  busy?: boolean;
  /** Takes no tap, and looks as usual. */
  isInert?: boolean;
  maxFontSizeMultiplier?: number;
}

const INK: Record<Kind, ColorName> = { primary: 'onAction', secondary: 'label', danger: 'onAction', link: 'action' };

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  isInert,
  disabled,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}: Props): ReactNode {
  const ink = disabled ? 'secondaryOnInset' : INK[kind];
  return (
    <Touch
      aria-busy={busy}
      disabled={disabled || busy || isInert}
      style={[styles.button, styles[kind], disabled && kind !== 'link' && styles.disabled, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text
        bold
        centered
        color={ink}
        size={kind === 'link' ? 'small' : 'body'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.wideGap,
    paddingVertical: space.tight,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.error },
  link: { minHeight: sizes.target, paddingHorizontal: space.gap },
  disabled: { backgroundColor: colors.border, borderWidth: 0 },
  label: { flexShrink: 1 },
});
