import withExactAlarms from '../../../plugins/withExactAlarms';

jest.mock('expo/config-plugins', () => ({ withAndroidManifest: (config, applyMod) => applyMod(config) }));

function listPermissions(options) {
  const { modResults } = withExactAlarms({ modResults: { manifest: {} } }, options);
  return modResults.manifest['uses-permission'].map(({ $ }) => $);
}

test('exact alarms are granted at install by default', () => {
  expect(listPermissions()).toEqual([
    { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  ]);
});

test('isUserGranted declares only SCHEDULE_EXACT_ALARM, for every API level', () => {
  expect(listPermissions({ isUserGranted: true })).toEqual([
    { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
  ]);
});
