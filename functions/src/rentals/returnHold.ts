import type { Rental } from '../../../domain/records/rider';
import { RETURN_HOLD_MS } from '../../../domain/rentals/returns';
import { refundOf } from '../refunds/refund';
import type { UnitOfWork } from '../store/UnitOfWork';
import { freeBike } from './fleet';
import { clearReviewFlag, flagForReview } from './lifecycle';

/** Nothing shows that the bike is at the point, so it is not offered and its deposit is not sent while staff look. */
export async function holdReturn(unit: UnitOfWork, rental: Rental): Promise<void> {
  const [bike, refund] = await Promise.all([unit.get('vehicles', rental.vehicleId), refundOf(unit, rental.paymentId)]);
  if (bike) unit.update('vehicles', bike, { reservedFor: rental.id });
  if (bike?.status === 'available') unit.update('vehicles', bike, { status: 'reserved' });
  if (refund) unit.update('refunds', refund, { status: 'held', checkAt: null });
  unit.update('rentals', rental, { returnHeldUntil: unit.now + RETURN_HOLD_MS });
  flagForReview(unit, rental, 'unconfirmed_return');
}

/** Once the back office has confirmed the return, or the hold has run out with no dispute. */
export async function releaseReturn(unit: UnitOfWork, rental: Rental): Promise<void> {
  const { returnCheck, returnHeldUntil } = rental;
  if (returnHeldUntil === null || returnCheck === 'disputed') return;
  if (returnCheck === 'confirmed') clearReviewFlag(unit, rental, 'unconfirmed_return');
  else if (unit.now < returnHeldUntil) return;
  const [refund] = await Promise.all([refundOf(unit, rental.paymentId), freeBike(unit, rental)]);
  if (refund?.status === 'held') unit.update('refunds', refund, { status: 'pending', checkAt: unit.now });
  unit.update('rentals', rental, { returnHeldUntil: null });
}

/** Stores a word such as "Confirmed" in the form that queries find, and acts on it. */
export async function tidyReturnCheck(unit: UnitOfWork, rental: Rental): Promise<void> {
  if (rental.returnCheck === 'disputed') console.warn(`Took the returnCheck of rentals/${rental.id} to mean disputed`);
  await releaseReturn(unit, unit.put('rentals', rental));
}
