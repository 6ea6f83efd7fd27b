import { Flaw, LONGEST_FRAGMENT } from './matchers/matcher';
import type { Run } from './runs';
import type { Corpus } from './text/corpus';

/** A cost is a tier plus points, and the lowest ranks first. */
export const Tier = { exact: 0, close: 0x10000, guess: 0x30000 } as const;
export const NOT_FOUND = 0x40000;
const TIER_BITS = Tier.guess;
const POINT_BITS = Tier.close - 1;

/** More than all the other points of a query, so that fewer runs always win within a tier. */
const RUN = 512;
const ADDRESS = 24;
const PART_OF_FIELD = 1;
const ENDS_INSIDE_WORD = 2;
const STARTS_INSIDE_WORD = 5;
/** More than ADDRESS: "Bang Na" is the district บางนา sooner than the start of a name บางนางลี่. */
const LOOSE_ENDS_INSIDE_WORD = 26;
/** More than the other points of a run. */
const SLIP = 80;
/** From this many Thai letters, a sound is the word that was meant even with no space before it. */
const SHORTEST_UNMISTAKABLE = 6;

const FLAW_COSTS: [flaw: number, cost: number][] = [
  [Flaw.otherMarks, 4],
  [Flaw.otherForm, 4],
  [Flaw.kindWordMissing, 6],
  [Flaw.everydaySound, Tier.close + 4],
  [Flaw.respaced, Tier.close + SLIP],
  [Flaw.slip, Tier.close + SLIP],
  [Flaw.partOfNumber, Tier.guess],
];
const BY_EAR = Flaw.officialSound | Flaw.everydaySound;
const LOOSE = BY_EAR | Flaw.slip;
const OFFICIAL_SOUND = Flaw.officialSound;

/** Exact, or all in one run with no slip: reading the query more loosely would find nothing likelier. */
export function isConvincing(cost: number): boolean {
  return cost < Tier.close || (cost < NOT_FOUND && (cost & POINT_BITS) < RUN + SLIP);
}

/**
 * The cost from which a station is not worth showing beside the best one: a close match in more runs than the
 * best needed, or a guess when there is anything else.
 */
export function costLimit(best: number): number {
  if (best >= Tier.guess) return NOT_FOUND;
  return Tier.close + RUN * (Math.floor((best & POINT_BITS) / RUN) + 1);
}

export function withOneMoreRun(cost: number): number {
  return cost + RUN;
}

/** The worse tier, and the sum of the points. */
export function addCosts(a: number, b: number): number {
  return ((a | b) & TIER_BITS) | (((a & POINT_BITS) + (b & POINT_BITS)) & POINT_BITS);
}

// The second half of a word that was cut in two is a repair, like a slip, and not one more run.
const COST_OF_FLAWS = Int32Array.from({ length: 2 * Flaw.partOfNumber }, (_, flaws) =>
  FLAW_COSTS.reduce((sum, [flaw, cost]) => (flaws & flaw ? addCosts(sum, cost) : sum), flaws & Flaw.respaced ? 0 : RUN),
);

const LAST_DIGIT = '9'.charCodeAt(0);
const LAST_LATIN = 'z'.charCodeAt(0);

/**
 * Prices runs. `endsQuery` says that no term follows them. `hasEnglish` says whether a Thai field comes with an
 * English one: where it does not, its official spelling is its English name, and as good as exact.
 */
export function runPricer(
  { letters, edges, fieldStarts, namesEnd }: Corpus,
  endsQuery: boolean,
  hasEnglish: (field: number) => boolean,
): (run: Run) => number {
  return ({ field, start, end, flaws, firstTerm }) => {
    let cost = COST_OF_FLAWS[flaws] ?? 0;
    const firstCode = letters.charCodeAt(start);
    const startsWord = edges[start];
    const endsWord = edges[end];
    const startsByChance =
      !startsWord && (firstCode <= LAST_LATIN || (flaws & BY_EAR && end - start < SHORTEST_UNMISTAKABLE));

    if (start >= namesEnd) cost += ADDRESS;
    else if (start !== fieldStarts[field] || end + 1 !== fieldStarts[field + 1]) cost += PART_OF_FIELD;
    if (!endsWord) cost += flaws & LOOSE ? LOOSE_ENDS_INSIDE_WORD : ENDS_INSIDE_WORD;
    if (startsByChance) cost += STARTS_INSIDE_WORD;
    if (flaws & OFFICIAL_SOUND && (startsByChance || !endsWord || hasEnglish(field))) cost |= Tier.close;

    if (firstTerm === 0 && endsQuery) return cost;
    if (firstCode <= LAST_LATIN && !(startsWord && (endsWord || endsQuery))) cost |= Tier.close;
    if (end - start > LONGEST_FRAGMENT) return cost;
    // A number away from the word that it followed is likelier a house number than the soi that was meant.
    if (firstCode <= LAST_DIGIT) return firstTerm > 0 ? cost | Tier.guess : cost;
    return end - start === 1 || startsByChance || flaws & Flaw.slip ? cost | Tier.guess : cost;
  };
}
