import { Flaw, type Matcher } from './matchers/matcher';
import { matchersFor } from './query/term-matchers';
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

function continueRuns(corpus: Corpus, runs: readonly Run[], matchers: Matcher[], termFlaws: number): Run[] {
  const continued: Run[] = [];
  let run: Run;
  let lastEnd: number;
  const report: Report = (_, end, flaws) => {
    // A stricter matcher has already found the same text.
    if (end === lastEnd) return;
    lastEnd = end;
    const { field, start, firstTerm, costBefore } = run;
    continued.push({ field, start, end, flaws: run.flaws | flaws | termFlaws, firstTerm, costBefore });
  };
  const tryMatcher = (matcher: Matcher): void => matcher.findAt(corpus, run.end, report);
  runs.forEach((next) => {
    run = next;
    lastEnd = -1;
    matchers.forEach(tryMatcher);
  });
  return continued;
}

/**
 * The runs that end with the last of `terms`: those of the term before that go on, and new ones.
 * `costSoFar` gives what the earlier terms cost in a field's station, or 0 if it lacks one of them.
 */
export function nextRuns(
  corpus: Corpus,
  terms: readonly Term[],
  runs: readonly Run[],
  costSoFar: (field: number) => number,
): Run[] {
  const term = terms.at(-1);
  if (!term) return [];
  const earlier = terms.slice(0, -1);
  const matchers = matchersFor(term, earlier.at(-1)?.letters ?? '');
  const termFlaws = term.respaced ? Flaw.respaced : Flaw.none;
  const next = continueRuns(corpus, runs, matchers, termFlaws);

  const mayOpen = earlier.every(({ optional }) => optional);
  if (term.attached && !mayOpen) return next;
  const startFlaws = termFlaws | (mayOpen && earlier.length > 0 ? Flaw.kindWordMissing : Flaw.none);
  const firstTerm = mayOpen ? 0 : earlier.length;
  const { fieldAt } = corpus;
  const report: Report = (start, end, flaws) => {
    const field = fieldAt(start);
    const costBefore = mayOpen ? 0 : costSoFar(field);
    if (mayOpen || costBefore) next.push({ field, start, end, flaws: flaws | startFlaws, firstTerm, costBefore });
  };
  matchers.forEach((matcher) => matcher.findAll(corpus, report));
  return next;
}
