import dayjs, { type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

[utc, timezone].forEach((plugin) => dayjs.extend(plugin));

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Thailand has no daylight saving, so one reading serves every date. Only the static dayjs.tz is right in Hermes.
const BANGKOK_OFFSET_MS = dayjs.tz('2025-01-15 12:00', 'Asia/Bangkok').utcOffset() * MINUTE_MS;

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
