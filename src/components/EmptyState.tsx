import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/theme';
import { Button } from './Button';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface Advice {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, hint, action }: Advice): ReactNode {
  return (
    <View style={styles.state}>
      <Disc icon={icon} size={80} ground="inset" ink="secondary" />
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
