import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../../domain/riders/profile';
import { deviceLanguage } from '../../i18n';
import { riderLeft } from '../riderLeft';

interface Settings {
  preferences: Preferences;
  /** Chosen on this device, and not yet in the profile. */
  unsaved: Partial<Preferences>;
}

const initialState: Settings = { preferences: { language: deviceLanguage, notifications: true }, unsaved: {} };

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
  },
  extraReducers: (builder) =>
    builder.addCase(riderLeft, (state) => {
      state.preferences.notifications = true;
      delete state.unsaved.notifications;
    }),
});

export const { preferenceChosen, preferencesAgreed } = settingsSlice.actions;
