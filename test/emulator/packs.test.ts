import { GeoPoint } from 'firebase-admin/firestore';
import { beforeEach, expect, it, vi } from 'vitest';
import { generateStations } from '../../bench/stations';
import { writeStations } from '../../dev/seed/stations';
import { unpack } from '../../domain/packs/codec';
import { HOUR_MS } from '../../domain/time';
import { packCatalogue } from '../../functions/src/packs/catalogue';
import { packLandmarks } from '../../functions/src/packs/landmarks';
import { followStations, packStations } from '../../functions/src/packs/stations';
import { away, SIAM, station } from '../support/places';
import { world } from '../support/world';

const open = async (path) => unpack((await world.db.doc(path).get()).get('data'));

/** As a phone would read them. */
async function packed(name) {
  const { parts } = await open(`packs/${name}`);
  const withStock = async ({ id, stock }) =>
    (await open(`packParts/${id}`)).map((row, at) => ({ ...row, charged: stock?.charged[at] }));
  return (await Promise.all(parts.map(withStock))).flat();
}

const stockByName = async () => Object.fromEntries((await packed('stations')).map((row) => [row.name, row.charged]));
const landmarkNames = async () => (await packed('landmarks')).map(({ name }) => name).sort();

beforeEach(() => world.reset());

it('packs a database that has never had a pack, skipping and logging what is malformed', async () => {
  await world.db.doc('stations/nowhere').set({ name: 'nowhere', lat: 0, lng: 0 });
  await world.db.doc('stations/point').set({ name: 'point', at: new GeoPoint(13.7, 100.5), chargedAvailable: '7' });
  await packStations(world.context);
  expect(await stockByName()).toEqual({ hub: 2, bare: 0, night: 5, point: 7 });
  expect(console.warn).toHaveBeenCalledWith(expect.stringMatching(/stations\/nowhere.*lat.*no position/));
});

it('follows every kind of change, none of which touches updatedAt, and writes no faster than its beat', async () => {
  const writes = new Set();
  const stop = world.db
    .doc('packs/stations')
    .onSnapshot((head) => head.exists && writes.add(head.get('readAt').toMillis()));
  const run = followStations({ ...world.context, clock: Date.now }, 5000, 250);
  const becomes = (stock) => vi.waitFor(async () => expect(await stockByName()).toEqual(stock), 20_000);

  await becomes({ hub: 2, bare: 0, night: 5 });
  const changes = world.db.batch();
  changes.update(world.db.doc('stations/hub'), { name: 'renamed' });
  changes.update(world.db.doc('stations/bare'), { chargedAvailable: 9 });
  changes.delete(world.db.doc('stations/night'));
  changes.set(world.db.doc('stations/added'), station('added', { chargedAvailable: 1 }));
  await changes.commit();
  await becomes({ renamed: 2, bare: 9, added: 1 });
  await run;
  stop();

  const times = [...writes];
  expect(Math.min(...times.slice(1).map((time, at) => time - times[at]))).toBeGreaterThan(240);
  expect(await world.all('packParts')).toHaveLength(1);
});

it('rewrites only the part that changed, and mends a lost part, a stray one and a damaged head', async () => {
  await writeStations(world.db, generateStations(1000));
  await packStations(world.context);
  const partIds = async () => (await world.all('packParts')).map(({ id }) => id);
  const before = await partIds();
  await world.edit('stations/station-1', { hours: 'closed' });
  await packStations(world.context);
  const after = await partIds();
  expect([after.length, after.filter((id) => !before.includes(id)).length]).toEqual([3, 1]);

  await world.db.doc(`packParts/${after[0]}`).delete();
  await world.db.doc('packParts/stray').set({ pack: 'stations', data: '' });
  await world.edit('packs/stations', { data: 'damaged' });
  await packStations(world.context);
  expect(await partIds()).toEqual(after);
  expect(await packed('stations')).toHaveLength(1003);
});

it('never lets an earlier reading replace a later one', async () => {
  await packStations(world.context);
  await world.edit('stations/hub', { name: 'as it was before', chargedAvailable: 8 });
  await packStations({ ...world.context, clock: () => world.now - 1 });
  expect(await stockByName()).toEqual({ hub: 2, bare: 0, night: 5 });
});

it('packs landmarks when their number changes, and an edit within the hour', async () => {
  await world.db.doc('landmarks/a').set({ name: 'A', kind: 'Mall', ...SIAM });
  await packLandmarks(world.context);
  await world.db.doc('landmarks/b').set({ name: 'B', ...away(1) });
  await packLandmarks(world.context);
  expect((await packed('landmarks')).map(({ kind }) => kind).sort()).toEqual(['mall', 'place']);

  await world.edit('landmarks/b', { name: 'C' });
  await packLandmarks(world.context);
  expect(await landmarkNames()).toEqual(['A', 'B']);
  world.now += HOUR_MS;
  await packLandmarks(world.context);
  expect(await landmarkNames()).toEqual(['A', 'C']);
});

it('packs the catalogue in one document', async () => {
  await packCatalogue(world.context);
  expect((await open('packs/catalogue')).plans).toMatchObject(await world.all('plans'));
});
