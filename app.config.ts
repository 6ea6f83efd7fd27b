import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';
import { version } from './package.json';
import { readSettings } from './scripts/build-settings';
import { schemaDigest } from './scripts/schema-digest';
import { colors } from './src/styles/colors';

const IDENTIFIER = 'app.paitor.rider';
const BRAND_COLOR = colors.action;

/** `config` is app.json, where `eas init` writes the project's id and owner. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim();
  return {
    ...config,
    name: 'PaiTor',
    slug: 'paitor',
    scheme: 'paitor',
    version,
    orientation: 'portrait',
    icon: './assets/icon.png',
    locales: { en: './assets/locales/en.json', th: './assets/locales/th.json' },
    ios: {
      bundleIdentifier: IDENTIFIER,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: IDENTIFIER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'SYSTEM_ALERT_WINDOW',
        'RECORD_AUDIO',
      ].map((name) => `android.permission.${name}`),
    },
    web: { favicon: './assets/favicon.png' },
    plugins: [
      './scripts/without-push.ts',
      // Built with Xcode 27, an app with no scene manifest fails at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
      ['expo-localization', { supportedLocales: ['th', 'en'] }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // It links CoreMotion, and App Store Connect rejects a build that does so without a purpose string.
          motionUsagePermission: english.ios.NSMotionUsageDescription,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: english.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: english.ios.NSPhotoLibraryUsageDescription,
          savePhotosPermission: english.ios.NSPhotoLibraryAddUsageDescription,
          // The app only saves a picture, and Google Play refuses read access that an app does not need.
          granularPermissions: [],
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ],
    extra: {
      ...readSettings(process.env),
      hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
      schemaDigest: schemaDigest(),
      eas: { projectId: process.env.EAS_PROJECT_ID || config.extra?.eas?.projectId },
    },
  };
}
