import type { Station } from '../../domain/stations/station';
import type { Surroundings } from '../types/surroundings';
import { useLocationState } from './useLocationState';
import { useNearestUsable, useSurroundings } from './useStations';

/** The nearest usable station. It never asks for location: Stations does, where its use is plain to see. */
export function useBestStation(): { station: Station | undefined; surroundings: Surroundings } {
  const surroundings = useSurroundings(useLocationState('never'));
  const [station] = useNearestUsable(surroundings.position, surroundings, 1);
  return { station, surroundings };
}
