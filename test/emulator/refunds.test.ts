import { describe, expect, it, vi } from 'vitest';
import { writeAll } from '../../dev/seed/writeAll';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { inFreshWorld, PROMPTPAY, timeOutAfter, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const BANK = { kind: 'bank', bank: 'ธนาคารตัวอย่าง', number: '1234567890', holder: 'Sample Rider' };

/** Leaves a deposit of 1,000 THB to refund, and resolves to the refund's id. */
async function rideAndReturn(refunds = 'succeed') {
  await world.gateway.configure({ refunds });
  return `refund-${(await rider.giveBack(await rider.startRiding())).paymentId}`;
}

/** Leaves a whole payment of 1,250 THB due to the bank account, and resolves to the payout's id. */
async function duePayout() {
  await world.gateway.configure({ refunds: 'cards only' });
  await rider.send('setPayoutAccount', { payoutAccount: BANK });
  const { paymentId } = await rider.send('cancelRental', { rentalId: (await rider.book()).id });
  await world.sweepAfter(0);
  return `refund-${paymentId}`;
}

async function mark(id, status) {
  await world.edit(`payouts/${id}`, { status });
  await world.sweepAfter(MINUTE_MS);
}

describe('a refund', () => {
  it('that failed is sent again under a new key, after growing pauses', async () => {
    const id = await rideAndReturn('fail');
    const refund = vi.spyOn(world.gateway, 'refund');
    const sendsByMinute = [];
    for (let minute = 0; minute < 8; minute++) {
      if (minute === 4) await world.gateway.configure({ refunds: 'succeed' });
      await world.sweepAfter(MINUTE_MS);
      sendsByMinute.push(refund.mock.calls.length);
    }
    expect(sendsByMinute).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
    expect(refund).toHaveBeenLastCalledWith(100_000, {
      refundId: `${id}-4`,
      attempt: 4,
      paymentId: expect.any(String),
      paymentRef: expect.stringMatching(/^fake_/),
      method: 'promptpay',
      payer: { phone: '+66812345678', email: null },
    });
    expect([await world.statuses('refunds'), await world.netThb()]).toEqual([['succeeded'], 250]);
  });

  it.each([
    ['after the gateway forgets its key', 2 * DAY_MS],
    ['while the provider’s search does not show it', MINUTE_MS],
  ])('whose answer was lost is not paid again %s', async (_, waitMs) => {
    await rideAndReturn();
    await world.gateway.configure({ searchById: 'an hour late' });
    timeOutAfter('refund');
    await world.sweepAfter(0);
    await world.gateway.configure({ refunds: 'cards only' });
    await world.sweepAfter(waitMs);
    expect([await world.statuses('refunds'), await world.netThb()]).toEqual([['succeeded'], 250]);
    expect(await world.all('payouts')).toEqual([]);
  });

  it.each([
    ['fail', 'needs_account'],
    ['time out', 'pending'],
  ])('that the gateway lets %s for days ends as %s', async (behaviour, status) => {
    await rideAndReturn(behaviour);
    for (let sweeps = 0; sweeps < 11; sweeps++) await world.sweepAfter(6 * HOUR_MS);
    expect(await world.statuses('refunds')).toEqual([status]);
  });

  it('and every deadline go through while more than a page of other refunds hang', async () => {
    const id = await rideAndReturn();
    const ride = await rider.startRiding();
    const sound = await world.read(`refunds/${id}`);
    const stuck = Array.from({ length: 55 }, (_, index) => ({
      ...sound,
      id: `stuck${index}`,
      userId: `rider${index}`,
      checkAt: new Date(1),
    }));
    await writeAll(world.db, 'refunds', stuck);
    let giveUp;
    const hanging = new Promise((_, reject) => (giveUp = reject));
    vi.spyOn(world.gateway, 'status').mockImplementation(async (asked) =>
      asked === id ? { status: 'unknown' } : hanging,
    );

    const sweep = world.sweepAfter(2 * DAY_MS);
    const progress = async () => [
      (await world.read(`refunds/${id}`)).status,
      (await world.read(`rentals/${ride.id}`)).state,
    ];
    await expect.poll(progress, { timeout: 30_000 }).toEqual(['succeeded', 'overdue']);
    expect(console.error, 'no call has timed out yet').not.toHaveBeenCalled();
    giveUp(new Error('time-out'));
    await sweep;
  });
});

describe('a payout', () => {
  it('takes the deposit that the gateway cannot refund to the account that the rider gives once', async () => {
    const id = await rideAndReturn('cards only');
    await world.sweepAfter(0);
    expect(await world.read(`refunds/${id}`)).toMatchObject({ status: 'needs_account', payoutThb: 1000 });

    const account = await rider.send('setPayoutAccount', {
      payoutAccount: { kind: 'promptpay', number: '๐๘๑-๒๓๔-๕๖๗๘' },
    });
    expect(account).toMatchObject({ payoutDueThb: 1000, payoutAccount: { kind: 'promptpay', lastDigits: '5678' } });
    expect(JSON.stringify([account, await world.all('refunds')])).not.toContain(PROMPTPAY.number);
    expect(await world.all('payouts')).toMatchObject([{ status: 'due', amountThb: 1000, destination: PROMPTPAY }]);

    await world.gateway.configure({ refunds: 'succeed' });
    for (const status of ['paid', 'paid']) await mark(id, status);
    expect(await world.all('payouts')).toMatchObject([{ status: 'closed', destination: null }]);
    expect(await world.all('payments')).toMatchObject([{ refundedThb: 1000 }]);
    expect(await world.statuses('refunds')).toEqual(['succeeded']);
    expect(await world.read('accounts/first')).toMatchObject({ payoutDueThb: 0 });
    expect(await world.netThb(), 'the gateway sent none of it').toBe(1250);

    const next = await rideAndReturn('cards only');
    await world.sweepAfter(0);
    expect(await world.read(`payouts/${next}`)).toMatchObject({ status: 'due', destination: PROMPTPAY });
  });

  it('is the rest of a short refund, and asks for another account when the transfer bounces', async () => {
    await rider.send('setPayoutAccount', { payoutAccount: BANK });
    const id = await rideAndReturn('short');
    await world.sweepAfter(0);
    expect(await world.read(`refunds/${id}`)).toMatchObject({ status: 'payout_due', amountThb: 1000, payoutThb: 400 });
    expect(await world.all('payments')).toMatchObject([{ refundedThb: 600 }]);

    await mark(id, 'bounced');
    expect(await world.read('accounts/first')).toMatchObject({ payoutDueThb: 400, payoutAccount: null });
    for (const payoutAccount of [BANK, PROMPTPAY]) await rider.send('setPayoutAccount', { payoutAccount });
    expect((await world.read(`payouts/${id}`)).destination).toEqual(PROMPTPAY);
    await mark(id, 'paid');
    expect(await world.all('payments')).toMatchObject([{ refundedThb: 1000 }]);
    expect(await world.netThb()).toBe(650);
  });

  it('is owed again when it bounces after it was booked as paid', async () => {
    const id = await duePayout();
    await mark(id, 'paid');
    expect(await world.statuses('payments')).toEqual(['refunded']);
    for (const status of ['bounced', 'bounced']) await mark(id, status);
    expect(await world.all('payouts')).toMatchObject([{ status: 'needs_account', reviewFlag: null }]);
    expect(await world.statuses('refunds')).toEqual(['needs_account']);
    expect(await world.all('payments')).toMatchObject([{ status: 'succeeded', refundedThb: 0 }]);
    expect(await world.read('accounts/first')).toMatchObject({ payoutDueThb: 1250, payoutAccount: null });

    await rider.send('setPayoutAccount', { payoutAccount: PROMPTPAY });
    await mark(id, 'paid');
    expect(await world.all('payments')).toMatchObject([{ status: 'refunded', refundedThb: 1250 }]);
  });

  it.each(['due', 'paid'])(
    'that bounces keeps an account corrected while it was %s, until that bounces too',
    async (status) => {
      const id = await duePayout();
      await mark(id, status);
      await rider.send('setPayoutAccount', { payoutAccount: PROMPTPAY });
      await mark(id, 'bounced');
      expect(await world.all('payouts')).toMatchObject([{ status: 'due', destination: PROMPTPAY }]);
      await rider.send('setPayoutAccount', { payoutAccount: PROMPTPAY });
      await mark(id, 'bounced');
      expect([await world.statuses('payouts'), await world.all('payoutAccounts')]).toEqual([['needs_account'], []]);
    },
  );

  it('follows a mark however it is typed, and logs one that cannot be read', async () => {
    const id = await duePayout();
    for (const [typed, status] of Object.entries({
      Due: 'due',
      sent: 'sent',
      'Paid ': 'closed',
      BOUNCED: 'needs_account',
    })) {
      await mark(id, typed);
      expect(await world.statuses('payouts')).toEqual([status]);
    }
    expect(console.warn.mock.calls).toEqual([[expect.stringContaining(`payouts/${id}: malformed status`)]]);
  });

  it.each(['due', 'paid'])(
    'of a deleted rider that was %s and bounces is flagged until staff pay it',
    async (status) => {
      const id = await duePayout();
      await rider.send('deleteAccount');
      for (const next of [status, 'bounced']) await mark(id, next);
      expect(await world.all('payouts')).toMatchObject([{ status: 'needs_account', reviewFlag: 'deleted_account' }]);
      await mark(id, 'paid');
      expect(await world.all('payouts')).toMatchObject([{ status: 'closed', reviewFlag: null }]);
    },
  );

  it('is provided for when the deletion itself finds a no-show', async () => {
    await world.gateway.configure({ refunds: 'cards only' });
    world.now = (await rider.book()).dueAt + 1000;
    await expect(rider.send('deleteAccount')).rejects.toThrow('payout_account_needed');
    await rider.send('deleteAccount', { payoutAccount: BANK });
    await world.sweepAfter(0);
    expect(await world.all('payouts')).toMatchObject([{ status: 'due', amountThb: 1000, destination: BANK }]);
  });

  it('reaches a deleted rider, who is asked for an account first, and that is kept only until it is paid', async () => {
    const id = await rideAndReturn('cards only');
    await expect(rider.send('deleteAccount')).rejects.toThrow('payout_account_needed');
    await rider.send('deleteAccount', { payoutAccount: BANK });
    await world.sweepAfter(DAY_MS);
    expect(await world.all('payouts')).toMatchObject([{ status: 'due', destination: BANK }]);
    await mark(id, 'paid');
    const kept = await Promise.all(['payouts', 'payoutAccounts', 'accounts', 'refunds'].map(world.all));
    expect(JSON.stringify(kept)).not.toMatch(/7890"|Sample Rider/);
  });
});
