import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Payment, Rental, Swap } from '../../../domain/records/rider';
import { placeName } from '../../../domain/stations/station';
import type { BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { paymentBadge, rentalBadge, swapBadge } from '../../components/records/badges';
import { describePlan, rentalDays } from '../../components/records/describe';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useText } from '../../i18n/useText';

interface Summary {
  title: string;
  badge: BadgeProps;
  detail: string;
  amountThb: number | null;
  open(): void;
}

function useSummary(record: Rental | Swap | Payment): Summary {
  const { t, format } = useText();
  const go = useAppNavigation();
  if ('purpose' in record) {
    return {
      title: t(`payments.purposes.${record.purpose}`),
      badge: paymentBadge(record, t),
      detail:
        record.refundedThb > 0
          ? t('payments.refunded', { amount: formatThb(record.refundedThb) })
          : t(`payments.methods.${record.method}`),
      amountThb: record.amountThb,
      open: () => go.to('PaymentDetail', { paymentId: record.id }),
    };
  }
  if ('station' in record) {
    const isCancelled = record.state === 'cancelled';
    return {
      title: placeName(record.station, format.language),
      badge: swapBadge(record, t),
      detail: isCancelled ? t('swaps.noSwap') : `${record.oldPct ?? '?'}% → ${record.newPct}%`,
      amountThb: isCancelled ? null : record.feeThb,
      open: () => go.to('SwapDetail', { swapId: record.id }),
    };
  }
  return {
    title: record.modelName,
    badge: rentalBadge(record.state, t),
    detail: describePlan({ kind: record.planKind, days: rentalDays(record) }, t),
    // Of the cancelled ones, only a no-show has cost its price.
    amountThb: record.cancelReason && record.cancelReason !== 'no_show' ? null : record.priceThb,
    open: () => go.to('RentalDetail', { rentalId: record.id }),
  };
}

export function RecordCard({ record }: { record: Rental | Swap | Payment }): ReactNode {
  const { format } = useText();
  const { title, badge, detail, amountThb, open } = useSummary(record);
  return (
    <Card compact onPress={open}>
      <TitleRow title={title} badge={badge} />
      <Row>
        <Text fill size="small" color="secondary">{`${format.dateTime(record.createdAt)}\n${detail}`}</Text>
        {amountThb !== null && (
          <Text bold color="action" maxFontSizeMultiplier={1.3}>
            {formatThb(amountThb)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
