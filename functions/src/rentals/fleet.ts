import { randomInt } from 'node:crypto';
import type { Rental } from '../../../domain/records/rider';
import type { Work } from '../store/Work';

const CANDIDATES = 10;

export async function releaseBike(work: Work, rental: Rental): Promise<void> {
  const bike = await work.get('vehicles', rental.vehicleId);
  if (bike?.reservedFor === rental.id) {
    work.change('vehicles', bike, {
      reservedFor: null,
      status: bike.status === 'reserved' ? 'available' : bike.status,
    });
  }
  work.change('rentals', rental, { vehicleId: null, plate: null });
}

async function reserve(work: Work, rental: Rental, vehicleId: string | null): Promise<boolean> {
  const bike = await work.get('vehicles', vehicleId);
  if (bike?.modelId !== rental.modelId || bike.pickupPointId !== rental.pickupPointId) return false;
  const isFree = bike.status === 'available' && bike.reservedFor === null;
  const isOwn = ['available', 'reserved'].includes(bike.status) && bike.reservedFor === rental.id;
  if (!isFree && !isOwn) return false;
  work.change('vehicles', bike, { status: 'reserved', reservedFor: rental.id });
  work.change('rentals', rental, { vehicleId: bike.id, plate: bike.plate });
  return true;
}

/** Keeps the rental's bike if it can still have it, or else reserves another. False when none is left. */
export async function secureBike(work: Work, rental: Rental): Promise<boolean> {
  if (await reserve(work, rental, rental.vehicleId)) return true;
  await releaseBike(work, rental);
  let page = work.db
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
      if (await reserve(work, rental, id)) return true;
    }
    if (docs.length < CANDIDATES) return false;
    page = page.startAfter(docs.at(-1));
  }
}
