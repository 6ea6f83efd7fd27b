import type { Station } from '../../../domain/stations/station';

const ROWS_AHEAD = 12;
const MAX_HIDDEN = 100;

/** The rows from `first` on that fit a screen, and the empty stations that would appear among them if restocked. */
export function liveRows(candidates: readonly Station[], shown: readonly Station[], first: number): Station[] {
  const rows = shown.slice(Math.max(0, first - 1), first + ROWS_AHEAD);
  const [above, below] = [shown[first - 1], shown[first + ROWS_AHEAD]];
  const between = candidates.slice(above ? candidates.indexOf(above) : 0, below && candidates.indexOf(below));
  return [...new Set([...rows, ...between.slice(0, rows.length + MAX_HIDDEN)])];
}
