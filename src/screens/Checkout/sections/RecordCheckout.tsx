import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Payment, PaymentPurpose } from '../../../../domain/records/rider';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Notice } from '../../../components/Notice';
import { Outcome } from '../../../components/Outcome';
import { describeSetback } from '../../../components/records/describe';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { useStartPayment } from '../../../hooks/usePaymentActions';
import { useLastAttempt } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { hasPaid } from '../../../services/paymentService';
import { Page, PendingPage } from '../../shared/Page';
import { useAmountDue } from '../hooks/useAmountDue';
import type { AmountDue } from '../purposes';
import { CheckingPage } from './CheckingPage';
import { PayPage } from './PayPage';
import { WaitingPage } from './WaitingPage';

interface Target {
  purpose: PaymentPurpose;
  targetId: string;
}

function NextAttempt({ due, last, ...target }: Target & { due: AmountDue; last: Payment | undefined }): ReactNode {
  const { t, format } = useText();
  const request = useStartPayment(last?.id ?? null);
  // A rider who gave an attempt up has not failed.
  const setback = last?.failureReason === 'cancelled' ? undefined : describeSetback(last, t);
  return (
    <PayPage
      bill={due.bill}
      isRepeat={last !== undefined}
      setback={setback}
      request={request}
      steps={due.steps}
      onPay={(paying) => request.send({ ...target, ...paying })}
    >
      {due.hold && (
        <Notice
          tone="info"
          icon="time-outline"
          message={t(due.hold.isKept(last) ? 'payments.payBy' : 'payments.released', {
            time: format.time(due.hold.deadline),
          })}
        />
      )}
      {due.hold?.cancelButton}
    </PayPage>
  );
}

/** Checkout of a rental, late fee or swap that exists. What it shows follows the records, never a guess. */
export function RecordCheckout(target: Target): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const now = useNow(1000);
  const { value: due, failed } = useAmountDue(target.purpose, target.targetId);
  const payment = useLastAttempt(target.purpose, target.targetId, due?.paymentId);

  const showResult = useEffectEvent(() => due?.showResult());
  useEffect(() => void (due?.isPaid && showResult()), [due?.isPaid]);

  if (!due || due.isPaid) return <PendingPage title={t('payments.checkout')} failed={failed} />;
  const paymentId = payment?.id ?? due.paymentId;
  if (paymentId && (!payment || hasPaid(payment)) && !due.hold?.isCancelled)
    return <CheckingPage paymentId={paymentId} bill={due.bill} />;
  const { hold } = due;
  if (payment?.status === 'pending' && !hold?.isCancelled)
    return <WaitingPage key={payment.id} payment={payment} due={due} now={now} />;
  if (!hold || (!hold.isCancelled && now < hold.deadline))
    return <NextAttempt key={paymentId} {...target} due={due} last={payment} />;

  const onward = (
    <ButtonPair>
      <Button kind="secondary" label={t('common.toHome')} onPress={() => go.toTab('Home')} />
      <Button {...hold.startAgain} />
    </ButtonPair>
  );
  return (
    <Page title={t('payments.checkout')} footer={onward}>
      <Outcome {...hold.ending} hint={payment?.unusedReason ? describeSetback(payment, t) : hold.ending.hint} />
    </Page>
  );
}
