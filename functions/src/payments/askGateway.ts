import { Refusal } from '../../../domain/reasons';
import type { Context } from '../context';
import type { GatewayStatus, PaymentGateway } from '../interfaces/PaymentGateway';
import { logError } from '../logError';

const TIMEOUT_MS = 8000;

export function requireGateway({ gateway }: Context): PaymentGateway {
  if (!gateway) throw new Refusal('payments_unavailable');
  return gateway;
}

/** Null when there is no answer, which says nothing about the money. Never call it in a transaction. */
export async function askGateway(
  context: Context,
  ask: (gateway: PaymentGateway) => Promise<GatewayStatus>,
): Promise<GatewayStatus | null> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => (timer = setTimeout(reject, TIMEOUT_MS, 'time-out')));
  try {
    return await Promise.race([ask(requireGateway(context)), timeout]);
  } catch (error) {
    logError('The gateway did not answer', error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}
