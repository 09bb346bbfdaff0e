import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import easConfig from '../eas.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
      android: { manifest: AndroidManifest };
    };
  };
}

/** Runs every config plugin, as `expo prebuild` does, without writing native projects. */
function runIntrospection(variables: Record<string, string>) {
  const expoCli = require.resolve('expo/bin/cli');
  return spawnSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: { NODE_ENV: 'production', EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...variables },
  });
}

describe('the release configuration', () => {
  let config: IntrospectedConfig;
  let ios: IntrospectedConfig['_internal']['modResults']['ios'];
  let manifest: AndroidManifest['manifest'];

  function getAndroidPermissions(state: 'requested' | 'removed'): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
      .map(({ $ }) => $['android:name']);
  }

  beforeAll(() => {
    const { status, stdout, stderr } = runIntrospection({
      ...easConfig.build.production.env,
      API_URL: 'https://api.example.com',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    });
    if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
    config = JSON.parse(stdout);
    ios = config._internal.modResults.ios;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  it('asks iOS for when-in-use location and nothing else', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(
      /^Used only while the app is open/,
    );
  });

  it('declares no iOS background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('allows no plain HTTP on iOS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('asks Android for foreground location, network and vibration only', () => {
    expect(getAndroidPermissions('requested').sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it("removes background location and push from the libraries' Android manifests", () => {
    expect(getAndroidPermissions('removed')).toEqual(
      expect.arrayContaining([
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });

  it('disables Android backup', () => {
    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('gives each platform its own map key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  it('passes the API address to expo-constants', () => {
    expect(config.extra?.apiUrl).toBe('https://api.example.com');
  });

  it('declares no tracking and no data linked to the driver', () => {
    const privacyManifest = config.ios?.privacyManifests;

    expect(privacyManifest?.NSPrivacyTracking).toBe(false);
    expect(privacyManifest?.NSPrivacyCollectedDataTypes).toMatchObject([
      { NSPrivacyCollectedDataTypeLinked: false },
      { NSPrivacyCollectedDataTypeLinked: false },
    ]);
  });

  it('fails without the map keys, and names them', () => {
    const { status, stderr } = runIntrospection({
      ...easConfig.build.production.env,
      API_URL: 'https://api.example.com',
    });

    expect(status).not.toBe(0);
    expect(stderr).toContain('GOOGLE_MAPS_IOS_API_KEY is required');
    expect(stderr).toContain('GOOGLE_MAPS_ANDROID_API_KEY is required');
  });
});
