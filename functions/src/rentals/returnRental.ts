import type { Input } from '../../../domain/callables';
import { namesBike } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { PickupPoint } from '../../../domain/records/back-office';
import type { Account, Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { unconfirmedCause } from '../../../domain/rentals/returns';
import { riddenKm } from '../../../domain/rentals/savings';
import { isRiding } from '../../../domain/rentals/timing';
import { removeFromPerson } from '../accounts/people';
import type { UnitOfWork } from '../store/UnitOfWork';
import { cancelUnpaidSwap } from '../swaps/holds';
import { recordCo2 } from './co2';
import { appendEvent, metresFrom } from './events';
import { flagForReview, ownRental, refundRental } from './lifecycle';
import { holdReturn } from './returnHold';

/** The pickup point always serves, so that no fault in the catalogue keeps the clock running. */
async function returnPointFor(unit: UnitOfWork, { pickupPoint }: Rental, pointId: string): Promise<PickupPoint> {
  const listed = await unit.get('pickupPoints', pointId);
  if (listed?.brandId === pickupPoint.brandId) return listed;
  if (pointId === pickupPoint.id) return pickupPoint;
  throw new Refusal('wrong_return_point');
}

export async function returnRental(unit: UnitOfWork, account: Account, input: Input<'returnRental'>): Promise<Rental> {
  const rental = await ownRental(unit, account, input.rentalId);
  if (!isRiding(rental)) throw new Refusal(rental.state === 'returned' ? 'rental_ended' : 'not_riding');
  const [bike, point] = await Promise.all([
    unit.get('vehicles', rental.vehicleId),
    returnPointFor(unit, rental, input.returnPointId),
  ]);
  if (!namesBike(input.code, { qrCode: bike?.qrCode, plate: rental.plate })) throw new Refusal('wrong_bike');

  const { extraFeeThb, refundThb, owedThb, waivedThb } = returnCharges(rental, unit.now);
  unit.update('rentals', rental, {
    state: 'returned',
    returnedAt: unit.now,
    returnPointId: point.id,
    returnPoint: point,
    returnCheck: unconfirmedCause(point, input.position, unit.now) ? 'unconfirmed' : 'confirmed',
    odoEndKm: bike?.odometerKm ?? null,
    extraFeeThb,
    owedThb,
    waivedThb,
    co2Pending: true,
  });
  if (riddenKm(rental) === null) flagForReview(unit, rental, 'odometer');
  if (bike) unit.update('vehicles', bike, { pickupPointId: point.id });
  if (bike?.status === 'rented') unit.update('vehicles', bike, { status: 'available' });
  const owedRentalId = owedThb > 0 ? rental.id : null;
  unit.update('accounts', account, { openRentalId: null, batteryId: null, owedThb, owedRentalId });
  await Promise.all([
    cancelUnpaidSwap(unit, rental.pendingSwapId, 'cancelled'),
    refundRental(unit, rental, refundThb, 'deposit'),
    recordCo2(unit, rental),
    owedThb === 0 && removeFromPerson(unit, rental),
  ]);
  if (rental.returnCheck === 'unconfirmed') await holdReturn(unit, rental);
  appendEvent(unit, rental, { kind: 'return', pointId: point.id, distanceM: metresFrom(point, input.position) });
  return rental;
}
