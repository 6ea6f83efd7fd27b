import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sameCode } from '../../domain/codes';
import { idNumberSchema, licenceNoSchema } from '../../domain/riders/identity';
import { phoneSchema, signInCodeSchema } from '../../domain/riders/phone';
import { detailsSchema, isComplete } from '../../domain/riders/profile';
import { readTypedDate } from '../../domain/riders/typed-date';

const read = (schema, typed) => schema.safeParse(typed).data ?? schema.safeParse(typed).error.issues[0].message;
const inThaiDigits = (text) => text.replace(/\d/g, (digit) => '๐๑๒๓๔๕๖๗๘๙'[digit]);

describe('a phone number', () => {
  it.each([
    '081-234-5678',
    '+66 81 234 5678',
    '๐๘๑๒๓๔๕๖๗๘',
    '(081) 234.5678',
    '+66 (0)81 234 5678',
    '(+66) 812345678',
    '66812345678',
    '\u202a081–234–5678\u202c',
    '０８１２３４５６７８',
  ])('%j is +66812345678', (typed) => {
    expect(read(phoneSchema, typed)).toBe('+66812345678');
  });

  it.each([
    ['+44 7911 123456', '+447911123456'],
    ['0049 151 23456789', '+4915123456789'],
    ['081234', 'phone'],
    ['call 0812345678', 'phone'],
    ['0'.repeat(10_000), 'phone'],
  ])('case %# reads rightly', (typed, result) => expect(read(phoneSchema, typed)).toBe(result));
});

it.each([
  ['123 456', '123456'],
  ['๐๑๒-๓๔๕', '012345'],
  ['รหัส PaiTor คือ 123456 ใช้ได้ภายใน 5 นาที', '123456'],
  ['12345', 'signInCode'],
  ['1234567', 'signInCode'],
])('reads the sign-in code %j as %s', (typed, result) => expect(read(signInCodeSchema, typed)).toBe(result));

it.each([
  ['1-2345-67890-12-1', '1234567890121'],
  ['๑ ๒๓๔๕ ๖๗๘๙๐ ๑๒ ๑', '1234567890121'],
  ['1234567890123', 'thaiIdChecksum'],
  ['123456789012', 'thaiIdLength'],
  [' ab 123 4567', 'AB1234567'],
  ['ＡＢ１２３４５６７', 'AB1234567'],
  ['533380006', '533380006'],
  ['passport', 'idNumber'],
  [' ', 'required'],
])('reads the ID number %j as %s', (typed, result) => expect(read(idNumberSchema, typed)).toBe(result));

it.each([
  ['กท. ๖๑/1234', 'กท. 61/1234'],
  ['d123-4567-8901', 'D123-4567-8901'],
  ['none', 'licenceNo'],
])('reads the licence number %j as %s', (typed, result) => expect(read(licenceNoSchema, typed)).toBe(result));

describe('a typed date', () => {
  it.each([
    '5/3/2030',
    '05032573',
    '20300305',
    '2573-03-05',
    '5 มี.ค. 2573',
    '5 มีนาคม พ.ศ. 2573',
    '5 มีนา 2573',
    'March 5th, 2030',
    '05 MAR 2030',
  ])('%j is 5 March 2030', (typed) => {
    expect(readTypedDate(typed)).toEqual({ date: '2030-03-05' });
  });

  it.each([
    ['5/3/73', 'shortYear'],
    ['5 มี.ค. 73', 'shortYear'],
    ['29/2/2570', 'date'],
    ['12/31/2030', 'date'],
    ['5 ma 2030', 'date'],
    ['5/3/9999', 'date'],
    ['', 'required'],
  ])('%j is refused as %s', (typed, fault) => expect(readTypedDate(typed)).toEqual({ fault }));

  it('is the same in either era, either script and with any separator, leap days included', () => {
    const anyDay = fc.date({ min: new Date('2020-01-01'), max: new Date('2060-12-31'), noInvalidDate: true });
    const sameDay = fc.property(
      anyDay,
      fc.constantFrom('/', '-', '.', ' ', ' / '),
      fc.constantFrom(0, 543),
      fc.constantFrom(String, inThaiDigits),
      (day, separator, era, script) => {
        const typed = script([day.getUTCDate(), day.getUTCMonth() + 1, day.getUTCFullYear() + era].join(separator));
        expect(readTypedDate(typed)).toEqual({ date: day.toISOString().slice(0, 10) });
      },
    );
    fc.assert(sameDay, { examples: [[new Date('2028-02-29'), '/', 543, String]] });
  });
});

it('matches a plate whatever its spaces, dashes or digits, and never an absent one', () => {
  expect(['1กข1234', '๑ กข - ๑๒๓๔', '1กข 1243', '1กค 1234'].map((typed) => sameCode(typed, null, '1กข 1234'))).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(sameCode('-', '', undefined)).toBe(false);
});

describe('a name', () => {
  const details = { phone: '+66812345678', idNumber: 'AB1234567', licenceNo: '12345678', licenceExpiry: null };

  it.each([
    ['ก้อย', true],
    ['李', true],
    ['๑๒๓ ...', false],
    ['🛵', false],
  ])('needs a letter: %s', (fullName, isValid) => {
    expect(detailsSchema.safeParse({ ...details, fullName }).success).toBe(isValid);
  });

  it('that was saved with no letter does not lock its rider out', () => {
    expect(isComplete({ ...details, fullName: '123' })).toBe(true);
  });
});
