import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../../domain/riders/profile';
import { deviceLanguage } from '../../i18n';
import { riderLeft } from '../riderLeft';

interface Settings {
  preferences: Preferences;
  /** Chosen on this device, and not yet in the profile. */
  unsaved: Partial<Preferences>;
  dismissedAnnouncement: string | null;
}

const initialState: Settings = {
  preferences: { language: deviceLanguage, notifications: true },
  unsaved: {},
  dismissedAnnouncement: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferenceChosen(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, payload);
      Object.assign(state.unsaved, payload);
    },
    preferencesAgreed(state, { payload }: PayloadAction<Preferences>) {
      Object.assign(state.preferences, payload);
      delete state.unsaved.language;
      delete state.unsaved.notifications;
    },
    announcementDismissed(state, { payload }: PayloadAction<string>) {
      state.dismissedAnnouncement = payload;
    },
  },
  extraReducers: (builder) =>
    // Welcome stays in the language, which is no longer a choice to write into anyone's profile.
    builder.addCase(riderLeft, ({ preferences: { language } }) => ({
      ...initialState,
      preferences: { ...initialState.preferences, language },
    })),
});

export const { preferenceChosen, preferencesAgreed, announcementDismissed } = settingsSlice.actions;
