import { toSatang } from '../../../domain/money';
import type { Payment } from '../../../domain/records/rider';
import { paymentExpiry } from '../../../domain/rentals/timing';
import type { Context } from '../context';
import type { GatewayStatus } from '../interfaces/PaymentGateway';
import { trySpend } from '../store/limits';
import { transact } from '../store/UnitOfWork';
import { askGateway, payerOf } from './askGateway';
import { isExpired } from './attempts';
import { settle } from './settle';

function awaitsStart(payment: Payment, now: number): boolean {
  return payment.status === 'pending' && payment.providerRef === '' && !isExpired(payment, now);
}

function askToStart(context: Context, payment: Payment): Promise<GatewayStatus | null> {
  return askGateway(context, async (gateway) =>
    gateway.start(toSatang(payment.amountThb), payment.purpose, {
      paymentId: payment.id,
      attempt: payment.attempt,
      method: payment.method,
      payer: await payerOf(context, payment.userId),
      expiresAt: paymentExpiry(payment),
      returnUrl: `paitor://checkout/${payment.purpose}/${payment.swapId ?? payment.rentalId}`,
    }),
  );
}

/** Takes a committed payment to the gateway, unless the gateway has already answered for it. */
export async function charge(context: Context, payment: Payment, isReplay: boolean): Promise<Payment> {
  if (!awaitsStart(payment, context.clock())) return payment;
  // A replay was not counted as a payment, so it counts here.
  if (isReplay && !(await transact(context, (unit) => trySpend(unit, ['rechecks', payment.userId])))) return payment;
  return settle(context, payment.id, await askToStart(context, payment));
}

/** Also finishes a start that crashed before it reached the gateway. */
export async function askStatus(context: Context, payment: Payment): Promise<GatewayStatus | null> {
  const answer = await askGateway(context, (gateway) => gateway.status(payment.id, payment.providerRef || null));
  const wasNeverSent = answer?.status === 'unknown' && awaitsStart(payment, context.clock());
  return wasNeverSent ? askToStart(context, payment) : answer;
}

export async function recheck(context: Context, payment: Payment): Promise<Payment> {
  return settle(context, payment.id, await askStatus(context, payment));
}
