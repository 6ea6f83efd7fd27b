import { checkRateLimit } from '../store/limits';
import type { UnitOfWork } from '../store/UnitOfWork';

export async function spendSend(unit: UnitOfWork, recipient: string, callerAddress: string): Promise<void> {
  const spends = [
    await checkRateLimit(unit, 'sends', recipient),
    await checkRateLimit(unit, 'dailySends', recipient),
    await checkRateLimit(unit, 'sendsFromAddress', callerAddress),
  ];
  spends.forEach((spend) => spend());
}
