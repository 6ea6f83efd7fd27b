import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateStations } from '../../bench/stations';
import { isStale } from '../../domain/freshness';
import { distanceKm, nearest, nearestFirst, rideMinutes } from '../../domain/geo';
import { silenceCutoff, whyUnusable } from '../../domain/stations/availability';
import { reportOf, stationSchema } from '../../domain/stations/document';
import { stationFilter } from '../../domain/stations/filters';
import { byName } from '../../domain/stations/order';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { away, SIAM, station } from '../support/places';

const ids = (stations) => stations.map(({ id }) => id);
const NOW = Date.parse('2027-03-01T21:50+07:00');
const STOCKED = { charged: 4, updatedAt: NOW, isInService: true, isSilent: false };

it('sorts names as a Thai dictionary does, with numbers by value', () => {
  const names = ['แจ้งวัฒนะ', 'บางนา', 'ลาดพร้าว 71', 'ลาดพร้าว 101', 'เอกมัย'];
  const stations = [...names].reverse().map((name) => station(name));
  expect(ids(byName(stations, 'th'))).toEqual(names);
});

it.each(['th', 'en'])('sorts past punctuation and spaces in %s', (language) => {
  const names = ['Bang Kapi', '(Bangkok) Bank', 'Bang Na'];
  const stations = [...names].reverse().map((name) => station(name));
  expect(ids(byName(stations, language))).toEqual(names);
});

it('estimates a ride as the straight line × 1.4 at 22 km/h', () => {
  expect(distanceKm(SIAM, away(11))).toBeCloseTo(11, 2);
  expect(rideMinutes(11)).toBe(42);
});

it('calls a count stale only after ten minutes', () => {
  expect([600_000, 600_001].map((now) => isStale(0, now))).toEqual([false, true]);
});

it('finds the same nearest stations as sorting them all, from anywhere on earth', () => {
  const network = generateStations(600);
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const inBangkok = fc.record({ lat: within(13.5, 14), lng: within(100.3, 100.8) });
  const anywhere = fc.record({ lat: within(-90, 90), lng: within(-180, 180) });
  const isWanted = ({ hours }) => hours === '24/7';
  fc.assert(
    fc.property(fc.oneof(inBangkok, anywhere), fc.integer({ min: 1, max: 400 }), (from, count) => {
      const sorted = nearestFirst(network.filter(isWanted), from);
      expect(ids(nearest(network, from, count, isWanted))).toEqual(ids(sorted.slice(0, count)));
    }),
  );
});

describe('a station', () => {
  it.each([
    [null, {}, {}],
    [null, { hours: 'โทรสอบถาม' }, {}],
    [null, { hours: '06:00-22:00', ...away(2) }, {}],
    ['closesFirst', { hours: '06:00-22:00', ...away(3) }, {}],
    ['closed', { hours: '06:00-18:00' }, {}],
    ['outOfService', {}, { isInService: false }],
    ['silent', {}, { isSilent: true }],
    ['empty', {}, { charged: 0 }],
    ['unknownStock', {}, { charged: null }],
  ])('has the obstacle %s with %j and %j', (obstacle, place, stock) => {
    expect(whyUnusable(station('a', place), { ...STOCKED, ...stock }, SIAM, NOW)).toBe(obstacle);
  });

  it.each([
    [{}, true, true],
    [{ charged: 0 }, false, true],
    [{ isSilent: true }, false, true],
    [{ isInService: false }, false, false],
  ])('with %j passes the charged filter: %s, and Open now: %s', (stock, charged, open) => {
    const passes = (filters) => stationFilter(filters, new Map([['a', { ...STOCKED, ...stock }]]), NOW)(station('a'));
    expect([passes({ charged: true }), passes({ openNow: true })]).toEqual([charged, open]);
  });

  it('is silent an hour behind the newest report, which a wrong clock cannot give', () => {
    const reports = [NOW - DAY_MS, NOW - 9 * DAY_MS, NOW + DAY_MS, null].map((updatedAt) => ({ updatedAt }));
    expect(silenceCutoff(reports, NOW)).toBe(NOW - DAY_MS - HOUR_MS);
  });
});

describe('a back-office document', () => {
  const read = (fields) => stationSchema.safeParse(station('a', fields)).data;

  it.each([-1, 1.5, 'many', undefined, NaN])(
    'has unknown stock, not zero, when its count is %j',
    (chargedAvailable) => {
      expect(reportOf(read({ chargedAvailable })).charged).toBeNull();
    },
  );

  it('is read alike with its values in other ordinary forms', () => {
    const clean = read({ chargedAvailable: 3, updatedAt: NOW, qrCode: '77', active: false });
    const loose = { chargedAvailable: '๓', updatedAt: '2027-03-01T21:50:00+07:00', qrCode: 77, active: 'FALSE' };
    expect(read({ ...loose, lat: '13.7456', lng: ' 100.5342' })).toEqual(clean);
    const location = { latitude: SIAM.lat, longitude: SIAM.lng };
    expect(read({ ...loose, lat: undefined, lng: undefined, location })).toEqual(clean);
    expect(reportOf(clean)).toEqual({ charged: 3, updatedAt: NOW, isInService: false });
  });

  it.each([{ name: ' ' }, { lat: 0, lng: 0 }, { lat: 100.5, lng: 13.7 }])('is skipped with %j', (fault) => {
    expect(read(fault)).toBeUndefined();
  });
});
