import { describe, expect, it } from 'vitest';
import { countOperations } from '../../bench/count-operations';
import { writeCopies } from '../../bench/load';
import { writeBikes } from '../../dev/seed/fleet';
import { rideBike } from '../../dev/backOffice/bikes';
import { FACTORS } from '../../dev/seed/catalogue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { inFreshWorld, MONDAY_NOON, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

it('reads no more documents for a ride with a bigger fleet and a longer history', async () => {
  const costs = [];
  for (const size of [20, 200]) {
    await writeBikes(world.db, Array(size).fill({ modelId: 'lom-city', pickupPointId: 'lom-bangkok' }));
    await writeCopies(world, size, () => ({ userId: rider.uid }));
    costs.push((await countOperations(async () => rider.giveBack(await rider.startRiding()))).reads);
  }
  expect(costs[0]).toBeGreaterThan(20);
  expect(costs[1]).toBe(costs[0]);
});

describe('pickup', () => {
  it('takes only the reserved bike, by its code or its plate as people type it', async () => {
    await world.keepOneBike();
    const rental = await rider.book();
    for (const code of ['BIKE-1002', rental.pickupCode])
      await expect(rider.pickUp(rental, code)).rejects.toThrow('wrong_bike');
    expect(await rider.pickUp(rental, ' ๑ กข-๑๐๐๑ ')).toMatchObject({
      state: 'active',
      odoStartKm: 1200,
      batteryId: 'BAT-1001',
    });
    expect(await world.statuses('vehicles')).toEqual(['rented']);
    expect(await world.all('events')).toMatchObject([{ kind: 'pickup', vehicleId: '1001', pointId: 'lom-bangkok' }]);
    await expect(rider.pickUp(rental)).rejects.toThrow('already_picked_up');
  });

  it('and return take the plate’s number alone', async () => {
    const rental = await rider.book();
    const [, number] = rental.plate.split(' ');
    await rider.pickUp(rental, number);
    expect((await rider.giveBack(rental, { code: number })).state).toBe('returned');
  });

  it('opens exactly an hour before the start', async () => {
    const rental = await rider.book(undefined, { startAt: MONDAY_NOON + HOUR_MS + 1 });
    await expect(rider.pickUp(rental)).rejects.toThrow('too_early');
    world.now += 1;
    expect((await rider.pickUp(rental)).state).toBe('active');
  });

  it('needs payment, and a licence that is valid through the day in Bangkok', async () => {
    await rider.saveProfile({ licenceExpiry: '2027-03-01' });
    const rental = await world.bookWith('hang', rider);
    await expect(rider.pickUp(rental)).rejects.toThrow('not_paid');
    await world.gateway.finish(rental.paymentId, 'succeed');
    world.now += 12 * HOUR_MS;
    await expect(rider.pickUp(rental)).rejects.toThrow('licence_expired');
    world.now -= 1;
    expect((await rider.pickUp(rental)).state).toBe('active');
  });

  it('pauses for ten minutes after ten wrong scans', async () => {
    const rental = await rider.book();
    for (let count = 0; count < 10; count++) await expect(rider.pickUp(rental, 'guess')).rejects.toThrow('wrong_bike');
    await expect(rider.pickUp(rental)).rejects.toThrow('too_many_scans');
    world.now += 10 * MINUTE_MS;
    expect((await rider.pickUp(rental)).state).toBe('active');
  });
});

describe('return', () => {
  it('moves the bike, refunds the deposit, and records 1.600 kg for 40 km', async () => {
    const rental = await rider.startRiding();
    await rideBike(world.db, rental.id, 40);
    await expect(rider.giveBack(rental, { returnPointId: 'saifa-phuket' })).rejects.toThrow('wrong_return_point');
    await expect(rider.giveBack(rental, { code: 'BIKE-9' })).rejects.toThrow('wrong_bike');
    await rider.giveBack(rental, { returnPointId: 'lom-phuket', odoEndKm: 99_999 });
    expect(await world.all('co2Records')).toMatchObject([
      { id: rental.id, km: 40, kgAvoided: 1.6, fuelSavedThb: 30, periodMonth: '2027-03' },
    ]);
    expect(await world.read(`vehicles/${rental.vehicleId}`)).toMatchObject({
      status: 'available',
      pickupPointId: 'lom-phuket',
    });
    await world.sweepAfter(0);
    expect(await world.netThb()).toBe(250);
  });

  it.each([
    [0, 0, 0],
    [1, 250, 0],
    [DAY_MS, 250, 0],
    [DAY_MS + 1, 500, 0],
    [4 * DAY_MS, 1000, 0],
    [5 * DAY_MS, 1250, 250],
  ])(
    '%i ms late on a weekly plan costs %i at the frozen daily price, and leaves %i owed',
    async (lateMs, extraFeeThb, owedThb) => {
      const rental = await rider.startRiding('lom-city-weekly');
      await world.edit('plans/lom-city-daily', { priceThb: 900 });
      world.now = rental.dueAt + lateMs;
      expect(await rider.giveBack(rental)).toMatchObject({ state: 'returned', extraFeeThb, owedThb });
      await world.sweepAfter(0);
      expect(await world.netThb()).toBe(1250 + extraFeeThb - owedThb);
    },
  );

  it('waives a debt under 20 THB', async () => {
    await world.edit('plans/lom-city-daily', { depositThb: 230.01 });
    const rental = await rider.pickUp(await rider.book(undefined, { totalThb: 480.01 }));
    world.now = rental.dueAt + 1;
    expect(await rider.giveBack(rental)).toMatchObject({ extraFeeThb: 250, owedThb: 0, waivedThb: 19.99 });
    expect((await rider.book('lom-city-weekly')).state).toBe('paid');
  });

  it('leaves a debt that blocks new rentals until it is paid', async () => {
    const rental = await rider.startRiding();
    await world.sweepAfter(6 * DAY_MS);
    expect(await world.statuses('rentals')).toEqual(['overdue']);
    await rider.giveBack(rental);
    await world.gateway.setNextOutcome('decline');
    await rider.pay('extra', rental.id, 250);
    await expect(rider.book()).rejects.toThrow('money_owed');
    await rider.pay('extra', rental.id, 250);
    expect((await rider.book()).state).toBe('paid');
  });

  it.each([[1100], [null], [1_240_000]])('records 0 km and flags an odometer of %j', async (odometerKm) => {
    const rental = await rider.startRiding();
    await world.edit(`vehicles/${rental.vehicleId}`, { odometerKm });
    expect((await rider.giveBack(rental)).reviewFlags).toEqual(['odometer']);
    expect(await world.all('co2Records')).toMatchObject([{ km: 0, kgAvoided: 0 }]);
  });

  it('completes with no factors, no gateway, no listed point and no scans left, and the sweep records CO2 later, once', async () => {
    const rental = await rider.startRiding();
    await rideBike(world.db, rental.id, 10);
    for (let count = 0; count < 10; count++) await expect(rider.swap('hub', 'guess')).rejects.toThrow('wrong_battery');
    await Promise.all(['config/factors', 'pickupPoints/lom-bangkok'].map((path) => world.db.doc(path).delete()));
    delete world.context.gateway;
    await rider.giveBack(rental);
    expect(await world.all('co2Records')).toEqual([]);
    await world.db.doc('config/factors').set(FACTORS);
    await Promise.all([world.sweepAfter(40 * DAY_MS), world.backend.sweep()]);
    expect((await world.read('accounts/first')).savingsByMonth).toEqual({
      '2027-03': { km: 10, kgAvoided: 0.4, fuelSavedThb: 7.5 },
    });
  });
});
