import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const USE_EXACT_ALARM = 'android.permission.USE_EXACT_ALARM';
const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';

/** USE_EXACT_ALARM replaces SCHEDULE_EXACT_ALARM from API 33. `android.permissions` cannot set a maximum. */
const INSTALL_TIME_PERMISSIONS = [
  { $: { 'android:name': USE_EXACT_ALARM } },
  { $: { 'android:name': SCHEDULE_EXACT_ALARM, 'android:maxSdkVersion': '32' } },
];
const USER_GRANTED_PERMISSIONS = [{ $: { 'android:name': SCHEDULE_EXACT_ALARM } }];

interface ExactAlarmOptions {
  /** True leaves out USE_EXACT_ALARM, which Google Play can refuse. */
  isUserGranted?: boolean;
}

/** Without one of these permissions, the notification at the end of a timer can be an hour late. */
const withExactAlarms: ConfigPlugin<ExactAlarmOptions | undefined> = (config, { isUserGranted } = {}) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    const alarmPermissions = isUserGranted ? USER_GRANTED_PERMISSIONS : INSTALL_TIME_PERMISSIONS;
    manifest['uses-permission'] = [...otherPermissions, ...alarmPermissions];
    return manifestConfig;
  });

export default withExactAlarms;
