import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { isRiding, pickupOpensAt } from '../../../domain/rentals/timing';
import { requireLicence } from '../accounts/requireLicence';
import { riderAction } from '../accounts/riderAction';
import type { Call } from '../context';
import { scanAllowance } from '../store/limits';
import { tellBackOffice } from './events';
import { ownRental } from './lifecycle';

export function confirmPickup(call: Call, input: Input<'confirmPickup'>): Promise<Rental> {
  return riderAction(call, input, 'rentals', async (work, account) => {
    const rental = await ownRental(work, account, input.rentalId);
    if (isRiding(rental)) throw new Refusal('already_picked_up');
    if (rental.state !== 'paid') throw new Refusal(rental.state === 'pending_payment' ? 'not_paid' : 'rental_ended');
    if (work.now < pickupOpensAt(rental)) throw new Refusal('too_early');
    await requireLicence(work, account.id, work.now);
    const wrongScan = await scanAllowance(work, account.id);

    const bike = await work.get('vehicles', rental.vehicleId);
    // The sweep reserves another, or refunds.
    if (bike?.status !== 'reserved' || bike.reservedFor !== rental.id) throw new Refusal('bike_withdrawn');
    if (!sameCode(input.code, bike.qrCode, bike.plate)) return wrongScan('wrong_bike');

    const { batteryId, odometerKm } = bike;
    work.change('vehicles', bike, { status: 'rented', reservedFor: null });
    work.change('rentals', rental, { state: 'active', pickedUpAt: work.now, odoStartKm: odometerKm, batteryId });
    work.change('accounts', account, { batteryId });
    tellBackOffice(work, rental, { kind: 'pickup', pointId: rental.pickupPointId });
    return rental;
  });
}
