import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { isRiding, pickupOpensAt } from '../../../domain/rentals/timing';
import { requireLicence } from '../accounts/requireLicence';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { checkScanLimit } from '../store/limits';
import { appendEvent } from './events';
import { ownRental } from './lifecycle';

export function confirmPickup(call: Call, input: Input<'confirmPickup'>): Promise<Rental> {
  return runIdempotent(call, input, 'rentals', async (unit, account) => {
    const rental = await ownRental(unit, account, input.rentalId);
    if (isRiding(rental)) throw new Refusal('already_picked_up');
    if (rental.state !== 'paid') throw new Refusal(rental.state === 'pending_payment' ? 'not_paid' : 'rental_ended');
    if (unit.now < pickupOpensAt(rental)) throw new Refusal('too_early');
    await requireLicence(unit, account.id, unit.now);
    const refuseScan = await checkScanLimit(unit, account.id);

    const bike = await unit.get('vehicles', rental.vehicleId);
    // The sweep reserves another, or refunds.
    if (bike?.status !== 'reserved' || bike.reservedFor !== rental.id) throw new Refusal('bike_withdrawn');
    if (!sameCode(input.code, bike.qrCode, bike.plate)) return refuseScan('wrong_bike');

    const { batteryId, odometerKm } = bike;
    unit.update('vehicles', bike, { status: 'rented', reservedFor: null });
    unit.update('rentals', rental, { state: 'active', pickedUpAt: unit.now, odoStartKm: odometerKm, batteryId });
    unit.update('accounts', account, { batteryId });
    appendEvent(unit, rental, { kind: 'pickup', pointId: rental.pickupPointId });
    return rental;
  });
}
