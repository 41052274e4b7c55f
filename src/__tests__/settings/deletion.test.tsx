import { screen } from '@testing-library/react-native';

import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { enterText, pressControl } from '@test/support/interactions';
import { suspendApp, TEST_CREDENTIALS } from '@test/support/renderApp';

import { openSettings, readTaskTitles, setOffline, TEST_UID } from './settingsActions';

test('erases a guest’s data offline', async () => {
  const services = await openSettings('guest');
  await setOffline(services);
  await pressControl('Delete data');
  await pressControl('Delete everything');
  expect(await readTaskTitles(services)).toEqual([]);
});

test('deletes the phone’s copy of an export', async () => {
  const { files } = await openSettings('guest');
  await pressControl('Delete data');
  files.deleteSharedFiles.mockClear();
  await pressControl('Delete everything');
  expect(files.deleteSharedFiles).toHaveBeenCalled();
});

test('reports a failure for an account and keeps its data', async () => {
  const services = await openSettings('free');
  await setOffline(services);
  await pressControl('Delete data');
  await pressControl('Delete everything');
  expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  expect(await readTaskTitles(services)).toEqual(['Book dentist']);
});

test('replaces an unknown outcome with the real one at the next sync', async () => {
  const services = await openSettings('free');
  const deleteAccountData = services.backend.failFunction('deleteAccountData');
  await pressControl('Delete data');
  await pressControl('Delete everything');
  expect(screen.getByText(/either deleted in full or untouched/)).toBeOnTheScreen();

  deleteAccountData(TEST_UID, { formatVersion: FORMAT_VERSION, dataEpoch: 0 });
  await suspendApp(services, 1000);
  expect(screen.queryByText(/either deleted in full or untouched/)).toBeNull();
  expect(screen.getByText(/^Your account’s data was deleted/)).toBeOnTheScreen();
});

test('says so when another phone has deleted the data', async () => {
  const services = await openSettings('free');
  await services.functions.callFunction(
    'deleteAccountData',
    { formatVersion: FORMAT_VERSION, dataEpoch: 0 },
    { uid: TEST_UID },
  );
  await suspendApp(services, 1000);
  expect(screen.getByText(/^Your account’s data was deleted/)).toBeOnTheScreen();
});

test('keeps the account when the password is wrong', async () => {
  const { backend } = await openSettings('free');
  await pressControl('Delete account');
  await enterText('Password', 'incorrect');
  await pressControl('Delete my account');
  expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
  expect(backend.hasUser(TEST_UID)).toBe(true);
});

test('deletes the records and the user', async () => {
  const { backend } = await openSettings('free');
  await pressControl('Delete account');
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Delete my account');
  expect(backend.listRecords(TEST_UID)).toEqual([]);
  expect(backend.hasUser(TEST_UID)).toBe(false);
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});
