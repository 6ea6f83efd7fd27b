import { useEffect } from 'react';
import { savePreferences } from '../services/profileService';
import { preferencesAgreed } from '../store/slices/settingsSlice';
import { useProfile } from './useRecords';
import { useUiDispatch, useUiState } from './useStore';

/** A choice made on this device, even offline, goes to the profile. Otherwise the device follows the profile. */
export function usePreferenceSync(): void {
  const dispatch = useUiDispatch();
  const { id, language, notifications } = useProfile().value?.user ?? {};
  const unsaved = useUiState((state) => state.settings.unsaved);
  // Sent even when it matches the profile, since an earlier choice may still be on its way.
  useEffect(() => {
    if (!id || Object.keys(unsaved).length === 0) return;
    savePreferences(id, unsaved).catch((error: unknown) => console.warn('Preferences were not saved', error));
  }, [id, unsaved]);
  useEffect(() => {
    if (!id || !language || notifications === undefined) return;
    const wanted = { language, notifications, ...unsaved };
    if (wanted.language === language && wanted.notifications === notifications) dispatch(preferencesAgreed(wanted));
  }, [id, language, notifications, unsaved, dispatch]);
}
