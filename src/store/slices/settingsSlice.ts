import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../domain/language';
import { deviceLanguage } from '../../i18n';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: deviceLanguage },
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});

export const { languageChosen } = settingsSlice.actions;
