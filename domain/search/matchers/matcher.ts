import type { Corpus } from '../text/corpus';
import type { Report } from '../text/vocabulary';

/** How a match differs from what was typed. Flaws are bits, so that those of several words combine. */
export const Flaw = {
  none: 0,
  otherMarks: 1,
  otherForm: 2,
  kindWordMissing: 4,
  officialSound: 8,
  everydaySound: 16,
  /** Latin text that only resembles the Thai that was typed, as an English word does its Thai spelling. */
  looseSound: 32,
  slip: 64,
  secondSlip: 128,
  respaced: 256,
  /** Such as the first digits of a longer number. */
  guess: 512,
} as const;

/** Up to this many letters, a piece of a Latin word or of a sound turns up by chance. */
export const LONGEST_FRAGMENT = 3;

/** One way to find one word of a query. */
export interface Matcher {
  /** The sounds that a match can start with, where that is known. In Latin text they are the letters. */
  firstSounds?: string;
  /** Reports every match in the corpus. A matcher without it only continues the matches of the word before. */
  findAll?(corpus: Corpus, report: Report): void;
  /** Reports the matches that start at an offset, which is where the word before ended. */
  findAt(corpus: Corpus, start: number, report: Report): void;
}

export function onlyFollowing({ firstSounds, findAt }: Matcher): Matcher {
  return { firstSounds, findAt };
}
