import { readings, type Clause } from './clauses';
import { dayEntries } from './entries';
import { groupPhrases } from './phrases';
import type { TimeRange } from './time-range';
import { EVERY_DAY, readWords, type Word } from './words';

/** The ranges that start on each day, Monday first. Null for a day whose hours cannot be read. */
export type Week = (TimeRange[] | null)[];

const LONGEST_TEXT = 400;
const MAX_PHRASES = 24;

const overlap = (a: TimeRange[], b: TimeRange[]): boolean =>
  a.some((one) => b.some((other) => one.from < other.to && other.from < one.to));

function withoutBreak(ranges: TimeRange[], rest: TimeRange): TimeRange[] {
  return ranges
    .flatMap(({ from, to }) => [
      { from, to: Math.min(to, rest.from) },
      { from: Math.max(from, rest.to), to },
    ])
    .filter(({ from, to }) => from < to);
}

/** Null when the clauses contradict each other, or it is unclear whether one adds to another or replaces it. */
function weekOf(clauses: Clause[]): Week | null {
  const openings = clauses.filter((clause) => clause.kind === 'open').length;
  if (openings === 0) return null;
  const said = new Map<number, TimeRange[]>();
  let lastOpened: number[] = [];
  for (const clause of clauses) {
    const days = clause.days ?? EVERY_DAY.filter((day) => !said.has(day));
    if (clause.kind === 'break') {
      if (lastOpened.length === 0 || lastOpened.length < [...said.values()].filter((day) => day.length).length)
        return null;
      for (const day of lastOpened) said.set(day, clause.ranges.reduce(withoutBreak, said.get(day) ?? []));
      continue;
    }
    if (clause.kind === 'open') {
      const replaced = days.map((day) => said.get(day)).filter((ranges) => ranges !== undefined);
      const isException =
        days.length < said.size && replaced.every((ranges) => clause.afterStop || overlap(ranges, clause.ranges));
      if (replaced.length > 0 && !isException) return null;
      lastOpened = days;
    }
    for (const day of days) said.set(day, clause.ranges);
  }
  return EVERY_DAY.map((day) => [...(said.get(day) ?? [])].sort((a, b) => a.from - b.from));
}

const openDays = (week: Week): number => week.filter((ranges) => ranges?.length).length;

/** Null unless the words have exactly one meaning. An unknown word may change what all the others mean. */
function readWhole(words: Word[]): Week | null {
  if (words.some(({ kind }) => kind === 'unknown')) return null;
  const [only, ...more] = words.filter(({ kind }) => kind !== 'pause');
  if (only?.kind === 'closed' && more.length === 0) return EVERY_DAY.map(() => []);
  const phrases = groupPhrases(words);
  if (phrases.length > MAX_PHRASES) return null;
  // Nobody writes hours and then closes all seven days, so that reading is no rival.
  const [week = null, ...others] = readings(phrases)
    .map(weekOf)
    .filter((reading) => !reading || openDays(reading) > 0);
  return others.every((other) => JSON.stringify(other) === JSON.stringify(week)) ? week : null;
}

/** Reads a list of days without its unreadable entries. Those may also be about the days that no entry names. */
function readDayByDay(words: Word[]): Week | null {
  const entries = dayEntries(words);
  const unreadable = entries.filter(({ hours }) => !readWhole(hours));
  if (unreadable.length === 0 || unreadable.some(({ mayRunOn }) => mayRunOn)) return null;
  const readable = entries.filter((entry) => !unreadable.includes(entry));
  const week = readWhole(readable.flatMap(({ heading, hours }): Word[] => [...heading, ...hours, { kind: 'stop' }]));
  const isKnown = (day: number): boolean =>
    readable.some(({ days }) => days.includes(day)) && !unreadable.some(({ days }) => days.includes(day));
  const known = week?.map((ranges, day) => (isKnown(day) ? ranges : null));
  return known && openDays(known) > 0 ? known : null;
}

export function saysTemporary(text: string): boolean {
  return /temporar|renovation|maintenance|ชั่วคราว|ปรับปรุง/i.test(text);
}

export function readWeek(text: string): Week | null {
  if (text.length > LONGEST_TEXT) return null;
  const words = readWords(text);
  // "Temporarily closed" after a list of days is about all of them.
  return readWhole(words) ?? (saysTemporary(text) ? null : readDayByDay(words));
}
