import type { Input } from '../../../domain/callables';
import { sameThb, toSatang } from '../../../domain/money';
import { Refusal } from '../../../domain/reasons';
import { wasTaken, type Account, type Payment } from '../../../domain/records/rider';
import { callerAccount, ownRecord } from '../accounts/account';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call, Context } from '../context';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { askGateway, requireGateway } from './askGateway';
import { attemptInFlight, failAttempt, isExpired, openAttempt } from './attempts';
import { HANDLERS_BY_PURPOSE } from './handlersByPurpose';
import { settle } from './settle';

/** The attempt that is in flight for the thing owed, or else a new one. */
export async function attemptFor(
  unit: UnitOfWork,
  account: Account,
  input: Omit<Input<'startPayment'>, 'requestId'>,
): Promise<Payment> {
  const { bill, lastPaymentId, attach } = await HANDLERS_BY_PURPOSE[input.purpose].amountDue(
    unit,
    account,
    input.targetId,
  );
  if (!sameThb(bill.amountThb, input.totalThb)) throw new Refusal('price_changed');
  const inFlight = await attemptInFlight(unit, lastPaymentId);
  if (inFlight) return inFlight;
  await failAttempt(unit, lastPaymentId, 'expired');
  const payment = openAttempt(unit, bill, input.method);
  await attach(payment);
  return payment;
}

function awaitsStart(payment: Payment, now: number): boolean {
  return payment.status === 'pending' && payment.providerRef === '' && !isExpired(payment, now);
}

/** Takes a committed payment to the gateway, unless the gateway has already answered for it. */
export async function charge(context: Context, payment: Payment): Promise<Payment> {
  if (!awaitsStart(payment, context.clock())) return payment;
  const { id: paymentId, amountThb, purpose, method } = payment;
  const answer = await askGateway(context, (gateway) =>
    gateway.start(toSatang(amountThb), purpose, { paymentId, method }),
  );
  return settle(context, paymentId, answer);
}

/** Also finishes a start that crashed before it reached the gateway. */
export async function recheck(context: Context, payment: Payment): Promise<Payment> {
  if (wasTaken(payment)) return payment;
  const answer = await askGateway(context, (gateway) => gateway.status(payment.id));
  const neverSent = answer?.status === 'unknown' && awaitsStart(payment, context.clock());
  return neverSent ? charge(context, payment) : settle(context, payment.id, answer);
}

export async function startPayment(call: Call, input: Input<'startPayment'>): Promise<Payment> {
  requireGateway(call);
  return charge(
    call,
    await runIdempotent(call, input, 'payments', (unit, account) => attemptFor(unit, account, input)),
  );
}

export async function recheckPayment(call: Call, { paymentId }: Input<'recheckPayment'>): Promise<Payment> {
  const payment = await transact(call, async (unit) =>
    ownRecord(unit, await callerAccount(unit, call), 'payments', paymentId),
  );
  return recheck(call, payment);
}
