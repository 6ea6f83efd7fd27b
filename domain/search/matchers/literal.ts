import type { Word } from '../text/fold';
import { Flaw, forEachOccurrence, type Matcher } from './matcher';

/** The letters as typed, in any part of a word or across words. */
export function anywhere({ letters, marks }: Word): Matcher {
  const { length } = letters;
  const { none, otherMarks } = Flaw;
  return {
    findAll(corpus, report) {
      forEachOccurrence(corpus.letters, letters, (start) =>
        report(start, start + length, corpus.marks.startsWith(marks, start) ? none : otherMarks),
      );
    },
    findAt(corpus, start, report) {
      if (!corpus.letters.startsWith(letters, start)) return;
      report(start, start + length, corpus.marks.startsWith(marks, start) ? none : otherMarks);
    },
  };
}

/** A letter or two are in nearly every address, so they start a match only in a name. */
export function inNames(word: Word): Matcher {
  const { findAll, findAt } = anywhere(word);
  return {
    findAll(corpus, report) {
      findAll({ ...corpus, letters: corpus.letters.slice(0, corpus.fieldStarts[corpus.nameCount]) }, report);
    },
    findAt,
  };
}

/** A number or an initial, which means something else as part of a longer word. */
export function wholeWord(letters: string, flaws: number): Matcher {
  const { length } = letters;
  return {
    findAll(corpus, report) {
      corpus.usesOf(letters).forEach((start) => report(start, start + length, flaws));
    },
    findAt(corpus, start, report) {
      if (!corpus.letters.startsWith(letters, start)) return;
      if (corpus.edges.indexOf(1, start + 1) === start + length) report(start, start + length, flaws);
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
  return scanningFor(digits, findAt);
}

/** Another form of the word typed. An abbreviation must stand alone, though it may have dots inside: ร.พ. */
export function otherForm(form: string, standsAlone: boolean, flaws: number): Matcher {
  const findAt: Matcher['findAt'] = ({ letters, edges }, start, report) => {
    const end = start + form.length;
    if (standsAlone && !(edges[start] && edges[end])) return;
    if (letters.startsWith(form, start)) report(start, end, flaws);
  };
  return scanningFor(form, findAt);
}

/** Lets a match go on without the word. */
export function leftOut(flaws: number): Matcher {
  return onlyFollowing({ findAt: (_, start, report) => report(start, start, flaws) });
}

/** Continues matches, but starts none. */
export function onlyFollowing({ findAt }: Pick<Matcher, 'findAt'>): Matcher {
  return { findAll: () => undefined, findAt };
}

/** Continues a match over a word that was not typed, as the ซอย of สุขุมวิท ซอย 71. */
export function afterAnyOf(fillers: readonly string[], matcher: Matcher): Matcher {
  return onlyFollowing({
    findAt(corpus, start, report) {
      for (const filler of fillers) {
        if (corpus.letters.startsWith(filler, start)) matcher.findAt(corpus, start + filler.length, report);
      }
    },
  });
}

function scanningFor(letters: string, findAt: Matcher['findAt']): Matcher {
  return {
    findAll: (corpus, report) => forEachOccurrence(corpus.letters, letters, (at) => findAt(corpus, at, report)),
    findAt,
  };
}
