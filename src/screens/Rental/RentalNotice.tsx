import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { pickupOpensAt } from '../../../domain/rentals/timing';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { Notice, type NoticeProps } from '../../components/Notice';
import { useRentalState } from '../../hooks/useRentalState';
import type { Format } from '../../i18n/format';
import { useText } from '../../i18n/useText';
import type { ShownRentalState } from '../../types/rentals';

const WARN_BEFORE_DUE_MS = 3 * HOUR_MS;

function noticeFor(
  rental: Rental,
  state: ShownRentalState,
  now: number,
  t: TFunction,
  format: Format,
): NoticeProps | null {
  switch (state) {
    case 'checking':
      return { tone: 'warning', icon: 'time-outline', message: t('rental.checking') };
    case 'pending_payment': {
      const time = format.time(rental.paymentDeadline);
      const message = t(rental.vehicleId ? 'payments.payBy' : 'payments.released', { time });
      return { tone: 'warning', icon: 'time-outline', message };
    }
    case 'paid': {
      const message = t('rental.pickupFrom', { time: format.dateTime(pickupOpensAt(rental)) });
      return now < pickupOpensAt(rental) ? { tone: 'info', icon: 'time-outline', message } : null;
    }
    case 'active': {
      const leftMs = rental.dueAt - now;
      const duration = format.duration(Math.floor(leftMs / MINUTE_MS));
      const message = t('rental.dueSoon', { duration, fee: formatThb(rental.lateFeePerDayThb) });
      return leftMs <= WARN_BEFORE_DUE_MS ? { tone: 'warning', icon: 'time-outline', message } : null;
    }
    case 'overdue':
      return {
        tone: 'error',
        message: t('rental.overdue', { fee: formatThb(returnCharges(rental, now).extraFeeThb) }),
      };
    case 'returned':
      if (rental.owedThb > 0)
        return { tone: 'error', message: t('rental.owed', { amount: formatThb(rental.owedThb) }) };
      if (rental.returnCheck === 'disputed') return { tone: 'warning', message: t('rental.disputed') };
      if (rental.returnCheck !== 'unconfirmed' || rental.returnHeldUntil === null) return null;
      return { tone: 'info', message: t('rental.held', { time: format.dateTime(rental.returnHeldUntil) }) };
    case 'cancelled':
      return rental.cancelReason && { tone: 'neutral', message: t(`rental.cancelReasons.${rental.cancelReason}`) };
  }
}

/** What the rider most needs to know about a rental in its present state, if anything. */
export function RentalNotice({ rental, now }: { rental: Rental; now: number }): ReactNode {
  const { t, format } = useText();
  const notice = noticeFor(rental, useRentalState(rental, now), now, t, format);
  return notice && <Notice {...notice} />;
}
