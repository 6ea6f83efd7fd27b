import { distanceKm, type Point } from '../../../domain/geo';
import type { Rental } from '../../../domain/records/rider';
import type { RideEvent } from '../store/collections';
import type { UnitOfWork } from '../store/UnitOfWork';

type Particulars = Pick<RideEvent, 'kind' | 'pointId' | 'stationId' | 'swapId' | 'oldBatteryId' | 'distanceM'>;

/** All that is kept of the rider's position. */
export function metresFrom(place: Point, position: Point | null | undefined): number | null {
  return position ? Math.round(distanceKm(position, place) * 1000) : null;
}

export function appendEvent(
  unit: UnitOfWork,
  { id, userId, vehicleId, batteryId }: Rental,
  particulars: Particulars,
): void {
  unit.put('events', {
    ...particulars,
    id: unit.newId('events'),
    userId,
    rentalId: id,
    vehicleId,
    batteryId,
    createdAt: unit.now,
  });
}
