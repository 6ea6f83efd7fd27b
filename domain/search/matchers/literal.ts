import { fillerEnd } from '../query/word-forms';
import { Role } from '../text/alphabet';
import { usesOf, type Corpus } from '../text/corpus';
import type { Word } from '../text/fold';
import { forEachOccurrence } from '../text/occurrences';
import type { Report } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

const { none: NO_FLAW, otherMarks: OTHER_MARKS } = Flaw;

function reportAsTyped({ script, marks }: Word, corpus: Corpus, report: Report): (start: number) => void {
  const { length } = marks;
  if (script !== Role.thai) return (start) => report(start, start + length, NO_FLAW);
  return (start) => report(start, start + length, corpus.marks.startsWith(marks, start) ? NO_FLAW : OTHER_MARKS);
}

/** The letters as typed, in any part of a word or across words. */
export function anywhere(word: Word): Matcher {
  const { letters, marks } = word;
  return {
    key: `anywhere ${letters} ${marks}`,
    findAll: (corpus, report) => forEachOccurrence(corpus.letters, letters, reportAsTyped(word, corpus, report)),
    findAt(corpus, start, report) {
      if (corpus.letters.startsWith(letters, start)) reportAsTyped(word, corpus, report)(start);
    },
  };
}

/** A few letters are somewhere in nearly every station, so they start a match only where a word of a name starts. */
export function startingWordOfName(word: Word): Matcher {
  const { key, findAt } = anywhere(word);
  return {
    key: `starting ${key}`,
    findAll(corpus, report) {
      const { letters, edges, namesEnd } = corpus;
      const reportAt = reportAsTyped(word, corpus, report);
      forEachOccurrence(letters.slice(0, namesEnd), word.letters, (start) => {
        if (edges[start]) reportAt(start);
      });
    },
    findAt,
  };
}

/** A number, an initial or an English word, which means something else as part of a longer one. */
export function wholeWord(letters: string, flaws: number): Matcher {
  const { length } = letters;
  return {
    key: `word ${flaws} ${letters}`,
    findAll(corpus, report) {
      usesOf(corpus, letters).forEach((start) => report(start, start + length, flaws));
    },
    findAt({ letters: text, edges }, start, report) {
      if (!edges[start] || !text.startsWith(letters, start)) return;
      if (edges.indexOf(1, start + 1) === start + length) report(start, start + length, flaws);
    },
  };
}

/** The first digits of a longer number. */
export function numberStart(digits: string): Matcher {
  const findAt: Matcher['findAt'] = ({ letters, edges }, start, report) => {
    const end = start + digits.length;
    if (!edges[start] || !letters.startsWith(digits, start)) return;
    if (edges.indexOf(1, start + 1) > end) report(start, end, Flaw.guess);
  };
  return {
    key: `number ${digits}`,
    findAll: (corpus, report) => forEachOccurrence(corpus.letters, digits, (start) => findAt(corpus, start, report)),
    findAt,
  };
}

/** Another form of the word typed. Two letters must end a word, and start one unless they continue a match. */
export function otherForm(form: string, flaws: number): Matcher {
  if (form.length === 1 || /^[a-z\d]/.test(form)) return wholeWord(form, flaws);
  const { length } = form;
  return {
    key: `form ${flaws} ${form}`,
    findAll({ letters, edges }, report) {
      forEachOccurrence(letters, form, (start) => {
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
    key: `chain ${flaws} ${spelling}`,
    findAll: (corpus, report) => forEachOccurrence(corpus.letters, spelling, (at) => reportAt(corpus, at, report)),
    findAt(corpus, start, report) {
      if (corpus.letters.startsWith(spelling, start)) reportAt(corpus, start, report);
    },
  };
}

/** Lets a match go on without a kind word. */
export const LEFT_OUT: Matcher = {
  key: 'left out',
  findAt: (_, start, report) => report(start, start, Flaw.kindWordMissing),
};

/** Continues a match over a word that was not typed, as the ซอย of สุขุมวิท ซอย 71. */
export function afterFiller(matcher: Matcher): Matcher {
  return {
    key: `after filler ${matcher.key}`,
    findAt(corpus, start, report) {
      const end = fillerEnd(corpus.letters, start);
      if (end >= 0) matcher.findAt(corpus, end, report);
    },
  };
}
