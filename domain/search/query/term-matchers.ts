import { latinSpelling } from '../matchers/latin-spelling';
import {
  afterFiller,
  anywhere,
  chainSpelling,
  inName,
  LEFT_OUT,
  numberStart,
  otherForm,
  wholeWord,
} from '../matchers/literal';
import { Flaw, LONGEST_FRAGMENT, onlyFollowing, type Matcher } from '../matchers/matcher';
import { endAfterSlip, slip } from '../matchers/slip';
import { latinSound, mendedSound, thaiSound } from '../matchers/sound';
import { Role } from '../text/alphabet';
import { isTiny, type Term } from './terms';
import { isChain, KNOWN_FORMS, otherForms, otherReignForms } from './word-forms';

/** A term and the ways to find it. */
export interface SoughtTerm extends Term {
  /** Terms with the same key find the same text. */
  key: string;
  matchers: Matcher[];
  /** How many terms come before it. */
  place: number;
  /** A match need hold none of them. */
  opens: boolean;
}

const MAX_REMEMBERED = 100;
/** From this length, the start of a known form, or a slip in one, stands for it. */
const SHORTEST_HINT = 5;
const SHORTEST_POSTCODE_START = 3;
const LONGEST_BY_SOUND = 32;

function numberMatchers({ letters, finished }: Term): Matcher[] {
  const matchers = [wholeWord(letters, Flaw.none), afterFiller(wholeWord(letters, Flaw.otherForm))];
  if (finished) return matchers;
  const start = numberStart(letters);
  return [...matchers, letters.length >= SHORTEST_POSTCODE_START ? start : onlyFollowing(start)];
}

function literalMatchers(term: Term, isOnlyTerm: boolean): Matcher[] {
  if (isChain(term.letters)) return [chainSpelling(term.letters, Flaw.none)];
  if (term.script === Role.digit) return numberMatchers(term);
  const isFragment =
    term.script === Role.latin && term.letters.length <= LONGEST_FRAGMENT && !(isOnlyTerm && term.doubtful);
  const isThaiFragment = term.letters.length === 2 && !term.finished && !term.doubtful;
  if (!isFragment && !isTiny(term)) return [isThaiFragment ? inName(term, 'anywhere') : anywhere(term)];
  const whole = wholeWord(term.letters, Flaw.none);
  if (term.letters.length > 1 || (term.doubtful && term.script === Role.latin))
    return [inName(term, 'starting a word'), whole];
  return term.finished ? [onlyFollowing(anywhere(term)), whole] : [inName(term, 'starting a word')];
}

function formsMeant({ letters, finished, doubtful }: Term): string[] {
  if (letters.length < SHORTEST_HINT) return finished || letters.length > 1 ? [letters] : [];
  return KNOWN_FORMS.filter(
    (form) =>
      form[0] === letters[0] &&
      ((finished ? form === letters : form.startsWith(letters)) ||
        (doubtful && endAfterSlip(form, 0, letters) === form.length)),
  );
}

function formMatchers(term: Term, wordBefore: string): Matcher[] {
  return [
    ...otherReignForms(term.letters, wordBefore).map((form) => onlyFollowing(otherForm(form, Flaw.otherForm))),
    ...formsMeant(term).flatMap((meant) => {
      const flaws = meant.startsWith(term.letters) ? Flaw.otherForm : Flaw.slip;
      return otherForms(meant).map((form) => (isChain(form) ? chainSpelling(form, flaws) : otherForm(form, flaws)));
    }),
  ];
}

function soundMatchers(term: Term): Matcher[] {
  const shortest = term.doubtful ? LONGEST_FRAGMENT : LONGEST_FRAGMENT + 1;
  const { length } = term.letters;
  if (isChain(term.letters)) return [];
  if (term.script === Role.thai) {
    const inLatin = length >= LONGEST_FRAGMENT ? latinSpelling(term) : onlyFollowing(latinSpelling(term));
    return [
      ...(length >= shortest ? [thaiSound(term)] : []),
      ...(length > LONGEST_BY_SOUND || term.optional ? [] : [inLatin]),
    ];
  }
  if (term.script !== Role.latin || length > LONGEST_BY_SOUND) return [];
  const matcher = latinSound(term.letters, term.finished, term.finished || term.doubtful || length >= SHORTEST_HINT);
  const isSyllable = /[aeiouy]/.test(term.letters) && (term.finished || !isTiny(term));
  return [isSyllable ? matcher : onlyFollowing(matcher)];
}

/** Every way in which a term may be found, strictest first. */
function matchersFor(term: Term, before: Term | undefined): Matcher[] {
  const isOnlyTerm = !before && !term.finished;
  const maySlip = term.doubtful && !(isOnlyTerm && term.letters.length <= LONGEST_FRAGMENT);
  return [
    ...literalMatchers(term, isOnlyTerm),
    ...formMatchers(term, before?.letters ?? ''),
    ...soundMatchers(term),
    ...(maySlip ? [slip(term)] : []),
    ...(term.mended ?? []).map(mendedSound),
    ...(term.optional ? [LEFT_OUT] : []),
  ];
}

// Matchers hold compiled patterns, and each keystroke repeats all the terms but one.
const remembered = new Map<string, SoughtTerm>();

export function seek(terms: readonly Term[]): SoughtTerm[] {
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  return terms.map((term, place) => {
    const before = terms[place - 1];
    const { marks, finished, attached, optional, doubtful, respaced, mended } = term;
    const opens = terms.slice(0, place).every((earlier) => earlier.optional);
    const key = [
      marks,
      before?.letters,
      place,
      opens,
      finished,
      attached,
      place > 0 && optional,
      doubtful,
      respaced,
      mended,
    ].join();
    const sought = remembered.get(key) ?? { ...term, key, place, opens, matchers: matchersFor(term, before) };
    remembered.set(key, sought);
    return sought;
  });
}
