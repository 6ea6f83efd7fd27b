import { KIND_WORD_INITIALS, kindWordEnd } from '../query/word-forms';
import { firstSoundsOf, soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { thaiCode } from '../text/alphabet';
import type { Corpus } from '../text/corpus';
import type { Word } from '../text/fold';
import { remembered, STEM_STEP, stemLength } from '../text/narrowing';
import { forEachOccurrence, stickyTest } from '../text/occurrences';
import { sectionAt } from '../text/sections';
import { firstUse, GAP, spread, type Report, type Vocabulary } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');

/** "Thon" is in every ถนน, but does not mean it. */
function canBeName({ letters, sounds }: Vocabulary, start: number, end: number): boolean {
  if (sounds.charCodeAt(start - 1) === MAI_HAN_AKAT) return false;
  return !KIND_WORD_INITIALS.includes(letters.charAt(start)) || end > kindWordEnd(letters, start);
}

/** The offsets of a Thai vocabulary at which the stem of a Latin word is heard. */
function likelyStarts(corpus: Corpus, isTranslated: boolean, word: string): number[] {
  const { sounds } = corpus.thai[isTranslated ? 1 : 0];
  const stem = word.slice(0, stemLength(word.length));
  return remembered(corpus, `heard ${isTranslated} ${stem}`, () => {
    const starts: number[] = [];
    const stemEnd = stickyTest(() => unfinishedSoundPattern(stem));
    const tryAt = (start: number): void => {
      if (stemEnd(sounds, start) >= 0) starts.push(start);
    };
    if (stem.length > STEM_STEP) likelyStarts(corpus, isTranslated, stem).forEach(tryAt);
    else if (isTranslated && corpus.trustsEnglish) {
      for (const sound of firstSoundsOf(stem)) forEachOccurrence(sounds, GAP + sound, (gap) => tryAt(gap + GAP.length));
    } else for (const sound of firstSoundsOf(stem)) forEachOccurrence(sounds, sound, tryAt);
    return starts;
  });
}

/** Thai text that sounds like a Latin word. Thai that has its own English is searched only if `isThorough`. */
export function latinSound(letters: string, finished: boolean, isThorough: boolean): Matcher {
  const everydayEnd = stickyTest(() =>
    finished ? soundPattern(letters, 'everyday') : unfinishedSoundPattern(letters),
  );
  const officialEnd = stickyTest(() => soundPattern(letters, 'official'));

  /** Only where there is no English does the official spelling stand for it. */
  function hear(sounds: string, start: number, isTranslated: boolean, report: Report): void {
    const end = everydayEnd(sounds, start);
    const official = end < 0 || isTranslated ? -1 : officialEnd(sounds, start);
    if (official >= 0) report(start, official, Flaw.officialSound);
    else if (end >= 0) report(start, end, Flaw.everydaySound);
  }

  function findIn(corpus: Corpus, isTranslated: boolean, report: Report): void {
    const vocabulary = corpus.thai[isTranslated ? 1 : 0];
    let limit = Infinity;
    const atEachUse: Report = (start, end, flaws) => {
      if (canBeName(vocabulary, start, end)) spread(vocabulary, start, end, flaws, report, limit);
    };
    for (const start of likelyStarts(corpus, isTranslated, letters)) {
      if (letters.length <= LONGEST_FRAGMENT) {
        // A lone syllable from the middle of a word is worth showing in a name, but not in an address.
        const use = firstUse(vocabulary, start);
        limit = isThorough && corpus.edges[use] ? Infinity : corpus.namesEnd;
        if (use >= limit) continue;
      }
      hear(vocabulary.sounds, start, isTranslated, atEachUse);
    }
  }

  return {
    firstSounds: firstSoundsOf(letters),
    findAll(corpus, report) {
      findIn(corpus, false, report);
      if (isThorough) findIn(corpus, true, report);
    },
    findAt({ sounds, fields, isTranslated }, start, report) {
      hear(sounds, start, isTranslated[sectionAt(fields, start)] ?? false, report);
    },
  };
}

/** Thai text with no English that sounds like what a mistyped Latin word was meant as. */
export function mendedSound(letters: string): Matcher {
  const { firstSounds, findAll, findAt } = latinSound(letters, true, false);
  const flaws = Flaw.slip | Flaw.everydaySound;
  return {
    firstSounds,
    findAll: (corpus, report) => findAll?.(corpus, (start, end) => report(start, end, flaws)),
    findAt: (corpus, at, report) => findAt(corpus, at, (start, end) => report(start, end, flaws)),
  };
}

/** Thai text that sounds like a Thai word spelled by ear: สาธร for สาทร. */
export function thaiSound({ letters, sounds }: Word): Matcher {
  const { length } = sounds;
  return {
    firstSounds: sounds[0],
    findAll({ thai }, report) {
      for (const vocabulary of thai) {
        forEachOccurrence(vocabulary.sounds, sounds, (at) => {
          if (!vocabulary.letters.startsWith(letters, at))
            spread(vocabulary, at, at + length, Flaw.everydaySound, report);
        });
      }
    },
    findAt(corpus, start, report) {
      if (corpus.sounds.startsWith(sounds, start)) report(start, start + length, Flaw.everydaySound);
    },
  };
}
