import type { Input } from '../../../domain/callables';
import { namesBike } from '../../../domain/codes';
import { isOpenAt } from '../../../domain/hours';
import { Refusal } from '../../../domain/reasons';
import type { Account, Rental } from '../../../domain/records/rider';
import { isRiding, pickupOpensAt } from '../../../domain/rentals/timing';
import { addToPerson, personIdOf, removeFromPerson, requireNothingOpen } from '../accounts/people';
import { requireLicence } from '../accounts/requireLicence';
import { checkLimits, personalLimits, refuseWrongScan, spendOrRefuse } from '../store/limits';
import type { UnitOfWork } from '../store/UnitOfWork';
import { appendEvent, metresFrom } from './events';
import { usableBike } from './fleet';
import { flagForReview, ownRental, replaceLostBike } from './lifecycle';
import { countIfLongHold } from './longHolds';

// Roomy, since a phone may give only a rough position.
const MAX_REPORT_DISTANCE_M = 3000;

function requirePickupOpen(rental: Rental, now: number): void {
  if (isRiding(rental)) throw new Refusal('already_picked_up');
  if (rental.state !== 'paid') throw new Refusal(rental.state === 'pending_payment' ? 'not_paid' : 'rental_ended');
  if (now < pickupOpensAt(rental)) throw new Refusal('too_early');
}

/** The profile can change after booking, and the person who counts is the one who rides. */
async function requireFitToRide(unit: UnitOfWork, rental: Rental): Promise<void> {
  const user = await requireLicence(unit, rental.userId, unit.now);
  const personId = await personIdOf(unit, user.idNumber);
  if (personId === rental.personId) return;
  if (rental.personId !== null) await requireNothingOpen(unit, personId, user.id);
  await removeFromPerson(unit, rental);
  await addToPerson(unit, rental, personId);
}

export async function confirmPickup(
  unit: UnitOfWork,
  account: Account,
  input: Input<'confirmPickup'>,
): Promise<Rental> {
  const rental = await ownRental(unit, account, input.rentalId);
  requirePickupOpen(rental, unit.now);
  const expectedBikeId = rental.vehicleId;
  await checkLimits(unit, ['wrongScans', account.id]);
  await requireFitToRide(unit, rental);
  await replaceLostBike(unit, rental);

  const bike = await unit.get('vehicles', rental.vehicleId);
  if (!bike) return unit.commitThenRefuse('no_bike_refunded');
  if (!namesBike(input.code, bike)) {
    if (bike.id !== expectedBikeId) return unit.commitThenRefuse('bike_withdrawn');
    return refuseWrongScan(unit, account.id, 'wrong_bike');
  }

  const { batteryId, odometerKm } = bike;
  unit.update('vehicles', bike, { status: 'rented', reservedFor: null });
  unit.update('rentals', rental, { state: 'active', pickedUpAt: unit.now, odoStartKm: odometerKm, batteryId });
  unit.update('accounts', account, { batteryId });
  const distanceM = metresFrom(rental.pickupPoint, input.position);
  appendEvent(unit, rental, { kind: 'pickup', pointId: rental.pickupPointId, distanceM });
  return rental;
}

/** Answers with the rental, which then has another bike or is cancelled and refunded whole. */
export async function reportBikeMissing(
  unit: UnitOfWork,
  account: Account,
  input: Input<'reportBikeMissing'>,
): Promise<Rental> {
  const rental = await ownRental(unit, account, input.rentalId);
  // That bike has been replaced since, and nobody has looked for the new one.
  if (input.vehicleId && input.vehicleId !== rental.vehicleId) return rental;
  requirePickupOpen(rental, unit.now);
  // It may only be behind the shutters.
  if (isOpenAt(rental.pickupPoint.hours, unit.now) === false) throw new Refusal('point_closed');
  const distanceM = metresFrom(rental.pickupPoint, input.position);
  if (distanceM !== null && distanceM > MAX_REPORT_DISTANCE_M) throw new Refusal('far_from_point');
  const bike = await usableBike(unit, rental);
  if (bike) {
    // So that one person cannot withdraw a point's whole fleet.
    await spendOrRefuse(unit, ...personalLimits('missingBikes', account.id, rental.personId));
    unit.update('vehicles', bike, { status: 'maintenance', reviewFlag: 'reported_missing' });
    flagForReview(unit, rental, 'bike_missing');
    appendEvent(unit, rental, { kind: 'bike_missing', pointId: rental.pickupPointId, distanceM });
  }
  const booking = { ...rental };
  await replaceLostBike(unit, rental);
  // Or else a report would be a way round the ration on long holds.
  if (bike && rental.state === 'cancelled') await countIfLongHold(unit, booking);
  return rental;
}
