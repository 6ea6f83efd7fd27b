import { describe, expect, it } from 'vitest';
import { isStale } from '../../domain/freshness';
import { distanceKm, rideMinutes } from '../../domain/geo';
import { openingAt } from '../../domain/hours';
import { areaOf } from '../../domain/stations/area';
import { closesBeforeArrival, nearestUsable } from '../../domain/stations/availability';
import { splitStock, stationSchema } from '../../domain/stations/document';
import { byName } from '../../domain/stations/order';
import { liveRows } from '../../src/screens/Stations/liveRows';
import { away, SIAM, station } from '../support/places';

const ids = (stations) => stations.map(({ id }) => id);

it('sorts names as a Thai dictionary does, with numbers by value', () => {
  const names = ['แจ้งวัฒนะ', 'บางนา', 'ลาดพร้าว 71', 'ลาดพร้าว 101', 'เอกมัย'];
  expect(
    ids(
      byName(
        [...names].reverse().map((name) => station(name)),
        'th',
      ),
    ),
  ).toEqual(names);
});

it.each([
  ['12 ถ.สีลม แขวงสีลม เขตบางรัก กรุงเทพมหานคร 10500', 'บางรัก กรุงเทพฯ'],
  ['9 ม.2 ต.ริมใต้ อ.แม่ริม จ.เชียงใหม่ 50180', 'แม่ริม เชียงใหม่'],
  ['ตำบลป่าตอง อำเภอ กะทู้  ภูเก็ต', 'กะทู้ ภูเก็ต'],
  ['12 Silom Rd, Bang Rak, Bangkok 10500, Thailand', 'Bang Rak, Bangkok'],
  ['', ''],
])('finds the area of %j', (address, area) => expect(areaOf(address)).toBe(area));

it('estimates a ride as the straight line × 1.4 at 22 km/h', () => {
  expect(distanceKm(SIAM, away(11))).toBeCloseTo(11, 2);
  expect(rideMinutes(11)).toBe(42);
});

it('calls a count stale only after ten minutes', () => {
  expect([600_000, 600_001].map((now) => isStale(0, now))).toEqual([false, true]);
});

it('knows when a station closes before the rider arrives', () => {
  const now = Date.parse('2027-03-01T21:50+07:00');
  expect([2, 3].map((km) => closesBeforeArrival(openingAt('06:00-22:00', now), km, now))).toEqual([false, true]);
});

it('offers the nearest stations that are stocked and not closed, and watches the nearer empty ones', () => {
  const stations = [
    station('far', away(3)),
    station('shut', { hours: 'closed' }),
    station('empty'),
    station('near', { ...away(1), hours: '?' }),
  ];
  const { usable, contenders } = nearestUsable(stations, SIAM, new Set(['far', 'shut', 'near']), 0, 1);
  expect([ids(usable), ids(contenders)]).toEqual([['near'], ['near', 'empty']]);
});

it('keeps live the hidden stations among the visible rows, and none below them', () => {
  const candidates = Array.from({ length: 200 }, (_, index) => station(index));
  const shown = candidates.filter(({ id }) => id % 2 === 1);
  const live = ids(liveRows(candidates, shown, 0));
  expect(live).toEqual(expect.arrayContaining([0, 1, 2, 22, 23]));
  expect(Math.max(...live)).toBe(24);
  expect(ids(liveRows(candidates.slice(0, 2), [], 0))).toEqual([0, 1]);
});

describe('a back-office document', () => {
  it.each([-1, 1.5, 'many', undefined, NaN])(
    'has unknown stock, not zero, when its count is %j',
    (chargedAvailable) => {
      expect(splitStock(stationSchema.parse(station('a', { chargedAvailable }))).stock.charged).toBeNull();
    },
  );

  it.each([{ name: ' ' }, { lat: 0, lng: 0 }, { lat: 100.5, lng: 13.7 }])('is skipped with %j', (fault) => {
    expect(stationSchema.safeParse(station('a', fault)).success).toBe(false);
  });
});
