import { kindWordEnd } from '../query/word-forms';
import { firstSoundsOf, soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { thaiCode } from '../text/alphabet';
import type { Corpus } from '../text/corpus';
import type { Word } from '../text/fold';
import { remembered, STEM_STEP, stemLength } from '../text/narrowing';
import { forEachOccurrence, stickyTest } from '../text/occurrences';
import { firstUse, spread, type Report, type Vocabulary } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');

/** "Thon" is in every ถนน, but does not mean it. */
function canBeName({ letters, sounds }: Vocabulary, start: number, end: number): boolean {
  return sounds.charCodeAt(start - 1) !== MAI_HAN_AKAT && end > kindWordEnd(letters, start);
}

/** The offsets of a Thai vocabulary at which the stem of a Latin word is heard. */
function likelyStarts(corpus: Corpus, vocabulary: Vocabulary, word: string): number[] {
  const { sounds } = vocabulary;
  const stem = word.slice(0, stemLength(word.length));
  return remembered(corpus, `heard ${corpus.thai.indexOf(vocabulary)} ${stem}`, () => {
    const starts: number[] = [];
    const stemEnd = stickyTest(() => unfinishedSoundPattern(stem));
    const tryAt = (start: number): void => {
      if (stemEnd(sounds, start) >= 0) starts.push(start);
    };
    if (stem.length > STEM_STEP) likelyStarts(corpus, vocabulary, stem).forEach(tryAt);
    else for (const sound of firstSoundsOf(stem)) forEachOccurrence(sounds, sound, tryAt);
    return starts;
  });
}

/** Thai text that sounds like a Latin word. Thai that has its own English is searched only if `isThorough`. */
export function latinSound(letters: string, finished: boolean, isThorough: boolean): Matcher {
  const everydayEnd = stickyTest(() =>
    finished ? soundPattern(letters, 'everyday') : unfinishedSoundPattern(letters),
  );
  const officialEnd = stickyTest(() => soundPattern(letters, 'official'));
  const grade = (sounds: string, start: number, end: number, report: Report): void => {
    const official = officialEnd(sounds, start);
    if (official >= 0) report(start, official, Flaw.officialSound);
    else report(start, end, Flaw.everydaySound);
  };

  return {
    firstSounds: firstSoundsOf(letters),
    findAll(corpus, report) {
      const { thai, edges, namesEnd } = corpus;
      thai.slice(0, isThorough ? 2 : 1).forEach((vocabulary) => {
        let limit = Infinity;
        const atEachUse: Report = (start, end, flaws) => spread(vocabulary, start, end, flaws, report, limit);
        for (const start of likelyStarts(corpus, vocabulary, letters)) {
          const use = firstUse(vocabulary, start);
          // A lone syllable from the middle of a word is worth showing in a name, but not in an address.
          limit = letters.length > LONGEST_FRAGMENT || (isThorough && edges[use]) ? Infinity : namesEnd;
          const end = use < limit ? everydayEnd(vocabulary.sounds, start) : -1;
          if (end >= 0 && canBeName(vocabulary, start, end)) grade(vocabulary.sounds, start, end, atEachUse);
        }
      });
    },
    findAt({ sounds }, start, report) {
      const end = everydayEnd(sounds, start);
      if (end >= 0) grade(sounds, start, end, report);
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
