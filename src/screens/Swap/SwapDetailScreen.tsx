import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { placeName } from '../../../domain/stations/station';
import { BatteryGauge } from '../../components/BatteryGauge';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Outcome } from '../../components/Outcome';
import { Receipt } from '../../components/Receipt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { Page, PendingPage } from '../shared/Page';
import { CancelSwapButton } from './CancelSwapButton';

const OUTCOMES = { completed: 'good', cancelled: 'neutral', pending_payment: 'waiting' } as const;

export function SwapDetailScreen({ route }: StackProps<'SwapDetail'>): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const { value: swap, failed } = useRecord('swaps', route.params.swapId);
  if (!swap) return <PendingPage title={t('swaps.title')} failed={failed} />;

  const isCancelled = swap.state === 'cancelled';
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
      <Outcome
        kind={OUTCOMES[swap.state]}
        title={t(`swaps.outcomes.${swap.state}`)}
        hint={isCancelled ? t('swaps.notSwapped') : undefined}
      />
      <Card>
        {!isCancelled && swap.oldPct !== null && <BatteryGauge label={t('swaps.oldBattery')} chargePct={swap.oldPct} />}
        {!isCancelled && <BatteryGauge label={t('swaps.newBattery')} chargePct={swap.newPct} />}
        <Receipt
          lines={[
            [t('swaps.serial'), !isCancelled && swap.newSerial],
            [t('payments.date'), format.dateTime(swap.createdAt)],
          ]}
          total={isCancelled ? undefined : [t('payments.purposes.swap_fee'), formatThb(swap.feeThb)]}
        />
        <MenuRow
          icon="location-outline"
          title={placeName(swap.station, format.language)}
          hint={t('swaps.viewStation')}
          onPress={() => go.toStation(swap.stationId)}
        />
      </Card>
      {swap.state === 'pending_payment' && <CancelSwapButton swap={swap} />}
    </Page>
  );
}
