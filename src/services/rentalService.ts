import type { Rental } from '../../domain/records/rider';
import { historyStore } from './historyService';
import { sendRequest, withPosition, type ActionInput } from './requestService';
import { requireRider } from './sessionService';

export function bookRental(booking: ActionInput<'createRental'>): Promise<Rental> {
  // Once a booking has shown up in the history, the same choice is a new one.
  const latest = historyStore(requireRider(), 'rentals').get().value?.items[0];
  return sendRequest('createRental', booking, latest?.id);
}

export function cancelRental({ id }: Rental): Promise<Rental> {
  return sendRequest('cancelRental', { rentalId: id });
}

export async function confirmPickup({ id }: Rental, code: string): Promise<Rental> {
  return sendRequest('confirmPickup', await withPosition({ rentalId: id, code }));
}

/** Resolves to the rental with another bike, or cancelled when there is none. */
export async function reportBikeMissing({ id, vehicleId }: Rental): Promise<Rental> {
  return sendRequest('reportBikeMissing', await withPosition({ rentalId: id, vehicleId }));
}

export async function returnRental({ id }: Rental, returnPointId: string, code: string): Promise<Rental> {
  return sendRequest('returnRental', await withPosition({ rentalId: id, returnPointId, code }));
}
