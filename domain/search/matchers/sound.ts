import { soundPattern, unfinishedSoundPattern } from '../sound/pattern';
import { thaiSounds } from '../sound/thai-sounds';
import { thaiCode } from '../text/alphabet';
import type { Word } from '../text/fold';
import { Flaw, forEachOccurrence, type Matcher } from './matcher';

/** The consonant after this vowel always closes its syllable, so no word starts there. */
const MAI_HAN_AKAT = thaiCode('\u0e31');

function endOfMatch(sticky: RegExp, text: string, start: number): number {
  sticky.lastIndex = start;
  return sticky.test(text) ? sticky.lastIndex : -1;
}

/** Thai text that sounds like a Latin word. */
export function latinSound(letters: string, finished: boolean): Matcher {
  const pattern = finished ? soundPattern(letters, 'everyday') : unfinishedSoundPattern(letters);
  let everyday: RegExp | undefined;
  let official: RegExp | undefined;
  const officialEnd = (sounds: string, start: number): number =>
    endOfMatch((official ??= new RegExp(soundPattern(letters, 'official'), 'y')), sounds, start);

  return {
    findAll({ thai: { sounds, spread } }, report) {
      const scanner = new RegExp(pattern, 'g');
      for (let match = scanner.exec(sounds); match; match = scanner.exec(sounds)) {
        const start = match.index;
        if (sounds.charCodeAt(start - 1) !== MAI_HAN_AKAT) {
          const end = officialEnd(sounds, start);
          if (end >= 0) spread(start, end, Flaw.officialSound, report);
          else spread(start, scanner.lastIndex, Flaw.everydaySound, report);
        }
        scanner.lastIndex = start + 1;
      }
    },
    findAt({ sounds }, start, report) {
      const everydayEnd = endOfMatch((everyday ??= new RegExp(pattern, 'y')), sounds, start);
      if (everydayEnd < 0) return;
      const end = officialEnd(sounds, start);
      if (end >= 0) report(start, end, Flaw.officialSound);
      else report(start, everydayEnd, Flaw.everydaySound);
    },
  };
}

/** Thai text that sounds like a Thai word spelled by ear: สาธร for สาทร. */
export function thaiSound({ letters, marks }: Word): Matcher {
  const sounds = thaiSounds(letters, marks);
  const findAt: Matcher['findAt'] = (corpus, start, report) => {
    if (corpus.sounds.startsWith(sounds, start)) report(start, start + sounds.length, Flaw.everydaySound);
  };
  return {
    findAll: (corpus, report) => forEachOccurrence(corpus.sounds, sounds, (at) => findAt(corpus, at, report)),
    findAt,
  };
}
