import { Refusal } from '../../../domain/reasons';
import { nullIfNoUser } from '../accounts/authUsers';
import type { Context } from '../context';
import type { GatewayStatus, Payer, PaymentGateway, RefundResult } from '../interfaces/PaymentGateway';
import { logError } from '../logError';
import { readNow } from '../store/readNow';

const TIMEOUT_MS = 8000;

export function requireGateway({ gateway }: Context): PaymentGateway {
  if (!gateway) throw new Refusal('payments_unavailable');
  return gateway;
}

/** Null when there is no answer, which says nothing about the money. Never call it in a transaction. */
export async function askGateway<Answer extends GatewayStatus | RefundResult>(
  context: Context,
  ask: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer | null> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => (timer = setTimeout(reject, TIMEOUT_MS, new Error('Timed out.'))));
  try {
    const answer = await Promise.race([ask(requireGateway(context)), timeout]);
    if (answer.status === 'succeeded' && !(answer.amountSatang >= 0)) throw new Error('A success has no amountSatang.');
    return answer;
  } catch (error) {
    logError('The gateway did not answer', error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export async function payerOf(context: Context, uid: string): Promise<Payer> {
  const [user, signIn] = await Promise.all([
    readNow(context, 'users', uid),
    context.auth.getUser(uid).catch(nullIfNoUser),
  ]);
  return { phone: user?.phone || null, email: signIn?.email ?? null };
}
