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
import { isChain, isDispensable, KNOWN_FORMS, otherForms, otherReignForms } from './word-forms';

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
  if (term.script !== Role.latin && !isTiny(term)) {
    const isJustBegun = term.letters.length === 2 && !term.finished && !term.doubtful;
    return [isJustBegun ? inName(term, 'anywhere') : anywhere(term)];
  }
  if (term.letters.length > LONGEST_FRAGMENT || (isOnlyTerm && term.doubtful && !isTiny(term))) return [anywhere(term)];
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

function thaiSoundMatchers(term: Term, isOnlyTerm: boolean): Matcher[] {
  const { letters, finished, doubtful } = term;
  const isLong = letters.length > LONGEST_FRAGMENT;
  const isSyllable = letters.length === LONGEST_FRAGMENT;
  const byEar = isLong || (isSyllable && doubtful) ? [thaiSound(term)] : [];
  if (letters.length > LONGEST_BY_SOUND || isDispensable(letters)) return byEar;
  const mayStartMatch = isLong || (isSyllable && (finished || (isOnlyTerm && doubtful)));
  return [...byEar, mayStartMatch ? latinSpelling(term) : onlyFollowing(latinSpelling(term))];
}

function soundMatchers(term: Term, isOnlyTerm: boolean): Matcher[] {
  const { script, letters, finished, doubtful } = term;
  if (isChain(letters)) return [];
  if (script === Role.thai) return thaiSoundMatchers(term, isOnlyTerm);
  if (script !== Role.latin || letters.length > LONGEST_BY_SOUND) return [];
  const matcher = latinSound(
    letters,
    finished,
    finished || letters.length >= SHORTEST_HINT || (isOnlyTerm && !!doubtful),
  );
  const isSyllable = /[aeiouy]/.test(letters) && (finished || !isTiny(term));
  return [isSyllable ? matcher : onlyFollowing(matcher)];
}

function slipMatchers(term: Term): Matcher[] {
  if (!term.doubtful) return [];
  // The first letters of a word are one slip away from too much to start a match.
  const isJustBegun = !term.finished && term.letters.length <= LONGEST_FRAGMENT;
  return [isJustBegun ? onlyFollowing(slip(term)) : slip(term), ...(term.mended ?? []).map(mendedSound)];
}

/** Every way in which a term may be found, strictest first. */
export function matchersFor(term: Term, before: Term | undefined): Matcher[] {
  const isOnlyTerm = !before && !term.finished;
  return [
    ...literalMatchers(term, isOnlyTerm),
    ...formMatchers(term, before?.letters ?? ''),
    ...soundMatchers(term, isOnlyTerm),
    ...slipMatchers(term),
    ...(term.optional ? [LEFT_OUT] : []),
  ];
}
