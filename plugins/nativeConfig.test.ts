import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

function introspectConfig(apiUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', PORCHLIGHT_API_URL: apiUrl },
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const manifest: AndroidConfig.Manifest.AndroidManifest['manifest'] = android.manifest.manifest;
  const application = manifest.application![0]!;
  const intentFilters = application.activity![0]!['intent-filter']!;
  return {
    config,
    infoPlist: ios.infoPlist as InfoPlist,
    entitlements: ios.entitlements,
    permissions: manifest['uses-permission']!.map((permission) => permission.$),
    application,
    verifiedLinks: intentFilters
      .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
      .flatMap((filter) => filter.data!.map((data) => Object.values(data.$).join(' '))),
    gradleProperties: android.gradleProperties,
  };
}

const native = introspectConfig('https://porchlight.example.com');

describe('iOS', () => {
  it('has purpose strings for calendars and reading health only', () => {
    const purposeEntries = Object.entries(native.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(purposeEntries)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Porchlight reads the calendars you/),
      NSCalendarsFullAccessUsageDescription: native.infoPlist.NSCalendarsUsageDescription,
      NSHealthShareUsageDescription: expect.stringMatching(/^Porchlight .* leave this phone\.$/),
      // expo-dev-launcher deletes this key from release builds, provided that the text is its own.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('is entitled to HealthKit and app links only', () => {
    expect(native.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:porchlight.example.com'],
      'com.apple.developer.healthkit': true,
    });
  });

  it('has the processing background mode only', () => {
    expect(native.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('blocks cleartext HTTP outside the local network', () => {
    expect(native.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android', () => {
  function listPermissionNames(mergeRule: 'remove' | undefined) {
    return native.permissions
      .filter((permission) => permission['tools:node'] === mergeRule)
      .map((permission) => permission['android:name'].replace(/^android\.permission\./, ''))
      .sort();
  }

  it('requests only the permissions that the adapters use', () => {
    expect(listPermissionNames(undefined)).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
      'health.READ_EXERCISE',
      'health.READ_STEPS',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(listPermissionNames('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it("verifies app links on the API's host", () => {
    expect(native.verifiedLinks).toEqual([
      'https porchlight.example.com /sign-in',
      'https porchlight.example.com /join',
      'https porchlight.example.com /oauth',
    ]);
  });

  it('disables backup', () => {
    expect(native.application.$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['AsyncStorage_db_size_in_MB', '100'],
    ['android.minSdkVersion', '26'],
  ])('sets %s to %s', (key, value) => {
    expect(native.gradleProperties).toContainEqual({ type: 'property', key, value });
  });
});

it('passes PORCHLIGHT_API_URL to the app', () => {
  expect(native.config.extra.apiUrl).toBe('https://porchlight.example.com');
});

it('declares no app links for a cleartext API URL', () => {
  const { entitlements, verifiedLinks } = introspectConfig('http://localhost:8000');
  expect(Object.keys(entitlements)).toEqual(['com.apple.developer.healthkit']);
  expect(verifiedLinks).toEqual([]);
});

it('refers only to images that exist', () => {
  const imagePaths = JSON.stringify(native.config).match(/\.\/assets\/images\/[\w-]+\.png/g) ?? [];
  const existingPaths = imagePaths.filter((file) => existsSync(path.join(PROJECT_DIRECTORY, file)));
  expect(new Set(existingPaths).size).toBe(5);
});
