import type { ReactNode } from 'react';
import { formatThb, remainderThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { useText } from '../../i18n/useText';
import { Receipt } from '../Receipt';

type Props = Pick<Rental, 'depositThb' | 'lateFeePerDayThb' | 'extraFeeThb' | 'waivedThb'> & {
  /** Leaves out the deposit. */
  brief?: boolean;
};

export function ReturnCharges({ depositThb, lateFeePerDayThb, extraFeeThb, waivedThb, brief }: Props): ReactNode {
  const { t } = useText();
  const beyondDepositThb = remainderThb(remainderThb(extraFeeThb, depositThb), waivedThb);
  const lateFee =
    extraFeeThb > 0
      ? t('rental.lateFee', { count: Math.round(extraFeeThb / lateFeePerDayThb) })
      : t('payments.purposes.extra');
  return (
    <Receipt
      lines={[
        [t('booking.deposit'), !brief && formatThb(depositThb)],
        [lateFee, formatThb(extraFeeThb)],
        [t('rental.waived'), waivedThb > 0 && formatThb(waivedThb)],
      ]}
      total={
        beyondDepositThb > 0
          ? [t('rental.beyondDeposit'), formatThb(beyondDepositThb)]
          : [t('payments.refundReasons.deposit'), formatThb(remainderThb(depositThb, extraFeeThb))]
      }
    />
  );
}
