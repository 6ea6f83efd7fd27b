import { isOpenAt } from '../hours';
import type { Station } from './station';

export interface Filters {
  charged: boolean;
  openNow: boolean;
}

export const NO_FILTERS: Filters = { charged: false, openNow: false };

/** Hours that cannot be read never hide a station. */
export function notClosedAt(epochMs: number): (station: Station) => boolean {
  const verdicts = new Map<string, boolean>();
  return ({ hours }) => {
    if (!verdicts.has(hours)) verdicts.set(hours, isOpenAt(hours, epochMs) !== false);
    return verdicts.get(hours) === true;
  };
}
