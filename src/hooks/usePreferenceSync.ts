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
  useEffect(() => {
    if (!id || !language || notifications === undefined) return;
    const wanted = { language, notifications, ...unsaved };
    if (wanted.language === language && wanted.notifications === notifications) dispatch(preferencesAgreed(wanted));
    else savePreferences(id, wanted).catch((error: unknown) => console.warn('Preferences were not saved', error));
  }, [id, language, notifications, unsaved, dispatch]);
}
