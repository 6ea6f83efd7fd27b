import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Model } from '../../../domain/records/back-office';
import { Card } from '../../components/Card';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { useText } from '../../i18n/useText';

export function ModelCard({
  model,
  onPress,
  children,
}: {
  model: Model;
  onPress?(): void;
  children?: ReactNode;
}): ReactNode {
  const { t } = useText();
  return (
    <Card onPress={onPress}>
      <Picture uri={model.photoUrl} height={130} />
      <View>
        <Text bold size="title">
          {model.name}
        </Text>
        <Text size="small" color="secondary">
          {t('booking.specs', { range: model.rangeKm, speed: model.topSpeedKmh })}
        </Text>
      </View>
      {children}
    </Card>
  );
}
