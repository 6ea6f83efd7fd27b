import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../styles/theme';
import { Button } from './Button';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

// With larger text, the picture would push the button off a small screen.
const MAX_FONT_SCALE_WITH_PICTURE = 1.5;

export interface Advice {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, hint, action }: Advice): ReactNode {
  const hasPicture = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_PICTURE;
  return (
    <View style={styles.state}>
      {hasPicture && <Disc icon={icon} size={80} ground="inset" ink="secondary" />}
      <Text bold centered size="title">
        {title}
      </Text>
      <Text centered size="small" color="secondary">
        {hint}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gap, padding: space.page },
  action: { marginTop: space.tight, paddingHorizontal: space.card },
});
