import { kindWordEnd } from '../query/word-forms';
import { firstLettersOf, latinPattern } from '../sound/latin-pattern';
import { firstSoundsOf, soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { thaiCode } from '../text/alphabet';
import type { Word } from '../text/fold';
import { forEachOccurrence, stickyTest } from '../text/occurrences';
import { sectionAt } from '../text/sections';
import { firstUse, GAP, spread, type Report, type Vocabulary } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');
const STEM_STEP = 3;
const MAX_REMEMBERED = 50;

/** "Thon" is in every ถนน, but does not mean it. */
function canBeName({ letters, sounds }: Vocabulary, start: number, end: number): boolean {
  return sounds.charCodeAt(start - 1) !== MAI_HAN_AKAT && end > kindWordEnd(letters, start);
}

/**
 * The offsets of a Thai vocabulary at which a Latin word is worth trying: where its first 3, 6 or 9 letters are
 * heard. They are remembered, so that most keystrokes try a handful.
 */
function likelyStarts(vocabulary: Vocabulary, word: string): number[] {
  const { sounds, startsOfStems } = vocabulary;
  const stem = word.slice(0, Math.max(STEM_STEP, word.length - 1 - ((word.length - 1) % STEM_STEP)));
  const known = startsOfStems.get(stem);
  if (known) return known;

  const starts: number[] = [];
  const stemEnd = stickyTest(() => unfinishedSoundPattern(stem));
  const tryAt = (start: number): void => {
    if (stemEnd(sounds, start) >= 0) starts.push(start);
  };
  if (stem.length > STEM_STEP) likelyStarts(vocabulary, stem).forEach(tryAt);
  else for (const sound of firstSoundsOf(stem)) forEachOccurrence(sounds, sound, tryAt);
  if (startsOfStems.size > MAX_REMEMBERED) startsOfStems.clear();
  startsOfStems.set(stem, starts);
  return starts;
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
    findAll({ thai, edges, namesEnd }, report) {
      thai.slice(0, isThorough ? 2 : 1).forEach((vocabulary) => {
        let limit = Infinity;
        const atEachUse: Report = (start, end, flaws) => spread(vocabulary, start, end, flaws, report, limit);
        for (const start of likelyStarts(vocabulary, letters)) {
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

/** Latin text with no Thai that spells a Thai word: Lat Phrao for ลาดพร้าว, ICONSIAM for ไอคอนสยาม. */
export function latinSpelling({ sounds }: Word): Matcher {
  const firstSounds = firstLettersOf(sounds);
  const spellingEnd = stickyTest(() => latinPattern(sounds));
  const flawsBySpelling = new Map<string, number>();

  /** The spelling of a Thai name reads back as that name. That of an English loan word does not. */
  function flawsOf(spelling: string): number {
    let flaws = flawsBySpelling.get(spelling);
    if (flaws === undefined) {
      const readsBack = new RegExp(`^${soundPattern(spelling, 'everyday')}$`).test(sounds);
      flawsBySpelling.set(spelling, (flaws = readsBack ? Flaw.everydaySound : Flaw.looseSound));
    }
    return flaws;
  }

  const findAt: Matcher['findAt'] = ({ letters, edges }, start, report) => {
    let end = spellingEnd(letters, start);
    if (end <= start + 1) return;
    // The า of บางนา may be spelled "ar", and so takes the first letter of the "Road" after it.
    if (!edges[end] && edges[end - 1]) end--;
    report(start, end, edges[end] ? flawsOf(letters.slice(start, end)) : Flaw.looseSound);
  };
  return {
    firstSounds,
    findAll(corpus, report) {
      const [untranslated] = corpus.latin;
      const tryAt = (start: number): void => findAt(corpus, start, report);
      const tryWordAfter = (gap: number): void => {
        const end = spellingEnd(untranslated.letters, gap + GAP.length);
        if (end >= 0) spread(untranslated, gap + GAP.length, end, Flaw.none, tryAt);
      };
      for (const letter of firstSounds) forEachOccurrence(untranslated.letters, GAP + letter, tryWordAfter);
    },
    findAt(corpus, start, report) {
      if (!corpus.isTranslated[sectionAt(corpus.fields, start)]) findAt(corpus, start, report);
    },
  };
}
