import appJson from '../../../app.json';
import withAsyncStorageSize from '../../../plugins/withAsyncStorageSize';

const ANDROID_DEFAULT_SIZE_MB = 6;

test('the app config raises the size limit of AsyncStorage on Android', async () => {
  const [, options] = appJson.expo.plugins.find(([name]) => name.includes('withAsyncStorageSize'));
  const { mods } = withAsyncStorageSize({}, options);

  const { modResults } = await mods.android.gradleProperties({ modResults: [], modRequest: {} });

  const property = modResults.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(property.value)).toBeGreaterThan(ANDROID_DEFAULT_SIZE_MB);
});
