import { Flaw, type Matcher } from './matchers/matcher';
import type { SoughtTerm } from './query/sought';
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

/** Visits the runs that go on with the next term, and says whether there are any. */
export function continueRuns(corpus: Corpus, runs: readonly Run[], { matchers }: SoughtTerm, visit: VisitRun): boolean {
  const { sounds } = corpus;
  const matchersBySound = new Map<number, Matcher[]>();
  let run: Run;
  let lastEnd: number;
  let goesOn = false;
  const report: Report = (_, end, flaws) => {
    // A stricter matcher has already found the same text.
    if (end === lastEnd) return;
    lastEnd = end;
    goesOn = true;
    const { field, start, firstTerm, costBefore } = run;
    const again = run.flaws & flaws & Flaw.slip ? Flaw.secondSlip : 0;
    visit({ field, start, end, flaws: run.flaws | flaws | again, firstTerm, costBefore });
  };
  const chooseMatchers = (sound: number): Matcher[] => {
    const chosen = matchers.filter(({ firstSounds }) => firstSounds?.includes(String.fromCharCode(sound)) ?? true);
    matchersBySound.set(sound, chosen);
    return chosen;
  };
  for (run of runs) {
    lastEnd = -1;
    const sound = sounds.charCodeAt(run.end);
    for (const matcher of matchersBySound.get(sound) ?? chooseMatchers(sound)) matcher.findAt(corpus, run.end, report);
  }
  return goesOn;
}

/**
 * Visits the runs that start with a term. `costsBefore` gives, by item, what the terms before it cost, and 0 for an item
 * that lacks them. Without it no item is ruled out.
 */
export function startRuns(
  corpus: Corpus,
  term: SoughtTerm,
  costsBefore: (() => Int32Array) | null,
  visit: VisitRun,
): void {
  const { fields, itemOf } = corpus;
  const { opens, place } = term;
  const added = (term.respaced ? Flaw.respaced : 0) | (opens && place > 0 ? Flaw.kindWordMissing : 0);
  const firstTerm = opens ? 0 : place;
  // Thai typed with no space stands together in Thai, but โรงพยาบาลศิริราช is Siriraj Hospital in English.
  const onlyInLatin = term.attached && !opens;
  let costs: Int32Array | undefined;
  const report: Report = (start, end, flaws) => {
    costs ??= costsBefore?.();
    const field = sectionAt(fields, start);
    const costBefore = costs ? (costs[itemOf[field] ?? 0] ?? 0) : 0;
    if (costBefore || !costs) visit({ field, start, end, flaws: flaws | added, firstTerm, costBefore });
  };
  for (const matcher of term.matchers) {
    if (!onlyInLatin || /[a-z]/.test(matcher.firstSounds ?? '')) matcher.findAll?.(corpus, report);
  }
}
