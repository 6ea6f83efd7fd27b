import type { ReactNode } from 'react';
import { formatThb, sumThb } from '../../../domain/money';
import type { Refund } from '../../../domain/records/rider';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Receipt } from '../../components/Receipt';
import { describeRefund } from '../../components/records/describe';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccount } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';

export function Refunds({ refunds }: { refunds: Refund[] }): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const destination = useAccount().value?.payoutAccount;
  if (refunds.length === 0) return null;

  const isAny = (...statuses: Refund['status'][]): boolean => refunds.some(({ status }) => statuses.includes(status));
  const payoutThb = sumThb(...refunds.map((refund) => refund.payoutThb));
  const hints = [
    payoutThb === 0 ? t('payments.refundHint') : t('payouts.byTransfer', { amount: formatThb(payoutThb) }),
    destination && isAny('payout_due') && t(`payouts.goesTo.${destination.kind}`, destination),
  ];
  return (
    <Card title={t('payments.refunds')}>
      <Receipt lines={refunds.map((refund) => [describeRefund(refund, t), formatThb(refund.amountThb)])} />
      <Text size="small" color="secondary">
        {hints.filter(Boolean).join(' ')}
      </Text>
      {isAny('needs_account') && <Button label={t('payouts.add')} onPress={() => go.to('PayoutAccount')} />}
    </Card>
  );
}
