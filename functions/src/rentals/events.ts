import type { Rental } from '../../../domain/records/rider';
import type { RideEvent } from '../store/collections';
import type { Work } from '../store/Work';

type Particulars = Pick<RideEvent, 'kind' | 'pointId' | 'stationId' | 'swapId' | 'oldBatteryId'>;

export function tellBackOffice(
  work: Work,
  { id, userId, vehicleId, batteryId }: Rental,
  particulars: Particulars,
): void {
  work.put('events', {
    ...particulars,
    id: work.newId('events'),
    userId,
    rentalId: id,
    vehicleId,
    batteryId,
    createdAt: work.now,
  });
}
