import { describe, expect, it, vi } from 'vitest';
import { signedWebhook } from '../../dev/backend/FakeGateway';
import { writeAll } from '../../dev/seed/writeAll';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { Refusal } from '../../domain/reasons';
import { transact } from '../../functions/src/store/UnitOfWork';
import { scanJob } from '../../functions/src/sweep/scanJob';
import { inFreshWorld, loseWebhooks, timeOutAfter, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const PAID = { status: 'succeeded', providerRef: 'ref', amountSatang: 125_000 };
const DECLINED = { status: 'failed', providerRef: 'ref', reason: 'declined' };
const post = (paymentId, result) => world.backend.webhook(...signedWebhook(paymentId, result));

describe('a webhook', () => {
  it.each([
    ['repeated', [PAID, PAID, PAID]],
    ['reordered after a success', [PAID, DECLINED, { status: 'pending', providerRef: 'ref' }]],
    ['reordered after a decline', [DECLINED, PAID]],
  ])('that is %s leaves the rental paid, with a bike', async (_, results) => {
    const { paymentId } = await world.bookWith('hang', rider);
    for (const result of results) expect(await post(paymentId, result)).toBe(200);
    expect(await world.all('rentals')).toMatchObject([{ state: 'paid', vehicleId: expect.any(String) }]);
    expect(await world.all('refunds')).toEqual([]);
  });

  it('that is unsigned, altered, oversized, for no payment or for the wrong amount pays for nothing', async () => {
    const { paymentId } = await world.bookWith('hang', rider);
    const [body, headers] = signedWebhook(paymentId, PAID);
    expect(await world.backend.webhook(body, {})).toBe(401);
    expect(await world.backend.webhook(Buffer.from(`${body} `), headers)).toBe(401);
    expect(await world.backend.webhook(Buffer.alloc(100_001), headers)).toBe(413);
    for (const id of ['no/such', '__\n__', 'a\ud800']) expect(await post(id, PAID)).toBe(404);
    expect(await post(paymentId, { ...PAID, amountSatang: 100 })).toBe(422);
    expect(await world.statuses('payments')).toEqual(['pending']);
  });

  it('that comes after the deadline is refunded whole, even before a sweep has cancelled the rental', async () => {
    const { paymentId } = await world.bookWith('hang', rider);
    world.now += 15 * MINUTE_MS;
    await world.gateway.finish(paymentId, 'succeed');
    await world.sweepAfter(0);
    expect(await world.all('payments')).toMatchObject([{ status: 'refunded', unusedReason: 'too_late' }]);
    expect(await world.netThb()).toBe(0);
  });

  it('that repeats an old decline does not end the watch for a success that was never announced', async () => {
    const { paymentId } = await world.bookWith('decline', rider);
    loseWebhooks();
    await world.gateway.finish(paymentId, 'succeed');
    world.now += HOUR_MS;
    await post(paymentId, DECLINED);
    await world.sweepAfter(0);
    expect(await world.netThb()).toBe(0);
  });

  it('that is lost is made up for by the sweep, even long after an expiry that the provider ignores', async () => {
    await world.gateway.configure({ expiry: 'ignored' });
    const { paymentId } = await world.bookWith('hang', rider);
    await world.sweepAfter(HOUR_MS);
    loseWebhooks();
    await world.gateway.finish(paymentId, 'succeed');
    await world.sweepAfter(DAY_MS);
    expect(await world.statuses('payments')).toEqual(['refunded']);
  });
});

it('refunds what was really taken when the gateway took the wrong amount', async () => {
  const { paymentId } = await world.bookWith('hang', rider);
  await world.edit(`devLedger/${paymentId}`, { askedSatang: 99_950 });
  await world.gateway.finish(paymentId, 'succeed');
  await world.sweepAfter(0);
  expect(await world.all('rentals')).toMatchObject([{ state: 'pending_payment', vehicleId: null }]);
  expect(await world.all('refunds')).toMatchObject([{ amountThb: 999.5, reason: 'wrong_amount', status: 'succeeded' }]);
});

it('refunds a declined attempt that succeeds after its retry did', async () => {
  const { id, paymentId } = await world.bookWith('decline', rider);
  await rider.pay('rental', id, 1250);
  await world.gateway.finish(paymentId, 'succeed');
  await world.sweepAfter(0);
  expect(await world.statuses('payments')).toEqual(['refunded', 'succeeded']);
  expect(await world.netThb()).toBe(1250);
});

it('cancels and refunds a late success when another rider has the last bike', async () => {
  await world.keepOneBike();
  const { id, paymentId } = await world.bookWith('decline', rider);
  await (await world.rider('other')).book();
  await world.gateway.finish(paymentId, 'succeed');
  expect(await world.read(`rentals/${id}`)).toMatchObject({ state: 'cancelled', cancelReason: 'no_bike' });
  expect(await world.all('refunds')).toMatchObject([{ userId: 'first', amountThb: 1250 }]);
});

it('keeps a payment pending when the gateway times out after charging, until a recheck finds it', async () => {
  loseWebhooks();
  timeOutAfter('start');
  const { paymentId } = await rider.book();
  expect(await world.statuses('payments')).toEqual(['pending']);
  expect((await rider.send('recheckPayment', { paymentId })).status).toBe('succeeded');
  expect(await world.netThb()).toBe(1250);
});

it.each([
  ['a replay', () => rider.book(undefined, { requestId: 'request-1' })],
  ['the sweep', () => world.sweepAfter(MINUTE_MS)],
])('finishes by %s a payment that crashed between commit and gateway', async (_, resume) => {
  vi.spyOn(world.gateway, 'start').mockRejectedValueOnce(new Error('crash'));
  await rider.book(undefined, { requestId: 'request-1' });
  expect(await world.all('devLedger')).toEqual([]);
  await resume();
  expect(await world.statuses('rentals')).toEqual(['paid']);
  expect(await world.netThb()).toBe(1250);
});

it('expires a hanging fee payment after 15 minutes, so that the rider can try again', async () => {
  const rental = await rider.startRiding();
  world.now += 6 * DAY_MS;
  await rider.giveBack(rental);
  await world.gateway.setNextOutcome('hang');
  const { id } = await rider.pay('extra', rental.id, 250);
  expect((await rider.pay('extra', rental.id, 250)).id).toBe(id);
  await world.sweepAfter(15 * MINUTE_MS);
  expect(await world.read(`payments/${id}`)).toMatchObject({ status: 'failed', failureReason: 'expired' });
  expect((await rider.pay('extra', rental.id, 250)).status).toBe('succeeded');
});

it('passes on only a secure payment page and a PNG', async () => {
  vi.spyOn(world.gateway, 'start').mockResolvedValue({
    status: 'pending',
    providerRef: 'ref',
    pageUrl: 'http://localhost.example.com/pay',
    qrImageUrl: 'data:image/svg+xml,<svg/>',
  });
  await rider.book();
  expect(await world.all('payments')).toMatchObject([{ providerRef: 'ref', pageUrl: null, qrImageUrl: null }]);
});

it('leaves nothing locked when a refusal overtakes another branch’s reads', async () => {
  let straggler;
  const refused = transact(world.context, async (unit) => {
    await unit.get('accounts', 'first');
    straggler = refused.catch(() => unit.get('models', 'lom-city'));
    throw new Refusal('no_bike');
  });
  await expect(refused).rejects.toThrow('no_bike');
  await expect(straggler).rejects.toThrow('has ended');
  await expect(world.edit('models/lom-city', { name: 'Renamed' })).resolves.toBeDefined();
});

it('refuses a change to a record that the transaction never read', async () => {
  const unlocked = transact(world.context, async (unit) => {
    const [bike] = await unit.find('vehicles', (all) => all.limit(1));
    unit.update('vehicles', bike, { status: 'rented' });
  });
  await expect(unlocked).rejects.toThrow('vehicles/1001 was not read');
});

it('sweeps on past more than a page of records that fail', async () => {
  const { id } = await rider.book();
  const sound = await world.read(`rentals/${id}`);
  await writeAll(
    world.db,
    'rentals',
    Array.from({ length: 55 }, (_, index) => ({
      ...sound,
      id: `broken${index}`,
      dueAt: new Date(0),
      paymentId: 'lost',
      userId: `nobody${index}`,
    })),
  );
  await world.sweepAfter(2 * DAY_MS);
  expect((await world.read(`rentals/${id}`)).state).toBe('cancelled');
  expect(console.error).toHaveBeenCalledTimes(55);
  expect(console.error).toHaveBeenLastCalledWith(expect.stringMatching(/rentals\/broken.*\n +at /));
});

it('goes round more records than one sweep takes, and rests before it starts again', async () => {
  const ids = Array.from({ length: 70 }, (_, index) => `rider${10 + index}`);
  await writeAll(
    world.db,
    'accounts',
    ids.map((id) => ({ id, deleted: false })),
  );
  const seen = [];
  const scan = scanJob(
    { name: 'test', maxRecordsASweep: 50, restMs: HOUR_MS },
    { collection: 'accounts', where: (all) => all.where('deleted', '==', false), handle: (_, { id }) => seen.push(id) },
  );
  const counts = [];
  for (const waitMs of [0, 0, HOUR_MS - 1, 1]) {
    world.now += waitMs;
    await scan({ ...world.context, hasTimeLeft: () => true });
    counts.push(seen.length);
  }
  expect([counts, seen.slice(0, 70)]).toEqual([[50, 70, 70, 120], ids]);
});
