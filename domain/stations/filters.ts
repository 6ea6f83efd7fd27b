import { isOpenAt } from '../hours';
import { hasChargedBatteries } from './availability';
import { stockOf, type Station, type StockTable } from './station';

export interface Filters {
  charged: boolean;
  openNow: boolean;
}

export const NO_FILTERS: Filters = { charged: false, openNow: false };

/** Hours that cannot be read never hide a station. */
export function stationFilter(filters: Filters, table: StockTable, now: number): (station: Station) => boolean {
  // Thousands of stations share a few dozen texts.
  const closedByHours = new Map<string, boolean>();
  function isClosed({ hours }: Station): boolean {
    if (!closedByHours.has(hours)) closedByHours.set(hours, isOpenAt(hours, now) === false);
    return closedByHours.get(hours) === true;
  }
  return (station) => {
    const stock = stockOf(table, station);
    if (filters.charged && !hasChargedBatteries(stock)) return false;
    return !filters.openNow || (stock.isInService && !isClosed(station));
  };
}
