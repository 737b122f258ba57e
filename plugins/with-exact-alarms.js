const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Without one of these, Android 12 and later may deliver a notification up to an hour late.
 * USE_EXACT_ALARM exists from API level 33, is granted at installation and cannot be revoked.
 */
const PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

const PERMISSION_NAMES = PERMISSIONS.map((attributes) => attributes['android:name']);

/** Declares the exact-alarm permissions. `android.permissions` cannot express maxSdkVersion. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (element) => !PERMISSION_NAMES.includes(element.$['android:name']),
    );
    const alarmPermissions = PERMISSIONS.map((attributes) => ({ $: attributes }));
    manifest['uses-permission'] = [...otherPermissions, ...alarmPermissions];
    return modConfig;
  });
};
