import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Thailand has no daylight saving. dayjs's timezone plugin would misread the offset in Hermes on iOS, whose
// formatToParts splits "GMT+7" (facebook/hermes#1601), so the plugin only checks this value in a test.
const BANGKOK_OFFSET_MS = 7 * HOUR_MS;

/** Bangkok's wall clock at an instant, for reading fields and formatting. Its own epoch value is shifted. */
export function bangkokClock(epochMs: number): Dayjs {
  return dayjs.utc(epochMs + BANGKOK_OFFSET_MS);
}

export function bangkokDate(epochMs: number): string {
  return bangkokClock(epochMs).format('YYYY-MM-DD');
}

export function bangkokMonth(epochMs: number): string {
  return bangkokClock(epochMs).format('YYYY-MM');
}

/** The instant at which a day (YYYY-MM-DD) or a month (YYYY-MM) begins in Bangkok. */
export function bangkokMidnight(date: string): number {
  return dayjs.utc(date).valueOf() - BANGKOK_OFFSET_MS;
}

/** Monday is 0. */
export function bangkokWeekday(epochMs: number): number {
  return (bangkokClock(epochMs).day() + 6) % 7;
}
