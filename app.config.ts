import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.porchlight';
const APP_LINK_PATHS = ['/sign-in', '/join', '/oauth'];

const LIGHT_BACKGROUND = '#FDFBF7';
const DARK_BACKGROUND = '#171A19';
const PRIMARY_COLOR = '#3B6B64';

const CALENDAR_PURPOSE =
  'Porchlight reads the calendars you choose, to show your days together and spot overlaps. ' +
  'Titles, times and places are saved to your account. It never changes your calendars.';
const HEALTH_PURPOSE =
  "Porchlight reads today's steps and workouts, to skip a fitness reminder when you've already " +
  'been active. They never leave this phone.';

const apiUrl = process.env.PORCHLIGHT_API_URL;
// iOS and Android verify app links over HTTPS only.
const appLinkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Porchlight',
  slug: 'porchlight',
  scheme: 'porchlight',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { typedRoutes: false },
  extra: { apiUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold the household's cached data without the session that owns it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_STEPS',
    ],
    // Declared by the project template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: appLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PATHS.map((pathPrefix) => ({
              scheme: 'https',
              host: appLinkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  plugins: [
    './plugins/withoutUnusedIosCapabilities',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-calendar', { calendarPermission: CALENDAR_PURPOSE, remindersPermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: HEALTH_PURPOSE,
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    'react-native-health-connect',
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['./plugins/withAsyncStorageSize', { megabytes: 100 }],
    'expo-background-task',
    'expo-web-browser',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
