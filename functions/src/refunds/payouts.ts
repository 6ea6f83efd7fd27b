import { isDeepStrictEqual } from 'node:util';
import { remainderThb, sumThb } from '../../../domain/money';
import type { Refund } from '../../../domain/records/rider';
import { accountOf } from '../accounts/account';
import type { Payout } from '../store/collections';
import type { UnitOfWork } from '../store/UnitOfWork';
import { bookRefunded, completeRefund } from './refund';

// A payout is the part of a refund that the back office transfers itself. It has the refund's id.

/** Points an unpaid payout at the rider's payout account, or has it wait for one. */
export async function addressPayout(unit: UnitOfWork, payout: Payout): Promise<void> {
  const [refund, saved] = await Promise.all([
    unit.getOrThrow('refunds', payout.id),
    unit.get('payoutAccounts', payout.userId),
  ]);
  unit.update('payouts', payout, { status: saved ? 'due' : 'needs_account', destination: saved?.destination ?? null });
  unit.update('refunds', refund, { status: saved ? 'payout_due' : 'needs_account' });
}

/** From here on the refund is no longer `pending`, so it never goes to the gateway again. */
export async function openPayout(unit: UnitOfWork, refund: Refund, amountThb: number): Promise<void> {
  const { id, userId, paymentId, rentalId } = refund;
  const account = await accountOf(unit, userId);
  unit.update('accounts', account, { payoutDueThb: sumThb(account.payoutDueThb, amountThb) });
  unit.update('refunds', refund, { payoutThb: amountThb, checkAt: null });
  const payout = unit.put('payouts', {
    id,
    userId,
    paymentId,
    rentalId,
    amountThb,
    status: 'needs_account',
    destination: null,
    createdAt: unit.now,
  });
  await addressPayout(unit, payout);
}

async function closePaid(unit: UnitOfWork, payout: Payout, refund: Refund): Promise<void> {
  const account = await accountOf(unit, payout.userId);
  unit.update('accounts', account, { payoutDueThb: remainderThb(account.payoutDueThb, refund.payoutThb) });
  await bookRefunded(unit, refund, refund.payoutThb);
  await completeRefund(unit, refund);
}

async function askForAnotherAccount(unit: UnitOfWork, payout: Payout): Promise<void> {
  const [account, saved] = await Promise.all([
    accountOf(unit, payout.userId),
    unit.get('payoutAccounts', payout.userId),
  ]);
  if (saved && isDeepStrictEqual(saved.destination, payout.destination)) {
    unit.delete('payoutAccounts', saved);
    unit.update('accounts', account, { payoutAccount: null });
  }
  await addressPayout(unit, payout);
}

/** Acts on the back office's mark, `paid` or `bounced`. Once the money is booked, a further mark changes nothing. */
export async function followPayoutMark(unit: UnitOfWork, payout: Payout): Promise<void> {
  if (payout.status !== 'paid' && payout.status !== 'bounced') return;
  const refund = await unit.getOrThrow('refunds', payout.id);
  const isBooked = refund.status === 'succeeded';
  if (!isBooked && payout.status === 'bounced') return askForAnotherAccount(unit, payout);
  if (!isBooked) await closePaid(unit, payout, refund);
  unit.update('payouts', payout, { status: 'closed', destination: null });
}
