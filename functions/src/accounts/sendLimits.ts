import type { LimitKey } from '../store/limits';

/** The limits on sending a code or a reset link. */
export function sendLimits(recipient: string, callerAddress: string): LimitKey[] {
  return [
    ['sends', recipient],
    ['dailySends', recipient],
    ['dailySendsByOneCaller', `${recipient} ${callerAddress}`],
    ['sendsFromAddress', callerAddress],
    ['dailySendsFromAddress', callerAddress],
  ];
}
