import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

let config;
let infoPlist;
let entitlements;
let manifest;

// Introspection runs every config plugin without writing the native projects.
beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const options = { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } };
  config = JSON.parse(execFileSync(process.execPath, args, options));
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

describe('iOS', () => {
  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  test('asks for neither the microphone nor any other protected resource', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('includes stored data in the backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  test('requests exact alarms, and no microphone, storage or overlay permission', () => {
    const permissions = manifest['uses-permission'].map((element) => element.$);
    const requested = permissions.filter((permission) => permission['tools:node'] !== 'remove');

    expect(new Set(requested)).toEqual(
      new Set([
        { 'android:name': 'android.permission.INTERNET' },
        { 'android:name': 'android.permission.MODIFY_AUDIO_SETTINGS' },
        {
          'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
          'android:maxSdkVersion': '32',
        },
        { 'android:name': 'android.permission.USE_EXACT_ALARM' },
        { 'android:name': 'android.permission.VIBRATE' },
      ]),
    );
  });

  test('declares no background audio service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test('includes stored data in the backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test('uses the Evenbench mark as the notification icon', () => {
    expect(manifest.application[0]['meta-data'].map((element) => element.$)).toContainEqual({
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    });
  });
});

test('bundles the sounds under the file names that notifications use', () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');

  expect(sounds.filter(existsSync).map((sound) => path.basename(sound))).toEqual([
    'prepare_subs.wav',
    'silence.wav',
  ]);
});
