import { tidyTyped } from '../../typed-text';

export const Role = { gap: 1, invisible: 2, ring: 3, mark: 4, digit: 5, latin: 6, thai: 7, otherScript: 8 } as const;

// Thai is kept at its TIS-620 codes: one byte a letter, which engines store and scan faster.
const THAI_SHIFT = 0x0e00 - 0xa0;
export const MARK_SHIFT = 8;
export const ROLE_SHIFT = 16;

const ROLES: [RegExp, number][] = [
  [/\d/, Role.digit],
  [/[a-z]/, Role.latin],
  [/[\u0e01-\u0e2e\u0e30-\u0e39\u0e40-\u0e45]/, Role.thai],
  [/[\u0e47-\u0e4c]/, Role.mark],
  [/\u0e4d/, Role.ring],
  [/^$|[\u0300-\u036f]|\u0e3a|\u0e4e/, Role.invisible],
  [/[\u0100-\u02af\u0370-\u0dff\u0e80-\u1fff\u3040-\ud7ff]/, Role.otherScript],
];

/** Moves the Thai characters of a table or pattern to the codes that folded text uses. */
export function packThai(text: string): string {
  return text.replace(/[\u0e01-\u0e4e]/g, (thai) => String.fromCharCode(thai.charCodeAt(0) - THAI_SHIFT));
}

export function thaiCode(character: string): number {
  return packThai(character).charCodeAt(0);
}

/** What `classify` has said so far, by character code. Hot loops look here first and save the call. */
export const CLASSIFIED = new Uint32Array(0x1000);

/** A character's role in the bits from ROLE_SHIFT up, and its plain lower-case code below. */
export function classify(code: number): number {
  const character = String.fromCharCode(code);
  const tidy = tidyTyped(`(${character})`).slice(1, -1);
  // Decomposing drops Latin accents, but would split ำ.
  const plain = tidy === 'ำ' ? tidy : tidy.normalize('NFKD').toLowerCase().charAt(0);
  const role = ROLES.find(([pattern]) => pattern.test(plain))?.[1] ?? Role.gap;
  const classified = (role << ROLE_SHIFT) | packThai(plain).charCodeAt(0);
  if (code < CLASSIFIED.length) CLASSIFIED[code] = classified;
  return classified;
}
