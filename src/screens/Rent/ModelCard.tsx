import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Model } from '../../../domain/records/back-office';
import { Card } from '../../components/Card';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { useText } from '../../i18n/useText';
import { space } from '../../styles/theme';

interface Props {
  model: Model;
  /** Puts a small photo beside the name. */
  compact?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

export function ModelCard({ model, compact, onPress, children }: Props): ReactNode {
  const { t } = useText();
  return (
    <Card compact={compact} onPress={onPress}>
      <View style={[styles.head, compact && styles.beside]}>
        <Picture square={compact} uri={model.photoUrl} height={compact ? 72 : 130} />
        <View style={styles.words}>
          <Text bold size="title" numberOfLines={compact ? 2 : undefined}>
            {model.name}
          </Text>
          <Text size="small" color="secondary">
            {t('booking.specs', { range: Math.round(model.rangeKm), speed: Math.round(model.topSpeedKmh) })}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.wideGap },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
});
