import type { Payment } from '../../domain/records/rider';
import { call } from './callService';
import { sendRequest, type ActionInput } from './requestService';

/** After an attempt that has ended, the same amount and method are a new request. */
export function startPayment(input: ActionInput<'startPayment'>, lastPaymentId: string | null): Promise<Payment> {
  return sendRequest('startPayment', input, lastPaymentId);
}

export function recheckPayment(paymentId: string): Promise<Payment> {
  return call('recheckPayment', { paymentId });
}

export function abandonPayment(paymentId: string): Promise<Payment> {
  return sendRequest('abandonPayment', { paymentId });
}
