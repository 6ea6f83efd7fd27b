import type { ReactNode } from 'react';
import { isLow } from '../../../domain/rentals/swaps';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBestStation } from '../../hooks/useBestStation';
import { useBattery } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';

function Banner(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const { station } = useBestStation();
  const onPress = (): void => (station ? go.toStation(station.id) : go.toChargedStations());
  const action = { label: t('swaps.findStation'), onPress };
  return <Notice tone="error" icon="battery-dead-outline" message={t('swaps.low')} action={action} />;
}

export function LowBatteryBanner(): ReactNode {
  const battery = useBattery().value;
  return battery && isLow(battery) ? <Banner /> : null;
}
