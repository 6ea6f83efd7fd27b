import { expect, it, vi } from 'vitest';
import { latestMessages } from '../../dev/backend/outbox';
import { ScriptedRider } from '../../dev/seed/ScriptedRider';
import { DAY_MS } from '../../domain/time';
import { inFreshWorld, MONDAY_NOON, outcomes, PROMPTPAY, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

it('blocks deletion while riding, and afterwards leaves a debt flagged on a record with no personal fields', async () => {
  const rental = await rider.startRiding();
  await expect(rider.send('deleteAccount')).rejects.toThrow('still_riding');
  world.now += 6 * DAY_MS;
  await rider.giveBack(rental);
  await rider.send('deleteAccount');
  expect(await world.read('users/first')).toMatchObject({
    fullName: '',
    phone: '',
    idNumber: '',
    licenceNo: '',
    deletedAt: world.now,
  });
  expect(await world.all('rentals')).toMatchObject([{ owedThb: 250, reviewFlags: ['debt_of_deleted_account'] }]);
  await expect(rider.book()).rejects.toThrow('account_closed');
});

it.each([
  ['whole before its start', MONDAY_NOON + DAY_MS, 0],
  ['less its price after its start', MONDAY_NOON, 250],
])('refunds a deleted rider’s paid rental %s, once', async (_, startAt, keptThb) => {
  await rider.book(undefined, { startAt });
  await expect(rider.send('deleteAccount')).rejects.toThrow('payout_account_needed');
  expect(await world.statuses('rentals')).toEqual(['paid']);
  await rider.send('deleteAccount', { payoutAccount: PROMPTPAY });
  await rider.send('deleteAccount');
  await world.sweepAfter(0);
  expect(await world.netThb()).toBe(keptThb);
  expect(await world.statuses('vehicles')).not.toContain('reserved');
  expect(await world.all('payoutAccounts')).toEqual([]);
});

it('finishes in the sweep a deletion that was cut short before the sign-in was removed', async () => {
  await world.auth.createUser({ uid: 'first' });
  vi.spyOn(world.auth, 'deleteUser').mockRejectedValueOnce(new Error('crash'));
  await expect(rider.send('deleteAccount')).rejects.toThrow('crash');
  await world.sweepAfter(0);
  await expect(world.auth.getUser('first')).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await world.read('accounts/first')).toMatchObject({ deleted: true, closing: false });
});

it.each([
  ['hang', 'payout_account_needed'],
  ['decline', 'ok'],
])('answers a deletion just after giving up a payment set to %s with %s', async (outcome, answer) => {
  await rider.send('cancelRental', { rentalId: (await world.bookWith(outcome, rider)).id });
  expect(await outcomes([rider.send('deleteAccount')])).toEqual([answer]);
});

it('deletes a rider who never finished their profile', async () => {
  const { uid } = await world.auth.createUser({});
  await new ScriptedRider(world, uid).send('deleteAccount');
  await expect(world.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect((await world.db.doc(`users/${uid}`).get()).exists).toBe(false);
});

async function codeFor(phone) {
  const { challengeId } = await rider.send('sendSignInCode', { phone, language: 'en' });
  return { challengeId, phone, code: (await latestMessages(world.db))[0].text };
}

it('moves the sign-in to a new phone number that is proved and free', async () => {
  const [{ uid }] = await Promise.all(
    ['+66811111111', '+66822222222'].map((phoneNumber) => world.auth.createUser({ phoneNumber })),
  );
  const mover = await world.rider(uid);
  await expect(mover.send('changePhone', await codeFor('0822222222'))).rejects.toThrow('phone_in_use');
  const proof = await codeFor('0833333333');
  await expect(mover.send('changePhone', { ...proof, phone: '0844444444' })).rejects.toThrow('wrong_code');
  await mover.send('changePhone', proof);
  expect((await world.auth.getUser(uid)).phoneNumber).toBe('+66833333333');
  expect((await world.read(`users/${uid}`)).phone).toBe('+66833333333');
});

it('lets a revoked session neither delete the account, nor move its sign-in or its money', async () => {
  const { uid } = await world.auth.createUser({ phoneNumber: '+66855555555' });
  await world.auth.revokeRefreshTokens(uid);
  const input = { ...(await codeFor('0866666666')), payoutAccount: PROMPTPAY };
  for (const name of ['deleteAccount', 'changePhone', 'setPayoutAccount'])
    expect(await world.backend.call(name, input, { uid, signedInAt: Date.now() - 60_000 })).toEqual({
      reason: 'session_revoked',
    });
  expect((await world.auth.getUser(uid)).phoneNumber).toBe('+66855555555');
});
