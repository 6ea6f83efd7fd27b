import { useMemo } from 'react';
import { distanceKm } from '../../../../domain/geo';
import type { Station } from '../../../../domain/stations/station';
import { useNearestUsable } from '../../../hooks/useStations';
import type { Surroundings } from '../../../types/surroundings';

export const ALTERNATIVES_OFFERED = 3;
// Closer than this, the rider is on the way there. Further off, they are planning a trip to that area.
const ON_THE_WAY_KM = 5;

interface Alternatives {
  stations: Station[];
  /** Its `place` is the unusable station, when distances are measured from that and not from the rider. */
  surroundings: Surroundings;
}

/** The usable stations to offer in place of one that is not. None are sought for null. */
export function useAlternatives(unusable: Station | null, around: Surroundings): Alternatives {
  const surroundings = useMemo(() => {
    const isOnTheWay = unusable && around.position && distanceKm(around.position, unusable) <= ON_THE_WAY_KM;
    return { ...around, place: unusable && !isOnTheWay ? { ...unusable, kind: 'place' } : null };
  }, [unusable, around]);
  const from = unusable && (surroundings.place ?? surroundings.position);
  return { stations: useNearestUsable(from, surroundings, ALTERNATIVES_OFFERED), surroundings };
}
