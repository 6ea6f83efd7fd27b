import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, space } from '../styles/theme';
import { Heading } from './Heading';
import { Touch } from './Touch';

interface Props {
  title?: string;
  /** The smaller card of a list. */
  compact?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, compact, onPress, style, children }: Props): ReactNode {
  const Frame = onPress ? Touch : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.card, compact && styles.compact, style]}>
      {title && <Heading>{title}</Heading>}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.wideGap,
    padding: space.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  compact: { gap: space.tight, padding: space.page, borderRadius: radii.control },
});
