import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { sendAction } from '../../services/callService';
import type { StackProps } from '../../types/routes';
import { Page, PendingPage } from '../shared/Page';
import { BikeScanner } from './BikeScanner';
import { RentalNotice } from './RentalNotice';

export function PickupScreen({ route }: StackProps<'Pickup'>): ReactNode {
  const { t } = useText();
  const now = useNow();
  const { value: rental, failed } = useRecord('rentals', route.params.rentalId);
  if (!rental) return <PendingPage title={t('rental.confirmPickup')} failed={failed} />;
  return (
    <Page title={t('rental.confirmPickup')}>
      <RentalNotice rental={rental} now={now} />
      <BikeScanner
        rental={rental}
        outcome="pickedUp"
        send={(code) => sendAction('confirmPickup', { rentalId: rental.id, code })}
      />
    </Page>
  );
}
