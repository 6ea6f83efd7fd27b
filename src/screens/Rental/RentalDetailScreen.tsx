import type { ReactNode } from 'react';
import type { Rental } from '../../../domain/records/rider';
import { canCancel } from '../../../domain/rentals/timing';
import { Card } from '../../components/Card';
import { Outcome } from '../../components/Outcome';
import { QrCode } from '../../components/QrCode';
import { ReturnCharges } from '../../components/records/ReturnCharges';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useRecord, useRentalRecords } from '../../hooks/useRecords';
import { useRentalState } from '../../hooks/useRentalState';
import { useText } from '../../i18n/useText';
import type { StackProps, StackRoutes } from '../../types/routes';
import type { ShownRentalState } from '../../types/rentals';
import { Help } from '../shared/Help';
import { Page, PendingPage } from '../shared/Page';
import { Refunds } from '../shared/Refunds';
import { CancelRentalButton } from './CancelRentalButton';
import { NextStep } from './NextStep';
import { RentalFacts } from './RentalFacts';
import { RentalPayments, RentalReceipt } from './RentalMoney';
import { RentalNotice } from './RentalNotice';

const NEWS_IN: Partial<Record<ShownRentalState, string[]>> = {
  paid: ['paid'],
  active: ['pickedUp'],
  returned: ['returned', 'paid'],
};

function RentalDetail({ rental, just }: { rental: Rental } & Pick<StackRoutes['RentalDetail'], 'just'>): ReactNode {
  const { t } = useText();
  const refunds = useRentalRecords('refunds', rental.id);
  // The clock ticks by the minute, so it can trail a rental that has just been made.
  const now = Math.max(useNow(), rental.createdAt);
  const state = useRentalState(rental, now);
  return (
    <Page
      key={state}
      title={t('rental.title')}
      trailing={<Help look="icon" reference={rental.pickupCode} />}
      footer={state !== 'checking' && <NextStep rental={rental} state={state} />}
    >
      {just && NEWS_IN[state]?.includes(just) && <Outcome kind="good" title={t(`rental.just.${just}`)} />}
      <RentalNotice rental={rental} now={now} />
      {state === 'paid' && (
        <Card compact>
          <QrCode value={rental.pickupCode} label={t('rental.pickupQr')} />
          <Text bold centered selectable size="title">
            {rental.pickupCode}
          </Text>
          <Text centered size="small" color="secondary">
            {t('rental.pickupQrHint')}
          </Text>
        </Card>
      )}
      {state === 'returned' && (
        <Card title={t('rental.charges')}>
          <ReturnCharges {...rental} />
        </Card>
      )}
      <Refunds refunds={refunds} />
      <RentalFacts rental={rental} state={state} />
      <RentalReceipt rental={rental} />
      {(state === 'returned' || state === 'cancelled') && <RentalPayments rentalId={rental.id} />}
      {state !== 'checking' && canCancel({ ...rental, state }, now) && <CancelRentalButton rental={rental} />}
    </Page>
  );
}

export function RentalDetailScreen({ route }: StackProps<'RentalDetail'>): ReactNode {
  const { t } = useText();
  const { rentalId, just } = route.params;
  const { value: rental, failed } = useRecord('rentals', rentalId);
  return rental ? (
    <RentalDetail rental={rental} just={just} />
  ) : (
    <PendingPage title={t('rental.title')} failed={failed} />
  );
}
