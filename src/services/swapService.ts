import type { Swap } from '../../domain/records/rider';
import { historyStore } from './historyService';
import { findLostAnswer, sendRequest, withPosition, type ActionInput } from './requestService';
import { requireRider } from './sessionService';

export type SwapCodes = Omit<ActionInput<'swapBattery'>, 'position'>;

export interface SwapResult {
  swap: Swap;
  /** An earlier scan, whose answer was lost, had made this swap, so the new one was not sent. */
  isEarlier: boolean;
}

export async function swapBattery(codes: SwapCodes): Promise<SwapResult> {
  // Nothing on the server stops a second swap, which would use up another of the rider's.
  const lost = await findLostAnswer('swapBattery');
  const earlier = lost?.state === 'completed' ? lost : null;
  const swap = earlier ?? (await sendRequest('swapBattery', await withPosition(codes)));
  // The result must show even while the listeners are cut off.
  const swaps = historyStore(requireRider(), 'swaps');
  if (!swaps.get().value?.items.some(({ id }) => id === swap.id)) await swaps.remember([swap]);
  return { swap, isEarlier: earlier !== null };
}

export function cancelSwap({ id }: Swap): Promise<Swap> {
  return sendRequest('cancelSwap', { swapId: id });
}
