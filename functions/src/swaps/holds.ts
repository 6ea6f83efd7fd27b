import type { Reason } from '../../../domain/reasons';
import type { FailureReason, Swap } from '../../../domain/records/rider';
import { isCharged, swapObstacle } from '../../../domain/rentals/swaps';
import { failAttempt, requireAskedSince } from '../payments/attempts';
import type { UnitOfWork } from '../store/UnitOfWork';

/** Holds the swap's battery until its deadline, or says why the rider cannot have it. */
export async function holdBattery(unit: UnitOfWork, swap: Swap): Promise<Reason | null> {
  const [station, battery] = await Promise.all([
    unit.get('stations', swap.stationId),
    unit.get('batteries', swap.newBatteryId),
  ]);
  const stationObstacle = station ? swapObstacle(station, unit.now) : 'station_out_of_service';
  if (stationObstacle) return stationObstacle;
  if (battery?.stationId !== swap.stationId) return 'battery_taken';
  if (battery.heldFor !== swap.id && (battery.heldUntil ?? 0) > unit.now) return 'battery_taken';
  if (!isCharged(battery)) return battery.chargePct === null ? 'battery_not_ready' : 'battery_low';
  unit.update('batteries', battery, { heldFor: swap.id, heldUntil: swap.deadline });
  return null;
}

export async function releaseBattery(unit: UnitOfWork, swap: Swap): Promise<void> {
  const battery = await unit.get('batteries', swap.newBatteryId);
  if (battery?.heldFor === swap.id) unit.update('batteries', battery, { heldFor: null, heldUntil: null });
}

export async function cancelUnpaidSwap(unit: UnitOfWork, swapId: string | null, reason: FailureReason): Promise<void> {
  const swap = await unit.get('swaps', swapId);
  if (swap?.state !== 'pending_payment') return;
  const [rental] = await Promise.all([
    unit.getOrThrow('rentals', swap.rentalId),
    releaseBattery(unit, swap),
    failAttempt(unit, swap.paymentId, reason),
  ]);
  unit.update('swaps', swap, { state: 'cancelled', distanceM: null });
  unit.update('rentals', rental, { pendingSwapId: null });
}

/** It needs `transactWithDeadlines`. */
export async function applySwapDeadline(unit: UnitOfWork, swap: Swap): Promise<Swap> {
  if (swap.state !== 'pending_payment' || unit.now < swap.deadline) return swap;
  await requireAskedSince(unit, swap.paymentId, swap.deadline);
  await cancelUnpaidSwap(unit, swap.id, 'expired');
  return swap;
}
