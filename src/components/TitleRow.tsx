import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Row } from './Row';
import { Text, type TextProps } from './Text';

export function TitleRow({
  title,
  badge,
  size,
}: {
  title: string;
  badge: BadgeProps;
  size?: TextProps['size'];
}): ReactNode {
  return (
    <Row wrap style={styles.row}>
      <Text bold size={size} style={styles.title}>
        {title}
      </Text>
      <Badge {...badge} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  title: { flexShrink: 1, maxWidth: '100%' },
});
