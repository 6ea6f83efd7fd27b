import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { hasHermes, inHermes } from '../../../scripts/hermes';
import { main } from './hermesSample';

const CASES = {
  queries: [
    ...['ตลาด', 'ซ.สุขุมวิท', 'เเยก', 'ลาดพร้าว ๑', 'CAFÉ', 'ladprao', 'sukhmuvit', 'ทองหอ่ล', ']kfrihk;'],
    ...['ไอคอนสยาม', 'เซเว่น', 'bts on nut', 'muenag tak', 'ตลาด กรุงเทพ', '9 ถ.สุขุมวิท แขวงสีลม เขตบางรัก กทม.'],
    ...[`13°45'23.4"N 100°30'06.5"E`, 'https://www.google.com/maps/search/?api=1&query=13.7565%2C100.5018'],
  ],
  hours: [
    '24/7',
    'จ-ศ ๐๗.๓๐–๒๑.๐๐ น.',
    'Su 6pm-2am',
    'เช้า 6.00-10.00 เย็น 4.00-8.00',
    'Mo 8:00-17:00; Tu ?',
    'ปิดชั่วคราว',
  ],
  amounts: [0, 1.005, 19.99, 1250, 1234567.895],
  // Bangkok's new year, a leap day, and both sides of each change of the clocks in Los Angeles.
  instants: [
    '2026-12-31T17:00Z',
    '2028-02-29T16:59Z',
    '2027-03-14T09:30Z',
    '2027-03-14T10:30Z',
    '2027-11-07T08:30Z',
    '2027-11-07T09:30Z',
  ].map(Date.parse),
};

// The order of names is not compared, since npm's Hermes is built without Intl.
describe.skipIf(!hasHermes)('Hermes, the engine on the phone, agrees with Node on', () => {
  let inNode;
  let onPhone;
  beforeAll(() => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    inNode = main(CASES);
    onPhone = inHermes('test/unit/search/hermesSample.ts')(CASES);
  }, 60_000);
  afterAll(() => vi.unstubAllEnvs());

  it.each(['search', 'hours', 'money', 'time'])('%s', (part) => expect(onPhone[part]).toEqual(inNode[part]));

  it('a sample in which every search finds something', () => {
    expect(inNode.search.filter(({ rows }) => rows.length === 0)).toEqual([]);
  });
});
