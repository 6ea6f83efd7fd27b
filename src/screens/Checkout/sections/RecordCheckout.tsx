import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { PaymentPurpose } from '../../../../domain/records/rider';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Notice } from '../../../components/Notice';
import { Outcome } from '../../../components/Outcome';
import { describeSetback } from '../../../components/records/describe';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { sendAction } from '../../../services/callService';
import { CancelRentalButton } from '../../Rental/CancelRentalButton';
import { Page, PendingPage } from '../../shared/Page';
import { useOwed } from '../hooks/useOwed';
import { PayPage } from './PayPage';
import { WaitingPage } from './WaitingPage';

/** Checkout of a rental, late fee or swap that exists. What it shows follows the records, never a guess. */
export function RecordCheckout({ purpose, targetId }: { purpose: PaymentPurpose; targetId: string }): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const { owed, failed } = useOwed(purpose, targetId);
  const attempt = useRecord('payments', owed?.paymentId);
  const payment = attempt.value;
  const isSwap = purpose === 'swap_fee';

  const showResult = useEffectEvent(() =>
    isSwap
      ? go.finishAt('SwapDetail', { swapId: targetId })
      : go.finishAt('RentalDetail', { rentalId: targetId, just: 'paid' }),
  );
  useEffect(() => void (owed?.paid && showResult()), [owed?.paid]);

  if (!owed || owed.paid || (owed.paymentId && !payment))
    return <PendingPage title={t('payments.checkout')} failed={failed || attempt.failed} />;
  if (owed.lapsed) {
    const onward = (
      <ButtonPair>
        <Button kind="secondary" label={t('common.toHome')} onPress={() => go.toTab('Home')} />
        <Button
          label={t(isSwap ? 'swaps.findStation' : 'booking.rent')}
          onPress={() => go.toTab(isSwap ? 'Stations' : 'Rent')}
        />
      </ButtonPair>
    );
    return (
      <Page title={t('payments.checkout')} footer={onward}>
        <Outcome
          kind="error"
          title={t('payments.lapsed')}
          hint={payment?.unusedReason ? describeSetback(payment, t) : owed.lapsed}
        />
      </Page>
    );
  }

  const extras = (
    <>
      {owed.deadline !== undefined && (
        <Notice tone="info" icon="time-outline" message={t('payments.payBy', { time: format.time(owed.deadline) })} />
      )}
      {owed.booking && <CancelRentalButton rental={owed.booking} />}
    </>
  );
  if (payment?.status === 'pending')
    return (
      <WaitingPage payment={payment} bill={owed.bill}>
        {extras}
      </WaitingPage>
    );
  return (
    <PayPage
      key={owed.paymentId}
      bill={owed.bill}
      setback={describeSetback(payment, t)}
      send={(paying) => sendAction('startPayment', { purpose, targetId, ...paying }, owed.paymentId)}
    >
      {extras}
    </PayPage>
  );
}
