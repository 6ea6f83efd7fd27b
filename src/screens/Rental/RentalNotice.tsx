import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { pickupOpensAt, stateAt } from '../../../domain/rentals/timing';
import { Notice } from '../../components/Notice';
import { useText } from '../../i18n/useText';

/** What the rider most needs to know about a rental in its present state, if anything. */
export function RentalNotice({ rental, now }: { rental: Rental; now: number }): ReactNode {
  const { t, format } = useText();
  const state = stateAt(rental, now);
  if (rental.cancelReason) return <Notice tone="neutral" message={t(`rental.cancelReasons.${rental.cancelReason}`)} />;
  if (rental.owedThb > 0)
    return <Notice tone="error" message={t('rental.owed', { amount: formatThb(rental.owedThb) })} />;
  if (state === 'overdue')
    return (
      <Notice tone="error" message={t('rental.overdue', { fee: formatThb(returnCharges(rental, now).extraFeeThb) })} />
    );
  if (state === 'pending_payment')
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        message={t('payments.payBy', { time: format.time(rental.paymentDeadline) })}
      />
    );
  if (state !== 'paid' || now >= pickupOpensAt(rental)) return null;
  return (
    <Notice
      tone="info"
      icon="time-outline"
      message={t('rental.pickupFrom', { time: format.dateTime(pickupOpensAt(rental)) })}
    />
  );
}
