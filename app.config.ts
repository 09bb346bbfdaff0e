// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishPermissionTexts from './assets/locales/en.json';
import { version } from './package.json';
import { readBuildSettings } from './plugins/build-settings';
import { PRIVACY_MANIFEST } from './plugins/privacy-manifest';
import { PALETTES } from './src/constants/design';

const { isRelease, apiUrl, iosMapsApiKey, androidMapsApiKey, easProjectId } = readBuildSettings(
  process.env,
);

/** A development build has its own identifier, so it can never be uploaded to a store by mistake. */
const APPLICATION_ID = isRelease ? 'fr.creneau.app' : 'fr.creneau.app.dev';

/** Libraries and the project template declare these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: isRelease ? 'Créneau' : 'Créneau Dev',
  slug: 'creneau',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.light.accent,
    },
  },
  plugins: [
    // First in the list, because mods run in reverse order and this one must run last.
    './plugins/with-no-push-entitlement',
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishPermissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: PALETTES.light.accent },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: iosMapsApiKey, androidGoogleMapsApiKey: androidMapsApiKey },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        // Android crops the image to a circle 192 dp wide, which holds a square of 135 dp.
        imageWidth: 120,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    'expo-asset',
    'expo-font',
    'expo-sqlite',
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl, eas: { projectId: easProjectId } },
};

export default config;
