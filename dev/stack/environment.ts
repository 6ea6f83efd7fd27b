import { EMULATOR_PORTS, LOOPBACK, PROJECT_ID } from './addresses';

/** Points this process, and those that it starts, at the emulators and away from the internet. */
export function enterLocalEnvironment(): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${EMULATOR_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${EMULATOR_PORTS.auth}`,
    // Otherwise Google's auth library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'local',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'local',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  });
}

/** Settings for a production build that is only inspected, never run. */
export function enterReleaseEnvironment(): void {
  enterLocalEnvironment();
  Object.assign(process.env, {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
    EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
    EXPO_PUBLIC_SUPPORT_CONTACT: 'https://example.com/support',
  });
}
