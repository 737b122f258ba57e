const { version } = require('./package.json');

const APPLICATION_ID = 'app.evenbench';
const ACCENT_COLOR = '#FFBE2E';
const SCOREBOARD_COLOR = '#1D2480';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Evenbench',
  slug: 'evenbench',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: true,
    // Expo's template and the libraries' own manifests declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    './plugins/with-exact-alarms.js',
    './plugins/without-push-entitlement.js',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: SCOREBOARD_COLOR,
        sounds: ['./assets/sounds/prepare_subs.wav', './assets/sounds/silence.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: SCOREBOARD_COLOR,
      },
    ],
  ],
};
