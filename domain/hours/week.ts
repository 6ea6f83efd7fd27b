import { readings, type Clause } from './clauses';
import { groupPhrases } from './phrases';
import type { TimeRange } from './time-range';
import { EVERY_DAY, readWords } from './words';

/** The ranges that start on each day, Monday first. */
export type Week = TimeRange[][];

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

const openDays = (week: Week): number => week.filter((ranges) => ranges.length > 0).length;

/** Null unless the text has exactly one meaning. */
export function readWeek(text: string): Week | null {
  const words = text.length <= LONGEST_TEXT ? readWords(text) : null;
  if (!words) return null;
  if (words.length === 1 && words[0]?.kind === 'closed') return EVERY_DAY.map(() => []);
  const phrases = groupPhrases(words);
  if (phrases.length > MAX_PHRASES) return null;
  // Nobody writes hours and then closes all seven days, so that reading is no rival.
  const [week = null, ...others] = readings(phrases)
    .map(weekOf)
    .filter((reading) => !reading || openDays(reading) > 0);
  return others.every((other) => JSON.stringify(other) === JSON.stringify(week)) ? week : null;
}
