import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { formatThb, remainderThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { useText } from '../../i18n/useText';
import { Receipt } from '../Receipt';

type Charges = Pick<Rental, 'depositThb' | 'lateFeePerDayThb' | 'extraFeeThb' | 'waivedThb'>;
type Line = [label: string, value: string];

/** The late fee, and what comes back or is owed after it. */
export function chargeLines(
  { depositThb, lateFeePerDayThb, extraFeeThb, waivedThb }: Charges,
  t: TFunction,
): [Line, Line] {
  const days = Math.round(extraFeeThb / lateFeePerDayThb);
  const beyondDepositThb = remainderThb(remainderThb(extraFeeThb, depositThb), waivedThb);
  return [
    [days > 0 ? t('rental.lateFee', { count: days }) : t('payments.purposes.extra'), formatThb(extraFeeThb)],
    beyondDepositThb > 0
      ? [t('rental.beyondDeposit'), formatThb(beyondDepositThb)]
      : [t('payments.refundReasons.deposit'), formatThb(remainderThb(depositThb, extraFeeThb))],
  ];
}

export function ReturnCharges(charges: Charges): ReactNode {
  const { t } = useText();
  const [lateFee, total] = chargeLines(charges, t);
  return (
    <Receipt
      lines={[
        [t('booking.deposit'), formatThb(charges.depositThb)],
        lateFee,
        [t('rental.waived'), charges.waivedThb > 0 && formatThb(charges.waivedThb)],
      ]}
      total={total}
    />
  );
}
