import type { Reason } from '../../../domain/reasons';
import type { FailureReason, Swap } from '../../../domain/records/rider';
import { CHARGED_PCT } from '../../../domain/rentals/swaps';
import { failAttempt } from '../payments/attempts';
import type { UnitOfWork } from '../store/UnitOfWork';

/** Holds the swap's battery until its deadline, or says why the rider cannot have it. */
export async function holdBattery(unit: UnitOfWork, swap: Swap): Promise<Reason | null> {
  const battery = await unit.get('batteries', swap.newBatteryId);
  if (battery?.stationId !== swap.stationId) return 'battery_taken';
  if (battery.heldFor !== swap.id && (battery.heldUntil ?? 0) > unit.now) return 'battery_taken';
  if (battery.chargePct < CHARGED_PCT) return 'battery_low';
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
  unit.update('swaps', swap, { state: 'cancelled' });
  unit.update('rentals', rental, { pendingSwapId: null });
}

/** Applies the deadline if it has passed. */
export async function applySwapDeadline(unit: UnitOfWork, swap: Swap): Promise<Swap> {
  if (unit.now >= swap.deadline) await cancelUnpaidSwap(unit, swap.id, 'expired');
  return swap;
}
