import AsyncStorage from '@react-native-async-storage/async-storage';
import { isPlainObject } from '@reduxjs/toolkit';
import { createMigrate, type PersistedState } from 'redux-persist';

/** redux-persist's own merge takes a saved slice whole, which would drop the fields that a later release adds. */
function withDefaults<State>(saved: State, defaults: State): State {
  if (saved === undefined) return defaults;
  if (!isPlainObject(saved) || !isPlainObject(defaults)) return saved;
  const merged = { ...saved };
  for (const name in defaults) merged[name] = withDefaults(saved[name], defaults[name]);
  return merged;
}

function withoutRestartCount(state: PersistedState): PersistedState {
  const { finder } = state as { finder?: { restarts?: number } };
  delete finder?.restarts;
  return state;
}

/** Small state only: redux-persist keeps it in one row, and replaces a row that it cannot read with defaults. */
export const uiStateStorage = {
  key: 'ui',
  version: 2,
  migrate: createMigrate({ 2: withoutRestartCount }),
  storage: AsyncStorage,
  timeout: 0,
  stateReconciler: withDefaults,
};
