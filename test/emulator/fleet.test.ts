import { describe, expect, it } from 'vitest';
import { writeBikes } from '../../dev/seed/fleet';
import { idNumberOf } from '../../dev/seed/ScriptedRider';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { inFreshWorld, MONDAY_NOON, PROMPTPAY, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const remove = ({ vehicleId }) => world.db.doc(`vehicles/${vehicleId}`).delete();
const report = ({ id }, more = {}) => rider.send('reportBikeMissing', { rentalId: id, ...more });

describe('a paid rental whose bike is lost', () => {
  it('gets another from the sweep however it was lost, and all its money when none is left', async () => {
    const edits = [
      { status: 'maintenance' },
      { status: 'sold' },
      { pickupPointId: 'lom-phuket' },
      { status: 'rented' },
    ];
    const losses = [
      remove,
      ...edits.map(
        (edit) =>
          ({ vehicleId }) =>
            world.edit(`vehicles/${vehicleId}`, edit),
      ),
    ];
    await writeBikes(world.db, Array(losses.length).fill({ modelId: 'lom-city', pickupPointId: 'lom-bangkok' }));
    let rental = await rider.book('lom-city-monthly');
    for (const lose of losses) {
      const { state, plate } = rental;
      expect(state).toBe('paid');
      await lose(rental);
      await world.sweepAfter(HOUR_MS);
      [rental] = await world.all('rentals');
      if (lose !== losses.at(-1)) expect(rental.previousPlate).toBe(plate);
    }
    expect([rental.cancelReason, await world.netThb()]).toEqual(['no_bike', 0]);
    expect(await world.statuses('vehicles')).toEqual(['available', 'maintenance', 'rented', 'sold']);
  });

  it.each([
    ['is cancelled after its start', ({ id }) => rider.send('cancelRental', { rentalId: id })],
    ['falls due', () => (world.now += 31 * DAY_MS)],
    ['goes with its account', () => rider.send('deleteAccount', { payoutAccount: PROMPTPAY })],
  ])('is refunded whole when it %s before any sweep', async (_, end) => {
    const rental = await rider.book('lom-city-monthly');
    await remove(rental);
    world.now += HOUR_MS;
    await end(rental);
    await world.sweepAfter(0);
    expect(await world.all('refunds')).toMatchObject([{ reason: 'cancelled', amountThb: 4750, status: 'succeeded' }]);
  });

  it('gets another, or its money, at the scan itself', async () => {
    await rider.book();
    for (const reason of ['bike_withdrawn', 'bike_withdrawn', 'no_bike_refunded']) {
      const [rental] = await world.all('rentals');
      await world.edit(`vehicles/${rental.vehicleId}`, { status: 'maintenance' });
      await expect(rider.pickUp(rental)).rejects.toThrow(reason);
    }
    expect(await world.all('refunds')).toMatchObject([{ amountThb: 1250 }]);
  });
});

describe('a bike that is not there', () => {
  it('is replaced, flagged and not offered again, and the last one brings a whole refund', async () => {
    const rental = await rider.book();
    world.now += HOUR_MS;
    expect(await report(rental)).toMatchObject({
      state: 'paid',
      previousPlate: rental.plate,
      reviewFlags: ['bike_missing'],
    });
    expect(await world.all('events')).toMatchObject([{ kind: 'bike_missing', vehicleId: rental.vehicleId }]);
    await world.edit(`vehicles/${rental.vehicleId}`, { status: 'available' });
    await report(rental);
    expect(await report(rental)).toMatchObject({ state: 'cancelled', cancelReason: 'no_bike' });
    expect(await world.all('refunds')).toMatchObject([{ amountThb: 1250 }]);
    await world.edit(`vehicles/${rental.vehicleId}`, { reviewFlag: null });
    expect((await rider.book()).vehicleId).toBe(rental.vehicleId);
  });

  it('does not take its replacement with it when the report comes late', async () => {
    const rental = await rider.book();
    const replaced = await report(rental, { vehicleId: rental.vehicleId });
    expect(await report(rental, { vehicleId: rental.vehicleId })).toEqual(replaced);
    expect(await world.statuses('vehicles')).toEqual(['available', 'maintenance', 'reserved']);
  });

  it('can be reported three times a day by one person, and only when it could be picked up', async () => {
    await writeBikes(world.db, Array(8).fill({ modelId: 'lom-city', pickupPointId: 'lom-phuket' }));
    const rental = await rider.book(undefined, { pickupPointId: 'lom-phuket', startAt: MONDAY_NOON + 20 * HOUR_MS });
    await expect(report(rental)).rejects.toThrow('too_early');
    world.now = rental.startAt - MINUTE_MS;
    await expect(report(rental)).rejects.toThrow('point_closed');
    world.now = rental.startAt;
    for (let count = 0; count < 3; count++) await report(rental);
    await expect(report(rental)).rejects.toThrow('too_many_reports');
    expect([await world.statuses('rentals'), await world.all('refunds')]).toEqual([['paid'], []]);

    await rider.send('deleteAccount', { payoutAccount: PROMPTPAY });
    rider = await world.rider('second', { idNumber: idNumberOf('first') });
    const next = await rider.book(undefined, { pickupPointId: 'lom-phuket' });
    await expect(report(next)).rejects.toThrow('too_many_reports');
    expect((await world.all('vehicles')).filter(({ reviewFlag }) => reviewFlag)).toHaveLength(3);
  });

  it('cannot be reported from far away, though a rough position will do', async () => {
    const rental = await rider.book();
    await expect(report(rental, { position: { lat: 7.9, lng: 98.4 } })).rejects.toThrow('far_from_point');
    expect(await world.statuses('vehicles')).toEqual(['available', 'available', 'reserved']);
    const { lat, lng } = rental.pickupPoint;
    expect((await report(rental, { position: { lat: lat + 0.02, lng } })).previousPlate).toBe(rental.plate);
  });
});

it('never offers a bike that is being ridden, whatever its status', async () => {
  await world.keepOneBike();
  const [rental, other] = [await rider.startRiding(), await world.rider('other')];
  for (const status of ['maintenance', 'available']) await world.edit('vehicles/1001', { status });
  await expect(other.book()).rejects.toThrow('no_bike');
  await rider.giveBack(rental);
  expect((await other.book()).vehicleId).toBe('1001');
});

describe('a return “in Phuket” from Bangkok', () => {
  const bookInPhuket = () => rider.book(undefined, { pickupPointId: 'lom-phuket' });

  async function returnFromAfar() {
    const rental = await rider.startRiding();
    return rider.giveBack(rental, {
      returnPointId: 'lom-phuket',
      code: rental.plate,
      position: { lat: 13.7311, lng: 100.5 },
    });
  }

  async function expectHeld() {
    expect([await world.statuses('refunds'), await world.netThb()]).toEqual([['held'], 1250]);
    await expect(bookInPhuket()).rejects.toThrow('no_bike');
  }

  async function expectReleased() {
    expect(await world.netThb()).toBe(250);
    expect((await bookInPhuket()).state).toBe('paid');
  }

  it('stops the clock, keeps only the distance, and holds the bike and the deposit for 24 hours', async () => {
    expect(await returnFromAfar()).toMatchObject({
      state: 'returned',
      returnCheck: 'unconfirmed',
      reviewFlags: ['unconfirmed_return'],
    });
    const stored = await Promise.all(['events', 'rentals', 'requests'].map(world.all));
    expect(stored[0].find(({ kind }) => kind === 'return').distanceM).toBeCloseTo(692_000, -4);
    expect(JSON.stringify(stored)).not.toContain('13.7311');
    await world.sweepAfter(DAY_MS - 1);
    await expectHeld();
    await world.sweepAfter(1);
    await expectReleased();
  });

  it('follows the back office’s word however it is typed, and logs one that it takes for a dispute', async () => {
    const { id } = await returnFromAfar();
    await world.edit(`rentals/${id}`, { returnCheck: 'looking' });
    await world.sweepAfter(2 * DAY_MS);
    await expectHeld();
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining(`returnCheck of rentals/${id}`));
    await world.edit(`rentals/${id}`, { returnCheck: 'Confirmed ' });
    await world.sweepAfter(MINUTE_MS);
    expect(await world.read(`rentals/${id}`)).toMatchObject({ returnCheck: 'confirmed', reviewFlags: [] });
    await expectReleased();
  });

  it('is released when its time is up, also if the back office has cleared its check', async () => {
    const { id } = await returnFromAfar();
    await world.edit(`rentals/${id}`, { returnCheck: null });
    await world.sweepAfter(DAY_MS);
    await expectReleased();
  });

  it('is held for as long as the back office disputes it, and released when that confirms it', async () => {
    const { id } = await returnFromAfar();
    await world.edit(`rentals/${id}`, { returnCheck: 'disputed' });
    await world.sweepAfter(9 * DAY_MS);
    await expectHeld();
    world.now = MONDAY_NOON;
    await world.edit(`rentals/${id}`, { returnCheck: 'confirmed' });
    await world.sweepAfter(MINUTE_MS);
    expect((await world.read(`rentals/${id}`)).reviewFlags).toEqual([]);
    await expectReleased();
  });
});

it('returns with a position that makes no sense, and takes a second tap with a newer one as the same request', async () => {
  const rental = await rider.startRiding();
  const first = await rider.giveBack(rental, { requestId: 'request-1', position: { lat: 'here' } });
  expect(first.returnCheck).toBe('unconfirmed');
  expect(await rider.giveBack(rental, { requestId: 'request-1' })).toEqual(first);
});
