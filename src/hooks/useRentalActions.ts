import type { Rental } from '../../domain/records/rider';
import { bookRental, cancelRental, confirmPickup, reportBikeMissing, returnRental } from '../services/rentalService';
import type { ActionInput } from '../services/requestService';
import { useAppNavigation } from './useAppNavigation';
import { useRequest, type Request } from './useRequest';

/** `newRental` is the booking, if a listener has brought it. */
export function useBookRental(
  newRental: Rental | undefined,
  onBooked: (rental: Rental) => void,
): Request<ActionInput<'createRental'>> {
  return useRequest(bookRental, { onDone: onBooked, observed: newRental });
}

export function useCancelRental(rental: Rental): Request {
  return useRequest(() => cancelRental(rental));
}

export function useConfirmPickup(rental: Rental): Request<string> {
  const go = useAppNavigation();
  return useRequest((code: string) => confirmPickup(rental, code), {
    observed: rental.pickedUpAt !== null || rental.state === 'cancelled' ? rental : undefined,
    onDone: () => go.finishAt('RentalDetail', { rentalId: rental.id, just: 'pickedUp' }),
  });
}

export function useReportBikeMissing(rental: Rental): Request {
  return useRequest(() => reportBikeMissing(rental));
}

export function useReturnRental(rental: Rental, returnPointId: string): Request<string> {
  const go = useAppNavigation();
  return useRequest((code: string) => returnRental(rental, returnPointId, code), {
    observed: rental.state === 'returned' ? rental : undefined,
    onDone: () => go.finishAt('RentalDetail', { rentalId: rental.id, just: 'returned' }),
  });
}
