import { Flaw, type Matcher } from './matchers/matcher';
import type { Term } from './query/terms';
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

export function findMatches(corpus: Corpus, matcher: Matcher): Run[] {
  const matches: Run[] = [];
  const { fields } = corpus;
  matcher.findAll?.(corpus, (start, end, flaws) => {
    matches.push({ field: sectionAt(fields, start), start, end, flaws, firstTerm: 0, costBefore: 0 });
  });
  return matches;
}

/** The runs that go on with the next term. */
export function continueRuns(corpus: Corpus, runs: readonly Run[], matchers: readonly Matcher[]): Run[] {
  const continued: Run[] = [];
  let run: Run;
  let lastEnd: number;
  const report: Report = (_, end, flaws) => {
    // A stricter matcher has already found the same text.
    if (end === lastEnd) return;
    lastEnd = end;
    const { field, start, firstTerm, costBefore } = run;
    continued.push({ field, start, end, flaws: run.flaws | flaws, firstTerm, costBefore });
  };
  for (run of runs) {
    lastEnd = -1;
    for (let at = 0; at < matchers.length; at++) matchers[at]?.findAt(corpus, run.end, report);
  }
  return continued;
}

/** True when a match need hold none of these terms. */
export function areOptional(terms: readonly Term[]): boolean {
  return terms.every((term) => term.optional);
}

/**
 * The runs that start with a term, from its `matches`. `allowed` holds, by item, what the `earlier` terms cost, and
 * 0 for an item that is ruled out.
 */
export function startRuns(
  { itemOf, edges }: Corpus,
  earlier: readonly Term[],
  term: Term,
  matches: Run[],
  allowed?: Int32Array,
): Run[] {
  const opens = areOptional(earlier);
  const added = (term.respaced ? Flaw.respaced : 0) | (opens && earlier.length > 0 ? Flaw.kindWordMissing : 0);
  if (opens && !added && !allowed) return matches;

  // Thai typed with no space stands together in Thai, but โรงพยาบาลศิริราช is Siriraj Hospital in English.
  const onlyInLatin = term.attached && !opens;
  const firstTerm = opens ? 0 : earlier.length;
  const runs: Run[] = [];
  for (const { field, start, end, flaws } of matches) {
    const cost = allowed?.[itemOf[field] ?? 0] ?? 0;
    if ((allowed && !cost) || (onlyInLatin && edges[start] !== Role.latin)) continue;
    runs.push({ field, start, end, flaws: flaws | added, firstTerm, costBefore: opens ? 0 : cost });
  }
  return runs;
}
