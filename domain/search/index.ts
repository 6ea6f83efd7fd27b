import type { Point } from '../geo';
import type { Station } from '../stations/station';
import { Tier } from './costs';
import { highlightRanges } from './highlight';
import { interpret } from './interpret';
import { createRanker, type SearchHit } from './ranking';
import { createScorer } from './scorer';
import { indexFields } from './station-fields';

export interface SearchResult {
  /** Every match, best first. */
  hits: SearchHit[];
  /** The query as re-read through the other keyboard layout, when that is what was searched. */
  reading: string | null;
  /** The sorted ranges of a displayed name or address that the query matched. */
  highlight(text: string): [start: number, end: number][];
}

export interface StationIndex {
  /** Among equal matches the nearest comes first, or with no `near` the first in the list. */
  search(query: string, near?: Point | null): SearchResult;
}

/** Room for a pasted name and address. The rest of a longer paste is not read. */
const LONGEST_QUERY = 160;

export function buildStationIndex(stations: readonly Station[]): StationIndex {
  const fields = indexFields(stations);
  const scorer = createScorer(fields);
  const rank = createRanker(stations);

  return {
    search(query, near) {
      scorer.beginSearch();
      const typed = query.trimStart().slice(0, LONGEST_QUERY);
      const { scores, splits, reading = null, shortened } = interpret(scorer, fields.corpus, typed);
      const hits = rank(scores, shortened ? Tier.exact : Tier.close, near);
      return { hits, reading, highlight: (text) => highlightRanges(text, splits, scores.best) };
    },
  };
}
