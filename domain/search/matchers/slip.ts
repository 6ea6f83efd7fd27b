import { Role } from '../text/alphabet';
import { BREAK, type Word } from '../text/fold';
import { forEachOccurrence } from '../text/occurrences';
import { GAP, spread, type Report, type Vocabulary } from '../text/vocabulary';
import { Flaw, type Matcher } from './matcher';

/** Below this, a word is one slip away from too much. A Latin one may still stand for a whole word. */
const SHORTEST_PART = 5;
/** From here, a slip in Thai is believed even with no space on either side. */
const SHORTEST_INSIDE_WORD = 6;
/** From here, half of the word is rare enough to look for in the whole corpus, and so across spaces. */
const SHORTEST_ACROSS_WORDS = 9;

/**
 * Where `typed` ends if it is read at `start` with one letter swapped, wrong, missing or extra. -1 if it takes
 * no slip or more than one. Edit-distance libraries need both ends, which Thai does not mark.
 */
export function endAfterSlip(text: string, start: number, typed: string): number {
  const { length } = typed;
  let same = 0;
  while (same < length && text.charCodeAt(start + same) === typed.charCodeAt(same)) same++;
  if (same === length) return -1;

  const at = start + same;
  const rest = typed.slice(same + 1);
  if (at < text.length && text[at] !== BREAK && text[at] !== GAP) {
    if (text[at + 1] === typed[same] && text.startsWith(rest, at + 2)) return start + length + 1;
    const isSwap = text[at] === rest[0] && text[at + 1] === typed[same] && text.startsWith(rest.slice(1), at + 2);
    if (isSwap) return start + length;
    if (text.startsWith(rest, at + 1)) return start + length;
  }
  return text.startsWith(rest, at) ? start + length - 1 : -1;
}

/** One slip leaves the letters before the middle one intact, or those after it, so only those places are tried. */
function findSlips(text: string, typed: string, visit: (start: number, end: number) => void): void {
  const middle = typed.length >> 1;
  const [head, tail] = [typed.slice(0, middle), typed.slice(middle + 1)];
  const tryAt = (start: number): void => {
    const end = endAfterSlip(text, start, typed);
    if (end >= 0) visit(start, end);
  };
  forEachOccurrence(text, head, tryAt);
  forEachOccurrence(text, tail, (at) => {
    const start = at - middle - 1;
    if (text.startsWith(head, start)) return;
    for (let shifted = Math.max(0, start - 1); shifted <= start + 1; shifted++) tryAt(shifted);
  });
}

/** One slip leaves a word's first letter in place, or all from its third on. */
function findWholeWordSlips(text: string, typed: string, visit: (start: number, end: number) => void): void {
  const tryWordAt = (inside: number): void => {
    const start = text.lastIndexOf(GAP, inside) + GAP.length;
    const end = text.indexOf(GAP, start);
    if (Math.abs(end - start - typed.length) <= 1 && endAfterSlip(text, start, typed) === end) visit(start, end);
  };
  forEachOccurrence(text, GAP + typed.charAt(0), tryWordAt);
  if (typed.length > 2) forEachOccurrence(text, typed.slice(2) + GAP, tryWordAt);
}

export function wordsOneSlipAway({ letters }: Vocabulary, typed: string): string[] {
  const words: string[] = [];
  findWholeWordSlips(letters, typed, (start, end) => words.push(letters.slice(start, end)));
  return words;
}

/** Text that is one slip of the finger away from the word. */
export function slip({ letters, script }: Word): Matcher {
  const isLatin = script === Role.latin;
  const [first, second] = [letters.charCodeAt(0), letters.charCodeAt(1)];
  const isOpening = (code: number): boolean => code === first || code === second;
  return {
    findAll(corpus, report) {
      const fromWordStart: Report = (start, end, flaws) => {
        const isUnspaced = !isLatin && (letters.length >= SHORTEST_INSIDE_WORD || corpus.edges[end]);
        if (corpus.edges[start] || isUnspaced) report(start, end, flaws);
      };
      if (letters.length >= SHORTEST_ACROSS_WORDS) {
        findSlips(corpus.letters, letters, (start, end) => fromWordStart(start, end, Flaw.slip));
      } else if (letters.length > 1) {
        const find = letters.length >= SHORTEST_PART ? findSlips : findWholeWordSlips;
        for (const vocabulary of isLatin ? corpus.latin : corpus.thai) {
          find(vocabulary.letters, letters, (start, end) => spread(vocabulary, start, end, Flaw.slip, fromWordStart));
        }
      }
    },
    findAt(corpus, start, report) {
      const text = corpus.letters;
      // One slip leaves one of the first two letters among the first two.
      if (letters.length > 1 && !isOpening(text.charCodeAt(start)) && !isOpening(text.charCodeAt(start + 1))) return;
      const end = endAfterSlip(text, start, letters);
      if (end > start && (letters.length >= SHORTEST_PART || corpus.edges[end])) report(start, end, Flaw.slip);
    },
  };
}
