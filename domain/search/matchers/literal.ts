import { FILLER_SOUNDS, fillerEnd } from '../query/word-forms';
import { firstSoundOf } from '../sound/thai-sounds';
import { Role } from '../text/alphabet';
import { usesOf, type Corpus } from '../text/corpus';
import type { Word } from '../text/fold';
import { findLetters } from '../text/narrowing';
import { forEachOccurrence } from '../text/occurrences';
import { GAP, spread, type Report } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

const { none: NO_FLAW, otherMarks: OTHER_MARKS } = Flaw;

function wordEnd(edges: Uint8Array, start: number): number {
  let end = start + 1;
  while (edges[end] === 0) end++;
  return end;
}

function reportAsTyped({ script, marks }: Word, corpus: Corpus, start: number, report: Report): void {
  const isAsTyped = script !== Role.thai || corpus.marks.startsWith(marks, start);
  report(start, start + marks.length, isAsTyped ? NO_FLAW : OTHER_MARKS);
}

/** The letters as typed, in any part of a word or across words. */
export function anywhere(word: Word): Matcher {
  const { letters } = word;
  return {
    firstSounds: firstSoundOf(letters),
    findAll(corpus, report) {
      findLetters(corpus, letters, (start) => reportAsTyped(word, corpus, start, report));
    },
    findAt(corpus, start, report) {
      if (corpus.letters.startsWith(letters, start)) reportAsTyped(word, corpus, start, report);
    },
  };
}

function findWordStarts({ latin, namesEnd }: Corpus, letters: string, report: Report): void {
  for (const vocabulary of latin) {
    forEachOccurrence(vocabulary.letters, GAP + letters, (gap) => {
      const start = gap + GAP.length;
      spread(vocabulary, start, start + letters.length, NO_FLAW, report, namesEnd);
    });
  }
}

/** A few letters are somewhere in nearly every address, so they start a match only in a name. */
export function inName(word: Word, where: 'anywhere' | 'starting a word'): Matcher {
  return {
    ...anywhere(word),
    findAll(corpus, report) {
      const { letters, edges, namesEnd } = corpus;
      const typed = word.letters;
      if (word.script === Role.latin) return findWordStarts(corpus, typed, report);
      for (let at = letters.indexOf(typed); at >= 0 && at < namesEnd; at = letters.indexOf(typed, at + 1)) {
        if (edges[at] || where === 'anywhere') reportAsTyped(word, corpus, at, report);
      }
    },
  };
}

/** A number, an initial or an English word, which means something else as part of a longer one. */
export function wholeWord(letters: string, flaws: number): Matcher {
  const { length } = letters;
  return {
    firstSounds: letters[0],
    findAll(corpus, report) {
      usesOf(corpus, letters).forEach((start) => report(start, start + length, flaws));
    },
    findAt({ letters: text, edges }, start, report) {
      if (!edges[start] || !text.startsWith(letters, start)) return;
      if (wordEnd(edges, start) === start + length) report(start, start + length, flaws);
    },
  };
}

/** The first digits of a longer number. */
export function numberStart(digits: string): Matcher {
  const findAt: Matcher['findAt'] = ({ letters, edges }, start, report) => {
    const end = start + digits.length;
    if (!edges[start] || !letters.startsWith(digits, start)) return;
    if (wordEnd(edges, start) > end) report(start, end, Flaw.guess);
  };
  return {
    firstSounds: digits[0],
    findAll: (corpus, report) => findLetters(corpus, digits, (start) => findAt(corpus, start, report)),
    findAt,
  };
}

/** Another form of the word typed. Two letters must end a word, and start one unless they continue a match. */
export function otherForm(form: string, flaws: number): Matcher {
  if (form.length === 1 || /^[a-z\d]/.test(form)) return wholeWord(form, flaws);
  const { length } = form;
  return {
    firstSounds: firstSoundOf(form),
    findAll(corpus, report) {
      const { edges } = corpus;
      findLetters(corpus, form, (start) => {
        if (length > 2 || (edges[start] && edges[start + length])) report(start, start + length, flaws);
      });
    },
    findAt({ letters, edges }, start, report) {
      if (!letters.startsWith(form, start)) return;
      if (length > 2 || edges[start + length]) report(start, start + length, flaws);
    },
  };
}

/** One spelling of a chain, however it is spaced: "Big C", "BigC" and "BigCExtra" are all Big C. */
export function chainSpelling(spelling: string, flaws: number): Matcher {
  const { length } = spelling;
  const isLatin = /^[a-z\d]/.test(spelling);
  const isNumber = /^\d+$/.test(spelling);
  const reportAt = ({ edges, namesEnd }: Corpus, start: number, report: Report): void => {
    const end = start + length;
    if (isLatin && !edges[start]) return;
    // PT may be the start of PTT. 7/11 in an address is a house number, and 71/1 is a soi.
    const isCutShort = isLatin && length <= LONGEST_FRAGMENT && !edges[end];
    const isOtherNumber = isNumber && (start >= namesEnd || edges[end - 1]);
    report(start, end, isCutShort || isOtherNumber ? Flaw.guess : flaws);
  };
  return {
    firstSounds: firstSoundOf(spelling),
    findAll: (corpus, report) => findLetters(corpus, spelling, (at) => reportAt(corpus, at, report)),
    findAt(corpus, start, report) {
      if (corpus.letters.startsWith(spelling, start)) reportAt(corpus, start, report);
    },
  };
}

/** Lets a match go on without a kind word. */
export const LEFT_OUT: Matcher = {
  findAt: (_, start, report) => report(start, start, Flaw.kindWordMissing),
};

/** Continues a match over a word that was not typed, as the ซอย of สุขุมวิท ซอย 71. */
export function afterFiller(matcher: Matcher): Matcher {
  return {
    firstSounds: FILLER_SOUNDS,
    findAt(corpus, start, report) {
      const end = fillerEnd(corpus.letters, start);
      if (end >= 0) matcher.findAt(corpus, end, report);
    },
  };
}
