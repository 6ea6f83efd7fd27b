import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { inFreshWorld, loseWebhooks, MONDAY_NOON, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

async function payUnannounced(paymentId, afterMinutes) {
  world.now += afterMinutes * MINUTE_MS;
  loseWebhooks();
  await world.gateway.finish(paymentId, 'succeed');
}

it('gives the gateway the attempt, the payer, the expiry and the way back, and later its own reference', async () => {
  const { uid } = await world.auth.createUser({ email: 'payer@example.com' });
  const payer = await world.rider(uid);
  const { id } = await world.bookWith('decline', payer);
  const [start, status] = ['start', 'status'].map((method) => vi.spyOn(world.gateway, method));
  world.now += MINUTE_MS;
  await world.gateway.configure({ next: 'hang', qr: 'image' });
  const payment = await payer.send('startPayment', {
    purpose: 'rental',
    targetId: id,
    totalThb: 1250,
    method: 'promptpay',
  });
  expect(start).toHaveBeenCalledWith(125_000, 'rental', {
    paymentId: payment.id,
    attempt: 2,
    method: 'promptpay',
    payer: { phone: '+66812345678', email: 'payer@example.com' },
    expiresAt: MONDAY_NOON + 15 * MINUTE_MS,
    returnUrl: `paitor://checkout/rental/${id}`,
  });
  expect(payment.qrImageUrl).toMatch(/^data:image\/png/);
  await payer.send('recheckPayment', { paymentId: payment.id });
  expect(status).toHaveBeenCalledWith(payment.id, payment.providerRef);
});

describe('a payment made just in time, whose webhook is lost', () => {
  it.each([
    ['the sweep', () => world.backend.sweep()],
    ['a new checkout', () => expect(rider.book()).rejects.toThrow('one_rental')],
    ['a retry', ({ id }) => expect(rider.pay('rental', id, 1250)).rejects.toThrow('nothing_to_pay')],
  ])('keeps its booking when %s meets the deadline', async (_, meet) => {
    const rental = await world.bookWith('hang', rider);
    await payUnannounced(rental.paymentId, 14.5);
    world.now += MINUTE_MS;
    await meet(rental);
    expect(await world.all('rentals')).toMatchObject([{ state: 'paid', vehicleId: rental.vehicleId }]);
    expect(await world.all('refunds')).toEqual([]);
  });

  it('completes its swap', async () => {
    await world.startPayingForSwaps(rider);
    const swap = await rider.swap('hub', 'BAT-HUB-1');
    await world.gateway.setNextOutcome('hang');
    await payUnannounced((await rider.pay('swap_fee', swap.id, 45)).id, 4.5);
    await world.sweepAfter(MINUTE_MS);
    expect(await world.statuses('swaps')).toEqual(['completed']);
  });

  /** Ends just past the deadline, before the sweep would next have asked about the attempt that was given up. */
  async function payGivenUpAttempt({ id, purpose, rentalId, swapId, amountThb, expiresAt }) {
    await rider.send('abandonPayment', { paymentId: id });
    await world.gateway.setNextOutcome('decline');
    await rider.pay(purpose, swapId ?? rentalId, amountThb);
    await world.sweepAfter(expiresAt - MINUTE_MS - world.now);
    await payUnannounced(id, 0.5);
    await world.sweepAfter(MINUTE_MS);
  }

  it('keeps its booking though the rider had given it up for another attempt', async () => {
    const { paymentId } = await world.bookWith('hang', rider);
    await payGivenUpAttempt((await world.all('payments'))[0]);
    expect(await world.all('rentals')).toMatchObject([{ state: 'paid', paymentId }]);
  });

  it('completes its swap though the rider had given it up for another attempt', async () => {
    await world.startPayingForSwaps(rider);
    const swap = await rider.swap('hub', 'BAT-HUB-1');
    await world.gateway.setNextOutcome('hang');
    await payGivenUpAttempt(await rider.pay('swap_fee', swap.id, 45));
    expect(await world.statuses('swaps')).toEqual(['completed']);
  });

  it('clears its debt, which is then not charged again', async () => {
    const rental = await rider.startRiding();
    world.now += 6 * DAY_MS;
    await rider.giveBack(rental);
    await world.gateway.setNextOutcome('hang');
    await payUnannounced((await rider.pay('extra', rental.id, 250)).id, 14.5);
    world.now += MINUTE_MS;
    await expect(rider.pay('extra', rental.id, 250)).rejects.toThrow('nothing_to_pay');
  });

  it('is refunded whole when it is learnt of so late that the rider has stopped waiting', async () => {
    await payUnannounced((await world.bookWith('hang', rider)).paymentId, 14.5);
    await world.sweepAfter(2 * DAY_MS);
    expect([await world.statuses('rentals'), await world.netThb()]).toEqual([['cancelled'], 0]);
  });
});

describe('giving up an attempt', () => {
  it('keeps the bike for another method, and refunds the first if it is paid after all', async () => {
    const { id, paymentId, vehicleId } = await world.bookWith('hang', rider);
    expect(await rider.send('abandonPayment', { paymentId })).toMatchObject({
      status: 'failed',
      failureReason: 'cancelled',
      qrPayload: null,
    });
    expect(await world.read(`vehicles/${vehicleId}`)).toMatchObject({ status: 'reserved' });
    await rider.pay('rental', id, 1250);
    await world.gateway.finish(paymentId, 'succeed');
    await world.sweepAfter(0);
    expect([await world.statuses('rentals'), await world.netThb()]).toEqual([['paid'], 1250]);
  });

  it('finds first whether it was paid', async () => {
    const { paymentId } = await world.bookWith('hang', rider);
    await payUnannounced(paymentId, 1);
    expect((await rider.send('abandonPayment', { paymentId })).status).toBe('succeeded');
  });
});

it('tells what became of a request, only to its rider, without sending it on', async () => {
  const outcome = (asker) => asker.send('getRequestOutcome', { callable: 'createRental', requestId: 'request-1' });
  expect([await outcome(rider), await world.all('accounts')]).toEqual([null, []]);
  vi.spyOn(world.gateway, 'start').mockRejectedValueOnce(new Error('crash'));
  const rental = await rider.book(undefined, { requestId: 'request-1' });
  expect([await outcome(rider), await outcome(await world.rider('other'))]).toEqual([rental, null]);
  expect(await world.all('devLedger')).toEqual([]);
});

it('refuses a first run that comes after its time limit or outlasts it, and still answers a replay', async () => {
  const book = (notAfter) => rider.book(undefined, { requestId: 'request-1', notAfter });
  await expect(book(world.now - 1)).rejects.toThrow('request_expired');
  const clock = vi.spyOn(world.context, 'clock').mockImplementation(() => world.now++);
  await expect(book(world.now)).rejects.toThrow('request_expired');
  clock.mockRestore();
  expect((await Promise.all(['rentals', 'requests', 'limits', 'devLedger'].map(world.all))).flat()).toEqual([]);

  const rental = await book(world.now);
  expect(await book(world.now - 1)).toEqual(rental);
});

describe('what reaches the gateway', () => {
  it('is twenty attempts an hour, and no recheck of an old failure', async () => {
    const declined = { status: 'failed', providerRef: 'ref', reason: 'declined' };
    const [start, status] = ['start', 'status'].map((method) =>
      vi.spyOn(world.gateway, method).mockResolvedValue(declined),
    );
    const { id, paymentId } = await rider.book();
    for (let count = 1; count < 20; count++) await rider.pay('rental', id, 1250);
    await expect(rider.pay('rental', id, 1250)).rejects.toMatchObject({
      reason: 'too_many_payments',
      retryAfterMs: HOUR_MS,
    });
    world.now += HOUR_MS;
    for (let count = 0; count < 3; count++) await rider.send('recheckPayment', { paymentId });
    expect([start, status].map(({ mock }) => mock.calls.length)).toEqual([20, 1]);
  });

  it('is thirty rechecks and replays in ten minutes, while it does not answer', async () => {
    const calls = ['start', 'status'].map((method) =>
      vi.spyOn(world.gateway, method).mockRejectedValue(new Error('down')),
    );
    const book = () => rider.book(undefined, { requestId: 'request-1' });
    const { paymentId } = await book();
    const recheck = () => rider.send('recheckPayment', { paymentId });
    await book();
    for (let count = 1; count < 30; count++) await expect(recheck()).rejects.toThrow('gateway_no_answer');
    await expect(recheck()).rejects.toThrow('too_many_tries');
    expect((await book()).paymentId).toBe(paymentId);
    expect(calls.map(({ mock }) => mock.calls.length)).toEqual([2, 29]);
  });
});
