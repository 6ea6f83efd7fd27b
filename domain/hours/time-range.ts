export const DAY_MINUTES = 24 * 60;
export const NOON = 12 * 60;

/** Minutes after the day's midnight. `to` passes 24:00 when the range runs into the next day. */
export interface TimeRange {
  from: number;
  to: number;
}

interface WrittenTime {
  minutes: number;
  meridiem: string | undefined;
  /** Has minutes or a unit, which tells 8.00 from the 7 of 7-11. */
  looksLikeTime: boolean;
  /** Can only be on the 24-hour clock: 08:00, 0.30, 17:00. */
  is24Hour: boolean;
}

/** Captures the hour, the minutes, "a" or "p", and a unit such as น. */
export const TIME_PATTERN = String.raw`(\d{1,2})(?:[:.]?(\d\d)(?::00)?)?(?!\d) ?(?:([ap])\.?m\b\.?|(นาฬิกา|น(?![ก-๙])\.?|h(?:rs?)?\b\.?))?`;

function readTime([hour = '', minute, meridiem, unit]: (string | undefined)[]): WrittenTime | null {
  const minutes = Number(hour) * 60 + Number(minute ?? 0);
  if (Number(minute) > 59 || minutes > DAY_MINUTES) return null;
  if ((meridiem === 'a' && Number(hour) > 12) || (meridiem === 'p' && Number(hour) === 0)) return null;
  return {
    minutes,
    meridiem,
    looksLikeTime: Boolean(minute ?? meridiem ?? unit),
    is24Hour: Number(hour) > 12 || (!meridiem && hour.startsWith('0')),
  };
}

function onFullClock({ minutes, meridiem, is24Hour }: WrittenTime): number {
  return meridiem && !is24Hour ? (minutes % NOON) + (meridiem === 'p' ? NOON : 0) : minutes;
}

function hasOneMeaning(start: WrittenTime, end: WrittenTime): boolean {
  if (!end.looksLikeTime) return false;
  if (end.is24Hour) return true;
  // "9-5pm" starts in the morning, but "7-11pm" could start at 07:00 or 19:00.
  if (end.meridiem) {
    const startsBeforeNoon = end.meridiem === 'p' && start.minutes > end.minutes % NOON;
    return start.meridiem !== undefined || start.is24Hour || startsBeforeNoon;
  }
  // "9:00-5:00" could end at 17:00 or at dawn.
  return !start.meridiem && (end.minutes > start.minutes || start.minutes >= NOON + 60);
}

/** Reads the captures of two TIME_PATTERNs. Null when they are not a range, or could be two different ones. */
export function readTimeRange(captures: (string | undefined)[]): TimeRange | null {
  const start = readTime(captures.slice(0, 4));
  const end = readTime(captures.slice(4));
  if (!start || !end || !hasOneMeaning(start, end)) return null;
  const from = onFullClock(start) % DAY_MINUTES;
  const to = onFullClock(end) === DAY_MINUTES - 1 ? DAY_MINUTES : onFullClock(end);
  if (from === to && from !== 0) return null;
  return { from, to: to > from ? to : to + DAY_MINUTES };
}
