import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { compareRows } from '../../scripts/import/compare';
import { KINDS, vehicles } from '../../scripts/import/kinds';
import { readOptions } from '../../scripts/import/options';
import { readRows } from '../../scripts/import/read';
import { runImport } from '../../scripts/import/run';
import { writeRows } from '../../scripts/import/write';
import { saved } from '../support/importFiles';
import { inFreshWorld, world } from '../support/world';

let rider;
inFreshWorld((first) => (rider = first));

const template = (kind) => `scripts/import/templates/${kind}.csv`;
const file = (...lines) => saved(lines.join('\n'));
const BIKE_COLUMNS = 'id,model,plate,qr,status,battery';
const bikeRow = (id, status) => `${id},lom-city,1กข ${id},BIKE-${id},${status},BAT-${id}`;

async function load(...args) {
  const lines = [];
  const isDone = await runImport(readOptions(args), world.db, (line) => lines.push(line));
  return { isDone, report: lines.join('\n') };
}

async function versions(...collections) {
  const snapshots = await Promise.all(collections.map((name) => world.db.collection(name).get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]));
}

it('the templates make a catalogue that a rider can rent from and swap at, and a second run changes nothing', async () => {
  for (const { name } of KINDS) expect(await load(name, template(name))).toMatchObject({ isDone: true });
  const collections = KINDS.map(({ collection }) => collection);
  const before = await versions(...collections);
  for (const { name } of KINDS) expect((await load(name, template(name))).report).toContain('New: 0\nChanged: 0\n');
  expect(await versions(...collections)).toEqual(before);

  const booking = await rider.book('fah-city-daily', { pickupPointId: 'fah-asok', totalThb: 1250 });
  expect(await rider.pickUp(booking, 'BIKE-8F4J1Z')).toMatchObject({ state: 'active', plate: '2ขค 4521' });
  const swap = await rider.send('swapBattery', {
    stationId: 'bkk-001',
    stationCode: 'ST-7K2M9Q',
    batteryCode: 'BAT-9H3T6L',
  });
  expect(swap).toMatchObject({ state: 'completed', oldPct: 100, newPct: 95 });
});

it('the same files undo nothing that has happened since, unless told to', async () => {
  for (const { name } of KINDS) await load(name, template(name));
  await world.db.doc('pickupPoints/fah-other').set(await world.read('pickupPoints/fah-asok'));
  const booking = await rider.book('fah-city-daily', { pickupPointId: 'fah-asok', totalThb: 1250 });
  await rider.pickUp(booking, booking.plate);
  await world.edit('batteries/b-0001', { chargePct: 10, estRangeKm: 8 });
  await world.edit('vehicles/v-0001', { odometerKm: 1260, status: 'maintenance' });
  await rider.swap('bkk-001', 'BAT-9H3T6L', 'ST-7K2M9Q');
  await rider.giveBack(booking, { code: booking.plate, returnPointId: 'fah-other' });
  const before = await versions('stations', 'batteries', 'vehicles');

  for (const [kind, count] of Object.entries({ stations: 1, batteries: 2, vehicles: 1 }))
    expect((await load(kind, template(kind))).report).toContain(`(--overwrite-live replaces them): ${count}\n`);
  expect(await versions('stations', 'batteries', 'vehicles')).toEqual(before);

  await load('batteries', template('batteries'), '--overwrite-live');
  expect(await world.read('batteries/b-0001')).toMatchObject({ chargePct: 100, stationId: null, vehicleId: 'v-0001' });
});

it('fills in a location that is lacking and makes other changes, while it keeps a reading of 0', async () => {
  await world.edit('batteries/BAT-HUB-1', { stationId: null, chargePct: 0 });
  const { report } = await load('batteries', file('id,serial,charge,station', 'BAT-HUB-1,NEW1,90,bare'));
  expect(report).toContain('BAT-HUB-1: chargePct 0 (not 90)');
  expect(await world.read('batteries/BAT-HUB-1')).toMatchObject({ serial: 'NEW1', chargePct: 0, stationId: 'bare' });
});

it('the command writes to the project that it is given', async () => {
  const args = ['scripts/import/index.ts', 'brands', template('brands'), '--project', world.db.projectId];
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', ...args]);
  expect(stdout).toContain('New: 1\n  fah "Fah Motors"');
  expect(await world.read('brands/fah')).toMatchObject({ name: 'Fah Motors', active: true });
});

it('writes only what differs, and dates a station’s stock only when the stock changes', async () => {
  const [hub, bare] = await Promise.all([world.read('stations/hub'), world.read('stations/bare')]);
  const path = file(
    'id,name,lat,lng,qr,stock',
    `hub,Renamed,${hub.lat},${hub.lng},,2`,
    `bare,${bare.name},${bare.lat},${bare.lng},,6`,
  );

  expect((await load('stations', path, '--dry-run', '--overwrite-live')).report).toContain(
    '  bare: chargedAvailable 0 → 6',
  );
  expect(await world.read('stations/bare')).toEqual(bare);

  await load('stations', path, '--overwrite-live');
  expect(await world.read('stations/hub')).toEqual({ ...hub, name: 'Renamed' });
  expect((await world.read('stations/bare')).updatedAt).toBeGreaterThan(bare.updatedAt);
});

it('a reference to nothing or a code that is taken stops the write, unless bad rows are skipped', async () => {
  const path = file('model,plate,qr', 'lom-city,9กก 1,NEW-1', 'lom-jet,9กก 2,NEW-2', 'lom-city,9กก 3,bike 1002');
  const before = await versions('vehicles');
  const { isDone, report } = await load('vehicles', path);
  expect(report).toContain(`Row 3, column "model": "lom-jet" is not the id of any of the project's models`);
  expect(report).toContain('Row 4, column "qr": "bike 1002" already belongs to "1002"');
  expect([isDone, await versions('vehicles')]).toEqual([false, before]);

  expect(await load('vehicles', path, '--skip-bad')).toMatchObject({ isDone: true });
  expect((await world.all('vehicles')).slice(3)).toEqual([
    { id: '9กก1', modelId: 'lom-city', plate: '9กก 1', qrCode: 'NEW-1', status: 'available' },
  ]);
});

it('two bikes can trade their codes in one file', async () => {
  await load(
    'vehicles',
    file('id,model,plate,qr', '1001,lom-city,1กข 1001,BIKE-1002', '1002,lom-city,1กข 1002,BIKE-1001'),
  );
  expect(await world.read('vehicles/1001')).toMatchObject({ qrCode: 'BIKE-1002' });
});

it('leaves alone the bikes and batteries of a ride, a booking and a swap that waits for its fee', async () => {
  const ride = await world.startPayingForSwaps(rider);
  const booking = await (await world.rider('second', { idNumber: 'AB1234567' })).book();
  await rider.swap('hub', 'BAT-HUB-1');
  // The rental decides, whatever a back office has made of the status.
  await world.edit(`vehicles/${ride.vehicleId}`, { status: 'available' });
  const before = await versions('vehicles', 'batteries', 'rentals');

  const bikes = [ride.vehicleId, booking.vehicleId];
  const serials = [...bikes.map((id) => `BAT-${id}`), 'BAT-HUB-1'];
  const fleet = await load(
    'vehicles',
    file(BIKE_COLUMNS, ...bikes.map((id) => bikeRow(id, 'maintenance'))),
    '--overwrite-live',
  );
  const cells = await load(
    'batteries',
    file('id,serial,charge,station', ...serials.map((id) => `${id},${id},5,bare`)),
    '--overwrite-live',
  );
  expect(fleet.report).toContain('Left alone, since a rental has them: 2');
  expect(cells.report).toContain('Left alone, since a rental has them: 3');
  expect(await versions('vehicles', 'batteries', 'rentals')).toEqual(before);
});

it('does not write over a bike that is booked while the import runs', async () => {
  await world.keepOneBike();
  const { rows } = await readRows(vehicles, file(BIKE_COLUMNS, bikeRow('1001', 'maintenance')));
  const comparison = await compareRows(world.db, vehicles, rows, true);
  await rider.book();
  expect(await writeRows(world.db, vehicles, comparison, () => undefined)).toMatchObject([{ row: 2 }]);
  expect(await world.read('vehicles/1001')).toMatchObject({ status: 'reserved' });
});

it('ignores columns for the fields that the server owns', async () => {
  const { report } = await load('batteries', file('serial,charge,heldFor,heldUntil', 'NEW1,90,someone,2030-01-01'));
  expect(report).toContain('Not used: "heldFor", "heldUntil"');
  expect(await world.read('batteries/NEW1')).toEqual({ serial: 'NEW1', chargePct: 90, updatedAt: expect.any(Number) });
});
