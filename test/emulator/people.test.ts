import { expect, it } from 'vitest';
import { idNumberOf } from '../../dev/seed/ScriptedRider';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { inFreshWorld, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const SAME_ID = { idNumber: idNumberOf('first') };
const secondAccount = () => world.rider('second', { idNumber: SAME_ID.idNumber.toLowerCase().replace('1', '-1') });

it('gives one person one rental and one debt whatever their accounts, and forgets them when neither is left', async () => {
  const [rental, second] = [await rider.startRiding(), await secondAccount()];
  await expect(second.book()).rejects.toThrow('id_in_use');
  world.now += 6 * DAY_MS;
  await rider.giveBack(rental);
  await expect(second.book()).rejects.toThrow('id_in_use');
  await rider.pay('extra', rental.id, 250);
  expect(await world.all('people')).toEqual([]);
  await second.giveBack(await second.startRiding());
  await second.send('cancelRental', { rentalId: (await second.book()).id });
  expect((await world.all('rentals')).map(({ personId }) => personId)).toEqual([null, null, null]);
  expect(await world.all('people')).toEqual([]);
});

it('keeps a debt past a deleted account, without the ID number, until the back office clears it', async () => {
  const rental = await rider.startRiding();
  world.now += 61 * DAY_MS;
  expect((await rider.giveBack(rental)).owedThb).toBe(14_000);
  await rider.send('deleteAccount');
  expect(JSON.stringify(await Promise.all(['people', 'users', 'rentals'].map(world.all)))).not.toContain(
    SAME_ID.idNumber,
  );

  await world.sweepAfter(0);
  expect(await world.all('rentals')).toMatchObject([{ personId: rental.personId }]);
  const second = await secondAccount();
  await expect(second.book()).rejects.toThrow('id_in_use');
  const { docs } = await world.db.collection('people').where('refusedUserId', '==', 'second').get();
  await docs[0].ref.delete();
  expect((await second.book()).state).toBe('paid');
  await world.sweepAfter(DAY_MS);
  expect(await world.read(`rentals/${rental.id}`)).toMatchObject({ personId: null });
});

it('goes by the ID number at pickup, when it has changed since booking', async () => {
  const ride = await rider.startRiding();
  const other = await world.rider('other');
  const booking = await other.book();
  await other.saveProfile(SAME_ID);
  await expect(other.pickUp(booking)).rejects.toThrow('id_in_use');
  await rider.giveBack(ride);
  await other.pickUp(booking);
  expect(await world.all('people')).toMatchObject([{ id: ride.personId, rentalIds: [booking.id] }]);
});

it('allows only the earliest start for 30 days after a person cancels two bookings that held a bike for long', async () => {
  const bookAhead = (who) => who.book(undefined, { startAt: world.now + 7 * DAY_MS });
  for (const heldMs of [2 * HOUR_MS, 6 * DAY_MS, 2 * HOUR_MS + 1]) {
    const { id } = await bookAhead(rider);
    world.now += heldMs;
    await rider.send('cancelRental', { rentalId: id });
  }
  const second = await secondAccount();
  await rider.saveProfile({ idNumber: 'AB1234567' });
  for (const who of [rider, second]) await expect(bookAhead(who)).rejects.toThrow('earliest_start_only');
  expect((await rider.book()).state).toBe('paid');
  world.now += 30 * DAY_MS - 2 * HOUR_MS;
  expect((await bookAhead(second)).state).toBe('paid');
});

it('also counts a long hold that ends in a no-show, or in reporting the last bike missing', async () => {
  await world.keepOneBike();
  const bookAhead = (who = rider) => who.book(undefined, { startAt: world.now + 7 * DAY_MS });
  world.now = (await bookAhead()).dueAt;
  const { id, startAt } = await bookAhead();
  world.now = startAt;
  await rider.send('reportBikeMissing', { rentalId: id });
  for (const who of [rider, await secondAccount()]) await expect(bookAhead(who)).rejects.toThrow('earliest_start_only');
});
