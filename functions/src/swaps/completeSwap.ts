import type { Swap } from '../../../domain/records/rider';
import { accountOf } from '../accounts/riderAction';
import { tellBackOffice } from '../rentals/events';
import type { Work } from '../store/Work';
import { releaseBattery } from './holds';

export async function completeSwap(work: Work, swap: Swap): Promise<void> {
  const { id: swapId, stationId, oldBatteryId, newBatteryId: batteryId } = swap;
  const [rental, account, station, oldBattery, newBattery] = await Promise.all([
    work.need('rentals', swap.rentalId),
    accountOf(work, swap.userId),
    work.get('stations', stationId),
    work.get('batteries', oldBatteryId),
    work.need('batteries', batteryId),
  ]);
  const bike = await work.get('vehicles', rental.vehicleId);

  await releaseBattery(work, swap);
  work.change('batteries', newBattery, { stationId: null, vehicleId: rental.vehicleId });
  if (oldBattery) work.change('batteries', oldBattery, { stationId, vehicleId: null });
  if (bike) work.change('vehicles', bike, { batteryId });
  if (station?.chargedAvailable) work.change('stations', station, { chargedAvailable: station.chargedAvailable - 1 });
  work.change('swaps', swap, { state: 'completed' });
  work.change('rentals', rental, { batteryId, swapsUsed: rental.swapsUsed + 1, pendingSwapId: null });
  work.change('accounts', account, { batteryId });
  tellBackOffice(work, rental, { kind: 'swap', swapId, stationId, oldBatteryId });
}
