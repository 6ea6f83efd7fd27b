import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Outcome } from '../../../components/Outcome';
import { useRecheckPayment } from '../../../hooks/usePaymentActions';
import { useText } from '../../../i18n/useText';
import { Page } from '../../shared/Page';
import { RequestNotice } from '../../shared/RequestNotice';
import type { Bill } from '../bills';
import { BillCard } from './BillCard';

/** For when the payment, or what it has bought, has not reached this device yet. */
export function CheckingPage({ paymentId, bill }: { paymentId: string; bill: Bill }): ReactNode {
  const { t } = useText();
  const recheck = useRecheckPayment(paymentId);
  const footer = (
    <>
      <RequestNotice request={recheck} />
      <Button kind="secondary" label={t('payments.check')} busy={recheck.busy} onPress={() => recheck.send()} />
    </>
  );
  return (
    <Page title={t('payments.checkout')} footer={footer}>
      <Outcome kind="waiting" title={t('payments.unsure')} hint={t('payments.waitingHint')} />
      <BillCard {...bill} />
    </Page>
  );
}
