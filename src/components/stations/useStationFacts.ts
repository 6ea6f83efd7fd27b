import { isStale } from '../../../domain/freshness';
import { distanceKm } from '../../../domain/geo';
import { openingAt, type Opening } from '../../../domain/hours';
import { rangeWarning, type RangeWarning } from '../../../domain/rentals/swaps';
import type { Station, Stock } from '../../../domain/stations/station';
import type { Surroundings } from '../../types/surroundings';

interface StationFacts extends Stock {
  opening: Opening;
  /** In a straight line from the rider. */
  km: number | null;
  range: RangeWarning | null;
  /** The count may be out of date. */
  doubtful: boolean;
}

export function useStationFacts(
  station: Station,
  stock: Stock,
  { position, rangeKm, now, live }: Surroundings,
): StationFacts {
  const { charged, updatedAt } = stock;
  const km = position && distanceKm(position, station);
  return {
    ...stock,
    opening: openingAt(station.hours, now),
    km,
    range: km === null || rangeKm === null ? null : rangeWarning(km, rangeKm),
    doubtful: charged !== null && (!live || isStale(updatedAt, now)),
  };
}
