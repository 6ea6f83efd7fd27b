import { allowance } from '../store/limits';
import type { Work } from '../store/Work';

export async function spendSend(work: Work, recipient: string, callerAddress: string): Promise<void> {
  const spends = [
    await allowance(work, 'sends', recipient),
    await allowance(work, 'dailySends', recipient),
    await allowance(work, 'sendsFromAddress', callerAddress),
  ];
  spends.forEach((spend) => spend());
}
