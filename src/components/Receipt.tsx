import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../styles/theme';
import { Row } from './Row';
import { Text } from './Text';

/** A line with no value is left out. */
export type ReceiptLine = [label: string, value: string | null | undefined | false];

export function Receipt({ lines, total }: { lines: ReceiptLine[]; total?: [label: string, value: string] }): ReactNode {
  return (
    <View style={styles.inset}>
      {lines.map(([label, value], index) =>
        value ? (
          <Row key={index} accessible wrap>
            <Text size="small" color="secondaryOnInset" style={styles.label}>
              {label}
            </Text>
            <Text bold size="small" style={styles.value}>
              {value}
            </Text>
          </Row>
        ) : null,
      )}
      {total && (
        <Row accessible wrap style={styles.total}>
          <Text bold style={styles.label}>
            {total[0]}
          </Text>
          <Text bold size="title" color="action" style={styles.value}>
            {total[1]}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { gap: space.tight, padding: space.wideGap, borderRadius: radii.control, backgroundColor: colors.inset },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  total: { marginTop: space.tight, paddingTop: space.gap, borderTopWidth: 1, borderColor: colors.inputBorder },
});
