/** A consonant and the vowel after it. Either may be empty. */
export interface Piece {
  consonant: string;
  vowel: string;
}

/** Put at the end of a word for the letters still to be typed. It counts as a vowel. */
export const MORE = '*';

const CONSONANT = '[kcstpbd]h|ng|y(?=[aeiou*])|[^aeiouy*]';
// With no vowel after them, these four belong to the vowel before: toey, klaow, lor, koh.
const VOWEL = '[aeiou*]+(?:[ywrh](?![aeiou*]))?|y(?![aeiou*])';
const PIECE = new RegExp(`(?=.)(${CONSONANT})?(${VOWEL})?`, 'g');

/** Splits "thonglor" into tho, ng, lor. */
export function latinPieces(word: string): Piece[] {
  return Array.from(word.matchAll(PIECE), ([, consonant = '', vowel = '']) => ({ consonant, vowel }));
}
