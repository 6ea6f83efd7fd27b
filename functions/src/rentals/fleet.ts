import { randomInt } from 'node:crypto';
import type { Rental } from '../../../domain/records/rider';
import type { Bike } from '../store/collections';
import { storedForms } from '../store/storedForms';
import type { UnitOfWork } from '../store/UnitOfWork';

const CANDIDATES = 10;

/** The rentals say this, not the bike's status, which the back office may set during a ride. */
async function isBeingRidden(unit: UnitOfWork, bike: Bike): Promise<boolean> {
  const rides = await unit.find('rentals', (all) =>
    all.where('vehicleId', '==', bike.id).where('state', 'in', ['active', 'overdue']).limit(1),
  );
  return rides.length > 0;
}

/** The bike, if this rental can have it. */
export async function usableBike(unit: UnitOfWork, rental: Rental, vehicleId = rental.vehicleId): Promise<Bike | null> {
  const bike = await unit.get('vehicles', vehicleId);
  if (!bike?.plate || !bike.qrCode || bike.reviewFlag) return null;
  if (bike.modelId !== rental.modelId || bike.pickupPointId !== rental.pickupPointId) return null;
  const isFree = bike.status === 'available' && bike.reservedFor === null;
  const isOwn = (bike.status === 'available' || bike.status === 'reserved') && bike.reservedFor === rental.id;
  return (isFree || isOwn) && !(await isBeingRidden(unit, bike)) ? bike : null;
}

/** Lets others have the bike that this rental holds. A status that the back office has set stays. */
export async function freeBike(unit: UnitOfWork, rental: Rental): Promise<void> {
  const bike = await unit.get('vehicles', rental.vehicleId);
  if (bike?.reservedFor !== rental.id) return;
  unit.update('vehicles', bike, { reservedFor: null });
  if (bike.status === 'reserved') unit.update('vehicles', bike, { status: 'available' });
}

export async function releaseBike(unit: UnitOfWork, rental: Rental): Promise<void> {
  await freeBike(unit, rental);
  unit.update('rentals', rental, { vehicleId: null, plate: null });
}

async function reserve(unit: UnitOfWork, rental: Rental, vehicleId: string | null): Promise<boolean> {
  const bike = await usableBike(unit, rental, vehicleId);
  if (!bike) return false;
  unit.update('vehicles', bike, { status: 'reserved', reservedFor: rental.id });
  unit.update('rentals', rental, { vehicleId: bike.id, plate: bike.plate });
  return true;
}

/** Keeps the rental's bike if it can still have it, or else reserves another. False when none is left. */
export async function secureBike(unit: UnitOfWork, rental: Rental): Promise<boolean> {
  if (await reserve(unit, rental, rental.vehicleId)) return true;
  await releaseBike(unit, rental);
  let page = unit.db
    .collection('vehicles')
    .where('modelId', 'in', storedForms(rental.modelId))
    .where('pickupPointId', 'in', storedForms(rental.pickupPointId))
    .where('status', 'in', ['available', 'Available', 'AVAILABLE'])
    .select()
    .limit(CANDIDATES);
  for (;;) {
    // Outside the transaction and from a random place, so that riders who book at once seldom lock the same bike.
    const { docs } = await page.get();
    const first = randomInt(docs.length || 1);
    for (const { id } of [...docs.slice(first), ...docs.slice(0, first)]) {
      if (await reserve(unit, rental, id)) return true;
    }
    if (docs.length < CANDIDATES) return false;
    page = page.startAfter(docs.at(-1));
  }
}
