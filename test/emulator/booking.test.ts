import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { inFreshWorld, MONDAY_NOON, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const TOMORROW = { startAt: MONDAY_NOON + DAY_MS };
const ALL_FREE = ['available', 'available', 'available'];

it('charges price and deposit, reserves one bike and freezes the terms', async () => {
  const rental = await rider.book();
  expect(rental).toMatchObject({
    state: 'paid',
    priceThb: 250,
    depositThb: 1000,
    lateFeePerDayThb: 250,
    dueAt: MONDAY_NOON + 30 * MINUTE_MS + DAY_MS,
  });
  expect(await world.all('payments')).toMatchObject([{ status: 'succeeded', amountThb: 1250, purpose: 'rental' }]);
  expect(await world.statuses('vehicles')).toEqual(['available', 'available', 'reserved']);
  expect((await world.db.doc(`rentals/${rental.id}`).get()).get('dueAt').toMillis()).toBe(rental.dueAt);
  expect(await world.netThb()).toBe(1250);
});

it.each([
  ['price_changed', { totalThb: 1249.99 }],
  ['bad_start', { startAt: MONDAY_NOON + 7 * DAY_MS + 1 }],
  ['bad_start', { startAt: MONDAY_NOON - HOUR_MS }],
  ['point_closed', { pickupPointId: 'lom-phuket', startAt: MONDAY_NOON + 15 * HOUR_MS }],
  ['point_closed', {}, () => world.edit('pickupPoints/lom-bangkok', { hours: 'ปิดชั่วคราว' })],
  ['not_offered', { pickupPointId: 'saifa-bangkok' }],
  ['not_offered', {}, () => world.edit('brands/lom', { active: false })],
  ['not_offered', {}, () => world.edit('plans/lom-city-daily', { priceThb: 'free' })],
  ['no_bike', { pickupPointId: 'lom-phuket' }],
  ['invalid_input', { planId: 'a/b/c' }],
  ['invalid_input', { method: 'cash' }],
  ['profile_incomplete', {}, () => world.edit('users/first', { idNumber: '1234567890120' })],
  ['licence_expired', TOMORROW, () => world.edit('users/first', { licenceExpiry: '2027-03-01' })],
  ['payments_unavailable', {}, () => delete world.context.gateway],
])('refuses with %s for %j, holding nothing', async (reason, changes, prepare = () => undefined) => {
  await prepare();
  await expect(rider.book(undefined, changes)).rejects.toThrow(reason);
  expect([...(await world.all('rentals')), ...(await world.all('payments'))]).toEqual([]);
  expect(await world.statuses('vehicles')).toEqual(ALL_FREE);
});

it('refuses a caller who is not signed in, and hides one rider’s records from another', async () => {
  const { id, paymentId } = await rider.book(undefined, TOMORROW);
  expect(await world.backend.call('cancelRental', { requestId: 'request-1', rentalId: id }, {})).toEqual({
    reason: 'not_signed_in',
  });
  const other = await world.rider('other');
  await expect(other.send('cancelRental', { rentalId: id })).rejects.toThrow('not_found');
  await expect(other.send('recheckPayment', { paymentId })).rejects.toThrow('not_found');
  await expect(other.pay('rental', id, 1250)).rejects.toThrow('not_found');
});

it('allows one rental at a time', async () => {
  await rider.startRiding();
  await expect(rider.book()).rejects.toThrow('one_rental');
});

it('skips a malformed bike', async () => {
  await Promise.all(['1001', '1002'].map((id) => world.edit(`vehicles/${id}`, { plate: '' })));
  expect((await rider.book()).vehicleId).toBe('1003');
});

it('allows ten bookings in a day', async () => {
  for (let count = 0; count < 10; count++) await world.bookWith('decline', rider);
  await expect(rider.book()).rejects.toThrow('too_many_bookings');
  world.now += DAY_MS;
  expect((await rider.book()).state).toBe('paid');
});

describe('a request id', () => {
  it('gives the first result again, refuses other input, and is another request for another rider', async () => {
    const first = await rider.book(undefined, { requestId: 'request-1' });
    expect(await rider.book(undefined, { requestId: 'request-1' })).toEqual(first);
    await expect(rider.book(undefined, { requestId: 'request-1', method: 'card' })).rejects.toThrow('request_reused');
    expect(await world.netThb()).toBe(1250);
    expect((await (await world.rider('other')).book(undefined, { requestId: 'request-1' })).userId).toBe('other');
  });
});

describe('a declined payment', () => {
  it('frees the bike at once, and the rental is cancelled 15 minutes after it was made, retry or not', async () => {
    const rental = await world.bookWith('decline', rider);
    expect(await world.all('payments')).toMatchObject([{ status: 'failed', failureReason: 'insufficient_funds' }]);
    expect(await world.statuses('vehicles')).toEqual(ALL_FREE);
    await world.sweepAfter(15 * MINUTE_MS - 1);
    await world.gateway.setNextOutcome('hang');
    expect((await rider.pay('rental', rental.id, 1250)).status).toBe('pending');
    await world.sweepAfter(1);
    expect(await world.all('rentals')).toMatchObject([{ state: 'cancelled', cancelReason: 'unpaid', vehicleId: null }]);
    expect(await world.statuses('vehicles')).toEqual(ALL_FREE);
  });

  it('can be retried on the same rental, once', async () => {
    const { id } = await world.bookWith('decline', rider);
    await rider.pay('rental', id, 1250);
    await expect(rider.pay('rental', id, 1250)).rejects.toThrow('nothing_to_pay');
    expect(await world.statuses('rentals')).toEqual(['paid']);
  });

  it('cannot be retried past the deadline, even before a sweep', async () => {
    const { id } = await world.bookWith('decline', rider);
    world.now += 15 * MINUTE_MS;
    await expect(rider.pay('rental', id, 1250)).rejects.toThrow('rental_ended');
  });
});

describe('a new checkout', () => {
  it('replaces an unpaid rental', async () => {
    const { id } = await world.bookWith('decline', rider);
    await rider.book('lom-city-weekly');
    expect(await world.read(`rentals/${id}`)).toMatchObject({ state: 'cancelled', cancelReason: 'replaced' });
  });

  it('resumes one whose payment is in flight, and takes over its bike once it has lapsed', async () => {
    await world.keepOneBike();
    const { id } = await world.bookWith('hang', rider);
    expect((await rider.book('lom-city-weekly')).id).toBe(id);
    world.now += 15 * MINUTE_MS;
    expect(await rider.book('lom-city-weekly')).toMatchObject({ state: 'paid', vehicleId: '1001' });
  });
});

describe('a paid rental', () => {
  it('is refunded whole when cancelled before its start, and cannot be cancelled after', async () => {
    await rider.send('cancelRental', { rentalId: (await rider.book()).id });
    await world.sweepAfter(0);
    expect(await world.all('payments')).toMatchObject([{ status: 'refunded', refundedThb: 1250 }]);
    expect(await world.netThb()).toBe(0);
    const { id, startAt } = await rider.book();
    world.now = startAt;
    await expect(rider.send('cancelRental', { rentalId: id })).rejects.toThrow('too_late_to_cancel');
  });

  it('that is never picked up keeps its price and refunds its deposit', async () => {
    world.now = (await rider.book()).dueAt;
    await world.sweepAfter(0);
    expect(await world.all('rentals')).toMatchObject([{ state: 'cancelled', cancelReason: 'no_show' }]);
    expect(await world.all('payments')).toMatchObject([{ status: 'succeeded', refundedThb: 1000 }]);
    expect(await world.netThb()).toBe(250);
  });
});

it('starts at the next opening of a point that is closed', async () => {
  await world.edit('pickupPoints/lom-bangkok', { hours: '07:00-21:00' });
  world.now += 15 * HOUR_MS;
  expect((await rider.book()).startAt).toBe(MONDAY_NOON + 19 * HOUR_MS);
});
