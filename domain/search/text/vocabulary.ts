import type { Word } from './fold';
import { BREAK, sectionsByOffset } from './sections';

export interface Entry extends Word {
  sounds: string;
  /** Where in the corpus the word is used. */
  uses: number[];
}

/** Each distinct word once, for the scans that are too slow to run over every address. */
export interface Vocabulary {
  /** Each word follows a BREAK. */
  letters: string;
  sounds: string;
  /** Reports a range of the vocabulary at each place before `limit` where the corpus uses its word. */
  spread(start: number, end: number, flaws: number, report: Report, limit?: number): void;
  /** The first offset of the corpus that an offset of the vocabulary stands for. */
  firstUse(offset: number): number;
}

export type Report = (start: number, end: number, flaws: number) => void;

export function buildVocabulary(entries: readonly Entry[]): Vocabulary {
  const starts = [BREAK.length];
  let length = BREAK.length;
  entries.forEach(({ letters }) => starts.push((length += letters.length + BREAK.length)));
  const entryAt = sectionsByOffset(starts);

  return {
    letters: BREAK + entries.map((entry) => entry.letters).join(BREAK) + BREAK,
    sounds: BREAK + entries.map((entry) => entry.sounds).join(BREAK) + BREAK,
    spread(start, end, flaws, report, limit = Infinity) {
      const entry = entryAt[start] ?? 0;
      const wordStart = starts[entry] ?? 0;
      const uses = entries[entry]?.uses ?? [];
      for (let at = 0; at < uses.length; at++) {
        const shift = (uses[at] ?? 0) - wordStart;
        if (start + shift >= limit) return;
        report(start + shift, end + shift, flaws);
      }
    },
    firstUse(offset) {
      const entry = entryAt[offset] ?? 0;
      return offset + (entries[entry]?.uses[0] ?? 0) - (starts[entry] ?? 0);
    },
  };
}
