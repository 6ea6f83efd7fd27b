import type { Input } from '../../../domain/callables';
import { sameThb } from '../../../domain/money';
import { Refusal } from '../../../domain/reasons';
import type { Account, Payment } from '../../../domain/records/rider';
import { paymentExpiry } from '../../../domain/rentals/timing';
import { callerAccount, ownRecord } from '../accounts/account';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { spendOrRefuse, trySpend } from '../store/limits';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { requireGateway } from './askGateway';
import { failAttempt, isExpired, openAttempt, requireAskedSince } from './attempts';
import { askStatus, charge, recheck } from './charge';
import { HANDLERS_BY_PURPOSE } from './handlersByPurpose';
import { settle } from './settle';

/** The attempt that is in flight for the thing owed, or else a new one. */
export async function attemptFor(
  unit: UnitOfWork,
  account: Account,
  input: Omit<Input<'startPayment'>, 'requestId'>,
): Promise<Payment> {
  const due = await HANDLERS_BY_PURPOSE[input.purpose].amountDue(unit, account, input.targetId);
  if (!sameThb(due.bill.amountThb, input.totalThb)) throw new Refusal('price_changed');
  const last = await unit.get('payments', due.lastPaymentId);
  if (last?.status === 'pending') {
    if (!isExpired(last, unit.now)) return last;
    await requireAskedSince(unit, last.id, paymentExpiry(last));
    await failAttempt(unit, last.id, 'expired');
  }
  const payment = await openAttempt(unit, due, input.method);
  await due.attach(payment);
  return payment;
}

export async function startPayment(call: Call, input: Input<'startPayment'>): Promise<Payment> {
  requireGateway(call);
  const { record, isReplay } = await runIdempotent(call, input, 'payments', async (unit, account) => {
    const [payment] = await Promise.all([
      attemptFor(unit, account, input),
      spendOrRefuse(unit, ['payments', account.id]),
    ]);
    return payment;
  });
  return charge(call, record, isReplay);
}

async function ownPayment(unit: UnitOfWork, call: Call, paymentId: string): Promise<Payment> {
  return ownRecord(unit, await callerAccount(unit, call), 'payments', paymentId);
}

const isFinal = ({ checkAt }: Payment): boolean => checkAt === null;

export async function recheckPayment(call: Call, { paymentId }: Input<'recheckPayment'>): Promise<Payment> {
  const before = await transact(call, async (unit) => {
    const payment = await ownPayment(unit, call, paymentId);
    if (!isFinal(payment)) await spendOrRefuse(unit, ['rechecks', payment.userId]);
    return payment;
  });
  if (isFinal(before)) return before;
  const answer = await askStatus(call, before);
  const after = await settle(call, paymentId, answer);
  if (!answer && after.status === 'pending') throw new Refusal('gateway_no_answer');
  return after;
}

/** Gives up a pending attempt, so that another method can be tried. Its bike or battery stays held until the deadline. */
export async function abandonPayment(call: Call, input: Input<'abandonPayment'>): Promise<Payment> {
  // The rider may have paid already, and should not then be invited to pay again.
  const toAskAbout = await transact(call, async (unit) => {
    const payment = await ownPayment(unit, call, input.paymentId);
    return payment.status === 'pending' && (await trySpend(unit, ['rechecks', payment.userId])) ? payment : null;
  });
  if (toAskAbout) await recheck(call, toAskAbout);
  const { record } = await runIdempotent(call, input, 'payments', async (unit, account) => {
    const payment = await ownRecord(unit, account, 'payments', input.paymentId);
    await failAttempt(unit, payment.id, 'cancelled');
    return payment;
  });
  return record;
}
