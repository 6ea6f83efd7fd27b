import { beforeEach, expect, it } from 'vitest';
import { ScriptedRider } from '../../dev/seed/ScriptedRider';
import { emptyFirestore } from '../../dev/stack/emulators';
import { readRecord } from '../../domain/records';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { firestoreDocuments, FROZEN_AT, restoreFirestore } from '../fixtures/format1';
import { world } from '../support/world';

const RIDER_RECORDS = /^(users|accounts|rentals|payments|refunds|swaps|co2Records)\//;

const rider = (uid) => new ScriptedRider(world, uid);
const recordsOf = async (uid, name) => (await world.all(name)).filter(({ userId }) => userId === uid);
const rentalOf = async (uid, state) => (await recordsOf(uid, 'rentals')).find((rental) => rental.state === state);

beforeEach(async () => {
  await world.reset();
  await emptyFirestore(world.db.projectId);
  await restoreFirestore(world.db);
  world.now = FROZEN_AT;
});

it('opens every rider’s record whole', async () => {
  const frozen = [...firestoreDocuments(Date.parse)].filter(([path]) => RIDER_RECORDS.test(path));
  expect(frozen).toHaveLength(28);
  for (const [path, fields] of frozen) expect(readRecord(await world.db.doc(path).get()), path).toMatchObject(fields);
});

it('lets the rider who was mid-ride swap, return and get the deposit back', async () => {
  const ride = await rentalOf('riding', 'active');
  expect(await rider('riding').swap('hub', 'BAT-HUB-2')).toMatchObject({ state: 'completed', oldPct: 95, newPct: 100 });
  expect(await rider('riding').giveBack(ride)).toMatchObject({ state: 'returned', swapsUsed: 2, extraFeeThb: 0 });
  await world.sweepAfter(25 * HOUR_MS);
  expect(await world.read(`co2Records/${ride.id}`)).toMatchObject({ km: 60, kgAvoided: 2.4 });
  expect(await world.read(`payments/${ride.paymentId}`)).toMatchObject({ refundedThb: 1000 });
});

it('lets the paid booking be picked up', async () => {
  await world.sweepAfter(3 * HOUR_MS);
  expect(await rider('booked').pickUp(await rentalOf('booked', 'paid'))).toMatchObject({ state: 'active' });
});

it('settles the pending payment', async () => {
  const { paymentId } = await rentalOf('paying', 'pending_payment');
  await world.gateway.finish(paymentId, 'succeed');
  expect(await rider('paying').pickUp(await rentalOf('paying', 'paid'))).toMatchObject({ state: 'active' });
});

it('sends the pending refund, once', async () => {
  const before = await world.netThb();
  for (let sweeps = 0; sweeps < 3; sweeps++) await world.sweepAfter(MINUTE_MS);
  expect(await recordsOf('refunding', 'refunds')).toMatchObject([{ status: 'succeeded', amountThb: 1000 }]);
  expect(await world.netThb()).toBe(before - 1000);
});

it('keeps the debt until it is paid', async () => {
  await expect(rider('owing').book()).rejects.toThrow('money_owed');
  await rider('owing').pay('extra', (await rentalOf('owing', 'returned')).id, 500);
  expect(await rider('owing').book()).toMatchObject({ state: 'paid' });
});
