import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { totalThb } from '../../../domain/rentals/terms';
import { useCancelRental } from '../../hooks/useRentalActions';
import { useText } from '../../i18n/useText';
import { ConfirmedRequest } from '../shared/ConfirmedRequest';

export function CancelRentalButton({ rental }: { rental: Rental }): ReactNode {
  const { t } = useText();
  const amount = formatThb(totalThb(rental));
  return (
    <ConfirmedRequest
      request={useCancelRental(rental)}
      label={t('rental.cancel')}
      title={t('rental.cancelTitle')}
      message={rental.state === 'paid' ? t('rental.cancelRefund', { amount }) : t('rental.cancelUnpaid')}
      actionLabel={t('common.confirmCancel')}
    />
  );
}
