import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, AppState, Linking, Platform, UIManager } from 'react-native';
import safeArea from 'react-native-safe-area-context/jest/mock';
import { auth } from './auth';
import { camera } from './camera';
import { firestore } from './firestore';
import { location } from './location';
import { maps } from './maps';
import { notifications } from './notifications';
import { fileSystem, mediaLibrary } from './photos';
import { storage } from './storage';
import { events, phone, server } from './world';

const LINKS = {
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
  supportUrl: 'tel:+6620000000',
};

async function answer(name, input) {
  if (phone.isConnected === false) throw Object.assign(new Error('internal [0]'), { code: 'functions/internal' });
  if (name === 'getServerTime') return { record: { now: Date.now() + server.clockAheadMs } };
  return server.callable(name, input);
}

/** By the package that each stands in for. */
export const doubles = {
  '@react-native-async-storage/async-storage': storage,
  '@react-native-community/netinfo': {
    configure: () => undefined,
    addEventListener(listener) {
      setTimeout(() => listener({ isConnected: phone.isConnected }));
      return events.network.add(listener);
    },
  },
  'expo-camera': camera,
  'expo-constants': {
    get expoConfig() {
      return {
        version: '1.0.0',
        extra: {
          firebase: {},
          links: LINKS,
          schemaDigest: phone.schemaDigest,
          hasMapsKey: { [Platform.OS]: phone.map.hasKey },
        },
      };
    },
  },
  'expo-crypto': { randomUUID },
  'expo-file-system': fileSystem,
  'expo-font': { useFonts: () => [true, null], isLoaded: () => true },
  'expo-linking': { createURL: () => 'paitor://' },
  'expo-localization': { getLocales: () => [{ languageCode: 'en' }] },
  'expo-location': location,
  'expo-media-library': mediaLibrary,
  'expo-notifications': notifications,
  'expo-splash-screen': { preventAutoHideAsync: async () => true, hide: () => undefined },
  'firebase/app': { initializeApp: () => ({}), FirebaseError: class extends Error {} },
  'firebase/auth': auth,
  'firebase/firestore': firestore,
  'firebase/functions': {
    getFunctions: () => ({}),
    httpsCallable: (_, name) => async (input) => ({ data: await answer(name, input) }),
  },
  'react-native-maps': maps,
  'react-native-safe-area-context': safeArea,
};

/** The preset leaves these parts of React Native inert. */
export function connectReactNative() {
  Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
  AppState.addEventListener = (_, listener) => ({ remove: events.appState.add(listener) });
  AccessibilityInfo.isReduceMotionEnabled = async () => false;
  UIManager.getViewManagerConfig = () => ({ Commands: {}, Constants: {} });
  Object.assign(Linking, {
    addEventListener: (_, listener) => ({ remove: events.link.add(listener) }),
    getInitialURL: async () => phone.openedBy,
    openURL: (url) => phone.openURL(url),
    openSettings: () => phone.openSettings(),
  });
}
