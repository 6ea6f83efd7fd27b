import { useEffect } from 'react';
import { savePreferences } from '../services/profileService';
import { preferencesAgreed } from '../store/slices/settingsSlice';
import { useProfile } from './useRecords';
import { useUiDispatch, useUiState } from './useStore';

/** A choice made on this device, even offline, goes to the profile. Otherwise the device follows the profile. */
export function usePreferenceSync(): void {
  const dispatch = useUiDispatch();
  const user = useProfile().value?.user;
  const unsaved = useUiState((state) => state.settings.unsaved);
  useEffect(() => {
    if (!user) return;
    const wanted = { language: user.language, notifications: user.notifications, ...unsaved };
    if (wanted.language === user.language && wanted.notifications === user.notifications)
      dispatch(preferencesAgreed(wanted));
    else savePreferences(user.id, wanted).catch((error: unknown) => console.warn('Preferences were not saved', error));
  }, [user, unsaved, dispatch]);
}
