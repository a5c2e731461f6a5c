const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const { ios: purposeStrings } = require('./locales/native/en.json');

const APPLICATION_ID = 'com.shelfroute.app';
const PRIMARY_COLOR = '#2B6CA8';

/** Absolute paths stay valid when another Expo project extends this configuration. */
const resolvePath = (relativePath) => path.join(__dirname, relativePath);

/** Notifications are local, so the push entitlement that expo-notifications adds is removed. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Shelfroute',
  slug: 'shelfroute',
  version: require('./package.json').version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: resolvePath('assets/icon.png'),
  locales: {
    en: require('./locales/native/en.json'),
    ru: require('./locales/native/ru.json'),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...purposeStrings,
      CFBundleAllowMixedLocalizations: true,
      // Only the development server on the local network may be reached without TLS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy customer data off the phone, and restore a stale send queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    withoutPushEntitlement,
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-background-task',
    'expo-camera',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolvePath('assets/notification-icon.png'), color: PRIMARY_COLOR },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/adaptive-icon.png'),
        imageWidth: 240,
        backgroundColor: PRIMARY_COLOR,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY },
    ],
  ],
};
