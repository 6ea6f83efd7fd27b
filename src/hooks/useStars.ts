import { useEffect } from 'react';
import { MAX_STARRED_STATIONS } from '../../domain/riders/profile';
import { useText } from '../i18n/useText';
import { saveStar } from '../services/starService';
import { showToast } from '../services/toastService';
import { starChanged, starSettled, starsReceived } from '../store/slices/starsSlice';
import { useProfile } from './useRecords';
import { useStationNetwork } from './useStations';
import { useUiDispatch, useUiState } from './useStore';

export function useStarredIds(): readonly string[] {
  return useUiState((state) => state.stars.stationIds);
}

export function useStar(stationId: string): { isStarred: boolean; toggle(): void } {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const starredIds = useStarredIds();
  const { stock, isPartial } = useStationNetwork();
  const isStarred = starredIds.includes(stationId);

  function toggle(): void {
    if (!isStarred && starredIds.length >= MAX_STARRED_STATIONS) {
      // A station that is no longer listed has no sheet on which to take its star off.
      const unlistedId = !isPartial && starredIds.find((id) => !stock.has(id));
      if (!unlistedId) return showToast('info', t('stations.tooManyStars', { limit: MAX_STARRED_STATIONS }));
      dispatch(starChanged({ stationId: unlistedId, isStarred: false }));
    }
    dispatch(starChanged({ stationId, isStarred: !isStarred }));
  }
  return { isStarred, toggle };
}

/** A star set on this device, even offline, goes to the profile. Otherwise the device follows the profile. */
export function useStarSync(): void {
  const dispatch = useUiDispatch();
  const { id: uid, starredStationIds } = useProfile().value?.user ?? {};
  // One at a time, so that a star taken off makes its room before the next is added.
  const change = useUiState((state) => state.stars.unsaved[0]);
  useEffect(() => {
    if (!uid || !change) return;
    void saveStar(uid, change.stationId, change.isStarred)
      .catch((error: unknown) => console.warn('A star was not saved', error))
      .then(() => dispatch(starSettled(change)));
  }, [uid, change, dispatch]);
  useEffect(() => {
    if (starredStationIds) dispatch(starsReceived(starredStationIds));
  }, [starredStationIds, dispatch]);
}
