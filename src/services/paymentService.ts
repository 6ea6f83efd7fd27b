import { wasTaken, type Payment } from '../../domain/records/rider';
import { keepAnswer } from './answerService';
import { call } from './callService';
import { sendRequest, type ActionInput } from './requestService';

/** Its money was taken, and bought what it was for. */
export function hasPaid(payment: Payment): boolean {
  return wasTaken(payment) && !payment.unusedReason;
}

/** After an attempt that has ended, the same amount and method are a new request. */
export function startPayment(input: ActionInput<'startPayment'>, lastPaymentId: string | null): Promise<Payment> {
  return sendRequest('startPayment', input, lastPaymentId);
}

export function recheckPayment(paymentId: string): Promise<Payment> {
  return keepAnswer('payments', () => call('recheckPayment', { paymentId }));
}

export function abandonPayment(paymentId: string): Promise<Payment> {
  return sendRequest('abandonPayment', { paymentId });
}
