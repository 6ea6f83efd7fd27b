import type { PaymentPurpose, Rental } from '../../../../domain/records/rider';
import { useRecord } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { lateFeeBill, rentalBill, swapBill, type Bill } from '../bills';

interface Owed {
  bill: Bill;
  paymentId: string | null;
  paid: boolean;
  deadline?: number;
  /** Why it can no longer be paid. */
  lapsed?: string;
  /** The rental that the rider may give up instead. */
  booking?: Rental;
}

export function useOwed(purpose: PaymentPurpose, targetId: string): { owed: Owed | undefined; failed: boolean } {
  const { t, format } = useText();
  const swap = useRecord('swaps', purpose === 'swap_fee' ? targetId : null);
  const rental = useRecord('rentals', purpose === 'swap_fee' ? null : targetId);

  function owed(): Owed | undefined {
    if (swap.value) {
      const { state, paymentId, deadline } = swap.value;
      const lapsed = state === 'cancelled' ? t('reasons.swap_expired') : undefined;
      return { bill: swapBill(swap.value, t, format), paymentId, paid: state === 'completed', deadline, lapsed };
    }
    if (!rental.value) return undefined;
    const { state, cancelReason, paymentId, paymentDeadline: deadline, extraPaymentId, owedThb } = rental.value;
    if (purpose === 'extra')
      return {
        bill: lateFeeBill(rental.value, t),
        paymentId: extraPaymentId,
        paid: state === 'returned' && owedThb === 0,
      };
    const lapsed = cancelReason ? t(`rental.cancelReasons.${cancelReason}`) : undefined;
    return {
      bill: rentalBill(rental.value, t, format),
      paymentId,
      paid: state !== 'pending_payment' && !lapsed,
      deadline,
      lapsed,
      booking: rental.value,
    };
  }
  return { owed: owed(), failed: swap.failed || rental.failed };
}
