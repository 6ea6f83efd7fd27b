import { expect, it, vi } from 'vitest';
import { rideBike } from '../../dev/backOffice/bikes';
import { idNumberOf } from '../../dev/seed/ScriptedRider';
import { createBackend } from '../../functions/src/backend';
import { transact } from '../../functions/src/store/UnitOfWork';
import { MINUTE_MS } from '../../domain/time';
import { inFreshWorld, MONDAY_NOON, outcomes, world } from '../support/world';
import { expectBooksBalance, expectConsistent, snapshot } from './model/invariants';

let rider;
inFreshWorld((first) => (rider = first));

async function expectAllWell() {
  await world.sweepAfter(0);
  const state = await snapshot();
  expectConsistent(state);
  expectBooksBalance(state);
}

it('charges one of ten riders who want the last bike', async () => {
  await world.keepOneBike();
  const riders = await Promise.all(Array.from({ length: 10 }, (_, index) => world.rider(`rider${index}`)));
  expect((await outcomes(riders.map((each) => each.book()))).sort()).toEqual([...Array(9).fill('no_bike'), 'ok']);
  expect(await world.netThb()).toBe(1250);
  await expectAllWell();
});

it('gives a rental to one of two accounts of one person', async () => {
  const second = await world.rider('second', { idNumber: idNumberOf('first') });
  expect((await outcomes([rider.book(), second.book()])).sort()).toEqual(['id_in_use', 'ok']);
  await expectAllWell();
});

it('tries again when a read finds its transaction closed', async () => {
  const closed = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), { code: 3 });
  const body = vi.fn().mockRejectedValueOnce(closed).mockResolvedValue('done');
  expect(await transact(world.context, body)).toBe('done');
});

it('gives one battery to one of two riders', async () => {
  const riders = [rider, await world.rider('other')];
  for (const each of riders) await rideBike(world.db, (await each.startRiding()).id, 60);
  const results = await outcomes(riders.map((each) => each.swap('hub', 'BAT-HUB-1')));
  expect(results.filter((result) => result !== 'ok')).toEqual([
    expect.stringMatching(/^(battery_taken|wrong_battery)$/),
  ]);
  expect((await world.read('stations/hub')).chargedAvailable).toBe(1);
  await expectAllWell();
});

it.each([
  ['one request id', { requestId: 'request-1' }],
  ['two request ids', {}],
])('charges once for a double tap on Pay with %s', async (_, request) => {
  await outcomes([rider.book(undefined, request), rider.book(undefined, request)]);
  expect(await world.statuses('payments')).toEqual(['succeeded']);
  await expectAllWell();
});

it('charges once for a double tap on Retry', async () => {
  const { id } = await world.bookWith('decline', rider);
  await outcomes([rider.pay('rental', id, 1250), rider.pay('rental', id, 1250)]);
  expect(await world.statuses('payments')).toEqual(['failed', 'succeeded']);
  await expectAllWell();
});

it('returns the bike whether a swap comes just before or just after', async () => {
  const rental = await rider.startRiding();
  expect(await outcomes([rider.swap('hub', 'BAT-HUB-1'), rider.giveBack(rental)])).toEqual([
    expect.stringMatching(/^(ok|not_riding)$/),
    'ok',
  ]);
  await expectAllWell();
});

it('either cancels or hands over the bike, never both', async () => {
  const rental = await rider.book(undefined, { startAt: MONDAY_NOON + 30 * MINUTE_MS });
  const results = await outcomes([rider.send('cancelRental', { rentalId: rental.id }), rider.pickUp(rental)]);
  expect(['ok,rental_ended', 'too_late_to_cancel,ok']).toContain(results.join());
  await expectAllWell();
});

it('either keeps the rental or refunds it when a success meets the 15-minute sweep', async () => {
  const rental = await world.bookWith('hang', rider);
  world.now = rental.paymentDeadline - 1;
  const sweeper = createBackend({ ...world.context, clock: () => rental.paymentDeadline });
  await Promise.all([world.gateway.finish(rental.paymentId, 'succeed'), sweeper.sweep()]);
  await expectAllWell();
  expect(['paid,1250', 'cancelled,0']).toContain(`${await world.statuses('rentals')},${await world.netThb()}`);
});

it('either gives the last bike to a late success after a decline, or refunds it', async () => {
  await world.keepOneBike();
  const other = await world.rider('other');
  const { paymentId } = await world.bookWith('decline', rider);
  await outcomes([world.gateway.finish(paymentId, 'succeed'), other.book()]);
  await expectAllWell();
  expect((await world.statuses('rentals')).filter((state) => state === 'paid')).toHaveLength(1);
  expect(await world.netThb()).toBe(1250);
});

it('refunds once when two sweeps overlap', async () => {
  await rider.giveBack(await rider.startRiding());
  await Promise.all([world.backend.sweep(), world.backend.sweep()]);
  expect(await world.all('payments')).toMatchObject([{ refundedThb: 1000 }]);
  await expectAllWell();
});
