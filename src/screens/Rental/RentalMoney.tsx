import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { wasTaken, type Rental } from '../../../domain/records/rider';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Receipt } from '../../components/Receipt';
import { paymentLines, priceLines, rentalDays } from '../../components/records/describe';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord, useRentalRecords } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';

/** The payment that paid for the rental itself. */
export function RentalReceipt({ rental }: { rental: Rental }): ReactNode {
  const { t, format } = useText();
  const payment = useRecord('payments', rental.paymentId).value;
  if (!payment || !wasTaken(payment)) return null;
  return (
    <Card title={t('payments.receipt')}>
      <Receipt
        lines={[...paymentLines(payment, t, format), ...priceLines(rental, rentalDays(rental), t)]}
        total={[t('rental.paid'), formatThb(payment.amountThb)]}
      />
    </Card>
  );
}

/** All the money that was taken during a rental. */
export function RentalPayments({ rentalId }: { rentalId: string }): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const payments = useRentalRecords('payments', rentalId).filter(wasTaken);
  if (payments.length === 0) return null;
  return (
    <Card title={t('history.kinds.payments')}>
      {payments.map(({ id, purpose, amountThb, createdAt }) => (
        <MenuRow
          key={id}
          title={t(`payments.purposes.${purpose}`)}
          hint={`${formatThb(amountThb)} · ${format.dateTime(createdAt)}`}
          onPress={() => go.to('PaymentDetail', { paymentId: id })}
        />
      ))}
    </Card>
  );
}
