import { Role } from '../text/alphabet';
import { foldLetters, foldWords, sliceWord, type Word } from '../text/fold';
import { isChain, isDispensable, KNOWN_FORMS } from './word-forms';

/** A word of the query, and what may be assumed about it. */
export interface Term extends Word {
  /** False for a last word that nothing follows yet. */
  finished: boolean;
  /** Typed with no space before it, so it must follow the term before. */
  attached?: boolean;
  /** A station may lack it. */
  optional?: boolean;
  /** It may hold a slip of the finger. */
  doubtful?: boolean;
  /** What a doubtful Latin word may have been meant as, to be looked for by sound. */
  mended?: string[];
  /** It was cut out of a longer word. */
  respaced?: boolean;
}

const MAX_WORDS = 24;
const MAX_USES_OF_WORD = 3;
const MAX_WORDS_IN_CHAIN = 3;

// Longest first, so that กรุงเทพมหานคร is not cut after กรุงเทพ. Of the short forms, only two start no other word.
const LONG_FORMS = KNOWN_FORMS.filter((form) => /^[^a-z]{3}/.test(form)).sort((a, b) => b.length - a.length);
const KNOWN_THAI_FORM = new RegExp(`(${LONG_FORMS.join('|')}|^${foldLetters(['รพ', 'รร']).join('|^')})`);

/** Too short to say which station is meant. */
export function isTiny({ script, letters }: Word): boolean {
  return script === Role.latin ? letters.length <= 2 : script === Role.thai && letters.length === 1;
}

/** Each repeat of a common word would be followed up in thousands of stations, and rule none of them out. */
function untilRepetitive(words: Word[]): Word[] {
  const end = words.findIndex(
    (word, at) => words.slice(0, at).filter(({ letters }) => letters === word.letters).length === MAX_USES_OF_WORD,
  );
  return end < 0 ? words : words.slice(0, end);
}

/** The words of a query, as the user spaced them. */
export function typedTerms(query: string): Term[] {
  const words = untilRepetitive(foldWords(query).slice(0, MAX_WORDS));
  const endsInGap = /[\s.,]$/.test(query);
  return words.map((word, at) => ({ ...word, finished: endsInGap || at < words.length - 1 }));
}

function joinTwo(first: Term, second: Term): Term {
  const { letters, marks, sounds } = second;
  return { ...second, letters: first.letters + letters, marks: first.marks + marks, sounds: first.sounds + sounds };
}

function splitAtKnownForms(term: Term): Term[] {
  if (term.script !== Role.thai) return [term];
  let end = 0;
  return term.letters
    .split(KNOWN_THAI_FORM)
    .filter(Boolean)
    .map((part, at) => ({
      ...term,
      ...sliceWord(term, end, (end += part.length)),
      finished: term.finished || end < term.letters.length,
      attached: at > 0,
    }));
}

/** ร.พ. and ก.ท.ม. are typed with dots inside too. */
function joinInitials(terms: Term[]): Term[] {
  for (let start = 0; start < terms.length; start++) {
    for (let end = start + 1; terms[start]?.letters.length === 1 && terms[end]?.letters.length === 1; end++) {
      const [joined] = joinTerms(terms.slice(start, end + 1));
      if (joined && joined.letters.length > end - start && KNOWN_FORMS.includes(joined.letters)) {
        return [...terms.slice(0, start), joined, ...joinInitials(terms.slice(end + 1))];
      }
    }
  }
  return terms;
}

/** "Big C", "7-11" and "Lotus's" each become one term. */
function joinChains(terms: Term[]): Term[] {
  for (let start = 0; start < terms.length - 1; start++) {
    for (let end = Math.min(terms.length, start + MAX_WORDS_IN_CHAIN); end > start + 1; end--) {
      const parts = terms.slice(start, end);
      // Soi 71/1 has the digits of 7-11.
      if (!isChain(parts.map(({ letters }) => letters).join('')) || parts[0]?.letters === '71') continue;
      return [...terms.slice(0, start), parts.reduce(joinTwo), ...joinChains(terms.slice(end))];
    }
  }
  return terms;
}

/** Says more than a kind word, a number or a letter or two can. */
export function isName(term: Term): boolean {
  return isChain(term.letters) || !(isDispensable(term.letters) || isTiny(term) || term.script === Role.digit);
}

/** A dispensable word may be missing only when a name is left to search for, and at most three in a row. */
function markOptional(terms: Term[]): Term[] {
  if (!terms.some(isName)) return terms;
  const mayGo = terms.map((term) => isDispensable(term.letters) && (term.finished || term.letters.length > 1));
  const isFourthInRow = (at: number): boolean => Boolean(mayGo[at - 1] && mayGo[at - 2] && mayGo[at - 3]);
  return terms.map((term, at) => (mayGo[at] && !isFourthInRow(at) ? { ...term, optional: true } : term));
}

/** Makes each word that has other forms a term of its own: ซอยอารีย์ becomes ซอย and อารีย์. */
export function withKnownForms(terms: Term[]): Term[] {
  return markOptional(joinChains(joinInitials(terms)).flatMap(splitAtKnownForms));
}

/** Drops the spaces between words of one script. Numbers stay apart. */
export function joinTerms(terms: Term[]): Term[] {
  const joined: Term[] = [];
  for (const term of terms) {
    const last = joined.at(-1);
    if (last?.script !== term.script || term.script === Role.digit) joined.push(term);
    else joined[joined.length - 1] = joinTwo(last, term);
  }
  return joined;
}
