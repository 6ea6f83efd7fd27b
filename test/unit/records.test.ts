import { GeoPoint, Timestamp } from 'firebase-admin/firestore';
import { afterEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { readRecord, RECORD_SCHEMAS } from '../../domain/records';
import { toStored } from '../../domain/records/documents';
import {
  chargePctSchema,
  lenientBoolean,
  lenientId,
  lenientNumber,
  timeSchema,
  withPosition,
} from '../../domain/records/lenient';

afterEach(() => vi.restoreAllMocks());

const read = (schema, value) => schema.safeParse(value).data;
const snapshot = (path, fields) => {
  const [collection, id] = path.split('/');
  return { id, ref: { path, parent: { id: collection } }, data: () => fields };
};

it.each([
  [1250.5, [1250.5, '1250.5', ' 1,250.50 ', '๑๒๕๐.๕', '1250,5', '฿1,250.50', '1 250.50 บาท', '１２５０.５']],
  [0.125, ['0,125', '.125', '1.25E-1']],
  [undefined, ['', ' ', 'free', '1,2,3', '0x10', '12 34', null, true, NaN, Infinity, []]],
])('reads the number %s from each of %j', (number, forms) => {
  for (const form of forms) expect(read(lenientNumber(z.number()), form)).toBe(number);
});

it('reads a charge a little past 100 as full, and no other', () => {
  const forms = [100.4, '95', '79.9%', 255, -1];
  expect(forms.map((form) => read(chargePctSchema, form))).toEqual([100, 95, 79, undefined, undefined]);
});

it.each([
  [true, [true, 'TRUE', ' yes', 1, '๑', 'ใช่']],
  [false, [false, 'False', 'no', 0, '0', 'ไม่ใช่']],
  [undefined, ['', 'maybe', 2, null]],
])('reads %s from each of %j', (answer, forms) => {
  for (const form of forms) expect(read(lenientBoolean, form)).toBe(answer);
});

it('reads one time from all its forms, in Bangkok unless a zone is named', () => {
  const noon = Date.parse('2027-03-01T12:00:00+07:00');
  const texts = ['2027-03-01T05:00:00.000Z', '2027-03-01 12:00', '2570-03-01T12:00:00', '2027-03-01 06:00:00+0100'];
  for (const form of [noon, noon / 1000, `${noon}`, new Date(noon), Timestamp.fromMillis(noon), ...texts])
    expect(read(timeSchema, form)).toBe(noon);
  for (const form of ['yesterday', '2027-13-01', '', { toMillis: 1 }]) expect(read(timeSchema, form)).toBeUndefined();
});

it('reads a position from numbers, text or a GeoPoint, and none from 0, 0', () => {
  const [place, spot] = [withPosition({}), { lat: 13.745, lng: 100.532 }];
  for (const form of [spot, { lat: '13.745', lng: '100,532' }, { location: new GeoPoint(13.745, 100.532) }])
    expect(read(place, form)).toEqual(spot);
  for (const form of [{ lat: 0, lng: '0' }, { lat: '', lng: '' }, { lat: 100.5, lng: 13.7 }, null])
    expect(read(place, form)).toBeUndefined();
});

it('takes as an id only what Firestore does', () => {
  expect([1001, ' ตู้ 1 ', '🛵'].map((id) => read(lenientId, id))).toEqual(['1001', 'ตู้ 1', '🛵']);
  for (const id of ['', '..', 'a/b', '__x__', '__\n__', 'a\ud800', '\udc00a'])
    expect(read(lenientId, id)).toBeUndefined();
});

it('logs the field and the cause of a skipped record and of an ignored detail, without the value', () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  expect(readRecord(snapshot('batteries/a', { serial: 7, chargePct: 'secret' }))).toBeNull();
  expect(readRecord(snapshot('batteries/b', { serial: 7, chargePct: '0', updatedAt: 'secret' }))).toMatchObject({
    serial: '7',
    chargePct: 0,
    updatedAt: null,
  });
  expect(warn.mock.calls.flat()).toEqual([
    'Skipped batteries/a: malformed chargePct: Invalid input: expected number, received string',
    'Ignored updatedAt of batteries/b: not a time',
  ]);
});

it('gives a record the fields that it lacks, and reads its own output again', () => {
  const account = readRecord(snapshot('accounts/a', { owedThb: 250 }));
  expect(account).toMatchObject({ id: 'a', owedThb: 250, openRentalId: null, savingsByMonth: {}, deleted: false });
  expect(RECORD_SCHEMAS.accounts.parse(JSON.parse(JSON.stringify(account)))).toEqual(account);
});

it('stores as a time what the schema declares as one, whatever its name', () => {
  const schema = withPosition({ seen: timeSchema.nullable().default(null), chargedAt: z.number() });
  expect(toStored(schema, { id: 'a', seen: 5, chargedAt: 80 })).toEqual({ seen: new Date(5), chargedAt: 80 });
});
