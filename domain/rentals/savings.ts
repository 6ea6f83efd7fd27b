import { sumThb } from '../money';
import type { Factors } from '../records/back-office';
import type { Rental, Savings } from '../records/rider';
import { bangkokClock, bangkokMonth, DAY_MS } from '../time';

const MAX_KM_A_DAY = 1000;

const toThousandths = (value: number): number => Math.round(value * 1000) / 1000;

/** Null when a reading is missing or the odometer ran backwards, or further than a bike can go. */
export function riddenKm({ odoStartKm, odoEndKm, pickedUpAt, returnedAt }: Rental): number | null {
  if (odoStartKm === null || odoEndKm === null || pickedUpAt === null || returnedAt === null) return null;
  const km = toThousandths(odoEndKm - odoStartKm);
  const daysStarted = Math.max(1, Math.ceil((returnedAt - pickedUpAt) / DAY_MS));
  return km >= 0 && km <= daysStarted * MAX_KM_A_DAY ? km : null;
}

export function savingsOver(km: number, factors: Factors): Savings {
  return {
    km,
    kgAvoided: toThousandths(km * (factors.petrolKgPerKm - factors.evKgPerKm)),
    fuelSavedThb: sumThb(km * (factors.petrolThbPerKm - factors.evThbPerKm)),
  };
}

export function sumSavings(parts: readonly (Savings | undefined)[]): Savings {
  const known = parts.filter((part) => part !== undefined);
  return {
    km: toThousandths(known.reduce((sum, { km }) => sum + km, 0)),
    kgAvoided: toThousandths(known.reduce((sum, { kgAvoided }) => sum + kgAvoided, 0)),
    fuelSavedThb: sumThb(...known.map(({ fuelSavedThb }) => fuelSavedThb)),
  };
}

export function savingsThisMonth(byMonth: Record<string, Savings>, now: number): Savings {
  return sumSavings([byMonth[bangkokMonth(now)]]);
}

export interface MonthBar {
  month: string;
  kgAvoided: number;
}

const MIN_MONTHS = 6;

/** Every Bangkok month from the first ride to now, the empty ones included. */
export function monthBars(byMonth: Record<string, Savings>, now: number): MonthBar[] {
  const first = Object.keys(byMonth).sort()[0] ?? bangkokMonth(now);
  const bars: MonthBar[] = [];
  for (let back = 0; back < MIN_MONTHS || (bars[0]?.month ?? first) > first; back++) {
    const month = bangkokClock(now).subtract(back, 'month').format('YYYY-MM');
    bars.unshift({ month, kgAvoided: byMonth[month]?.kgAvoided ?? 0 });
  }
  return bars;
}
