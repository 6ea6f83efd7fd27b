import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { canCancel } from '../../../domain/rentals/timing';
import { riderAction } from '../accounts/riderAction';
import type { Call } from '../context';
import { cancel, ownRental } from './lifecycle';

export function cancelRental(call: Call, input: Input<'cancelRental'>): Promise<Rental> {
  return riderAction(call, input, 'rentals', async (work, account) => {
    const rental = await ownRental(work, account, input.rentalId);
    if (rental.state === 'cancelled') return rental;
    if (!canCancel(rental, work.now)) throw new Refusal('too_late_to_cancel');
    await cancel(work, rental, 'by_rider');
    return rental;
  });
}
