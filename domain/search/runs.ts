import { Flaw, LONGEST_FRAGMENT, type Matcher } from './matchers/matcher';
import type { SoughtTerm } from './query/sought';
import { isChain } from './query/word-forms';
import { Role } from './text/alphabet';
import type { Corpus } from './text/corpus';
import { sectionAt } from './text/sections';
import type { Report } from './text/vocabulary';

/** Terms that follow each other in the query and are found one after the other in a field. */
export interface Run {
  field: number;
  start: number;
  end: number;
  flaws: number;
  firstTerm: number;
  /** What the terms before this run cost in the same item. */
  costBefore: number;
}

export type VisitRun = (run: Run) => void;

/** By item, what the earlier terms cost, and 0 for an item that lacks them. Without it no item is ruled out. */
type CostsBefore = (() => Int32Array) | null;

const { slip: SLIP, secondSlip: SECOND_SLIP, everydaySound: FIRST_INEXACT } = Flaw;

/** Visits the runs that go on with a term. If any does, gives the offsets at which an exact one took the term in. */
function continueRuns(corpus: Corpus, runs: readonly Run[], term: SoughtTerm, visit: VisitRun): Uint8Array | undefined {
  const { sounds, edges } = corpus;
  const matchersBySound: Matcher[][] = new Array(256);
  let taken: Uint8Array | undefined;
  let run: Run;
  let lastEnd: number;
  const report: Report = (at, end, flaws) => {
    // A stricter matcher has found the same text, or the optional word is there and need not be left out.
    if (end === lastEnd || (end === at && lastEnd > at && edges[lastEnd])) return;
    lastEnd = end;
    const { field, start, firstTerm, costBefore } = run;
    const again = run.flaws & flaws & SLIP ? SECOND_SLIP : 0;
    taken ??= new Uint8Array(sounds.length);
    if (end > at && (run.flaws | flaws) < FIRST_INEXACT) taken[at] = 1;
    visit({ field, start, end, flaws: run.flaws | flaws | again, firstTerm, costBefore });
  };
  const startingWith = (sound: number): Matcher[] =>
    term.matchers.filter(({ firstSounds }) => firstSounds?.includes(String.fromCharCode(sound)) ?? true);
  for (run of runs) {
    lastEnd = -1;
    const sound = sounds.charCodeAt(run.end);
    for (const matcher of (matchersBySound[sound] ??= startingWith(sound))) matcher.findAt(corpus, run.end, report);
  }
  return taken;
}

/** Visits the runs that end with a term: the `runs` of the term before that go on, and new ones. */
export function findRuns(
  corpus: Corpus,
  runs: readonly Run[],
  term: SoughtTerm,
  costsBefore: CostsBefore,
  visit: VisitRun,
): void {
  const taken = continueRuns(corpus, runs, term, visit);
  const { letters, opens, place } = term;
  // By itself a first letter or a short number is only a guess, which is not shown beside the runs that go on.
  const isStray = letters.length <= (term.script === Role.digit ? LONGEST_FRAGMENT : 1) && !isChain(letters);
  if (taken && isStray && !term.finished) return;

  const { fields, itemOf } = corpus;
  const added = (term.respaced ? Flaw.respaced : 0) | (opens && place > 0 ? Flaw.kindWordMissing : 0);
  const firstTerm = opens ? 0 : place;
  let costs: Int32Array | undefined;
  const startRun: Report = (start, end, flaws) => {
    if (taken?.[start]) return;
    costs ??= costsBefore?.();
    const field = sectionAt(fields, start);
    const costBefore = costs ? (costs[itemOf[field] ?? 0] ?? 0) : 0;
    if (costBefore || !costs) visit({ field, start, end, flaws: flaws | added, firstTerm, costBefore });
  };
  // Thai typed with no space stands together in Thai, but โรงพยาบาลศิริราช is Siriraj Hospital in English.
  const onlyInLatin = term.attached && !opens;
  for (const matcher of term.matchers) {
    if (!onlyInLatin || /[a-z]/.test(matcher.firstSounds ?? '')) matcher.findAll?.(corpus, startRun);
  }
}
