import type { TFunction } from 'i18next';
import { formatThb } from '../../../domain/money';
import type { Rental, Swap, Terms } from '../../../domain/records/rider';
import { totalThb } from '../../../domain/rentals/terms';
import { placeName } from '../../../domain/stations/station';
import type { ReceiptLine } from '../../components/Receipt';
import { describeSwapTerms, priceLines, rentalDays } from '../../components/records/describe';
import type { Format } from '../../i18n/format';

/** What Checkout shows of the thing to pay for. */
export interface Bill {
  title: string;
  lines: ReceiptLine[];
  totalThb: number;
  terms: string[];
}

type Booking = Terms & Pick<Rental, 'modelName' | 'pickupPoint' | 'startAt' | 'dueAt' | 'createdAt'>;

export function rentalBill(booking: Booking, t: TFunction, format: Format): Bill {
  const startsLater = booking.startAt > booking.createdAt;
  return {
    title: booking.modelName,
    lines: [
      [t('booking.point'), placeName(booking.pickupPoint, format.language)],
      [t('booking.start'), format.dateTime(booking.startAt)],
      [t('rental.due'), format.dateTime(booking.dueAt)],
      ...priceLines(booking, rentalDays(booking), t),
    ],
    totalThb: totalThb(booking),
    terms: [
      startsLater ? t('payments.cancelTerm', { time: format.dateTime(booking.startAt) }) : t('payments.noCancelTerm'),
      t('payments.noShowTerm'),
      t('payments.lateTerm', { fee: formatThb(booking.lateFeePerDayThb) }),
      describeSwapTerms(booking, t),
    ],
  };
}

export function lateFeeBill({ modelName, extraFeeThb, depositThb, owedThb }: Rental, t: TFunction): Bill {
  return {
    title: modelName,
    lines: [
      [t('payments.purposes.extra'), formatThb(extraFeeThb)],
      [t('booking.deposit'), formatThb(-depositThb)],
    ],
    totalThb: owedThb,
    terms: [],
  };
}

export function swapBill({ station, newSerial, newPct, feeThb }: Swap, t: TFunction, format: Format): Bill {
  return {
    title: t('payments.purposes.swap_fee'),
    lines: [
      [t('swaps.station'), placeName(station, format.language)],
      [t('swaps.newBattery'), `${newSerial} · ${newPct}%`],
    ],
    totalThb: feeThb,
    terms: [],
  };
}
