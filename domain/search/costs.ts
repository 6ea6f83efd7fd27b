import { Flaw, LONGEST_FRAGMENT } from './matchers/matcher';
import type { Run } from './runs';
import type { Corpus } from './text/corpus';

// A cost is one number, and the lowest ranks first. From its top bits down it holds a tier, points and some flags.

export const Tier = { exact: 0, close: 0x1000000, guess: 0x3000000 } as const;

/** The match is not the whole of a name. */
const PARTIAL = 1;
/** The match may be of other words than those that were meant. */
const DOUBTFUL = 2;
/** The match lacks an optional word, such as ซอย or BTS. */
const LACKS_WORD = 1024;
export const NOT_FOUND = 0x4000000 | PARTIAL | DOUBTFUL | LACKS_WORD;
const POINT_BITS = Tier.close - 1 - PARTIAL - DOUBTFUL - LACKS_WORD;

// Small points tell apart matches of the same words, and count only where there is no distance to go by.
const ENDS_INSIDE_WORD = 4;
const OTHER_SPELLING = 8;

const GRADE_SHIFT = 11;
/** More than all the small points of a query. */
const GRADE = 1 << GRADE_SHIFT;
const STARTS_INSIDE_WORD = GRADE;
/** ข้าว and ขาว are different words, where a long name with another tone mark is the same name. */
const SHORT_WITH_OTHER_MARKS = GRADE;
const ADDRESS = 4 * GRADE;
/** More than ADDRESS: "Bang Na" is the district บางนา sooner than the start of a name บางนางลี่. */
const LOOSE_ENDS_INSIDE_WORD = 5 * GRADE;
/** More than the other points of a run. */
const SLIP = 16 * GRADE;
/** More than all the other points of a query, so that fewer runs always win within a tier. */
const RUN = 128 * GRADE;

/** From this many letters, a sound is the word that was meant even with no space around it. */
const SHORTEST_UNMISTAKABLE = 6;
const SHORTEST_UNMISTAKABLE_LOOSE = 8;
const CLOSE = Tier.close;
const UNSURE = Tier.close | DOUBTFUL;
const GUESS = Tier.guess | DOUBTFUL;

const FLAW_COSTS: [flaw: number, cost: number][] = [
  [Flaw.otherMarks, OTHER_SPELLING],
  [Flaw.otherForm, OTHER_SPELLING],
  [Flaw.kindWordMissing, LACKS_WORD],
  [Flaw.everydaySound, CLOSE + OTHER_SPELLING],
  [Flaw.looseSound, CLOSE + OTHER_SPELLING],
  [Flaw.respaced, UNSURE + SLIP],
  [Flaw.slip, UNSURE + SLIP],
  [Flaw.secondSlip, SLIP],
  [Flaw.guess, GUESS],
];
const { looseSound: LOOSE_SOUND, officialSound: OFFICIAL_SOUND, otherMarks: OTHER_MARKS, slip: SLIPPED } = Flaw;
const BY_EAR = Flaw.officialSound | Flaw.everydaySound | Flaw.looseSound;

/** The words that were typed are there, in some script and spelling. */
export function isSure(cost: number): boolean {
  return !(cost & DOUBTFUL);
}

export function isWholeName(cost: number): boolean {
  return cost < Tier.guess && !(cost & PARTIAL);
}

export function lacksWord(cost: number): boolean {
  return (cost & LACKS_WORD) !== 0;
}

/** The words stand together in a name. */
export function isInName(cost: number): boolean {
  return isSure(cost) && (cost & POINT_BITS) < RUN + ADDRESS;
}

/** The same, and either as they were typed or as the whole name. */
export function isClearlyInName(cost: number): boolean {
  return isInName(cost) && (cost < CLOSE || isWholeName(cost));
}

/** Exact, or sure and all in one run: reading the query more loosely would find nothing likelier. */
export function isConvincing(cost: number): boolean {
  return cost < CLOSE || (isSure(cost) && (cost & POINT_BITS) < 2 * RUN);
}

/** Matches of the same words have the same grade, whatever their script, spelling or spacing. Below GRADES. */
export function gradeOf(cost: number): number {
  return (cost & DOUBTFUL ? cost : cost & POINT_BITS) >> GRADE_SHIFT;
}
export const GRADES = NOT_FOUND >> GRADE_SHIFT;

/**
 * The cost from which a match is not worth showing beside the best one: a close match in more runs than the
 * best needed, or a guess when there is anything else.
 */
export function costLimit(best: number): number {
  if (best >= Tier.guess) return NOT_FOUND;
  return CLOSE + RUN * (Math.floor((best & POINT_BITS) / RUN) + 1);
}

export function withOneMoreRun(cost: number): number {
  return cost + RUN;
}

/** The worse tier, the sum of the points, and the flags of both. */
function addCosts(a: number, b: number): number {
  return ((a | b) & ~POINT_BITS) | (((a & POINT_BITS) + (b & POINT_BITS)) & POINT_BITS);
}

const COST_OF_FLAWS = new Int32Array(2 * Flaw.guess);

function costOfFlaws(flaws: number): number {
  // The second half of a word that was cut in two is a repair, like a slip, and not one more run.
  const base = flaws & Flaw.respaced ? 0 : RUN;
  COST_OF_FLAWS[flaws] = FLAW_COSTS.reduce((sum, [flaw, cost]) => (flaws & flaw ? addCosts(sum, cost) : sum), base);
  return COST_OF_FLAWS[flaws];
}

const LAST_DIGIT = '9'.charCodeAt(0);
const LAST_LATIN = 'z'.charCodeAt(0);

/** Prices a run together with the terms before it. `endsQuery` says that no term follows. */
export function runPricer(corpus: Corpus, endsQuery: boolean): (run: Run) => number {
  const { letters, edges, namesEnd } = corpus;
  const fieldStarts = corpus.fields.starts;
  return ({ field, start, end, flaws, firstTerm, costBefore }) => {
    let cost = COST_OF_FLAWS[flaws] || costOfFlaws(flaws);
    const firstCode = letters.charCodeAt(start);
    const startsWord = edges[start];
    const endsWord = edges[end];
    const isShort = end - start < (flaws & LOOSE_SOUND ? SHORTEST_UNMISTAKABLE_LOOSE : SHORTEST_UNMISTAKABLE);
    const isShortSound = isShort && flaws & BY_EAR;
    const startsByChance = !startsWord && (firstCode <= LAST_LATIN || isShortSound);

    if (start >= namesEnd) cost += ADDRESS + PARTIAL;
    else if (firstTerm > 0 || start !== fieldStarts[field] || end + 1 !== fieldStarts[field + 1]) cost += PARTIAL;
    if (!endsWord) cost += isShortSound || flaws & SLIPPED ? LOOSE_ENDS_INSIDE_WORD : ENDS_INSIDE_WORD;
    if (startsByChance) cost += STARTS_INSIDE_WORD;
    if (isShort && flaws & OTHER_MARKS) cost += SHORT_WITH_OTHER_MARKS;
    if (isShortSound && (!startsWord || !endsWord || flaws & LOOSE_SOUND)) cost |= UNSURE;
    // The road-sign spelling of a whole word is as good as exact.
    if (flaws & OFFICIAL_SOUND && !endsWord) cost |= CLOSE;
    if (firstTerm === 0 && endsQuery) return cost;

    if (firstCode <= LAST_LATIN && !(startsWord && (endsWord || endsQuery))) cost |= UNSURE;
    if (end - start <= LONGEST_FRAGMENT) {
      // A number away from the word that it followed is likelier a house number than the soi that was meant.
      const isStray = firstCode <= LAST_DIGIT ? firstTerm > 0 : end - start === 1 || startsByChance || flaws & SLIPPED;
      if (isStray) cost |= GUESS;
    }
    return costBefore ? addCosts(costBefore, cost) : cost;
  };
}
