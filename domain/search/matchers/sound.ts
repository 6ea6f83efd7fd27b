import { kindWordEnd } from '../query/word-forms';
import { soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { thaiSounds } from '../sound/thai-sounds';
import { thaiCode } from '../text/alphabet';
import type { Word } from '../text/fold';
import { forEachOccurrence, stickyTest } from '../text/occurrences';
import type { Report, Vocabulary } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');

/** "Thon" is in every ถนน, but does not mean it. */
function canBeName({ letters, sounds }: Vocabulary, start: number, end: number): boolean {
  return sounds.charCodeAt(start - 1) !== MAI_HAN_AKAT && end > kindWordEnd(letters, start);
}

/** Thai text that sounds like a Latin word. */
export function latinSound(letters: string, finished: boolean): Matcher {
  let source: string | undefined;
  let everyday: RegExp | undefined;
  const pattern = (): string =>
    (source ??= finished ? soundPattern(letters, 'everyday') : unfinishedSoundPattern(letters));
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
      const scanner = (everyday ??= new RegExp(pattern(), 'g'));
      let limit = Infinity;
      const atEachUse: Report = (start, end, flaws) => thai.spread(start, end, flaws, report, limit);
      for (let match = scanner.exec(thai.sounds); match; match = scanner.exec(thai.sounds)) {
        const start = match.index;
        const end = scanner.lastIndex;
        scanner.lastIndex = start + 1;
        const firstUse = thai.firstUse(start);
        // A lone syllable from the middle of a word is worth showing in a name, but not in an address.
        limit = letters.length > LONGEST_FRAGMENT || edges[firstUse] ? Infinity : namesEnd;
        if (firstUse < limit && canBeName(thai, start, end)) grade(thai.sounds, start, end, atEachUse);
      }
    },
    findAt({ sounds }, start, report) {
      const end = everydayEnd(sounds, start);
      if (end >= 0) grade(sounds, start, end, report);
    },
  };
}

/** Thai text that sounds like a Thai word spelled by ear: สาธร for สาทร. */
export function thaiSound({ letters, marks }: Word): Matcher {
  const sounds = thaiSounds(letters, marks);
  return {
    key: `thai sound ${sounds}`,
    findAll({ thai }, report) {
      forEachOccurrence(thai.sounds, sounds, (at) => {
        if (!thai.letters.startsWith(letters, at)) thai.spread(at, at + sounds.length, Flaw.everydaySound, report);
      });
    },
    findAt(corpus, start, report) {
      if (corpus.sounds.startsWith(sounds, start)) report(start, start + sounds.length, Flaw.everydaySound);
    },
  };
}
