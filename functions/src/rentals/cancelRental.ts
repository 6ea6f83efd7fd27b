import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Account, Rental } from '../../../domain/records/rider';
import { canCancel } from '../../../domain/rentals/timing';
import type { UnitOfWork } from '../store/UnitOfWork';
import { usableBike } from './fleet';
import { cancelBooking, ownRental } from './lifecycle';

export async function cancelRental(unit: UnitOfWork, account: Account, input: Input<'cancelRental'>): Promise<Rental> {
  const rental = await ownRental(unit, account, input.rentalId);
  if (rental.state === 'cancelled') return rental;
  if (!canCancel(rental, unit.now)) {
    const hasLostBike = rental.state === 'paid' && !(await usableBike(unit, rental));
    if (!hasLostBike) throw new Refusal('too_late_to_cancel');
  }
  await cancelBooking(unit, rental, 'by_rider');
  return rental;
}
