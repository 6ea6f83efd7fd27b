import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { riddenKm } from '../../../domain/rentals/savings';
import { isRiding } from '../../../domain/rentals/timing';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { cancelUnpaidSwap } from '../swaps/holds';
import { recordCo2 } from './co2';
import { appendEvent } from './events';
import { ownRental, refundRental } from './lifecycle';

export function returnRental(call: Call, input: Input<'returnRental'>): Promise<Rental> {
  return runIdempotent(call, input, 'rentals', async (unit, account) => {
    const rental = await ownRental(unit, account, input.rentalId);
    if (!isRiding(rental)) throw new Refusal(rental.state === 'returned' ? 'rental_ended' : 'not_riding');
    const [bike, listed] = await Promise.all([
      unit.get('vehicles', rental.vehicleId),
      unit.get('pickupPoints', input.returnPointId),
    ]);
    // The pickup point and the plate always serve, so that no fault in the catalogue keeps the clock running.
    const point = input.returnPointId === rental.pickupPointId ? rental.pickupPoint : listed;
    if (point?.brandId !== rental.pickupPoint.brandId) throw new Refusal('wrong_return_point');
    if (!sameCode(input.code, bike?.qrCode, rental.plate)) throw new Refusal('wrong_bike');

    const { extraFeeThb, refundThb, beyondDepositThb: owedThb } = returnCharges(rental, unit.now);
    unit.update('rentals', rental, {
      state: 'returned',
      returnedAt: unit.now,
      returnPointId: point.id,
      odoEndKm: bike?.odometerKm ?? null,
      extraFeeThb,
      owedThb,
      co2Pending: true,
    });
    if (riddenKm(rental) === null) unit.update('rentals', rental, { reviewFlags: [...rental.reviewFlags, 'odometer'] });
    if (bike)
      unit.update('vehicles', bike, {
        pickupPointId: point.id,
        status: bike.status === 'rented' ? 'available' : bike.status,
      });
    unit.update('accounts', account, {
      openRentalId: null,
      batteryId: null,
      owedThb,
      owedRentalId: owedThb > 0 ? rental.id : null,
    });
    await Promise.all([
      cancelUnpaidSwap(unit, rental.pendingSwapId, 'cancelled'),
      refundRental(unit, rental, refundThb, 'deposit'),
      recordCo2(unit, rental),
    ]);
    appendEvent(unit, rental, { kind: 'return', pointId: point.id });
    return rental;
  });
}
