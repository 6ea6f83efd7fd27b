import type { Swap } from '../../domain/records/rider';
import { findLostAnswer, sendRequest, withPosition, type ActionInput } from './requestService';

export type SwapCodes = Omit<ActionInput<'swapBattery'>, 'position'>;

export async function swapBattery(codes: SwapCodes): Promise<Swap> {
  // Nothing on the server stops a second swap, which would use up another of the rider's.
  const lost = await findLostAnswer('swapBattery', codes);
  return lost?.state === 'completed' ? lost : sendRequest('swapBattery', await withPosition(codes));
}

export function cancelSwap({ id }: Swap): Promise<Swap> {
  return sendRequest('cancelSwap', { swapId: id });
}
