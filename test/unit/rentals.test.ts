import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatThb, sumThb, toSatang } from '../../domain/money';
import { returnCharges } from '../../domain/rentals/charges';
import { arrangeOffers } from '../../domain/rentals/offers';
import { monthBars, savingsThisMonth } from '../../domain/rentals/savings';
import { rangeWarning } from '../../domain/rentals/swaps';
import { termsOf } from '../../domain/rentals/terms';
import { startHours, startOf } from '../../domain/rentals/timing';
import { DAY_MS } from '../../domain/time';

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

it('sets the late fee to the daily price, or to price ÷ days for a model with no daily plan', () => {
  const weekly = { kind: 'weekly', days: 7, priceThb: 1000 };
  expect(termsOf(weekly, [weekly, { kind: 'daily', days: 1, priceThb: 250 }]).lateFeePerDayThb).toBe(250);
  expect(termsOf(weekly, [weekly]).lateFeePerDayThb).toBe(142.86);
});

it('offers only start times that the server takes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1e12, max: 2e12 }), (now) =>
      startHours(now).every((hour) => startOf(hour, now) === hour),
    ),
  );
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
