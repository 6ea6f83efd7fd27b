import { Flaw, type Matcher } from './matchers/matcher';
import type { Term } from './query/terms';
import type { Corpus } from './text/corpus';
import type { Report } from './text/vocabulary';

/** Terms that follow each other in the query and are found one after the other in a field. */
export interface Run {
  field: number;
  start: number;
  end: number;
  flaws: number;
  firstTerm: number;
  /** What the terms before this run cost in the same station. */
  costBefore: number;
}

/** A term, the ways to find it, and where they find it by itself. */
export interface SoughtTerm {
  term: Term;
  matchers: Matcher[];
  matches: Run[][];
}

/** The stations in which a run may start. */
interface Candidates {
  stationOf: readonly number[];
  /** What the terms so far cost, by station; 0 for a station that is ruled out. */
  costs: Int32Array;
}

export function findMatches(corpus: Corpus, matcher: Matcher): Run[] {
  const matches: Run[] = [];
  const { fieldAt } = corpus;
  matcher.findAll?.(corpus, (start, end, flaws) => {
    matches.push({ field: fieldAt[start] ?? 0, start, end, flaws, firstTerm: 0, costBefore: 0 });
  });
  return matches;
}

function continueRuns(corpus: Corpus, runs: readonly Run[], matchers: Matcher[]): Run[] {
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
  runs.forEach((next) => {
    run = next;
    lastEnd = -1;
    for (let at = 0; at < matchers.length; at++) matchers[at]?.findAt(corpus, next.end, report);
  });
  return continued;
}

function among({ costs, stationOf }: Candidates, matches: readonly Run[]): Run[] {
  return matches.filter((match) => costs[stationOf[match.field] ?? 0]);
}

/** True when a match need hold none of these terms. */
export function areOptional(terms: readonly Term[]): boolean {
  return terms.every((term) => term.optional);
}

/** The runs that end with a term: the `runs` of the term before that go on, and new ones. */
export function nextRuns(
  corpus: Corpus,
  earlier: readonly Term[],
  runs: readonly Run[],
  { term, matchers, matches }: SoughtTerm,
  candidates?: Candidates,
): Run[] {
  const next = continueRuns(corpus, runs, matchers);
  const opens = areOptional(earlier);
  if (term.attached && !opens) return next;

  const added = (term.respaced ? Flaw.respaced : 0) | (opens && earlier.length > 0 ? Flaw.kindWordMissing : 0);
  const firstTerm = opens ? 0 : earlier.length;
  const startRun = ({ field, start, end, flaws }: Run): Run => {
    const costBefore = opens ? 0 : (candidates?.costs[candidates.stationOf[field] ?? 0] ?? 0);
    return { field, start, end, flaws: flaws | added, firstTerm, costBefore };
  };
  const allowed = candidates ? matches.map((found) => among(candidates, found)) : matches;
  return next.concat(...(opens && !added ? allowed : allowed.map((found) => found.map(startRun))));
}
