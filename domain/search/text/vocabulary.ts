import type { Word } from './fold';
import { BREAK, sectionFinder } from './sections';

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
  /** Reports a range of the vocabulary at each place where the corpus uses its word. */
  spread(start: number, end: number, flaws: number, report: Report): void;
}

export type Report = (start: number, end: number, flaws: number) => void;

export function buildVocabulary(entries: readonly Entry[]): Vocabulary {
  const starts = [BREAK.length];
  let length = BREAK.length;
  entries.forEach(({ letters }) => starts.push((length += letters.length + BREAK.length)));
  const entryAt = sectionFinder(starts);

  return {
    letters: BREAK + entries.map((entry) => entry.letters).join(BREAK) + BREAK,
    sounds: BREAK + entries.map((entry) => entry.sounds).join(BREAK) + BREAK,
    spread(start, end, flaws, report) {
      const entry = entryAt(start);
      const wordStart = starts[entry] ?? 0;
      const uses = entries[entry]?.uses ?? [];
      for (let at = 0; at < uses.length; at++) {
        const shift = (uses[at] ?? 0) - wordStart;
        report(start + shift, end + shift, flaws);
      }
    },
  };
}
