import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { canCancel } from '../../../domain/rentals/timing';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { cancelBooking, ownRental } from './lifecycle';

export function cancelRental(call: Call, input: Input<'cancelRental'>): Promise<Rental> {
  return runIdempotent(call, input, 'rentals', async (unit, account) => {
    const rental = await ownRental(unit, account, input.rentalId);
    if (rental.state === 'cancelled') return rental;
    if (!canCancel(rental, unit.now)) throw new Refusal('too_late_to_cancel');
    await cancelBooking(unit, rental, 'by_rider');
    return rental;
  });
}
