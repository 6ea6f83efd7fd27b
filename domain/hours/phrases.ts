import type { TimeRange } from './time-range';
import type { Word } from './words';

/** A run of words with one role: Days, Times, Closed, eXcept or Break. */
export interface Phrase {
  role: 'D' | 'T' | 'C' | 'X' | 'B';
  days: number[];
  ranges: TimeRange[];
  /** The punctuation and small words between this phrase and the last. */
  after: Word['kind'][];
}

const ROLES: Partial<Record<Word['kind'], Phrase['role']>> = {
  days: 'D',
  holiday: 'D',
  times: 'T',
  closed: 'C',
  except: 'X',
  break: 'B',
};

function daysThrough(first: number, last: number): number[] {
  return Array.from({ length: (last - first + 7) % 7 }, (_, step) => (first + step + 1) % 7);
}

function addDays(phrase: Phrase, days: number[], between: Word['kind'][]): void {
  const [first, last] = [phrase.days.at(-1), days[0]];
  if (between.includes('through') && first !== undefined && last !== undefined)
    phrase.days.push(...daysThrough(first, last));
  // "ทุกวัน จันทร์-ศุกร์" is every Monday to Friday.
  else phrase.days = phrase.days.length === 7 ? [...days] : [...phrase.days, ...days];
}

export function groupPhrases(words: Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  let between: Word['kind'][] = [];
  for (const word of words) {
    const role = ROLES[word.kind];
    if (!role) {
      between.push(word.kind);
      continue;
    }
    let phrase = phrases.at(-1);
    // In "10:00-20:00 Mon-Sat, Sun closed" the comma may end a clause or only join a list; the grammar decides.
    const mayEndClause = role === 'D' && phrases.length > 1 && !between.includes('through');
    if (phrase?.role !== role || between.includes('stop') || between.includes('open') || mayEndClause) {
      phrase = { role, days: [], ranges: [], after: between };
      phrases.push(phrase);
    }
    if (word.kind === 'days') addDays(phrase, word.days, between);
    if (word.kind === 'times') phrase.ranges.push(word.range);
    between = [];
  }
  return phrases;
}
