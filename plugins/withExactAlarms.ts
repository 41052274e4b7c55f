import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** USE_EXACT_ALARM replaces SCHEDULE_EXACT_ALARM from API 33. `android.permissions` cannot set a maximum. */
const PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  { $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' } },
];

/** Without these permissions, the notification at the end of a timer can be an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS];
    return manifestConfig;
  });

export default withExactAlarms;
