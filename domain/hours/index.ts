import { bangkokClock, bangkokWeekday, MINUTE_MS } from '../time';
import { DAY_MINUTES, type TimeRange } from './time-range';
import { readWeek, saysTemporary, type Week } from './week';

export type { TimeRange };

export type Opening =
  | { state: 'unknown' }
  /** `closesAt` is null when it never closes. */
  | { state: 'open'; closesAt: number | null }
  /** `opensAt` is null when the hours do not say. `isTemporary` is for "temporarily closed". */
  | { state: 'closed'; opensAt: number | null; isTemporary?: true };

const WEEK_MINUTES = 7 * DAY_MINUTES;
const EPOCH_MINUTE_OF_WEEK = bangkokWeekday(0) * DAY_MINUTES + bangkokClock(0).hour() * 60;
const MAX_REMEMBERED = 5000;

interface Schedule {
  week: Week;
  spans: TimeRange[];
}

/** Unbroken open spans in minutes from this Monday, from last week to next, so that Sunday night needs no care. */
function openSpans(week: Week): TimeRange[] {
  const spans: TimeRange[] = [];
  [...week, ...week, ...week].forEach((ranges, day) => {
    const midnight = day * DAY_MINUTES - WEEK_MINUTES;
    for (const { from, to } of ranges ?? []) {
      const last = spans.at(-1);
      if (last && midnight + from <= last.to) last.to = Math.max(last.to, midnight + to);
      else spans.push({ from: midnight + from, to: midnight + to });
    }
  });
  return spans;
}

// Thousands of stations share a few dozen texts.
const schedules = new Map<string, Schedule | null>();

function scheduleOf(hours: string): Schedule | null {
  let schedule = schedules.get(hours);
  if (schedule === undefined) {
    const week = readWeek(hours);
    schedule = week && { week, spans: openSpans(week) };
    if (schedules.size >= MAX_REMEMBERED) schedules.clear();
    schedules.set(hours, schedule);
  }
  return schedule;
}

export function weeklyHours(hours: string): Week | null {
  return scheduleOf(hours)?.week ?? null;
}

export function openingAt(hours: string, epochMs: number): Opening {
  const schedule = scheduleOf(hours);
  if (!schedule) return { state: 'unknown' };
  const epochMinute = Math.floor(epochMs / MINUTE_MS);
  const now = (epochMinute + EPOCH_MINUTE_OF_WEEK) % WEEK_MINUTES;
  const monday = epochMinute - now;
  const span = schedule.spans.find(({ to }) => to > now);
  if (!span) return { state: 'closed', opensAt: null, ...(saysTemporary(hours) && { isTemporary: true }) };
  if (span.from <= now) {
    return { state: 'open', closesAt: span.to - span.from > WEEK_MINUTES ? null : (monday + span.to) * MINUTE_MS };
  }
  const today = Math.floor(now / DAY_MINUTES);
  if (!schedule.week[today]) return { state: 'unknown' };
  const daysUntilOpen = [...schedule.week, ...schedule.week].slice(today, Math.floor(span.from / DAY_MINUTES));
  return { state: 'closed', opensAt: daysUntilOpen.includes(null) ? null : (monday + span.from) * MINUTE_MS };
}

/** Null when the hours cannot be read with certainty. */
export function isOpenAt(hours: string, epochMs: number): boolean | null {
  const { state } = openingAt(hours, epochMs);
  return state === 'unknown' ? null : state === 'open';
}
