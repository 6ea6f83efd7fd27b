import { isDeepStrictEqual } from 'node:util';
import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import { UNFINISHED_REFUND_STATUSES, type Account, type Payment, type Rental } from '../../../domain/records/rider';
import type { PayoutAccount } from '../../../domain/riders/payout-account';
import { HOUR_MS } from '../../../domain/time';
import { callerAccount } from '../accounts/account';
import { requireLiveSession } from '../accounts/authUsers';
import type { Call } from '../context';
import { watchedPayments } from '../payments/attempts';
import type { Collections, Payout } from '../store/collections';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { addressPayout } from './payouts';
import { refundOf } from './refund';

const UNPAID: Payout['status'][] = ['needs_account', 'due'];

export async function savePayoutAccount(unit: UnitOfWork, account: Account, destination: PayoutAccount): Promise<void> {
  const saved = await unit.get('payoutAccounts', account.id);
  const version =
    saved && isDeepStrictEqual(saved.destination, destination) ? saved.version : unit.newId('payoutAccounts');
  unit.put('payoutAccounts', { id: account.id, destination, version, checkAt: null });
  unit.update('accounts', account, {
    payoutAccount: { kind: destination.kind, lastDigits: destination.number.slice(-4) },
  });
  const unpaid = await unit.find('payouts', (all) =>
    all.where('userId', '==', account.id).where('status', 'in', UNPAID),
  );
  for (const { id } of unpaid) {
    const payout = await unit.getOrThrow('payouts', id);
    // The back office may have marked it since the query.
    if (UNPAID.includes(payout.status)) await addressPayout(unit, payout);
  }
}

export async function setPayoutAccount(call: Call, { payoutAccount }: Input<'setPayoutAccount'>): Promise<Account> {
  await requireLiveSession(call);
  return transact(call, async (unit) => {
    const account = await callerAccount(unit, call);
    await savePayoutAccount(unit, account, payoutAccount);
    return account;
  });
}

async function hasUnfinishedRefund(unit: UnitOfWork, uid: string): Promise<boolean> {
  const refunds = await unit.find('refunds', (all) =>
    all.where('userId', '==', uid).where('status', 'in', UNFINISHED_REFUND_STATUSES).limit(1),
  );
  return refunds.length > 0;
}

function wasDeclined({ failureReason }: Payment): boolean {
  return failureReason === 'declined' || failureReason === 'insufficient_funds';
}

/** For a deleted rider: erases their payout account, or looks again later while money may still be due. */
export async function eraseOrKeep(unit: UnitOfWork, saved: Collections['payoutAccounts']): Promise<void> {
  // Payments first: one that settles between the two queries has its refund by the second.
  const mayBeDue = (await watchedPayments(unit, saved.id)).length > 0 || (await hasUnfinishedRefund(unit, saved.id));
  if (mayBeDue) unit.update('payoutAccounts', saved, { checkAt: unit.now + HOUR_MS });
  else unit.delete('payoutAccounts', saved);
}

/** A deleted rider cannot be asked later, so a deletion is refused when money may be due and has nowhere to go. */
export async function keepPayoutAccountUntilPaid(
  unit: UnitOfWork,
  uid: string,
  cancelled: Rental | null,
): Promise<void> {
  const saved = await unit.get('payoutAccounts', uid);
  // The sweep takes it from here, with `eraseOrKeep`.
  if (saved) return unit.update('payoutAccounts', saved, { checkAt: unit.now });
  const mayHavePaid = !(await watchedPayments(unit, uid)).every(wasDeclined);
  const newRefund = await refundOf(unit, cancelled?.paymentId ?? null);
  if (mayHavePaid || newRefund || (await hasUnfinishedRefund(unit, uid))) throw new Refusal('payout_account_needed');
}
