import { act, screen } from '@testing-library/react-native';

import { MAX_ACCOUNT_RECORD_COUNT } from '@/contracts/limits';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { enterText, pressControl } from '@test/support/interactions';
import { addTask } from '@test/support/addTask';
import {
  advanceTime,
  openLink,
  readStoredRecords,
  renderApp,
  settleApp,
  TEST_CREDENTIALS,
} from '@test/support/renderApp';

import { setOffline, TEST_UID } from './settingsActions';

async function openSyncScreen() {
  await openLink('settings');
  await settleApp(1000);
  await pressControl('Sync');
}

async function addTaskOffline(title) {
  const services = await renderApp({ account: 'free', link: 'plan' });
  await setOffline(services);
  await addTask(title);
  return services;
}

test('tells a guest that everything is saved on this phone', async () => {
  await renderApp({ link: 'settings' });
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('shows the last sync', async () => {
  await renderApp({ account: 'free' });
  await openSyncScreen();
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText('Today, 09:00')).toBeOnTheScreen();
});

test('counts and marks the pending changes offline', async () => {
  await addTaskOffline('Book dentist');
  expect(screen.getByText('Offline · 1 change saved on this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
});

test('hides the banner and the mark once the changes have synced', async () => {
  const services = await addTaskOffline('Book dentist');
  await act(async () => services.connectivity.setOnline(true));
  await advanceTime(services, 3000);
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
  expect(screen.queryByLabelText('Waiting to sync')).toBeNull();
});

test('lists the pending records', async () => {
  await addTaskOffline('Book dentist');
  await openSyncScreen();
  expect(screen.getByText('Book dentist')).toBeOnTheScreen();
});

test('names a pending timebox after its task', async () => {
  await addTaskOffline('Book dentist 3pm');
  await openSyncScreen();
  expect(screen.getByText('Timebox')).toBeOnTheScreen();
  expect(screen.getAllByText('Book dentist')).toHaveLength(2);
});

test('fetches another device’s changes on Sync now', async () => {
  const services = await renderApp({ account: 'free' });
  await openSyncScreen();
  services.backend.writeServerRecord(TEST_UID, 'settings', 'settings', { defaultFocusMin: 50 });
  await pressControl('Sync now');
  expect((await readStoredRecords(services)).getRecord('settings', 'settings')).toMatchObject({
    defaultFocusMin: 50,
  });
});

test('says that it is retrying when the server fails', async () => {
  const services = await renderApp({ account: 'free', link: 'plan' });
  services.backend.registerFunction('pushChanges', () => {
    throw new FunctionError('internal', 'Injected failure');
  });
  await addTask('Book dentist');
  await advanceTime(services, 3000);
  expect(screen.getByText('1 change waiting · trying again')).toBeOnTheScreen();
});

test('tells the user when a write fails', async () => {
  const services = await renderApp({ link: 'plan' });
  services.storage.setWritesFailing(true);
  await addTask('Book dentist');
  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});

describe('a rejected task', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ account: 'free', link: 'plan' });
    services.backend.setRecordCount(TEST_UID, MAX_ACCOUNT_RECORD_COUNT);
    await addTask('Book dentist');
    await advanceTime(services, 3000);
    await pressControl('1 item couldn’t sync. Details');
  });

  test('shows the reason', () => {
    expect(screen.getByText(/Your account is full/)).toBeOnTheScreen();
  });

  test('syncs on Try again', async () => {
    services.backend.setRecordCount(TEST_UID, 0);
    await pressControl('Try again: Book dentist');
    await advanceTime(services, 3000);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

test('keeps the changes of a revoked sign-in and syncs them after signing in again', async () => {
  const services = await renderApp({ account: 'free', link: 'plan' });
  services.backend.revokeUser(TEST_UID);
  await addTask('Book dentist');
  await advanceTime(services, 3000);
  await pressControl('Sign in again to keep syncing. Details');
  await pressControl('Sign in again');
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Sign in');
  await advanceTime(services, 3000);
  expect(services.backend.listRecords(TEST_UID)).toMatchObject([{ fields: { title: 'Book dentist' } }]);
});
