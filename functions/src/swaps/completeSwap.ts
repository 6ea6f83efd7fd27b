import type { Swap } from '../../../domain/records/rider';
import { isCharged } from '../../../domain/rentals/swaps';
import { accountOf } from '../accounts/account';
import { appendEvent } from '../rentals/events';
import type { UnitOfWork } from '../store/UnitOfWork';
import { releaseBattery } from './holds';

export async function completeSwap(unit: UnitOfWork, swap: Swap): Promise<void> {
  const { id: swapId, stationId, oldBatteryId, newBatteryId: batteryId, distanceM } = swap;
  const [rental, account, station, oldBattery, newBattery] = await Promise.all([
    unit.getOrThrow('rentals', swap.rentalId),
    accountOf(unit, swap.userId),
    unit.get('stations', stationId),
    unit.get('batteries', oldBatteryId),
    unit.getOrThrow('batteries', batteryId),
  ]);
  const bike = await unit.get('vehicles', rental.vehicleId);

  await releaseBattery(unit, swap);
  unit.update('batteries', newBattery, { stationId: null, vehicleId: rental.vehicleId });
  if (oldBattery) unit.update('batteries', oldBattery, { stationId, vehicleId: null });
  if (bike) unit.update('vehicles', bike, { batteryId });
  const isStockKept = oldBattery !== null && isCharged(oldBattery);
  if (station?.chargedAvailable && !isStockKept)
    unit.update('stations', station, { chargedAvailable: station.chargedAvailable - 1 });
  unit.update('swaps', swap, { state: 'completed', distanceM: null });
  unit.update('rentals', rental, { batteryId, swapsUsed: rental.swapsUsed + 1, pendingSwapId: null });
  unit.update('accounts', account, { batteryId });
  appendEvent(unit, rental, { kind: 'swap', swapId, stationId, oldBatteryId, distanceM });
}
