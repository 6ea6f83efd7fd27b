import { remainderThb, sumThb } from '../../../domain/money';
import type { Refund } from '../../../domain/records/rider';
import { accountOf } from '../accounts/account';
import type { Payout } from '../store/collections';
import type { UnitOfWork } from '../store/UnitOfWork';
import { bookRefunded, completeRefund } from './refund';

// A payout is the part of a refund that the back office transfers itself. It has the refund's id.

/** Points an unpaid payout at the rider's payout account, or has it wait for one. */
export async function addressPayout(unit: UnitOfWork, payout: Payout): Promise<void> {
  const [account, refund, saved] = await Promise.all([
    accountOf(unit, payout.userId),
    unit.getOrThrow('refunds', payout.id),
    unit.get('payoutAccounts', payout.userId),
  ]);
  // One that is already due may have been sent to the account that it had.
  if (payout.status !== 'due') unit.update('payouts', payout, { accountVersion: saved?.version ?? null });
  unit.update('payouts', payout, {
    status: saved ? 'due' : 'needs_account',
    destination: saved?.destination ?? null,
    reviewFlag: !saved && account.deleted ? 'deleted_account' : null,
  });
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
    accountVersion: null,
    reviewFlag: null,
    createdAt: unit.now,
  });
  await addressPayout(unit, payout);
}

async function bookPaid(unit: UnitOfWork, payout: Payout, refund: Refund): Promise<void> {
  const account = await accountOf(unit, payout.userId);
  unit.update('accounts', account, { payoutDueThb: remainderThb(account.payoutDueThb, refund.payoutThb) });
  await bookRefunded(unit, refund, refund.payoutThb);
  await completeRefund(unit, refund);
}

/** A bank can return a transfer days after it was made. */
async function reverseBooking(unit: UnitOfWork, payout: Payout, refund: Refund): Promise<void> {
  const account = await accountOf(unit, payout.userId);
  unit.update('accounts', account, { payoutDueThb: sumThb(account.payoutDueThb, refund.payoutThb) });
  await bookRefunded(unit, refund, -refund.payoutThb);
}

/** An account that the rider gave after the payout fell due may not be the one that bounced, so it stays. */
async function eraseBouncedAccount(unit: UnitOfWork, payout: Payout): Promise<void> {
  const [account, saved] = await Promise.all([
    accountOf(unit, payout.userId),
    unit.get('payoutAccounts', payout.userId),
  ]);
  if (saved && saved.version === payout.accountVersion) {
    unit.delete('payoutAccounts', saved);
    unit.update('accounts', account, { payoutAccount: null });
  }
}

/** Acts on the back office's mark, `paid` or `bounced`. */
export async function followPayoutMark(unit: UnitOfWork, payout: Payout): Promise<void> {
  const refund = await unit.getOrThrow('refunds', payout.id);
  const isBooked = refund.status === 'succeeded';
  if (payout.status === 'paid') {
    if (!isBooked) await bookPaid(unit, payout, refund);
    unit.update('payouts', payout, { status: 'closed', destination: null, reviewFlag: null });
  } else if (payout.status === 'bounced') {
    if (isBooked) await reverseBooking(unit, payout, refund);
    await eraseBouncedAccount(unit, payout);
    await addressPayout(unit, payout);
  } else {
    // Stores a word such as "Due" in the form that queries find.
    unit.put('payouts', payout);
  }
}
