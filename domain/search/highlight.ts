import { costLimit, runPricer, withOneMoreRun } from './costs';
import type { Interpretation } from './interpret';
import type { SoughtTerm } from './query/sought';
import { createRecentCache } from './recent-cache';
import { findRuns, type Run } from './runs';
import { NO_SCORES } from './scores';
import { addFields, createCorpus, type Corpus } from './text/corpus';
import { foldFields } from './text/fold';

type Range = [start: number, end: number];

/** The sorted ranges of a displayed name or address that the query matched. */
export type Highlight = (text: string) => Range[];

/** Signs drawn on the letter before them. ำ is one too, also when it is typed as ํ and า. */
const CLUSTER =
  /เเ|[^](?:\u0e4d[\u0e48-\u0e4b]?\u0e32|\u0e31|[\u0e33-\u0e3a]|[\u0e47-\u0e4e]|[\u0300-\u036f]|[\u200b-\u200d])*/g;

/**
 * For each term, the run that explains it best: the one with the most terms, then the cheapest. A run too loose to
 * be part of any hit is left out, as the แม่ of a name when "Chiang Mai" is in the address.
 */
function bestRuns(corpus: Corpus, terms: SoughtTerm[], best: number): Run[] {
  let runs: Run[] = [];
  const candidates = terms.flatMap((term, lastTerm) => {
    const before = runs;
    runs = [];
    findRuns(corpus, before, term, null, (run) => runs.push(run));
    const price = runPricer(corpus, lastTerm === terms.length - 1);
    return runs.map((run) => ({ run, first: run.firstTerm, last: lastTerm, cost: price(run) }));
  });
  candidates.sort((a, b) => b.last - b.first - (a.last - a.first) || a.cost - b.cost);

  const chosen: typeof candidates = [];
  for (const candidate of candidates) {
    const isNew = chosen.every(({ first, last }) => candidate.last < first || candidate.first > last);
    const isWhole = candidate.first === 0 && candidate.last === terms.length - 1;
    if (isNew && (isWhole ? candidate.cost : withOneMoreRun(candidate.cost)) < costLimit(best)) chosen.push(candidate);
  }
  return chosen.map(({ run }) => run);
}

/** One displayed text as a corpus of its own. `origins` leads from each folded letter back into the text. */
interface Searchable {
  corpus: Corpus;
  origins: number[];
}

function toSearchable(text: string): Searchable {
  const corpus = createCorpus(1);
  addFields(corpus, 'names', [{ item: 0, text, isTranslated: false }]);
  const origins: number[] = [];
  foldFields([text], origins);
  return { corpus, origins };
}

// Most rows outlast a keystroke.
const searchables = createRecentCache<Searchable>();

function highlightRanges(text: string, splits: SoughtTerm[][], best: number): Range[] {
  const { corpus, origins } = searchables.get(text, () => toSearchable(text));
  const runs = splits.flatMap((sought) => bestRuns(corpus, sought, best));
  if (runs.length === 0) return [];
  const matched = new Uint8Array(text.length);
  for (const { start, end } of runs) matched.fill(1, origins[start], (origins[end - 1] ?? 0) + 1);

  const ranges: Range[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER)) {
    const end = start + cluster.length;
    if (!matched.subarray(start, end).includes(1)) continue;
    const last = ranges.at(-1);
    if (last?.[1] === start) last[1] = end;
    else ranges.push([start, end]);
  }
  return ranges;
}

/** The first scores of the interpretation must be the stations'. */
export function highlighter({ splits, scores: [stations = NO_SCORES] }: Interpretation): Highlight {
  const { best } = stations;
  searchables.nextRound();
  return (text) => highlightRanges(text, splits, best);
}
