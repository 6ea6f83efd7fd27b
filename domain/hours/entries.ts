import { groupPhrases } from './phrases';
import type { Word } from './words';

/** One entry of a list such as "Mon-Fri 8:00-17:00, Sat ask staff". */
interface DayEntry {
  days: number[];
  heading: Word[];
  hours: Word[];
  /** Its last words may belong to the next entry, as the "1st" of "Fri 8:00-17:00 1st Sat 9:00-12:00". */
  mayRunOn: boolean;
}

const isSeparator = (word?: Word): boolean => word?.kind === 'pause' || word?.kind === 'stop';

/** Cuts the words before each run of days. There are no entries unless they start with one. */
export function dayEntries(words: Word[]): DayEntry[] {
  const [first, ...rest] = words;
  if (first?.kind === 'open') return dayEntries(rest);
  if (first?.kind !== 'days') return [];

  const endOf = (from: number, goesOn: (word: Word) => boolean): number => {
    const end = words.findIndex((word, at) => at >= from && !goesOn(word));
    return end < 0 ? words.length : end;
  };
  const headingEnd = endOf(0, ({ kind }) => kind === 'days' || kind === 'through' || kind === 'pause');
  const end = endOf(headingEnd, ({ kind }) => kind !== 'days');
  const heading = words.slice(0, headingEnd);
  const hours = words.slice(headingEnd, end);
  const isClosedOff = end === words.length || isSeparator(hours.at(-1));
  const entry = {
    days: groupPhrases(heading).flatMap(({ days }) => days),
    heading,
    hours: isSeparator(hours.at(-1)) ? hours.slice(0, -1) : hours,
    mayRunOn: !isClosedOff && hours.some(({ kind }) => kind !== 'unknown'),
  };
  return [entry, ...dayEntries(words.slice(end))];
}
