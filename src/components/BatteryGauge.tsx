import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLow } from '../../domain/rentals/swaps';
import { colors, radii } from '../styles/theme';
import { Row } from './Row';
import { Text } from './Text';

export function BatteryGauge({ label, chargePct }: { label: string; chargePct: number }): ReactNode {
  const color = isLow({ chargePct }) ? 'error' : 'good';
  return (
    <View accessible>
      <Row>
        <Text fill size="small" color="label">
          {label}
        </Text>
        <Text bold size="headline" color={color}>{`${chargePct}%`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${chargePct}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 12, borderRadius: radii.round, backgroundColor: colors.border } });
