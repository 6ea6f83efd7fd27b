import type { ReactNode } from 'react';
import { formatThb } from '../../../../domain/money';
import { Card } from '../../../components/Card';
import { Receipt } from '../../../components/Receipt';
import { useText } from '../../../i18n/useText';
import type { Bill } from '../bills';

export function BillCard({ title, lines, totalThb }: Bill): ReactNode {
  const { t } = useText();
  return (
    <Card title={title}>
      <Receipt lines={lines} total={[t('booking.total'), formatThb(totalThb)]} />
    </Card>
  );
}
