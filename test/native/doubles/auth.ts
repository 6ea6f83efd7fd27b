import { events, phone } from './world';

export const auth = {
  getReactNativePersistence: () => ({}),
  initializeAuth: () => ({ currentUser: null }),
  onAuthStateChanged(_, listener) {
    setTimeout(() => listener(phone.signedInAs && { uid: phone.signedInAs }));
    return events.auth.add(listener);
  },
  async signOut() {
    phone.signedInAs = null;
    events.auth.emit(null);
  },
};
