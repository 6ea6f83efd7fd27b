import type { ReactNode } from 'react';
import { isStale } from '../../../domain/freshness';
import type { Battery } from '../../../domain/records/back-office';
import { BatteryGauge } from '../../components/BatteryGauge';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { useText } from '../../i18n/useText';
import { online } from '../../services/connectionService';

export function BatteryReading({
  battery: { chargePct, updatedAt },
  label,
}: {
  battery: Battery;
  label: string;
}): ReactNode {
  const { format } = useText();
  const now = useNow();
  const doubtful = !useObservable(online) || isStale(updatedAt, now);
  return (
    <>
      <BatteryGauge label={label} chargePct={chargePct} />
      {doubtful && (
        <Text size="caption" color="warning">
          {format.freshness(updatedAt, now, doubtful)}
        </Text>
      )}
    </>
  );
}
