import { FieldValue } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { countOperations } from '../../bench/count-operations';
import { writeCopies } from '../../bench/load';
import { writeAll } from '../../dev/seed/writeAll';
import { functionUrl } from '../../dev/stack/addresses';
import { hashOf } from '../../functions/src/store/hash';
import { idsWithCode } from '../../functions/src/store/idsWithCode';
import { inFreshWorld, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const wrongScans = async () => (await world.read(`limits/${hashOf('wrongScans', 'first')}`)).uses?.length ?? 0;
const scan = (stationCode, batteryCode) => rider.send('swapBattery', { stationCode, batteryCode });

it('swaps for a battery whose charge is text or a little past 100, or that has an old row', async () => {
  await rider.startRiding('lom-city-weekly');
  await world.edit('batteries/BAT-HUB-1', { chargePct: '95' });
  await world.edit('batteries/BAT-HUB-2', { chargePct: 100.4 });
  await writeAll(world.db, 'batteries', [
    { id: '0-old', serial: 'BAT-HUB-1', stationId: 'hub', chargePct: 99, updatedAt: '2020-01-01' },
    { id: '0-broken', serial: 'BAT-HUB-2', stationId: 'hub' },
  ]);
  expect(await rider.swap('hub', 'BAT-HUB-1')).toMatchObject({ newBatteryId: 'BAT-HUB-1', newPct: 95 });
  expect(await rider.swap('hub', 'BAT-HUB-2')).toMatchObject({ newBatteryId: 'BAT-HUB-2', newPct: 100 });
});

it('finds a station and a battery whose ids and codes are stored as numbers', async () => {
  await rider.startRiding();
  await world.db.doc('stations/12').set({ name: 12, lat: '13.7', lng: '100.5', qrCode: 9012, chargedAvailable: '3' });
  await world.db.doc('batteries/77').set({ serial: 7700, stationId: 12, chargePct: '90%' });
  expect(await scan('๙๐๑๒', '7700')).toMatchObject({ state: 'completed', stationId: '12', newSerial: '7700' });
});

it('does not blame the rider for a station with no code or no position, or a battery with no charge', async () => {
  await rider.startRiding();
  await world.edit('batteries/BAT-HUB-1', { chargePct: 'n/a' });
  await expect(rider.swap('hub', 'BAT-HUB-1')).rejects.toThrow('battery_not_ready');
  expect(console.warn).toHaveBeenCalledWith(expect.stringMatching(/chargePct of batteries\/BAT-HUB-1: .*number/));
  await world.edit('stations/hub', { qrCode: FieldValue.delete() });
  await expect(rider.swap('hub', 'bat hub 2')).rejects.toThrow('station_not_ready');
  await expect(scan('ST-HUB', 'BAT-HUB-2')).rejects.toThrow('station_not_ready');
  await world.edit('stations/night', { lat: 0, lng: 0 });
  await expect(scan('ST-NIGHT', 'BAT-NIGHT-1')).rejects.toThrow('station_not_ready');
  expect(await wrongScans()).toBe(0);
  await expect(scan('ST-NOWHERE', 'BAT-BARE-1')).rejects.toThrow('wrong_station');
  expect(await wrongScans()).toBe(1);
});

it('finds a typed code among many, however it is stored, in a few reads', async () => {
  const odd = ['st_siam.a', 'ST-SIAM-A1', ' St Siam-B ', 'ตู้-12', 'https://example.com/s/Ab-1', 'STSIAM'];
  const codes = [...odd, ...Array.from({ length: 300 }, (_, index) => `ST-S${index}`)];
  await writeAll(
    world.db,
    'codes',
    codes.map((code, index) => ({ id: String(index), code })),
  );
  const find = async (typed) => (await idsWithCode(world.db.collection('codes'), 'code', typed)).map((id) => codes[id]);
  const typed = ['ST SIAM A', 'stsiama๑', 'ST-SIAM-B', 'ตู้ ๑๒', 'HTTPS://EXAMPLECOM/S/AB1', 'st-siam'];
  expect(await Promise.all(typed.map(find))).toEqual(odd.map((code) => [code]));
  expect(await find('st s 300')).toEqual([]);
  const { reads } = await countOperations(async () => expect(await find('sts ๒๗')).toEqual(['ST-S27']));
  expect(reads).toBeLessThan(20);
});

it('returns a bike by its code whatever has become of its other fields', async () => {
  const rental = await rider.startRiding();
  await world.edit(`vehicles/${rental.vehicleId}`, { pickupPointId: null, status: 'on the road', odometerKm: '1,240' });
  expect(await rider.giveBack(rental)).toMatchObject({ state: 'returned', odoEndKm: 1240, reviewFlags: [] });
  expect(await world.read(`vehicles/${rental.vehicleId}`)).toMatchObject({
    pickupPointId: 'lom-bangkok',
    status: 'on the road',
  });
});

it('lets no fault in the daily plan change the monthly plan’s late fee', async () => {
  await world.edit('plans/lom-city-daily', { priceThb: 'ask us', includedSwaps: 'many' });
  await expect(rider.book('lom-city-monthly')).rejects.toThrow('not_offered');
  await world.edit('plans/lom-city-daily', { priceThb: '250' });
  expect((await rider.book('lom-city-monthly')).lateFeePerDayThb).toBe(250);
});

it('logs missing factors, and reads none of the rentals that wait for them', async () => {
  await world.db.doc('config/factors').delete();
  const sweepReads = [];
  for (const waiting of [1, 30]) {
    await writeCopies(world, waiting, () => ({}));
    await world.sweepAfter(0);
    sweepReads.push((await countOperations(world.backend.sweep)).reads);
  }
  expect(sweepReads[1]).toBe(sweepReads[0]);
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('config/factors is missing'));
});

it.each([
  ['half a surrogate pair', '"a\\ud800"'],
  ['a reserved name across two lines', '"__\\n__"'],
  ['deep nesting', `${'['.repeat(1980)}${']'.repeat(1980)}`],
  ['very deep nesting', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
])('refuses an id of %s over HTTP', async (_, json) => {
  const response = await fetch(functionUrl('recheckPayment'), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"data":{"paymentId":${json}}}`,
  });
  expect([response.status, await response.json()]).toEqual([200, { result: { reason: 'invalid_input' } }]);
});
