import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { isOpenAt, openingAt, weeklyHours } from '../../domain/hours';

const at = (wallTime) => Date.parse(`${wallTime}+07:00`);
const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** A week as "8-17 ×5, ×2": hours of each run of equal days, from Monday. */
function summary(text) {
  const days = weeklyHours(text)?.map(
    (ranges) => ranges?.map(({ from, to }) => `${from / 60}-${to / 60} `).join('') ?? '? ',
  );
  if (!days) return null;
  const runs = [];
  for (const day of days) {
    if (runs.at(-1)?.day === day) runs.at(-1).length++;
    else runs.push({ day, length: 1 });
  }
  return runs.map(({ day, length }) => `${day}×${length}`).join(', ');
}

describe('reading opening hours', () => {
  it.each([
    ['เปิดบริการทุกวัน ตลอด ๒๔ ชั่วโมง', '0-24 ×7'],
    ['Open 24 Hrs.', '0-24 ×7'],
    ['00:00-23:59', '0-24 ×7'],
    ['จ-ศ 24 ชม. ส-อา 8.00-20.00', '0-24 ×5, 8-20 ×2'],
    ['๐๗.๓๐ น. — ๒๑.๐๐ น.', '7.5-21 ×7'],
    ['เปิด 08.00 น. ปิด 20.00 น.', '8-20 ×7'],
    ['ตั้งแต่เวลา 9.00 ถึง 18.00 น. ไม่มีวันหยุด', '9-18 ×7'],
    ['8-17 น.', '8-17 ×7'],
    ['0800-2000', '8-20 ×7'],
    ['10.00 - เที่ยงคืน', '10-24 ×7'],
    ['9 a.m. to 5:30 p.m.', '9-17.5 ×7'],
    ['9-5pm', '9-17 ×7'],
    ['noon - midnight', '12-24 ×7'],
    ['12am-12pm', '0-12 ×7'],
    ['08:00 PM - 03:00 AM', '20-27 ×7'],
    ['18.00-2.00', '18-26 ×7'],
    ['Weekdays 7am-9pm, weekends 9am-6pm', '7-21 ×5, 9-18 ×2'],
    ['Mon, Wed & Fri 09:00-12:00', '9-12 ×1, ×1, 9-12 ×1, ×1, 9-12 ×1, ×2'],
    ['Monday: 9:00 AM – 5:00 PM\nTuesday: Closed\nWednesday: 9:00 AM – 1:00 PM', '9-17 ×1, ×1, 9-13 ×1, ×4'],
    ['Mo-Fr 08:00-18:00; Sa,Su 10:00-16:00', '8-18 ×5, 10-16 ×2'],
    ['Sa-Tu 10:00-20:00', '10-20 ×2, ×3, 10-20 ×2'],
    ['Mo-Su 06:00-22:00; Su 08:00-12:00', '6-22 ×6, 8-12 ×1'],
    ['24/7; Su off', '0-24 ×6, ×1'],
    ['08:00-20:00 (Sun 10:00-16:00)', '8-20 ×6, 10-16 ×1'],
    ['09:00-18:00 (Mon-Fri) 10:00-15:00 (Sat)', '9-18 ×5, 10-15 ×1, ×1'],
    ['10:00-20:00 Mon-Sat, Sun closed', '10-20 ×6, ×1'],
    ['10:00-20:00, closed on Mondays', '×1, 10-20 ×6'],
    ['Mon closed Tue-Sun 10:00-20:00', '×1, 10-20 ×6'],
    ['เปิดทุกวัน ยกเว้นวันจันทร์ 10.00-20.00 น.', '×1, 10-20 ×6'],
    ['อังคาร-อาทิตย์ (หยุดวันจันทร์) 10.00-20.00', '×1, 10-20 ×6'],
    ['ปิดวันจันทร์ เปิด 10.00-20.00', '×1, 10-20 ×6'],
    ['10.00-20.00 น. หยุดทุกวันจันทร์', '×1, 10-20 ×6'],
    ['ทุกวัน จันทร์-ศุกร์ 9.00-17.00', '9-17 ×5, ×2'],
    ['9.00-17.00 หยุดเสาร์-อาทิตย์ และวันหยุดนักขัตฤกษ์', '9-17 ×5, ×2'],
    ['อ.-พฤ. 9.00-17.00', '×1, 9-17 ×3, ×3'],
    ['08.00-17.00 น. (พักเที่ยง 12.00-13.00 น.)', '8-12 13-17 ×7'],
    ['11:00-14:00 / 17:00-22:00', '11-14 17-22 ×7'],
    ['เช้า 06.00-10.00 น. เย็น 16.00-20.00 น.', '6-10 16-20 ×7'],
    ['จ-ศ ช่วงเช้า 8.00-12.00, ช่วงบ่าย 1.00-5.00', '8-12 13-17 ×5, ×2'],
    ['Morning: 7am-11am / Evening: 5:00-21:00', '7-11 17-21 ×7'],
    ['กะดึก 22.00-06.00', '22-30 ×7'],
    ['Monday: 9:00 AM – 5:00 PM\nTuesday: call ahead\nWednesday: Closed', '9-17 ×1, ? ×1, ×1, ? ×4'],
    ['Mon: 09:00-17:00\nTue: -\nWed:\nThu-Sun: 09:00-13:00', '9-17 ×1, ? ×2, 9-13 ×4'],
    ['Mo-Fr 08:00-18:00; Sa 9:00-5:00; Su off', '8-18 ×5, ? ×1, ×1'],
    ['จันทร์-ศุกร์ 8.00-17.00 เสาร์ โทรสอบถาม อาทิตย์ 9.00-12.00', '8-17 ×5, ? ×1, 9-12 ×1'],
    ['Daily 06:00-22:00; Sun by appointment', '6-22 ×6, ? ×1'],
    ['Temporarily closed', '×7'],
    ['ปิดปรับปรุง', '×7'],
  ])('reads %j', (text, week) => expect(summary(text)).toBe(week));

  it.each([
    'โทรสอบถาม',
    'Open',
    'Mon-Fri',
    'ปิดวันอาทิตย์',
    'ปิด 22.00 น.',
    'closed 12:00-13:00',
    'ปิดวันจันทร์ 12.00-13.00',
    '7-11',
    '7-11pm',
    '9:00-5:00',
    '1000-2000',
    '081-234-5678',
    '09:00-25:00',
    '09:00-09:00',
    'sunrise-sunset',
    'Mo-Fr 08:00-17:00; PH off',
    'Mo-Fr 08:00-12:00, We 14:00-18:00',
    'Mon-Fri 08:00-17:00, 1st Sat 09:00-12:00',
    'Mon-Fri 08:00-17:00, Sat 09:00-12:00 (temporarily closed)',
    'Apr-Oct 08:00-17:00',
    '08.00-17.00 ปิดวันพระ',
    '08:00-17:00 '.repeat(1000),
  ])('does not guess at %#', (text) => expect(isOpenAt(text, at('2027-03-01T10:00'))).toBeNull());

  it('reads back any week written in OpenStreetMap form', () => {
    const clock = (quarter) =>
      `${String((quarter >> 2) % 24).padStart(2, '0')}:${String((quarter % 4) * 15).padStart(2, '0')}`;
    const day = fc.record({ from: fc.nat(95), length: fc.integer({ min: 1, max: 80 }) });
    fc.assert(
      fc.property(fc.array(day, { minLength: 1, maxLength: 7 }), fc.nat(7 * 96 - 1), (week, probe) => {
        const text = week.map(({ from, length }, i) => `${DAYS[i]} ${clock(from)}-${clock(from + length)}`).join('; ');
        const open = week.some(({ from, length }, i) => (probe - (i * 96 + from) + 7 * 96) % (7 * 96) < length);
        expect(isOpenAt(text, at('2027-03-01T00:00') + probe * 15 * 60_000)).toBe(open);
      }),
      { numRuns: 500 },
    );
  });
});

describe('the next change', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('is open at the opening minute and closed at the closing minute, in any device zone', () => {
    for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
      vi.stubEnv('TZ', zone);
      expect(openingAt('06:00-22:00', at('2027-03-14T06:00'))).toEqual({
        state: 'open',
        closesAt: at('2027-03-14T22:00'),
      });
      expect(openingAt('06:00-22:00', at('2027-03-14T22:00'))).toEqual({
        state: 'closed',
        opensAt: at('2027-03-15T06:00'),
      });
    }
  });

  it('carries Sunday night into Monday', () => {
    expect(openingAt('Su 18:00-02:00', at('2027-03-01T01:00'))).toEqual({
      state: 'open',
      closesAt: at('2027-03-01T02:00'),
    });
  });

  it('joins whole days, and skips a closed weekend', () => {
    expect(openingAt('Mo-Fr 00:00-24:00', at('2027-03-02T12:00')).closesAt).toBe(at('2027-03-06T00:00'));
    expect(openingAt('Mo-Fr 06:00-22:00', at('2027-03-06T12:00')).opensAt).toBe(at('2027-03-08T06:00'));
  });

  it('is unknown only on a day that cannot be read, and is not promised across one', () => {
    const hours = 'Mo-Fr 08:00-18:00; Sa ask staff; Su 10:00-16:00';
    expect(openingAt(hours, at('2027-03-04T19:00'))).toEqual({ state: 'closed', opensAt: at('2027-03-05T08:00') });
    expect(openingAt(hours, at('2027-03-05T19:00'))).toEqual({ state: 'closed', opensAt: null });
    expect(openingAt(hours, at('2027-03-06T12:00'))).toEqual({ state: 'unknown' });
    expect(isOpenAt(hours, at('2027-03-07T12:00'))).toBe(true);
  });

  it.each(['Temporarily closed', 'ปิดให้บริการชั่วคราว', 'ปิดปรับปรุง'])('knows that %s is not for good', (hours) => {
    expect(openingAt(hours, 0)).toEqual({ state: 'closed', opensAt: null, isTemporary: true });
  });

  it('has none for a station that is always open or always closed', () => {
    expect(openingAt('24/7', at('2027-03-07T23:59'))).toEqual({ state: 'open', closesAt: null });
    expect(openingAt('closed', at('2027-03-07T23:59'))).toEqual({ state: 'closed', opensAt: null });
  });
});
