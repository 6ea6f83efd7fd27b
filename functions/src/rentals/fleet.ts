import { randomInt } from 'node:crypto';
import type { Rental } from '../../../domain/records/rider';
import type { UnitOfWork } from '../store/UnitOfWork';

const CANDIDATES = 10;

export async function releaseBike(unit: UnitOfWork, rental: Rental): Promise<void> {
  const bike = await unit.get('vehicles', rental.vehicleId);
  if (bike?.reservedFor === rental.id) {
    unit.update('vehicles', bike, {
      reservedFor: null,
      status: bike.status === 'reserved' ? 'available' : bike.status,
    });
  }
  unit.update('rentals', rental, { vehicleId: null, plate: null });
}

async function reserve(unit: UnitOfWork, rental: Rental, vehicleId: string | null): Promise<boolean> {
  const bike = await unit.get('vehicles', vehicleId);
  if (bike?.modelId !== rental.modelId || bike.pickupPointId !== rental.pickupPointId) return false;
  const isFree = bike.status === 'available' && bike.reservedFor === null;
  const isOwn = ['available', 'reserved'].includes(bike.status) && bike.reservedFor === rental.id;
  if (!isFree && !isOwn) return false;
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
    .where('modelId', '==', rental.modelId)
    .where('pickupPointId', '==', rental.pickupPointId)
    .where('status', '==', 'available')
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
