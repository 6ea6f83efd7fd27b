import { useState, type ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { totalThb } from '../../../domain/rentals/terms';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../i18n/useText';
import { sendAction } from '../../services/callService';

export function CancelRentalButton({ rental }: { rental: Rental }): ReactNode {
  const { t } = useText();
  const { busy, run } = useAction();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="link" label={t('rental.cancel')} busy={busy} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('rental.cancelTitle')}
          message={
            rental.state === 'paid'
              ? t('rental.cancelRefund', { amount: formatThb(totalThb(rental)) })
              : t('rental.cancelUnpaid')
          }
          actionLabel={t('rental.cancel')}
          onConfirm={() => run(() => sendAction('cancelRental', { rentalId: rental.id }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
