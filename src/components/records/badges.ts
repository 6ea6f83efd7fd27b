import type { TFunction } from 'i18next';
import type { Payment, Swap } from '../../../domain/records/rider';
import type { Tone } from '../../styles/theme';
import type { ShownRentalState } from '../../types/rentals';
import type { BadgeProps } from '../Badge';

const TONES: Record<ShownRentalState | Swap['state'] | Payment['status'], Tone> = {
  pending_payment: 'warning',
  pending: 'warning',
  checking: 'warning',
  paid: 'info',
  refunded: 'info',
  active: 'good',
  completed: 'good',
  succeeded: 'good',
  overdue: 'error',
  failed: 'error',
  returned: 'neutral',
  cancelled: 'neutral',
};

export const rentalBadge = (state: ShownRentalState, t: TFunction): BadgeProps => ({
  tone: TONES[state],
  label: t(`rental.states.${state}`),
});
export const swapBadge = ({ state }: Swap, t: TFunction): BadgeProps => ({
  tone: TONES[state],
  label: t(`swaps.states.${state}`),
});
export const paymentBadge = ({ status }: Payment, t: TFunction): BadgeProps => ({
  tone: TONES[status],
  label: t(`payments.statuses.${status}`),
});
