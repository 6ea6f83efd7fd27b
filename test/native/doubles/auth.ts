import { events, phone, server } from './world';

const user = () =>
  phone.signedInAs && {
    uid: phone.signedInAs,
    ...server.signIn,
    getIdToken: async () => 'token',
    reload: async () => undefined,
  };

/** The SDK asks its server about a saved sign-in before it does anything else. */
const started = () => new Promise((resolve) => server.isStalled || resolve());

export function signInAs(uid) {
  phone.signedInAs = uid;
  events.auth.emit(user());
}

export const auth = {
  getReactNativePersistence: () => ({}),
  initializeAuth() {
    const hasStarted = !server.isStalled;
    return {
      get currentUser() {
        return hasStarted ? user() : null;
      },
      authStateReady: async () => undefined,
    };
  },
  onAuthStateChanged(_, listener) {
    void started().then(() => setTimeout(() => listener(user())));
    return events.auth.add(listener);
  },
  signInWithCustomToken: (_, uid) => started().then(() => signInAs(uid)),
  signOut: () => started().then(() => signInAs(null)),
};
