import type { Rental } from '../../domain/records/rider';
import { stateAt } from '../../domain/rentals/timing';
import { hasPaid } from '../services/paymentService';
import type { ShownRentalState } from '../types/rentals';
import { useLastAttempt } from './useRecords';

/** The state by the clock, except that only the server can call off a booking that may have been paid. */
export function useRentalState(rental: Rental, now: number): ShownRentalState {
  const isUnpaid = rental.state === 'pending_payment';
  const payment = useLastAttempt('rental', rental.id, isUnpaid ? rental.paymentId : null);
  const state = stateAt(rental, now);
  if (!isUnpaid) return state;
  if (payment && hasPaid(payment)) return 'checking';
  const mayBePaid = payment ? payment.status === 'pending' : rental.paymentId !== null;
  return state === 'cancelled' && mayBePaid ? 'checking' : state;
}
