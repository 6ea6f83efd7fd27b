import type { ReactNode } from 'react';
import { formatThb } from '../../../../domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../../domain/records/rider';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { GuardedButton } from '../../../components/GuardedButton';
import { Notice } from '../../../components/Notice';
import { Outcome } from '../../../components/Outcome';
import { Text } from '../../../components/Text';
import type { RequestState } from '../../../hooks/useRequest';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { draftChanged } from '../../../store/slices/draftSlice';
import { Page } from '../../shared/Page';
import { RequestNotice, type NextSteps } from '../../shared/RequestNotice';
import type { Bill } from '../bills';
import { BillCard } from './BillCard';

interface Props {
  bill: Bill;
  /** After an attempt, the method comes before the bill. */
  isRepeat?: boolean;
  /** Why the last attempt failed. */
  setback?: string;
  warning?: string;
  request: RequestState;
  steps?: NextSteps;
  onPay(paying: { method: PaymentMethod; totalThb: number }): void;
  children?: ReactNode;
}

export function PayPage({ bill, isRepeat, setback, warning, request, steps, onPay, children }: Props): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const method = useUiState((state) => state.draft.method);
  const notice = <RequestNotice request={request} steps={steps} />;

  if (request.busy || request.isOutcomeUnknown) {
    const stage = request.isOutcomeUnknown ? 'unsure' : 'starting';
    return (
      <Page key={stage} title={t('payments.checkout')} footer={request.isOutcomeUnknown && notice}>
        <Outcome kind="waiting" title={t(`payments.${stage}`)} hint={t('payments.waitingHint')} />
        <BillCard {...bill} />
      </Page>
    );
  }

  const footer = (
    <>
      {notice}
      <GuardedButton
        label={t(setback ? 'payments.retry' : 'payments.pay', { amount: formatThb(bill.totalThb) })}
        onPress={() => onPay({ method, totalThb: bill.totalThb })}
      />
    </>
  );
  return (
    <Page title={t('payments.checkout')} footer={footer}>
      {warning && <Notice tone="warning" icon="location-outline" message={warning} />}
      {setback && <Outcome kind="error" title={t('payments.failed')} hint={setback} />}
      {!isRepeat && <BillCard {...bill} />}
      <Choices
        title={t('payments.method')}
        options={PAYMENT_METHODS.map((id) => ({
          id,
          name: t(`payments.methods.${id}`),
          hint: t(`payments.methodHints.${id}`),
        }))}
        value={method}
        onChange={(chosen) => dispatch(draftChanged({ method: chosen }))}
      />
      {children}
      {isRepeat && <BillCard {...bill} />}
      {bill.terms.length > 0 && (
        <Card title={t('payments.terms')}>
          {bill.terms.map((term) => (
            <Text key={term} size="small" color="label">
              {term}
            </Text>
          ))}
        </Card>
      )}
    </Page>
  );
}
