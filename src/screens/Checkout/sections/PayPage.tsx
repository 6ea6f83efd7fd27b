import type { ReactNode } from 'react';
import { formatThb } from '../../../../domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../../domain/records/rider';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { Outcome } from '../../../components/Outcome';
import { Text } from '../../../components/Text';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { draftChanged } from '../../../store/slices/draftSlice';
import { Page } from '../../shared/Page';
import type { Bill } from '../bills';
import { usePaying } from '../hooks/usePaying';
import { BillCard } from './BillCard';

interface Props {
  bill: Bill;
  /** Why the last attempt failed. */
  setback?: string;
  send(paying: { method: PaymentMethod; totalThb: number }): Promise<unknown>;
  children?: ReactNode;
}

export function PayPage({ bill, setback, send, children }: Props): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const method = useUiState((state) => state.draft.method);
  const { busy, pay, findOut } = usePaying();

  if (busy || findOut) {
    const stage = findOut ? 'unsure' : 'waiting';
    return (
      <Page
        key={stage}
        title={t('payments.checkout')}
        footer={findOut && <Button label={t('payments.check')} busy={busy} onPress={findOut} />}
      >
        <Outcome kind="waiting" title={t(`payments.${stage}`)} hint={t(`payments.${stage}Hint`)} />
        <BillCard {...bill} />
      </Page>
    );
  }

  const label = t(setback ? 'payments.retry' : 'payments.pay', { amount: formatThb(bill.totalThb) });
  return (
    <Page
      title={t('payments.checkout')}
      footer={<Button label={label} onPress={() => pay(() => send({ method, totalThb: bill.totalThb }))} />}
    >
      {setback ? <Outcome kind="error" title={t('payments.failed')} hint={setback} /> : <BillCard {...bill} />}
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
      {setback && <BillCard {...bill} />}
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
