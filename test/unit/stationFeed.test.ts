import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { generateStations } from '../../bench/stations';
import { nearestFirst } from '../../domain/geo';
import { DAY_MS } from '../../domain/time';
import { StationFeed } from '../../src/services/stations/StationFeed';
import { loadCopy, removeCopies, saveCopy } from '../../src/storage/savedCopy';
import { androidStorage } from '../support/androidStorage';
import { SIAM, station } from '../support/places';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/androidStorage')).androidStorage,
}));

/** A server that bills as Firestore does: a read for each document sent, and one for each thousand counted. */
function serverWith(stations) {
  const report = (place, charged = 3) => ({ station: place, stock: { charged, updatedAt: Date.now() } });
  const documents = new Map(stations.map((place) => [place.id, report(place)]));
  const listeners = new Set();
  const select = (ids) => new Map([...documents].filter(([id]) => ids?.includes(id) ?? true));
  const billed = (selection) => ((server.reads += selection.size), selection);
  const listen = (ids, send) => {
    const listener = { ids, send };
    listeners.add(listener);
    queueMicrotask(() => send(billed(select(ids))));
    return () => listeners.delete(listener);
  };
  const server = {
    reads: 0,
    listened: () => [...listeners].flatMap(({ ids }) => ids ?? [...documents.keys()]),
    write(id, place, charged) {
      if (place) documents.set(id, report(place, charged));
      else documents.delete(id);
      for (const { ids, send } of listeners) if (ids?.includes(id) ?? true) send(select(ids));
    },
    count: async () => ((server.reads += Math.ceil(documents.size / 1000)), documents.size),
    fetchAll: async () => billed(select()),
    listenToAll: (send) => listen(undefined, send),
    listenTo: listen,
  };
  return server;
}

const offline = { count: () => Promise.reject(new Error('offline')) };
const settle = () => vi.advanceTimersByTimeAsync(1000);
const nameOf = (feed, id) => feed.stations.get().find((place) => place.id === id)?.name;

async function open(source, position = null) {
  const feed = new StationFeed(source);
  feed.riderMoved(position);
  await feed.start();
  await settle();
  return feed;
}

beforeEach(() => {
  vi.useFakeTimers();
  androidStorage.reset();
});
afterEach(() => vi.useRealTimers());

it('listens to all of a small network', async () => {
  const server = serverWith([station('a')]);
  const feed = await open(server);
  server.write('b', station('b'), 1);
  server.write('a', null);
  expect(feed.stations.get()).toEqual([station('b')]);
  expect(feed.stock.get('b').charged).toBe(1);
  feed.stop();
  expect(server.listened()).toEqual([]);
});

describe('with 2,500 stations', () => {
  const stations = generateStations(2500);
  const ids = stations.map(({ id }) => id);
  let server, feed;
  beforeEach(async () => {
    server = serverWith(stations);
    (await open(server)).stop();
    server.reads = 0;
    feed = await open(server);
  });

  it('opens within 250 reads however much the screen asks for, and keeps the sheet live', async () => {
    feed.watchList.add(ids.slice(0, 1000));
    feed.watchList.add([ids[2000]]);
    await settle();
    expect(server.reads).toBeLessThanOrEqual(230);
    expect(server.listened()).toContain(ids[2000]);
  });

  it('pays only for the stations that a pan brings into view', async () => {
    const forget = feed.watchList.add(ids.slice(0, 40));
    await settle();
    forget();
    feed.watchList.add(ids.slice(10, 50));
    await settle();
    expect(server.reads).toBe(3 + 50);
  });

  it('tells one station’s listeners of a new count, and leaves the list and the filter alone', async () => {
    feed.watchList.add(ids.slice(0, 2));
    await settle();
    const [list, stocked, changed, other] = [feed.stations.get(), feed.stock.stockedIds.get(), vi.fn(), vi.fn()];
    feed.stock.subscribe(ids[0], changed);
    feed.stock.subscribe(ids[1], other);
    server.write(ids[0], { ...stations[0] }, 7);
    expect([changed.mock.calls.length, other.mock.calls.length]).toEqual([1, 0]);
    expect(feed.stations.get()).toBe(list);
    expect(feed.stock.stockedIds.get()).toBe(stocked);
  });

  it.each([
    ['on a pull to refresh', () => feed.reload()],
    ['within a day', () => vi.advanceTimersByTimeAsync(DAY_MS * 1.01)],
  ])('catches up with a far-off rename %s', async (_, wait) => {
    server.write(ids[5], { ...stations[5], name: 'Renamed' });
    await wait();
    expect(nameOf(feed, ids[5])).toBe('Renamed');
  });

  it('reloads when the count shows that a station came', async () => {
    server.write('new', station('new'));
    await feed.check();
    expect(nameOf(feed, 'new')).toBe('new');
  });

  it('drops a watched station that is removed, and finds the one that took its place', async () => {
    feed.watchList.add([ids[0]]);
    await settle();
    server.write('new', station('new'));
    server.write(ids[0], null);
    await settle();
    expect([nameOf(feed, ids[0]), nameOf(feed, 'new')]).toEqual([undefined, 'new']);
  });

  it('opens whole with no connection, with the last counts', async () => {
    feed.watchList.add([ids[0]]);
    server.write(ids[0], stations[0], 9);
    await vi.advanceTimersByTimeAsync(6000);
    const restarted = await open(offline);
    expect(restarted.stations.get()).toEqual(feed.stations.get());
    expect(restarted.stock.get(ids[0]).charged).toBe(9);
    expect(restarted.failing.get()).toBe(true);
  });
});

describe('the saved copy', () => {
  it.each([6_291_456, 1_500_000])(
    'keeps the nearest of 25,000 stations in %i bytes, with room for the rental',
    async (capacity) => {
      androidStorage.reset(capacity);
      const stations = generateStations(25_000);
      await open(serverWith(stations), SIAM);
      const kept = (await open(offline)).stations.get().map(({ id }) => id);
      expect(kept.length).toBeGreaterThan(1000);
      expect(kept.length).toBeLessThan(25_000);
      expect(kept.sort()).toEqual(
        nearestFirst(stations, SIAM)
          .slice(0, kept.length)
          .map(({ id }) => id)
          .sort(),
      );
      expect(await saveCopy('rental', [{ id: 'r1' }])).toBe(true);
    },
  );

  it('opens format 1 as it is stored', async () => {
    await androidStorage.multiSet([
      ['saved/things', '{"version":1,"stamp":0.5,"chunks":1,"whole":true,"notes":{"loadedAt":7}}'],
      ['saved/things#0', '[0.5,{"id":"ก"}]'],
    ]);
    expect(await loadCopy('things')).toEqual({ items: [{ id: 'ก' }], notes: { loadedAt: 7 }, whole: true });
  });

  it('does not mix two copies after a write that was cut short', async () => {
    await saveCopy('things', ['old']);
    androidStorage.rows.set('saved/things#0', '[2,"new"]');
    expect(await loadCopy('things')).toMatchObject({ items: [], whole: false });
  });

  it('removes a copy whose save was still under way', async () => {
    void saveCopy('rider/a', [1]);
    await removeCopies('rider/');
    expect(androidStorage.rows.size).toBe(0);
  });
});
