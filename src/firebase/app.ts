import Constants from 'expo-constants';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { REGION } from '../../domain/region';
import { authPersistence } from './authPersistence';

const app = initializeApp(Constants.expoConfig?.extra?.firebase as FirebaseOptions);

export const auth = initializeAuth(app, { persistence: authPersistence });
// The app keeps its own saved copies, so Firestore need not hold thousands of stations a second time.
export const db = initializeFirestore(app, {
  localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
});
export const functions = getFunctions(app, REGION);
