import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { placeName } from '../../../domain/stations/station';
import { BatteryGauge } from '../../components/BatteryGauge';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Card } from '../../components/Card';
import { Outcome } from '../../components/Outcome';
import { Receipt } from '../../components/Receipt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { Page, PendingPage } from '../shared/Page';

const OUTCOMES = { completed: 'good', cancelled: 'error', pending_payment: 'waiting' } as const;

export function SwapDetailScreen({ route }: StackProps<'SwapDetail'>): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const { value: swap, failed } = useRecord('swaps', route.params.swapId);
  if (!swap) return <PendingPage title={t('swaps.title')} failed={failed} />;

  const footer = (
    <ButtonPair>
      <Button
        kind="secondary"
        label={t('rental.view')}
        onPress={() => go.to('RentalDetail', { rentalId: swap.rentalId })}
      />
      {swap.state === 'pending_payment' ? (
        <Button
          label={t('swaps.payNow')}
          onPress={() => go.to('Checkout', { purpose: 'swap_fee', targetId: swap.id })}
        />
      ) : (
        <Button label={t('common.toHome')} onPress={() => go.toTab('Home')} />
      )}
    </ButtonPair>
  );
  return (
    <Page title={t('swaps.title')} footer={footer}>
      <Outcome kind={OUTCOMES[swap.state]} title={t(`swaps.outcomes.${swap.state}`)} />
      <Card>
        {swap.oldPct !== null && <BatteryGauge label={t('swaps.oldBattery')} chargePct={swap.oldPct} />}
        <BatteryGauge label={t('swaps.newBattery')} chargePct={swap.newPct} />
        <Receipt
          lines={[
            [t('swaps.station'), placeName(swap.station, format.language)],
            [t('swaps.serial'), swap.newSerial],
            [t('payments.date'), format.dateTime(swap.createdAt)],
          ]}
          total={swap.state === 'cancelled' ? undefined : [t('payments.purposes.swap_fee'), formatThb(swap.feeThb)]}
        />
      </Card>
    </Page>
  );
}
