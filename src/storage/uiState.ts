import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small state only: redux-persist keeps it in one row, and replaces a row that it cannot read with defaults. */
export const uiStateStorage = { key: 'ui', version: 1, storage: AsyncStorage, timeout: 0 };
