import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { bangkokDate, bangkokMidnight } from '../../domain/time';
import { createFormat } from '../../src/i18n/format';

dayjs.extend(timezone);
afterEach(() => vi.unstubAllEnvs());

it('starts each day when the Asia/Bangkok zone does', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.6e12, max: 2.2e12 }).map(bangkokDate), (date) => {
      expect(bangkokMidnight(date)).toBe(dayjs.tz(date, 'Asia/Bangkok').valueOf());
    }),
  );
});

it.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])(
  'shows Bangkok’s time, and the Buddhist year in Thai, on a device in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    // In the hour that Los Angeles skips.
    const instant = Date.parse('2027-03-14T02:30:00+07:00');
    expect(['en', 'th'].map((language) => createFormat(language).dateTime(instant))).toEqual([
      '14 Mar 2027 02:30',
      '14 มี.ค. 2570 02:30',
    ]);
  },
);
