import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { authPersistence } from '../../src/firebase/authPersistence';
import { phone } from './doubles/world';
import { HOUR, NOW } from './support/records';

jest.unmock('firebase/app');
jest.unmock('firebase/auth');

test('Firebase’s own native build restores a sign-in from AsyncStorage with no connection', async () => {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  const stsTokenManager = { refreshToken: 'refresh', accessToken: 'access', expirationTime: NOW - HOUR };
  const saved = { uid: 'rider', emailVerified: false, isAnonymous: false, stsTokenManager };
  phone.storage.set('firebase:authUser:key:[DEFAULT]', JSON.stringify(saved));

  const app = initializeApp({ apiKey: 'key', projectId: 'demo-paitor' });
  const auth = initializeAuth(app, { persistence: authPersistence });
  await auth.authStateReady();
  expect(auth.currentUser?.uid).toBe('rider');
  await deleteApp(app);
});
