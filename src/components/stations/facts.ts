import { isStale } from '../../../domain/freshness';
import { distanceKm, rideMinutes } from '../../../domain/geo';
import { openingAt, type Opening } from '../../../domain/hours';
import { rangeWarning, type RangeWarning } from '../../../domain/rentals/swaps';
import { REACH_KM } from '../../../domain/search/positions';
import { whyUnusable, type Obstacle } from '../../../domain/stations/availability';
import type { Station, Stock } from '../../../domain/stations/station';
import type { Surroundings } from '../../types/surroundings';

export interface CountFacts {
  charged: number | null;
  /** Null when the station is usable. */
  obstacle: Obstacle | null;
  isCountOld: boolean;
}

export interface StationFacts extends CountFacts {
  opening: Opening;
  /** In a straight line from the rider. */
  km: number | null;
  /** Null also when it is too far for the estimate to mean anything. */
  minutes: number | null;
  /** In a straight line from the place that is searched near. */
  placeKm: number | null;
  range: RangeWarning | null;
}

export function countFacts(station: Station, stock: Stock, { position, now, isLive }: Surroundings): CountFacts {
  return {
    charged: stock.charged,
    obstacle: whyUnusable(station, stock, position, now),
    isCountOld: stock.charged !== null && (!isLive || isStale(stock.updatedAt, now)),
  };
}

export function stationFacts(station: Station, stock: Stock, surroundings: Surroundings): StationFacts {
  const { position, place, rangeKm, now } = surroundings;
  const km = position && distanceKm(position, station);
  return {
    ...countFacts(station, stock, surroundings),
    opening: openingAt(station.hours, now),
    km,
    minutes: km === null || km > REACH_KM ? null : rideMinutes(km),
    placeKm: place && distanceKm(place, station),
    range: km === null || rangeKm === null ? null : rangeWarning(km, rangeKm),
  };
}
