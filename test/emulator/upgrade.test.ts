import { beforeEach, expect, it } from 'vitest';
import { ScriptedRider } from '../../dev/seed/ScriptedRider';
import { emptyFirestore } from '../../dev/stack/emulators';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { FROZEN_AT, restoreFirestore } from '../fixtures/format1';
import { loseWebhooks, outcomes, world } from '../support/world';

const rider = (uid) => new ScriptedRider(world, uid);
const find = async (name, uid, state) =>
  (await world.all(name)).find((record) => record.userId === uid && (record.state ?? record.status) === state);
const secondAccountOf = async (uid) =>
  world.rider(`${uid}2`, { idNumber: (await world.read(`users/${uid}`)).idNumber });

beforeEach(async () => {
  await world.reset();
  await emptyFirestore(world.db.projectId);
  await restoreFirestore(world.db);
  world.now = FROZEN_AT;
});

it('gives each old debt and open rental its person in the first sweep, with no secret set', async () => {
  await world.sweepAfter(0);
  const results = [];
  for (const uid of ['riding', 'booked', 'paying', 'owing', 'refunding'])
    results.push(...(await outcomes([(await secondAccountOf(uid)).book()])));
  expect(results).toEqual([...Array(4).fill('id_in_use'), 'ok']);
  expect(console.error).not.toHaveBeenCalled();
});

it('keeps an old debt with its person when the account is deleted before any sweep', async () => {
  const second = await secondAccountOf('owing');
  await rider('owing').send('deleteAccount');
  await expect(second.book()).rejects.toThrow('id_in_use');
});

it('honours two old rentals of one person, and frees them only when both have ended', async () => {
  await world.edit('users/booked', { idNumber: (await world.read('users/riding')).idNumber });
  await world.sweepAfter(3 * HOUR_MS);
  const second = await rider('booked').pickUp(await find('rentals', 'booked', 'paid'));
  await rider('booked').giveBack(second);
  await expect(rider('booked').book()).rejects.toThrow('id_in_use');
  await rider('riding').giveBack(await find('rentals', 'riding', 'active'));
  expect((await rider('booked').book()).state).toBe('paid');
});

it('turns an old refund that the gateway kept refusing into a payout', async () => {
  const { id, paymentId } = await find('refunds', 'refunding', 'pending');
  await world.gateway.configure({ refunds: 'fail' });
  await world.gateway.refund(100_000, { refundId: id, paymentId });
  await world.gateway.configure({ refunds: 'cards only' });
  await world.sweepAfter(MINUTE_MS);
  expect(await world.all('payouts')).toMatchObject([{ id, amountThb: 1000, status: 'needs_account' }]);
  expect(await world.read('accounts/refunding')).toMatchObject({ payoutDueThb: 1000 });
});

it('flags the payout of a rider who was deleted before anyone was asked for an account', async () => {
  await world.edit('accounts/refunding', { deleted: true });
  await world.gateway.configure({ refunds: 'cards only' });
  await world.sweepAfter(MINUTE_MS);
  expect(await world.all('payouts')).toMatchObject([{ status: 'needs_account', reviewFlag: 'deleted_account' }]);
});

it('counts an old payment as the first attempt', async () => {
  const { id, paymentId } = await find('rentals', 'paying', 'pending_payment');
  await rider('paying').send('abandonPayment', { paymentId });
  expect(await rider('paying').pay('rental', id, 1250)).toMatchObject({ status: 'succeeded', attempt: 2 });
});

it('asks the gateway before an old payment expires', async () => {
  const { id, paymentId, paymentDeadline } = await find('rentals', 'paying', 'pending_payment');
  loseWebhooks();
  await world.gateway.finish(paymentId, 'succeed');
  await world.sweepAfter(paymentDeadline - world.now);
  expect((await world.read(`rentals/${id}`)).state).toBe('paid');
});

it('waives an old debt that is too small to pay', async () => {
  const { id } = await find('rentals', 'owing', 'returned');
  for (const path of [`rentals/${id}`, 'accounts/owing']) await world.edit(path, { owedThb: 19.99 });
  await world.sweepAfter(0);
  expect(await world.read(`rentals/${id}`)).toMatchObject({ owedThb: 0, waivedThb: 19.99 });
  expect((await rider('owing').book()).state).toBe('paid');
});
