import { kindWordEnd } from '../query/word-forms';
import { latinPattern } from '../sound/latin-pattern';
import { soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { Role, thaiCode } from '../text/alphabet';
import type { Word } from '../text/fold';
import { forEachOccurrence, scanner, stickyTest } from '../text/occurrences';
import { GAP, spread, type Report, type Vocabulary } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

const FIRST_THAI = thaiCode('ก');
/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');

/** "Thon" is in every ถนน, but does not mean it. */
function canBeName({ letters, sounds }: Vocabulary, start: number, end: number): boolean {
  return sounds.charCodeAt(start - 1) !== MAI_HAN_AKAT && end > kindWordEnd(letters, start);
}

/** Thai text that sounds like a Latin word. */
export function latinSound(letters: string, finished: boolean): Matcher {
  let source: string | undefined;
  const pattern = (): string =>
    (source ??= finished ? soundPattern(letters, 'everyday') : unfinishedSoundPattern(letters));
  const scan = scanner(pattern);
  const everydayEnd = stickyTest(pattern);
  const officialEnd = stickyTest(() => soundPattern(letters, 'official'));
  const grade = (sounds: string, start: number, end: number, report: Report): void => {
    const official = officialEnd(sounds, start);
    if (official >= 0) report(start, official, Flaw.officialSound);
    else report(start, end, Flaw.everydaySound);
  };

  return {
    key: `latin sound ${finished} ${letters}`,
    findAll({ thai, edges, namesEnd }, report) {
      // A lone syllable from the middle of a word is worth showing in a name, but not in an address.
      const asSyllable: Report = (start, end, flaws) => {
        if (start < namesEnd || edges[start]) report(start, end, flaws);
      };
      const atUse = letters.length > LONGEST_FRAGMENT ? report : asSyllable;
      for (const vocabulary of thai) {
        const atEachUse: Report = (start, end, flaws) => spread(vocabulary, start, end, flaws, atUse);
        scan(vocabulary.sounds, (start, end) => {
          if (canBeName(vocabulary, start, end)) grade(vocabulary.sounds, start, end, atEachUse);
        });
      }
    },
    findAt({ sounds }, start, report) {
      const end = sounds.charCodeAt(start) < FIRST_THAI ? -1 : everydayEnd(sounds, start);
      if (end >= 0) grade(sounds, start, end, report);
    },
  };
}

/** Thai text with no English that sounds like what a mistyped Latin word was meant as. */
export function mendedSound(letters: string): Matcher {
  const pattern = (): string => soundPattern(letters, 'everyday');
  const scan = scanner(pattern);
  const soundEnd = stickyTest(pattern);
  return {
    key: `mended sound ${letters}`,
    findAll({ thai: [untranslated] }, report) {
      scan(untranslated.sounds, (start, end) => {
        if (canBeName(untranslated, start, end)) spread(untranslated, start, end, Flaw.slip, report);
      });
    },
    findAt({ sounds }, start, report) {
      const end = sounds.charCodeAt(start) < FIRST_THAI ? -1 : soundEnd(sounds, start);
      if (end >= 0) report(start, end, Flaw.slip);
    },
  };
}

/** Thai text that sounds like a Thai word spelled by ear: สาธร for สาทร. */
export function thaiSound({ letters, sounds }: Word): Matcher {
  const { length } = sounds;
  return {
    key: `thai sound ${letters} ${sounds}`,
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
  let source: string | undefined;
  const pattern = (): string => (source ??= latinPattern(sounds));
  const scanFirstWords = scanner(() => GAP + pattern());
  const spellingEnd = stickyTest(pattern);
  const findAt: Matcher['findAt'] = ({ letters, edges }, start, report) => {
    if (edges[start] ? edges[start] !== Role.latin : letters.charCodeAt(start) >= FIRST_THAI) return;
    const end = spellingEnd(letters, start);
    // The า of บางนา may be spelled "ar", and so takes the first letter of the "Road" after it.
    if (end > start + 1) report(start, !edges[end] && edges[end - 1] ? end - 1 : end, Flaw.everydaySound);
  };
  return {
    key: `latin spelling ${sounds}`,
    findAll(corpus, report) {
      const [untranslated] = corpus.latin;
      const tryAt = (start: number): void => findAt(corpus, start, report);
      scanFirstWords(untranslated.letters, (gap, end) => spread(untranslated, gap + GAP.length, end, Flaw.none, tryAt));
    },
    findAt,
  };
}
