import { soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { thaiSounds } from '../sound/thai-sounds';
import { thaiCode } from '../text/alphabet';
import type { Word } from '../text/fold';
import { forEachOccurrence } from '../text/occurrences';
import type { Report } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');

/** Tells where a pattern that is tried at an offset ends, or -1. It is compiled at its first use. */
function stickyTest(pattern: () => string): (text: string, start: number) => number {
  let sticky: RegExp | undefined;
  return (text, start) => {
    sticky ??= new RegExp(pattern(), 'y');
    sticky.lastIndex = start;
    return sticky.test(text) ? sticky.lastIndex : -1;
  };
}

/** Thai text that sounds like a Latin word. */
export function latinSound(letters: string, finished: boolean): Matcher {
  let source: string | undefined;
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
    findAll({ thai: { sounds, spread, firstUse }, edges, namesEnd }, report) {
      const scanner = new RegExp(pattern(), 'g');
      const atEveryUse: Report = (start, end, flaws) => spread(start, end, flaws, report);
      for (let match = scanner.exec(sounds); match; match = scanner.exec(sounds)) {
        const start = match.index;
        const end = scanner.lastIndex;
        scanner.lastIndex = start + 1;
        if (sounds.charCodeAt(start - 1) === MAI_HAN_AKAT) continue;
        if (letters.length > LONGEST_FRAGMENT || edges[firstUse(start)]) grade(sounds, start, end, atEveryUse);
        else if (firstUse(start) < namesEnd) {
          grade(sounds, start, end, (from, to, flaws) => spread(from, to, flaws, report, namesEnd));
        }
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
      forEachOccurrence(thai.sounds, sounds, (at) => thai.spread(at, at + sounds.length, Flaw.everydaySound, report));
    },
    findAt(corpus, start, report) {
      if (corpus.sounds.startsWith(sounds, start)) report(start, start + sounds.length, Flaw.everydaySound);
    },
  };
}
