import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { generateLandmarks, generateStations } from '../../bench/stations';
import { nearest } from '../../domain/geo';
import { pack } from '../../domain/packs/codec';
import { placeOf, stationSchema } from '../../domain/stations/document';
import { buildLandmarkPack, buildStationPack } from '../../functions/src/packs/build';
import { partition } from '../../functions/src/packs/partition';
import { PackLoader } from '../../src/services/stations/PackLoader';
import { StationStore } from '../../src/services/stations/StationStore';
import { migrateStations } from '../../src/storage/migrateStations';
import { loadCopy, saveCopy } from '../../src/storage/savedCopy';
import { openSavedPacks } from '../../src/storage/SavedPack';
import { deviceRows, FROZEN_AT } from '../fixtures/format1';
import { androidStorage } from '../support/androidStorage';
import { away, SIAM, station } from '../support/places';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/androidStorage')).androidStorage,
}));

const NOON = Date.parse('2027-03-01T12:00+07:00');
const MIB = 1024 * 1024;
const byId = (a, b) => (a.id < b.id ? -1 : 1);
const reporting = (stations) => stations.map((place, at) => ({ ...place, chargedAvailable: at % 9, updatedAt: NOON }));

/** The `stations` collection, and the packs that the server last made of it. */
function backOffice(stations, rowsAPart) {
  const server = {
    now: NOON,
    documents: new Map(stations.map((fields) => [fields.id, fields])),
    wellFormed: () => [...server.documents.values()].flatMap((fields) => stationSchema.safeParse(fields).data ?? []),
    edit: (id, fields) => server.documents.set(id, { id, ...server.documents.get(id), ...fields }),
    pack() {
      server.now += 15_000;
      const cuts = server.packed?.head.parts.map(({ from }) => from) ?? [];
      server.packed = buildStationPack(partition(server.wellFormed(), cuts, rowsAPart), server.now);
      return pack(server.packed.head);
    },
  };
  return server;
}

async function openApp(server, clockOffsetMs = () => 0) {
  const app = { fetched: 0, hasSignal: true, store: new StationStore(clockOffsetMs), views: [] };
  async function fetchPart(id) {
    if (!app.hasSignal) throw new Error('offline');
    app.fetched++;
    return server.packed.parts.has(id) ? pack(server.packed.parts.get(id)) : null;
  }
  const saved = openSavedPacks().stations;
  app.loader = new PackLoader(saved, fetchPart, () => SIAM);
  app.loader.state.subscribe(() => app.store.setPack(app.loader.state.get()));
  app.store.network.subscribe(() => app.views.push(app.store.network.get()));
  app.view = app.store.network.get;
  await migrateStations(saved);
  await app.loader.restore();
  return app;
}

async function openInStep(server) {
  const app = await openApp(server);
  await app.loader.accept(server.pack());
  return app;
}

beforeEach(() => androidStorage.reset());

it('after any run of changes, lost and late heads, dead spots and restarts, the app’s view equals the collection', () => {
  const id = fc.nat(29).map((number) => `s${number}`);
  const km = fc.integer({ min: -300, max: 300 });
  const fields = fc.oneof(
    fc.record({ chargedAvailable: fc.option(fc.nat(20)) }),
    fc.record({ name: fc.constantFrom('ตู้ใหม่', 'Renamed 🛵', '', null) }),
    fc.record({ hours: fc.constantFrom('24/7', 'closed'), active: fc.boolean() }),
    fc.tuple(km, km).map(([north, east]) => ({ name: 'Moved', ...away(north, east) })),
  );
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.record({ kind: fc.constant('edit'), id, fields }) },
    { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom('remove', 'openSheet'), id }) },
    { weight: 4, arbitrary: fc.record({ kind: fc.constantFrom('hear', 'miss', 'hearLate', 'deadSpot', 'restart') }) },
  );
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 50, size: 'max' }),
    fc.boolean(),
    async (steps, isFull) => {
      androidStorage.reset(isFull ? 2500 : undefined);
      const server = backOffice(
        reporting(Array.from({ length: 20 }, (_, at) => station(`s${at}`, away(at, at % 5)))),
        4,
      );
      const heads = [server.pack()];
      let app = await openApp(server);
      for (const { kind, id, fields } of steps) {
        if (kind === 'edit') server.edit(id, fields);
        if (kind === 'remove') server.documents.delete(id);
        if (kind === 'hear' || kind === 'miss') heads.push(server.pack());
        if (kind === 'hear') await app.loader.accept(heads.at(-1));
        if (kind === 'hearLate') await app.loader.accept(heads[0]);
        if (kind === 'deadSpot') app.hasSignal = !app.hasSignal;
        if (kind === 'restart') app = await openApp(server);
        if (kind === 'openSheet') {
          app.store.setReading(id, stationSchema.safeParse(server.documents.get(id)).data ?? null, server.now);
          app.store.endReadings(id);
        }
      }
      app.hasSignal = true;
      await app.loader.accept(server.pack());
      await app.loader.accept(heads[0]);

      const { stations, stock, progress } = app.view();
      const expected = server.wellFormed().sort(byId);
      expect([...stations].sort(byId)).toEqual(expected.map(placeOf));
      expect(expected.map(({ id }) => stock.get(id))).toMatchObject(
        expected.map(({ chargedAvailable, updatedAt, active }) => ({
          charged: chargedAvailable,
          updatedAt,
          isInService: active !== false,
        })),
      );
      expect([stock.size, progress]).toEqual([expected.length, null]);
    },
  );
  return fc.assert(property, { numRuns: 60 });
});

it('with 2,500 stations, a first open reads eight parts, a reopening none, and one change at most two', async () => {
  const server = backOffice(reporting(generateStations(2500)));
  expect((await openInStep(server)).fetched).toBe(8);
  const app = await openInStep(server);
  expect([app.fetched, app.view().stations.length]).toEqual([0, 2500]);
  server.edit('station-7', { name: 'Renamed', ...away(500) });
  await app.loader.accept(server.pack());
  expect(app.fetched).toBeLessThanOrEqual(2);
});

it('keeps the stock of a changed part that is late, also through a restart, and says that it is partial', async () => {
  const server = backOffice(reporting(generateStations(40)), 10);
  const app = await openInStep(server);
  server.now += 86_400_000;
  for (const id of server.documents.keys()) server.edit(id, { updatedAt: server.now });
  server.edit('station-7', { name: 'Renamed' });
  app.hasSignal = false;
  await app.loader.accept(server.pack());
  const lost = ({ stock }) => [...stock.values()].filter(({ charged, isSilent }) => charged === null || isSilent);
  expect([lost(app.view()), app.view().isPartial]).toEqual([[], true]);
  const restarted = (await openApp(server)).view();
  expect([lost(restarted), restarted.stock.size]).toEqual([[], 40]);
});

it('fits 25,000 stations and 20,000 landmarks beside 2 MB of a rider’s records in Android’s 6 MB', async () => {
  const records = Array(2000).fill('x'.repeat(1000));
  await saveCopy('rider/first/history', records, { limitBytes: 3_000_000 });
  const server = backOffice(reporting(generateStations(25_000)));
  expect((await openInStep(server)).fetched).toBe(83);
  const rows = generateLandmarks(20_000).map((landmark, at) => ({ ...landmark, id: String(at), landmark }));
  const { parts } = buildLandmarkPack(partition(rows, []), 0);
  const { landmarks } = openSavedPacks();
  for (const [id, part] of parts) expect(await landmarks.savePart(id, pack(part), [...parts.keys()])).toBe(true);
  expect((await openInStep(server)).fetched).toBe(0);
  expect((await loadCopy('rider/first/history')).items).toEqual(records);
});

describe('a first load', () => {
  const network = reporting(generateStations(5000));

  it('brings the nearest stations first, with its progress', async () => {
    const { views } = await openInStep(backOffice(network));
    const first = views.find(({ stations }) => stations);
    expect(first.progress).toBeLessThanOrEqual(0.25);
    expect(nearest(first.stations, SIAM, 10)).toEqual(nearest(network, SIAM, 10).map(placeOf));
  });

  it('keeps the nearest that fit on a full device, and later downloads only the rest', async () => {
    androidStorage.reset(200_000);
    const server = backOffice(network);
    const { fetched: all } = await openInStep(server);
    const app = await openApp(server);
    const { stations, progress } = app.view();
    expect(nearest(stations, SIAM, 10)).toEqual(nearest(network, SIAM, 10).map(placeOf));
    await app.loader.accept(server.pack());
    expect([app.fetched, app.view().stations.length]).toEqual([all * (1 - progress), 5000]);
    expect(progress).toBeGreaterThan(0.3);
  });

  it('gives way on the device to the rider’s own records', async () => {
    androidStorage.reset(200_000);
    await openInStep(backOffice(network));
    await saveCopy('rider/first/history', ['x'.repeat(90_000)]);
    expect(await loadCopy('rider/first/history')).toMatchObject({ whole: true });
  });
});

it('keeps every document within 1 MiB, even when the texts are as long and as random as they may be', () => {
  const letter = fc.integer({ min: 0x4e00, max: 0x9fff }).map((code) => String.fromCharCode(code));
  const texts = fc.sample(fc.string({ unit: letter, minLength: 1000, maxLength: 1000 }), 300);
  const stations = Array.from({ length: 400 }, (_, at) => {
    const [name, nameEn, address, addressEn, hours] = texts.slice((at * 5) % 300);
    return station(`s${at}`, { name, nameEn, address, addressEn, hours });
  });
  const server = backOffice(stations);
  server.pack();
  const sizes = [...server.packed.parts.values()].map((rows) => pack(rows).length);
  expect(Math.max(...sizes)).toBeLessThan(MIB);
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(4 * MIB);
});

describe('a reading of one station', () => {
  let server, app, offsetMs;
  const charged = () => app.view().stock.get('a').charged;
  const hear = (deviceTime) => app.store.setReading('a', stationSchema.parse(server.documents.get('a')), deviceTime);

  beforeEach(async () => {
    offsetMs = 0;
    server = backOffice([station('a', { chargedAvailable: 8 }), station('b', { chargedAvailable: 1 })]);
    app = await openApp(server, () => offsetMs);
    await app.loader.accept(server.pack());
  });

  it('is not overwritten by a pack that was made before it, and is by one made after', async () => {
    const slowHead = server.pack();
    server.edit('a', { chargedAvailable: 0 });
    hear(server.now + 1000);
    app.store.endReadings('a');
    await app.loader.accept(slowHead);
    expect(charged()).toBe(0);
    server.edit('a', { chargedAvailable: 3 });
    await app.loader.accept(server.pack());
    expect(charged()).toBe(3);
  });

  it('gives way in time on a phone that turns out to run a day fast', async () => {
    hear(server.now + 86_400_000);
    app.store.endReadings('a');
    offsetMs = -86_400_000;
    server.edit('a', { chargedAvailable: 0 });
    await app.loader.accept(server.pack());
    expect(charged()).toBe(0);
  });

  it('leaves the list, and the other stations’ stock, as the same objects', () => {
    const before = app.view();
    server.edit('a', { chargedAvailable: 2 });
    hear(server.now);
    expect(app.view().stations).toBe(before.stations);
    expect(app.view().stock.get('b')).toBe(before.stock.get('b'));
  });
});

it('opens format 1’s stations and stock whole, and lets the server’s pack replace them', async () => {
  const rows = deviceRows('riding');
  await androidStorage.multiSet([...rows]);
  const server = backOffice([station('new')]);
  await openApp(server);
  const app = await openApp(server);
  expect(app.view().stations).toEqual(JSON.parse(rows.get('saved/stations#0')).slice(1));
  expect(app.view().stock.get('hub')).toMatchObject({ charged: 3, updatedAt: FROZEN_AT });
  await app.loader.accept(server.pack());
  expect(app.view().stations).toEqual([station('new')]);
  expect([...androidStorage.rows.keys()].filter((key) => /format1|saved\/st/.test(key))).toEqual([]);
});
