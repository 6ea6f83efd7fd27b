import { expect, it, vi } from 'vitest';
import { DAY_MS } from '../../domain/time';
import { inFreshWorld, MONDAY_NOON, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

it('is blocked while riding, and afterwards leaves a debt flagged on a record with no personal fields', async () => {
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
  ['less its price after its start', null, 250],
])('refunds a paid rental %s, once', async (_, startAt, keptThb) => {
  await rider.book(undefined, { startAt });
  await rider.send('deleteAccount');
  await rider.send('deleteAccount');
  await world.sweepAfter(0);
  expect(await world.netThb()).toBe(keptThb);
  expect(await world.statuses('vehicles')).not.toContain('reserved');
});

it('is finished by the sweep when it was cut short before the sign-in was removed', async () => {
  await world.auth.createUser({ uid: 'first' });
  vi.spyOn(world.auth, 'deleteUser').mockRejectedValueOnce(new Error('crash'));
  await expect(rider.send('deleteAccount')).rejects.toThrow('crash');
  await world.sweepAfter(0);
  await expect(world.auth.getUser('first')).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await world.read('accounts/first')).toMatchObject({ deleted: true, closing: false });
});
