import { firstLettersOf, latinPatterns } from '../sound/latin-pattern';
import { soundPattern } from '../sound/pattern';
import type { Corpus } from '../text/corpus';
import type { Word } from '../text/fold';
import { remembered, STEM_STEP, stemLength } from '../text/narrowing';
import { forEachOccurrence, stickyTest } from '../text/occurrences';
import { sectionAt } from '../text/sections';
import { GAP, spread, type Report } from '../text/vocabulary';
import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matcher';

/** The words of the Latin text with no Thai at which the stem of a Thai word is spelled. */
function likelyStarts(corpus: Corpus, patterns: string[], firstLetters: string): number[] {
  const stem = patterns.slice(0, stemLength(patterns.length));
  const pattern = stem.join('');
  return remembered(corpus, pattern, () => {
    const starts: number[] = [];
    const stemEnd = stickyTest(() => pattern);
    const tryAt = (start: number): void => {
      if (stemEnd(corpus.letters, start) >= 0) starts.push(start);
    };
    const [untranslated] = corpus.latin;
    const tryWordAfter = (gap: number): void => {
      const end = stemEnd(untranslated.letters, gap + GAP.length);
      if (end >= 0) spread(untranslated, gap + GAP.length, end, Flaw.none, tryAt);
    };
    if (stem.length > STEM_STEP) likelyStarts(corpus, stem, firstLetters).forEach(tryAt);
    else for (const letter of firstLetters) forEachOccurrence(untranslated.letters, GAP + letter, tryWordAfter);
    return starts;
  });
}

/** Latin text with no Thai that spells a Thai word: Lat Phrao for ลาดพร้าว, ICONSIAM for ไอคอนสยาม. */
export function latinSpelling({ sounds }: Word): Matcher {
  const firstSounds = firstLettersOf(sounds);
  let patterns: string[] | undefined;
  const spellingEnd = stickyTest(() => (patterns ??= latinPatterns(sounds)).join(''));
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
      if (corpus.latin[0].uses.length === 0) return;
      patterns ??= latinPatterns(sounds);
      const unlessScrap: Report = (start, end, flaws) => {
        if (flaws !== Flaw.looseSound || end - start > LONGEST_FRAGMENT) report(start, end, flaws);
      };
      for (const start of likelyStarts(corpus, patterns, firstSounds)) findAt(corpus, start, unlessScrap);
    },
    findAt(corpus, start, report) {
      if (!corpus.isTranslated[sectionAt(corpus.fields, start)]) findAt(corpus, start, report);
    },
  };
}
