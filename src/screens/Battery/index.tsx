import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Receipt } from '../../components/Receipt';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBattery } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { refreshBattery } from '../../services/recordService';
import { Page, PendingPage } from '../shared/Page';
import { BatteryReading } from './BatteryReading';
import { LowBatteryBanner } from './LowBatteryBanner';

export function BatteryScreen(): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const { busy, run } = useAction();
  const { value: battery, failed } = useBattery();
  const page = {
    title: t('swaps.battery'),
    footer: <Button label={t('swaps.findStation')} onPress={go.toChargedStations} />,
  };
  if (battery === undefined) return <PendingPage {...page} failed={failed} />;
  if (battery === null)
    return (
      <Page {...page}>
        <EmptyState icon="battery-half-outline" title={t('swaps.noReading')} hint={t('swaps.noReadingHint')} />
      </Page>
    );

  const { id, serial, estRangeKm, updatedAt } = battery;
  const onRefresh = (): void => void run(() => refreshBattery(id));
  return (
    <Page
      {...page}
      refresh={{ refreshing: busy, onRefresh }}
      trailing={<IconButton icon="refresh-outline" label={t('swaps.refresh')} disabled={busy} onPress={onRefresh} />}
    >
      <LowBatteryBanner />
      <Card>
        <BatteryReading battery={battery} label={t('swaps.charge')} />
        <Receipt
          lines={[
            [t('swaps.range'), estRangeKm !== null && t('common.km', { value: Math.round(estRangeKm) })],
            [t('swaps.serial'), serial],
            [t('swaps.updated'), updatedAt !== null && format.dateTime(updatedAt)],
          ]}
        />
      </Card>
    </Page>
  );
}
