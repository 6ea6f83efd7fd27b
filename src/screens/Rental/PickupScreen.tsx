import type { ReactNode } from 'react';
import type { Rental } from '../../../domain/records/rider';
import { pickupOpensAt } from '../../../domain/rentals/timing';
import { Notice } from '../../components/Notice';
import { describePlateChange } from '../../components/records/describe';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useConfirmPickup, useReportBikeMissing } from '../../hooks/useRentalActions';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { ConfirmedRequest } from '../shared/ConfirmedRequest';
import { PendingPage } from '../shared/Page';
import { BikeScanPage } from './BikeScanPage';
import { RentalNotice } from './RentalNotice';

function BikeMissingButton({ rental }: { rental: Rental }): ReactNode {
  const { t } = useText();
  return (
    <ConfirmedRequest
      request={useReportBikeMissing(rental)}
      label={t('rental.missing')}
      title={t('rental.missingTitle', { plate: rental.plate ?? '' })}
      message={t('rental.missingHint')}
      actionLabel={t('rental.missingAction')}
    />
  );
}

function Pickup({ rental }: { rental: Rental }): ReactNode {
  const { t } = useText();
  const now = useNow();
  const pickup = useConfirmPickup(rental);
  const plateChange = describePlateChange(rental, t);
  const isOpen = rental.state === 'paid' && now >= pickupOpensAt(rental);
  return (
    <BikeScanPage
      title={t('rental.confirmPickup')}
      rental={rental}
      request={pickup}
      after={isOpen && <BikeMissingButton rental={rental} />}
    >
      <RentalNotice rental={rental} now={now} />
      {plateChange && <Notice tone="warning" message={plateChange} />}
    </BikeScanPage>
  );
}

export function PickupScreen({ route }: StackProps<'Pickup'>): ReactNode {
  const { t } = useText();
  const { value: rental, failed } = useRecord('rentals', route.params.rentalId);
  if (!rental) return <PendingPage title={t('rental.confirmPickup')} failed={failed} />;
  // Another bike starts afresh, without what was said of the one before.
  return <Pickup key={rental.vehicleId} rental={rental} />;
}
