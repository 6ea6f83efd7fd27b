import { useRef, type ReactNode } from 'react';
import { formatThb } from '../../../../domain/money';
import type { Payment } from '../../../../domain/records/rider';
import { paymentExpiry } from '../../../../domain/rentals/timing';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { Outcome } from '../../../components/Outcome';
import { QrCode, type QrPicture } from '../../../components/QrCode';
import { Text } from '../../../components/Text';
import { TitleRow } from '../../../components/TitleRow';
import { useAction } from '../../../hooks/useAction';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useAbandonPayment, useRecheckPayment } from '../../../hooks/usePaymentActions';
import { useText } from '../../../i18n/useText';
import { savePng } from '../../../services/pictureService';
import { showToast } from '../../../services/toastService';
import { Page } from '../../shared/Page';
import { RequestNotice } from '../../shared/RequestNotice';
import type { AmountDue } from '../purposes';
import { BillCard } from './BillCard';

function stageOf(payment: Payment, leftMs: number): 'timeUp' | 'qr' | 'page' | 'waiting' | 'gatewaySilent' {
  if (leftMs <= 0) return 'timeUp';
  if (payment.qrPayload || payment.qrImageUrl) return 'qr';
  if (payment.pageUrl) return 'page';
  return payment.providerRef ? 'waiting' : 'gatewaySilent';
}

export function WaitingPage({ payment, due, now }: { payment: Payment; due: AmountDue; now: number }): ReactNode {
  const { t, format } = useText();
  const openLink = useOpenLink();
  const recheck = useRecheckPayment(payment.id);
  const abandon = useAbandonPayment(payment);
  const saving = useAction(() => showToast('error', t('payments.qrNotSaved')));
  const qr = useRef<QrPicture>(null);

  async function saveQr(): Promise<void> {
    if (!qr.current) return;
    await savePng(`paitor-${payment.id}.png`, await qr.current.toPng());
    showToast('success', t('payments.qrSaved'));
  }

  const leftMs = Math.min(paymentExpiry(payment), due.hold?.deadline ?? Infinity) - now;
  const stage = stageOf(payment, leftMs);
  const { pageUrl } = payment;
  const footer = (
    <>
      <RequestNotice request={abandon.refusal ? abandon : recheck} />
      {stage === 'qr' && (
        <Button
          icon="download-outline"
          label={t('payments.saveQr')}
          busy={saving.busy}
          onPress={() => saving.run(saveQr)}
        />
      )}
      {stage === 'page' && pageUrl && (
        <Button icon="open-outline" label={t('payments.openPage')} onPress={() => openLink(pageUrl)} />
      )}
      <ButtonPair>
        {stage !== 'timeUp' && (
          <Button
            kind="secondary"
            label={t('payments.changeMethod')}
            busy={abandon.busy}
            onPress={() => abandon.send()}
          />
        )}
        <Button kind="secondary" label={t('payments.check')} busy={recheck.busy} onPress={() => recheck.send()} />
      </ButtonPair>
    </>
  );
  return (
    <Page title={t('payments.checkout')} footer={footer}>
      {stage === 'qr' || stage === 'page' ? (
        <Card compact>
          <TitleRow
            size="headline"
            title={formatThb(payment.amountThb)}
            badge={{ tone: 'warning', label: t('payments.timeLeft', { time: format.countdown(leftMs) }) }}
          />
          {stage === 'qr' && (
            <QrCode ref={qr} value={payment.qrPayload} png={payment.qrImageUrl} label={t('payments.qr')} />
          )}
          <Text size="small" color="label">
            {t(`payments.${stage}Hint`)}
          </Text>
        </Card>
      ) : (
        <Outcome kind="waiting" title={t(`payments.${stage}`)} hint={t(`payments.${stage}Hint`)} />
      )}
      <BillCard {...due.bill} />
      {due.hold?.cancelButton}
    </Page>
  );
}
