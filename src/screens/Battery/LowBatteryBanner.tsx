import type { ReactNode } from 'react';
import { isLow } from '../../../domain/rentals/swaps';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBattery } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';

export function LowBatteryBanner(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const battery = useBattery().value;
  if (!battery || !isLow(battery)) return null;
  return (
    <Notice
      tone="error"
      icon="battery-dead-outline"
      message={t('swaps.low')}
      action={{ label: t('swaps.findStation'), onPress: go.toChargedStations }}
    />
  );
}
