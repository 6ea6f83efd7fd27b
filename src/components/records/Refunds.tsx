import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Refund } from '../../../domain/records/rider';
import { useText } from '../../i18n/useText';
import { Card } from '../Card';
import { Receipt } from '../Receipt';
import { Text } from '../Text';

export function Refunds({ refunds }: { refunds: Refund[] }): ReactNode {
  const { t } = useText();
  if (refunds.length === 0) return null;
  const labelOf = ({ reason, status }: Refund): string =>
    `${t(reason === 'deposit' ? 'payments.depositRefund' : 'payments.fullRefund')} · ${t(`payments.refundStatuses.${status}`)}`;
  return (
    <Card title={t('payments.refunds')}>
      <Receipt lines={refunds.map((refund) => [labelOf(refund), formatThb(refund.amountThb)])} />
      <Text size="small" color="secondary">
        {t('payments.refundHint')}
      </Text>
    </Card>
  );
}
