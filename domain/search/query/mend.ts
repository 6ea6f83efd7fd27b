import { wordsOneSlipAway } from '../matchers/slip';
import { Role } from '../text/alphabet';
import type { Corpus } from '../text/corpus';
import type { Term } from './terms';

const SHORTEST_MENDED = 4;
const LONGEST_MENDED = 20;
const MAX_SPELLINGS = 3;

const ONSET = '[kpt]h?[rlw]?|[cb]h|sr|ng|[bdfghjlmnrsvwy]';
const OPEN_VOWEL = '[aou]i|[aeio]o|oei|uai|aeo|iao';
const CLOSABLE_VOWEL = 'uea|[aou]e|[iu]a|ee|oo|[aeiou]';
const RHYME = `(?:${OPEN_VOWEL}|(?:${CLOSABLE_VOWEL})(?:ng|[kmnptdb])?)`;
/** Made of syllables that Thai has. A slip often makes a word that is not, and so shows where it is. */
const READS_AS_THAI = new RegExp(`^${RHYME}?(?:(?:${ONSET})${RHYME})*$`);

function swapsAndDeletions(word: string): string[] {
  const swaps = Array.from(word.slice(1), (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));
  return swaps.concat(Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1)));
}

/**
 * What a Latin word that nothing has may have been meant as, so that Thai text can be searched for its sound:
 * a word of any station or landmark that is one slip away, or else a respelling that reads as Thai.
 */
export function mendedSpellings({ script, letters }: Term, corpora: readonly Corpus[]): string[] {
  if (script !== Role.latin || letters.length < SHORTEST_MENDED || letters.length > LONGEST_MENDED) return [];
  if (corpora.every(({ thai: [untranslated] }) => untranslated.uses.length === 0)) return [];
  const vocabularies = corpora.flatMap(({ latin }) => latin);
  let spellings = vocabularies.flatMap((vocabulary) => wordsOneSlipAway(vocabulary, letters));
  if (spellings.length === 0 && !READS_AS_THAI.test(letters)) {
    spellings = swapsAndDeletions(letters).filter((spelling) => READS_AS_THAI.test(spelling));
  }
  return [...new Set(spellings)].slice(0, MAX_SPELLINGS);
}
