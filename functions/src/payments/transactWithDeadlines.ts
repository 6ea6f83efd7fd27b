import type { Context } from '../context';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { GatewayNotAsked } from './attempts';
import { askStatus } from './charge';
import { settle } from './settle';

/**
 * `transact`, for work that applies deadlines. The gateway cannot be called inside a transaction, so when the work
 * meets an overdue payment, it stops, the gateway is asked, and it runs again on what was learnt.
 */
export async function transactWithDeadlines<Result>(
  context: Context,
  body: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  try {
    return await transact(context, body);
  } catch (error) {
    if (!(error instanceof GatewayNotAsked)) throw error;
    // All at once, so that a gateway that hangs costs one time-out.
    const answers = await Promise.all(
      error.payments.map(async (payment) => ({ id: payment.id, answer: await askStatus(context, payment) })),
    );
    // This notes the asking even when no answer comes, so each payment stops the work once.
    for (const { id, answer } of answers) await settle(context, id, answer);
    return transactWithDeadlines(context, body);
  }
}
