import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { riddenKm } from '../../../domain/rentals/savings';
import { isRiding } from '../../../domain/rentals/timing';
import { riderAction } from '../accounts/riderAction';
import type { Call } from '../context';
import { cancelSwap } from '../swaps/holds';
import { recordCo2 } from './co2';
import { tellBackOffice } from './events';
import { ownRental, refundRental } from './lifecycle';

export function returnRental(call: Call, input: Input<'returnRental'>): Promise<Rental> {
  return riderAction(call, input, 'rentals', async (work, account) => {
    const rental = await ownRental(work, account, input.rentalId);
    if (!isRiding(rental)) throw new Refusal(rental.state === 'returned' ? 'rental_ended' : 'not_riding');
    const [bike, listed] = await Promise.all([
      work.get('vehicles', rental.vehicleId),
      work.get('pickupPoints', input.returnPointId),
    ]);
    // The pickup point and the plate always serve, so that no fault in the catalogue keeps the clock running.
    const point = input.returnPointId === rental.pickupPointId ? rental.pickupPoint : listed;
    if (point?.brandId !== rental.pickupPoint.brandId) throw new Refusal('wrong_return_point');
    if (!sameCode(input.code, bike?.qrCode, rental.plate)) throw new Refusal('wrong_bike');

    const { extraFeeThb, refundThb, beyondDepositThb: owedThb } = returnCharges(rental, work.now);
    work.change('rentals', rental, {
      state: 'returned',
      returnedAt: work.now,
      returnPointId: point.id,
      odoEndKm: bike?.odometerKm ?? null,
      extraFeeThb,
      owedThb,
      co2Pending: true,
    });
    if (riddenKm(rental) === null) work.change('rentals', rental, { reviewFlags: [...rental.reviewFlags, 'odometer'] });
    if (bike)
      work.change('vehicles', bike, {
        pickupPointId: point.id,
        status: bike.status === 'rented' ? 'available' : bike.status,
      });
    work.change('accounts', account, {
      openRentalId: null,
      batteryId: null,
      owedThb,
      owedRentalId: owedThb > 0 ? rental.id : null,
    });
    await Promise.all([
      cancelSwap(work, rental.pendingSwapId, 'cancelled'),
      refundRental(work, rental, refundThb, 'deposit'),
      recordCo2(work, rental),
    ]);
    tellBackOffice(work, rental, { kind: 'return', pointId: point.id });
    return rental;
  });
}
