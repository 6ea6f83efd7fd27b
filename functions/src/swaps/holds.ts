import type { Reason } from '../../../domain/reasons';
import type { FailureReason, Swap } from '../../../domain/records/rider';
import { CHARGED_PCT } from '../../../domain/rentals/swaps';
import { failAttempt } from '../payments/attempts';
import type { Work } from '../store/Work';

/** Holds the swap's battery until its deadline, or says why the rider cannot have it. */
export async function holdBattery(work: Work, swap: Swap): Promise<Reason | null> {
  const battery = await work.get('batteries', swap.newBatteryId);
  if (battery?.stationId !== swap.stationId) return 'battery_taken';
  if (battery.heldFor !== swap.id && (battery.heldUntil ?? 0) > work.now) return 'battery_taken';
  if (battery.chargePct < CHARGED_PCT) return 'battery_low';
  work.change('batteries', battery, { heldFor: swap.id, heldUntil: swap.deadline });
  return null;
}

export async function releaseBattery(work: Work, swap: Swap): Promise<void> {
  const battery = await work.get('batteries', swap.newBatteryId);
  if (battery?.heldFor === swap.id) work.change('batteries', battery, { heldFor: null, heldUntil: null });
}

export async function cancelSwap(work: Work, swapId: string | null, reason: FailureReason): Promise<void> {
  const swap = await work.get('swaps', swapId);
  if (swap?.state !== 'pending_payment') return;
  const [rental] = await Promise.all([
    work.need('rentals', swap.rentalId),
    releaseBattery(work, swap),
    failAttempt(work, swap.paymentId, reason),
  ]);
  work.change('swaps', swap, { state: 'cancelled' });
  work.change('rentals', rental, { pendingSwapId: null });
}

/** Applies the deadline if it has passed. */
export async function catchUpSwap(work: Work, swap: Swap): Promise<Swap> {
  if (work.now >= swap.deadline) await cancelSwap(work, swap.id, 'expired');
  return swap;
}
