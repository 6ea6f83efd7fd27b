import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { namesBike } from '../../domain/codes';
import { formatThb, sumThb, toSatang } from '../../domain/money';
import { readPlans } from '../../domain/records/plans';
import { returnCharges } from '../../domain/rentals/charges';
import { arrangeOffers } from '../../domain/rentals/offers';
import { unconfirmedCause } from '../../domain/rentals/returns';
import { monthBars, riddenKm, savingsThisMonth } from '../../domain/rentals/savings';
import { earliestStart, laterStarts, resolveStart } from '../../domain/rentals/starts';
import { rangeWarning } from '../../domain/rentals/swaps';
import { planTerms } from '../../domain/rentals/terms';
import { payoutAccountSchema } from '../../domain/riders/payout-account';
import { DAY_MS, HOUR_MS } from '../../domain/time';

const anyThb = fc.nat(5_000_000).map((satang) => satang / 100);

it.each([
  [0, '0.00 THB'],
  [-0.001, '0.00 THB'],
  [199.5, '199.50 THB'],
  [1250, '1,250.00 THB'],
  [-1234567.89, '-1,234,567.89 THB'],
])('writes %d as %s', (thb, text) => expect(formatThb(thb)).toBe(text));

it('adds without floating-point dust', () => expect(sumThb(0.1, 0.2, 1.15)).toBe(1.45));

it('splits any deposit and late fee into a refund or a debt, to the satang', () => {
  fc.assert(
    fc.property(
      anyThb,
      anyThb,
      fc.integer({ min: -DAY_MS, max: 20 * DAY_MS }),
      (depositThb, lateFeePerDayThb, lateMs) => {
        const { extraFeeThb, refundThb, beyondDepositThb } = returnCharges(
          { dueAt: 0, depositThb, lateFeePerDayThb },
          lateMs,
        );
        expect(toSatang(depositThb) + toSatang(beyondDepositThb)).toBe(toSatang(extraFeeThb) + toSatang(refundThb));
        expect(Math.min(refundThb, beyondDepositThb)).toBe(0);
      },
    ),
  );
});

it.each([
  ['no daily plan', [], [142.86]],
  ['a daily plan', [{}], [250, 250]],
  ['a daily plan of three days', [{ days: 3, priceThb: 600 }], [200, 200]],
  ['a daily plan that is malformed but for its price', [{ includedSwaps: null, kind: 'Daily' }], [250]],
  ['a daily plan whose kind is in Thai', [{ kind: 'รายวัน' }], [250, 250]],
  ['a one-day plan with no kind', [{ kind: undefined }], [250]],
  ['a one-day plan of an unknown kind', [{ kind: 'per day' }], [250]],
  ['one with no kind and a sound one', [{ kind: undefined, priceThb: 99 }, {}], [250, 250]],
  ['a 30-day plan with no kind', [{ kind: undefined, days: 30 }], [142.86]],
  ['a plan with neither kind nor days', [{ kind: undefined, days: undefined }], []],
  ['a daily plan with no price', [{ priceThb: 'ask' }], []],
  ['one with no price and a sound one', [{ priceThb: 'ask' }, {}], [250, 250]],
])('sets the late fees of a model with a weekly plan and %s', (_, dailyChanges, fees) => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const weekly = {
    modelId: 'city',
    kind: 'weekly',
    days: 7,
    priceThb: 1000,
    depositThb: 0,
    includedSwaps: 0,
    swapFeeThb: 0,
  };
  const plans = [
    weekly,
    ...dailyChanges.map((changes) => ({ ...weekly, kind: 'daily', days: 1, priceThb: 250, ...changes })),
  ];
  const snapshots = plans.map((plan, index) => ({ id: `plan${index}`, ref: {}, data: () => plan }));
  expect(readPlans(snapshots).map((plan) => planTerms(plan).lateFeePerDayThb)).toEqual(fees);
});

const monday = (time) => Date.parse(`2027-03-01T${time}:00+07:00`);

it.each([
  ['07:00-21:00', '12:10', monday('12:40')],
  ['07:00-21:00', '03:00', monday('07:00')],
  ['07:00-21:00', '20:30', monday('07:00') + DAY_MS],
  ['ask the guard', '03:00', monday('03:30')],
  ['ปิดชั่วคราว', '12:00', null],
])('starts at a point with hours %s, booked at %s, when it is open and can still be undone', (hours, time, start) => {
  expect(earliestStart(hours, monday(time))).toBe(start);
});

it('offers exactly the later hours that the server takes', () => {
  const anyHours = fc.constantFrom(
    '24/7',
    '07:00-21:00',
    '17.00-03.00 น.',
    'Mo-Sa 08:30-12:00,13:00-19:00; Su off',
    '',
  );
  fc.assert(
    fc.property(anyHours, fc.integer({ min: 1e12, max: 2e12 }), (hours, now) => {
      const everyHour = Array.from({ length: 200 }, (_, index) => (Math.floor(now / HOUR_MS) + index) * HOUR_MS);
      const taken = everyHour.filter((hour) => resolveStart(hour, hours, now).startAt > earliestStart(hours, now));
      expect(laterStarts(hours, now)).toEqual(taken);
    }),
  );
});

it('confirms a return within 500 m of a point that is not closed', () => {
  const point = { lat: 13.7, lng: 100.5, hours: '07:00-21:00' };
  const north = (metres) => ({ lat: 13.7 + metres / 111_195, lng: 100.5 });
  expect([north(499), north(501), null].map((position) => unconfirmedCause(point, position, monday('12:00')))).toEqual([
    null,
    'too_far',
    'no_position',
  ]);
  expect(unconfirmedCause(point, point, monday('21:00'))).toBe('point_closed');
  expect(unconfirmedCause({ ...point, hours: 'ask the guard' }, point, monday('21:00'))).toBeNull();
});

it.each([
  [0, 1000, 1000],
  [DAY_MS, 1000.1, null],
  [DAY_MS + 1, 2000, 2000],
])('reads a ride of %i ms and %d km by the odometer as %s km', (returnedAt, odoEndKm, km) => {
  expect(riddenKm({ pickedUpAt: 0, returnedAt, odoStartKm: 0, odoEndKm })).toBe(km);
});

it('knows a bike by its code, its plate or the plate’s number, and by no other part', () => {
  const names = (typed) => namesBike(typed, { qrCode: 'BIKE-7', plate: '1กข 1234 กรุงเทพมหานคร' });
  expect(['bike 7', '1กข1234', '๑ กข-๑๒๓๔ กรุงเทพมหานคร', '1234', ' ๑๒ ๓๔'].filter((typed) => !names(typed))).toEqual(
    [],
  );
  expect(['1', '234', '11234', 'กข', '2ขค 1234'].filter(names)).toEqual([]);
});

it.each([
  ['promptpay', '0812345678', ['081-234-5678', '+66 81 234 5678', '๐๘๑๒๓๔๕๖๗๘']],
  ['promptpay', '1234567890121', ['1-2345-67890-12-1']],
  ['promptpay', '004999012345678', ['004999012345678']],
  ['promptpay', undefined, ['', '021234567', '1234567890120', '+447400123456']],
  ['bank', '1234567890', ['123-4-56789-0', '๑๒๓ ๔ ๕๖๗๘๙ ๐']],
  ['bank', 'GB33BUKB20201555555555', ['gb33 bukb 2020 1555 5555 55']],
  ['bank', undefined, ['', '123', 'my account']],
])('reads the %s number %s from %j, and from itself', (kind, number, forms) => {
  for (const form of [...forms, number])
    expect(payoutAccountSchema.safeParse({ kind, number: form, bank: 'A', holder: 'B' }).data?.number).toBe(number);
});

it('offers no inactive brand, and no model without a plan or a point', () => {
  const brands = ['open', 'shut', 'homeless'].map((id) => ({ id, active: id !== 'shut' }));
  const models = [...brands.map(({ id }) => ({ id, brandId: id })), { id: 'unpriced', brandId: 'open' }];
  const offers = arrangeOffers(
    brands,
    models,
    brands.map(({ id }) => ({ modelId: id })),
    [{ brandId: 'open' }, { brandId: 'shut' }],
  );
  expect(offers).toMatchObject([{ id: 'open', models: [{ id: 'open' }] }]);
});

it('warns by the road, not the straight line', () => {
  expect([5, 6, 8].map((km) => rangeWarning(km, 10))).toEqual([null, 'barely', 'beyond']);
});

it('charts every month since the first ride, and turns the month at Bangkok’s midnight', () => {
  const byMonth = {
    '2026-08': { km: 1, kgAvoided: 2, fuelSavedThb: 3 },
    '2027-03': { km: 1, kgAvoided: 5, fuelSavedThb: 3 },
  };
  const april = Date.parse('2027-04-01T00:00:00+07:00');
  expect(monthBars(byMonth, april - 1).map(({ kgAvoided }) => kgAvoided)).toEqual([2, 0, 0, 0, 0, 0, 0, 5]);
  expect([april - 1, april].map((now) => savingsThisMonth(byMonth, now).kgAvoided)).toEqual([5, 0]);
});
