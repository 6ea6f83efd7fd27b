import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { useText } from '../../i18n/useText';
import { Card } from '../Card';
import { Receipt } from '../Receipt';

export function ReturnCharges({ title, rental, at }: { title: string; rental: Rental; at: number }): ReactNode {
  const { t } = useText();
  const { daysLate, extraFeeThb, refundThb, beyondDepositThb } = returnCharges(rental, at);
  return (
    <Card title={title}>
      <Receipt
        lines={[
          [t('booking.deposit'), formatThb(rental.depositThb)],
          [
            daysLate > 0 ? t('rental.lateFee', { count: daysLate }) : t('payments.purposes.extra'),
            formatThb(extraFeeThb),
          ],
        ]}
        total={
          beyondDepositThb > 0
            ? [t('rental.beyondDeposit'), formatThb(beyondDepositThb)]
            : [t('payments.depositRefund'), formatThb(refundThb)]
        }
      />
    </Card>
  );
}
