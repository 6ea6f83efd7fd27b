import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { Payment, PaymentPurpose, Rental, Swap } from '../../../domain/records/rider';
import type { OutcomeProps } from '../../components/Outcome';
import type { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Format } from '../../i18n/format';
import { CancelRentalButton } from '../Rental/CancelRentalButton';
import type { NextSteps, Step } from '../shared/RequestNotice';
import { CancelSwapButton } from '../Swap/CancelSwapButton';
import { lateFeeBill, rentalBill, swapBill, type Bill } from './bills';

/** All that Checkout needs to know about the thing to pay for. */
export interface AmountDue {
  bill: Bill;
  /** The latest attempt. */
  paymentId: string | null;
  isPaid: boolean;
  showResult(): void;
  steps?: NextSteps;
  /** Missing for what must be paid however long it takes. */
  hold?: {
    deadline: number;
    /** What to say once it has been cancelled, or else once the deadline has passed. */
    ending: OutcomeProps;
    isCancelled: boolean;
    /** Whether the bike or the battery is still kept for the rider, after that attempt. */
    isKept(last: Payment | undefined): boolean;
    cancelButton: ReactNode;
    startAgain: Step;
  };
}

interface Tools {
  t: TFunction;
  format: Format;
  go: ReturnType<typeof useAppNavigation>;
}

export function changeBooking(modelId: string, { t, go }: Pick<Tools, 't' | 'go'>): Step {
  return { label: t('booking.change'), onPress: () => go.to('ModelDetail', { modelId }, { pop: true }) };
}

export function bookingSteps(change: Step): NextSteps {
  return { no_bike: change, not_offered: change, bad_start: change, point_closed: change };
}

function rentalDue(rental: Rental, { t, format, go }: Tools): AmountDue {
  const { id: rentalId, state, modelId } = rental;
  const reason = rental.cancelReason ?? 'unpaid';
  const isOwnChoice = reason === 'by_rider' || reason === 'replaced';
  return {
    bill: rentalBill(rental, t, format),
    paymentId: rental.paymentId,
    isPaid: state !== 'pending_payment' && state !== 'cancelled',
    showResult: () => go.finishAt('RentalDetail', { rentalId, just: 'paid' }),
    steps: bookingSteps(changeBooking(modelId, { t, go })),
    hold: {
      deadline: rental.paymentDeadline,
      ending: {
        kind: isOwnChoice ? 'neutral' : 'error',
        title: t(isOwnChoice ? 'rental.cancelled' : 'payments.lapsed'),
        hint: t(`rental.cancelReasons.${reason}`),
      },
      isCancelled: state === 'cancelled',
      isKept: () => rental.vehicleId !== null,
      cancelButton: <CancelRentalButton rental={rental} />,
      startAgain: { label: t('booking.rent'), onPress: () => go.toTab('Rent') },
    },
  };
}

function lateFeeDue(rental: Rental, { t, go }: Tools): AmountDue {
  return {
    bill: lateFeeBill(rental, t),
    paymentId: rental.extraPaymentId,
    isPaid: rental.owedThb === 0,
    showResult: () =>
      go.finishAt('RentalDetail', { rentalId: rental.id, just: rental.extraPaymentId ? 'paid' : undefined }),
  };
}

function swapFeeDue(swap: Swap, { t, format, go }: Tools): AmountDue {
  const scanAgain = { label: t('scanner.again'), onPress: () => go.finishAt('Swap', { stationId: swap.stationId }) };
  return {
    bill: swapBill(swap, t, format),
    paymentId: swap.paymentId,
    isPaid: swap.state === 'completed',
    showResult: () => go.finishAt('SwapDetail', { swapId: swap.id }),
    steps: {
      battery_taken: scanAgain,
      battery_low: scanAgain,
      battery_not_ready: scanAgain,
      wrong_battery: scanAgain,
      swap_expired: scanAgain,
    },
    hold: {
      deadline: swap.deadline,
      ending: { kind: 'neutral', title: t('swaps.outcomes.cancelled'), hint: t('swaps.notSwapped') },
      isCancelled: swap.state === 'cancelled',
      isKept: (last) => !last || last.failureReason === 'cancelled',
      cancelButton: <CancelSwapButton swap={swap} />,
      startAgain: scanAgain,
    },
  };
}

type Purpose =
  | { target: 'rentals'; amountDue(rental: Rental, tools: Tools): AmountDue }
  | { target: 'swaps'; amountDue(swap: Swap, tools: Tools): AmountDue };

/** A new purpose fails the type check until it has its row here. */
export const PURPOSES: Record<PaymentPurpose, Purpose> = {
  rental: { target: 'rentals', amountDue: rentalDue },
  extra: { target: 'rentals', amountDue: lateFeeDue },
  swap_fee: { target: 'swaps', amountDue: swapFeeDue },
};
