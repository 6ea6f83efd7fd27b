import type { ReactNode } from 'react';
import type { Payment } from '../../../../domain/records/rider';
import { Button } from '../../../components/Button';
import { Outcome } from '../../../components/Outcome';
import { QrCode } from '../../../components/QrCode';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../i18n/useText';
import { call } from '../../../services/callService';
import { openLink } from '../../../services/linkService';
import { showToast } from '../../../services/toastService';
import { Page } from '../../shared/Page';
import type { Bill } from '../bills';
import { BillCard } from './BillCard';

export function WaitingPage({
  payment,
  bill,
  children,
}: {
  payment: Payment;
  bill: Bill;
  children: ReactNode;
}): ReactNode {
  const { t } = useText();
  const { busy, run } = useAction();
  const { id: paymentId, qrPayload, pageUrl } = payment;

  async function recheck(): Promise<void> {
    if ((await call('recheckPayment', { paymentId })).status === 'pending')
      showToast('info', t('payments.stillWaiting'));
  }
  async function openPage(url: string): Promise<void> {
    if (!(await openLink(url))) showToast('error', t('payments.pageFailed'));
  }

  const footer = (
    <>
      {pageUrl && <Button icon="open-outline" label={t('payments.openPage')} onPress={() => openPage(pageUrl)} />}
      <Button kind="secondary" label={t('payments.check')} busy={busy} onPress={() => run(recheck)} />
    </>
  );
  return (
    <Page title={t('payments.checkout')} footer={footer}>
      <Outcome
        kind="waiting"
        title={t('payments.waiting')}
        hint={t(qrPayload ? 'payments.qrHint' : 'payments.waitingHint')}
      />
      {qrPayload ? <QrCode value={qrPayload} label={t('payments.qr')} /> : null}
      <BillCard {...bill} />
      {children}
    </Page>
  );
}
