import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Payment } from '../../../domain/records/rider';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Receipt } from '../../components/Receipt';
import { paymentBadge } from '../../components/records/badges';
import { describeSetback, paymentLines } from '../../components/records/describe';
import { TitleRow } from '../../components/TitleRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord, useRentalRecords } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { Page, PendingPage } from '../shared/Page';
import { Refunds } from '../shared/Refunds';

function PaymentDetail({ payment }: { payment: Payment }): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const { purpose, rentalId, swapId } = payment;
  const refunds = useRentalRecords('refunds', rentalId).filter(({ paymentId }) => paymentId === payment.id);
  const setback = describeSetback(payment, t);
  const footer =
    payment.status === 'pending' ? (
      <Button
        label={t('booking.continue')}
        onPress={() => go.to('Checkout', { purpose, targetId: swapId ?? rentalId })}
      />
    ) : (
      <Button kind="secondary" label={t('rental.view')} onPress={() => go.to('RentalDetail', { rentalId })} />
    );
  return (
    <Page title={t('payments.title')} footer={footer}>
      <Card>
        <TitleRow size="title" title={t(`payments.purposes.${purpose}`)} badge={paymentBadge(payment, t)} />
        {setback && <Notice tone="warning" message={setback} />}
        <Receipt
          lines={paymentLines(payment, t, format)}
          total={[t('payments.amount'), formatThb(payment.amountThb)]}
        />
      </Card>
      <Refunds refunds={refunds} />
    </Page>
  );
}

export function PaymentDetailScreen({ route }: StackProps<'PaymentDetail'>): ReactNode {
  const { t } = useText();
  const { value: payment, failed } = useRecord('payments', route.params.paymentId);
  return payment ? <PaymentDetail payment={payment} /> : <PendingPage title={t('payments.title')} failed={failed} />;
}
