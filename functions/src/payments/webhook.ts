import type { IncomingHttpHeaders } from 'node:http';
import { toSatang } from '../../../domain/money';
import type { Context } from '../context';
import type { PaymentGateway } from '../interfaces/PaymentGateway';
import { logError } from '../logError';
import { readNow } from '../store/readNow';
import { recheck } from './charge';
import { settle } from './settle';

const MAX_BODY_BYTES = 100_000;

/** An adapter may throw on a body that it cannot parse. */
function readEvent(
  gateway: PaymentGateway,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): ReturnType<PaymentGateway['readWebhook']> {
  try {
    return gateway.readWebhook(rawBody, headers);
  } catch (error) {
    logError('A webhook could not be read', error);
    return null;
  }
}

/** Resolves to the HTTP status. */
export async function receiveWebhook(context: Context, rawBody: Buffer, headers: IncomingHttpHeaders): Promise<number> {
  if (!context.gateway) return 503;
  if (rawBody.length > MAX_BODY_BYTES) return 413;
  const event = readEvent(context.gateway, rawBody, headers);
  if (!event) return 401;
  const payment = await readNow(context, 'payments', event.paymentId);
  if (!payment) return 404;
  if (event.result.status === 'succeeded' && event.result.amountSatang !== toSatang(payment.amountThb)) {
    console.error(`A webhook gave the wrong amount for payments/${payment.id}`);
    await recheck(context, payment);
    return 422;
  }
  await settle(context, payment.id, event.result, 'webhook');
  return 200;
}
