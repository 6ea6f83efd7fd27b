import { useMemo } from 'react';
import { useHistory } from '../../../hooks/useRecords';
import { useStarredIds } from '../../../hooks/useStars';

const MAX_RECENT = 3;

/** The starred stations, and those of the latest swaps. */
export function useMyStationIds(): ReadonlySet<string> {
  const starredIds = useStarredIds();
  const swaps = useHistory('swaps').value?.items;
  return useMemo(() => {
    const usedIds = new Set(swaps?.filter(({ state }) => state === 'completed').map(({ stationId }) => stationId));
    return new Set([...starredIds, ...[...usedIds].slice(0, MAX_RECENT)]);
  }, [starredIds, swaps]);
}
