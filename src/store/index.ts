import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { i18n } from '../i18n';
import { riderId } from '../services/sessionService';
import { uiStateStorage } from '../storage/uiState';
import { riderLeft } from './riderLeft';
import { draftSlice } from './slices/draftSlice';
import { finderSlice } from './slices/finderSlice';
import { settingsSlice } from './slices/settingsSlice';
import { starsSlice } from './slices/starsSlice';

const reducer = combineSlices(settingsSlice, finderSlice, draftSlice, starsSlice);

export const store = configureStore({
  reducer: persistReducer<ReturnType<typeof reducer>>(uiStateStorage, reducer),
  middleware: (defaults) => defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
});

store.subscribe(() => {
  const { language } = store.getState().settings.preferences;
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

function forgetAbsentRider(): void {
  if (riderId.get() === null) store.dispatch(riderLeft());
}

export const persistor = persistStore(store, null, forgetAbsentRider);
riderId.subscribe(forgetAbsentRider);
