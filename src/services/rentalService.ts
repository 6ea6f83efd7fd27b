import type { Rental } from '../../domain/records/rider';
import { sendRequest, withPosition, type ActionInput } from './requestService';

export function bookRental(booking: ActionInput<'createRental'>): Promise<Rental> {
  return sendRequest('createRental', booking);
}

export function cancelRental({ id }: Rental): Promise<Rental> {
  return sendRequest('cancelRental', { rentalId: id });
}

export async function confirmPickup({ id }: Rental, code: string): Promise<Rental> {
  return sendRequest('confirmPickup', await withPosition({ rentalId: id, code }));
}

/** Resolves to the rental with another bike, or cancelled when there is none. */
export async function reportBikeMissing({ id, vehicleId }: Rental): Promise<Rental> {
  return sendRequest('reportBikeMissing', await withPosition({ rentalId: id }), vehicleId);
}

export async function returnRental({ id }: Rental, returnPointId: string, code: string): Promise<Rental> {
  return sendRequest('returnRental', await withPosition({ rentalId: id, returnPointId, code }));
}
