import { describe, expect, it } from 'vitest';
import { rideBike } from '../../dev/backOffice/bikes';
import { MINUTE_MS } from '../../domain/time';
import { inFreshWorld, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

it('moves both batteries, the stock and the allowance in a free swap', async () => {
  const { id, vehicleId, batteryId } = await rider.startRiding();
  await rideBike(world.db, id, 68);
  expect(await rider.swap('hub', 'bat hub ๑')).toMatchObject({ state: 'completed', oldPct: 15, newPct: 95, feeThb: 0 });
  expect(await world.read('batteries/BAT-HUB-1')).toMatchObject({ stationId: null, vehicleId });
  expect(await world.read(`batteries/${batteryId}`)).toMatchObject({ stationId: 'hub', vehicleId: null });
  expect(await world.read(`rentals/${id}`)).toMatchObject({ swapsUsed: 1, batteryId: 'BAT-HUB-1' });
  expect((await world.read('stations/hub')).chargedAvailable).toBe(1);
  expect((await world.all('events')).map(({ kind }) => kind).sort()).toEqual(['pickup', 'swap']);
});

it('needs a bike, a station’s code, an open and stocked station, and its own charged battery', async () => {
  const rental = await rider.book();
  await expect(rider.swap('hub', 'BAT-HUB-1')).rejects.toThrow('not_riding');
  await rider.pickUp(rental);
  await expect(
    rider.send('swapBattery', { stationId: 'hub', stationCode: 'ST-NONE', batteryCode: 'BAT-HUB-1' }),
  ).rejects.toThrow('wrong_station');
  await expect(rider.swap('bare', 'BAT-BARE-1')).rejects.toThrow('station_empty');
  await expect(rider.swap('night', 'BAT-NIGHT-1')).rejects.toThrow('station_closed');
  await expect(rider.swap('hub', 'BAT-NIGHT-1')).rejects.toThrow('wrong_battery');
  await world.edit('batteries/BAT-HUB-3', { chargePct: 79 });
  await expect(rider.swap('hub', 'BAT-HUB-3')).rejects.toThrow('battery_low');
  await world.edit('stations/hub', { active: false });
  await expect(rider.swap('hub', 'BAT-HUB-1')).rejects.toThrow('station_out_of_service');
  expect(await world.all('swaps')).toEqual([]);
});

it('goes by the station’s code, scanned or typed, whatever station the app expected', async () => {
  await rider.startRiding();
  const swap = (input) => rider.send('swapBattery', input);
  expect((await swap({ stationId: 'bare', stationCode: 'ST-HUB', batteryCode: 'BAT-HUB-1' })).stationId).toBe('hub');
  expect((await swap({ stationCode: ' st hub', batteryCode: 'BAT-HUB-2' })).stationId).toBe('hub');
});

it('keeps the stock when full batteries go back and forth, and allows ten swaps an hour', async () => {
  const { batteryId } = await rider.startRiding('lom-city-monthly');
  for (let count = 0; count < 10; count++) await rider.swap('hub', count % 2 ? batteryId : 'BAT-HUB-2');
  expect((await world.read('stations/hub')).chargedAvailable).toBe(2);
  await expect(rider.swap('hub', 'BAT-HUB-2')).rejects.toThrow('too_many_swaps');
});

it('takes exactly 80%, at a station whose hours cannot be read', async () => {
  await rider.startRiding();
  await world.edit('batteries/BAT-NIGHT-3', { chargePct: 80 });
  await world.edit('stations/night', { hours: 'ask the guard' });
  expect((await rider.swap('night', 'BAT-NIGHT-3')).state).toBe('completed');
});

describe('a swap with a fee', () => {
  async function startSwap() {
    const rental = await world.startPayingForSwaps(rider);
    const other = await world.rider('other');
    await other.startRiding();
    return { rental, other, swap: await rider.swap('hub', 'BAT-HUB-1') };
  }

  it('holds the battery, and completes when the fee is paid', async () => {
    const { rental, other, swap } = await startSwap();
    expect(swap).toMatchObject({ state: 'pending_payment', feeThb: 45 });
    expect(await world.read(`rentals/${rental.id}`)).toMatchObject({ swapsUsed: 0, batteryId: rental.batteryId });
    await expect(other.swap('hub', 'BAT-HUB-1')).rejects.toThrow('battery_taken');
    await rider.pay('swap_fee', swap.id, 45);
    expect(await world.read(`rentals/${rental.id}`)).toMatchObject({ swapsUsed: 1, batteryId: 'BAT-HUB-1' });
  });

  it('releases the battery on a decline, and refunds a late success once another rider has it', async () => {
    const { other, swap } = await startSwap();
    await world.gateway.setNextOutcome('decline');
    const payment = await rider.pay('swap_fee', swap.id, 45);
    await other.swap('hub', 'BAT-HUB-1');
    await expect(rider.pay('swap_fee', swap.id, 45)).rejects.toThrow('battery_taken');
    await world.gateway.finish(payment.id, 'succeed');
    expect(await world.all('refunds')).toMatchObject([{ amountThb: 45, reason: 'unavailable' }]);
  });

  it.each([
    ['the deadline', () => world.sweepAfter(5 * MINUTE_MS)],
    ['a return', (rental) => rider.giveBack(rental)],
    ['the rider', (_, swap) => rider.send('cancelSwap', { swapId: swap.id })],
    [
      'a scan of another battery',
      async () => expect((await rider.swap('hub', 'BAT-HUB-2')).newSerial).toBe('BAT-HUB-2'),
    ],
  ])('is cancelled by %s, and its late payment is refunded', async (_, end) => {
    const { rental, other, swap } = await startSwap();
    await world.gateway.setNextOutcome('hang');
    const payment = await rider.pay('swap_fee', swap.id, 45);
    expect((await rider.swap('hub', 'BAT-HUB-1')).id).toBe(swap.id);
    await end(rental, swap);
    expect((await world.read(`swaps/${swap.id}`)).state).toBe('cancelled');
    expect((await other.swap('hub', 'BAT-HUB-1')).state).toBe('pending_payment');
    await world.gateway.finish(payment.id, 'succeed');
    await world.sweepAfter(0);
    expect((await world.read(`payments/${payment.id}`)).status).toBe('refunded');
  });

  it('can no longer be paid once its station has closed, and a fee that was on its way is refunded', async () => {
    const { swap } = await startSwap();
    await world.gateway.setNextOutcome('decline');
    const payment = await rider.pay('swap_fee', swap.id, 45);
    await world.edit('stations/hub', { hours: '06:00-12:01' });
    world.now += 2 * MINUTE_MS;
    await expect(rider.pay('swap_fee', swap.id, 45)).rejects.toThrow('station_closed');
    await world.gateway.finish(payment.id, 'succeed');
    expect(await world.statuses('swaps')).toEqual(['cancelled']);
    expect(await world.all('refunds')).toMatchObject([{ amountThb: 45, reason: 'unavailable' }]);
  });

  it('is never free for want of a gateway', async () => {
    await world.startPayingForSwaps(rider);
    delete world.context.gateway;
    await expect(rider.swap('hub', 'BAT-HUB-1')).rejects.toThrow('payments_unavailable');
    expect(await world.all('swaps')).toEqual([]);
  });
});
