import { z } from 'zod';

import { TEST_NOW } from '@test/fakes/createFakeClock';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import {
  createAccountPhones,
  createGuestPhone,
  createPhone,
  TEST_CREDENTIALS,
  deleteTask,
  disposePhones,
  findStorageKeys,
  listTaskTitles,
  OTHER_CREDENTIALS,
  relaunchPhone,
  syncPhones,
} from '@test/support/phones';
import { seedRecord, seedTask } from '@test/support/seeds';
import { exportText, importText } from '@test/support/transfer';

const draftValue = { key: 'draft', schema: z.string(), defaultValue: '' };

let clock, backend, accountPhone, guest;

beforeEach(async () => {
  jest.useFakeTimers();
  ({
    clock,
    backend,
    phones: [accountPhone],
  } = await createAccountPhones());
  seedTask(accountPhone, { title: 'Account task' });
  await accountPhone.syncNow();
  backend.calls.length = 0;
  guest = await createGuestPhone({ clock, backend });
  seedTask(guest, { title: 'Guest task' });
  await guest.records.flush();
});
afterEach(disposePhones);

test('a guest makes no auth or function call', async () => {
  await relaunchPhone(guest);
  await guest.syncNow();
  await importText(guest.manager, await exportText(guest.manager));
  await guest.manager.deleteData();

  expect(backend.calls).toEqual([]);
  expect(guest.getStatus().phase).toBe('localOnly');
});

test('a launch does not wait for the network', async () => {
  backend.registerFunction('pullChanges', () => new Promise(() => {}));
  await accountPhone.launch();

  expect(listTaskTitles(accountPhone)).toEqual(['Account task']);
});

test('sign-in moves the guest’s records into the account', async () => {
  await guest.manager.signIn(TEST_CREDENTIALS);
  await syncPhones([guest, accountPhone]);

  expect(listTaskTitles(accountPhone)).toEqual(['Account task', 'Guest task']);
});

test('sign-in does not count tombstones as moved records', async () => {
  deleteTask(guest, seedTask(guest, { title: 'Deleted' }));

  expect(await guest.manager.signIn(TEST_CREDENTIALS)).toEqual({ movedRecordCount: 1 });
});

test('sign-in erases the guest’s namespace', async () => {
  await guest.manager.signIn(TEST_CREDENTIALS);

  expect(findStorageKeys(guest, /\/guest\//)).toEqual([]);
});

test('sign-in moves the guest’s local values', async () => {
  guest.localValues.setValue(draftValue, 'Half a thought');
  await guest.manager.signIn(TEST_CREDENTIALS);
  await relaunchPhone(guest);

  expect(guest.localValues.getValue(draftValue)).toBe('Half a thought');
});

test('the account’s settings win over the guest’s later ones', async () => {
  seedRecord(accountPhone, 'settings', { id: 'settings', defaultFocusMin: 50 });
  clock.setNow(TEST_NOW + 60_000);
  seedRecord(guest, 'settings', { id: 'settings', defaultFocusMin: 10, planReminderOn: true });
  await guest.manager.signIn(TEST_CREDENTIALS);
  await syncPhones([guest, accountPhone]);

  expect(guest.records.getRecord('settings', 'settings')).toMatchObject({
    defaultFocusMin: 50,
    planReminderOn: true,
  });
});

test('an edit made during the move reaches the account', async () => {
  const { records } = guest;
  guest.storage.setWriteListener((key) => {
    if (/user-.*segment/.test(key)) seedTask({ records }, { id: 'late', title: 'Late task', order: 1 });
  });
  await guest.manager.signIn(TEST_CREDENTIALS);

  expect(listTaskTitles(guest)).toContain('Late task');
});

test('the guest’s unparsable bytes are kept', async () => {
  await guest.storage.setItem(findStorageKeys(guest, /segment/)[0], 'not JSON');
  await guest.launch();
  await guest.manager.signIn(TEST_CREDENTIALS);

  expect(findStorageKeys(guest, /user-.*damaged/).map((key) => guest.storage.values.get(key))).toEqual([
    'not JSON',
  ]);
});

test('a crash at any write of the move loses nothing, and the launch finishes the move offline', async () => {
  const snapshots = [];
  guest.storage.setWriteListener(() => snapshots.push(Object.fromEntries(guest.storage.values)));
  await guest.manager.signIn(TEST_CREDENTIALS);
  // The first write stores the target account.
  const crashSnapshots = snapshots.slice(1);
  expect(crashSnapshots.length).toBeGreaterThan(3);

  for (const snapshot of crashSnapshots) {
    const phone = createPhone({ clock, backend, storage: createFakeStorage(snapshot) });
    phone.connectivity.setOnline(false);
    await phone.launch();
    expect(phone.manager.state.getState().user.email).toBe(TEST_CREDENTIALS.email);
    expect(listTaskTitles(phone).filter((title) => title === 'Guest task')).toHaveLength(1);
  }
});

test('a full disk fails the sign-in and leaves the guest unchanged', async () => {
  guest.storage.setWritesFailing((key) => key.includes('user-'));
  await expect(guest.manager.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({ code: 'storageFailed' });
  await relaunchPhone(guest);

  expect(guest.manager.state.getState().user).toBeNull();
  expect(listTaskTitles(guest)).toEqual(['Guest task']);
});

test('a guest’s records survive joining an account whose kept copy predates Delete data', async () => {
  seedTask(accountPhone, { title: 'Kept change' });
  await accountPhone.manager.signOut();
  await accountPhone.manager.continueAsGuest();
  seedTask(accountPhone, { title: 'Made as a guest' });
  clock.setNow(TEST_NOW + 60_000);
  await guest.manager.signIn(TEST_CREDENTIALS);
  await guest.manager.deleteData();

  await accountPhone.manager.signIn(TEST_CREDENTIALS);
  await accountPhone.syncNow();
  expect(listTaskTitles(accountPhone)).toEqual(['Made as a guest']);
});

test('wrong credentials leave the guest unchanged', async () => {
  await expect(guest.manager.signIn({ ...TEST_CREDENTIALS, password: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCredentials',
  });

  expect(listTaskTitles(guest)).toEqual(['Guest task']);
});

describe('a sign-in that takes 20 seconds', () => {
  const SIGN_IN_DURATION_MS = 20_000;
  let outcome;

  beforeEach(() => {
    backend.interceptNextAuthRequest(
      'signIn',
      (runRequest) => new Promise((resolve) => setTimeout(() => resolve(runRequest()), SIGN_IN_DURATION_MS)),
    );
    outcome = guest.manager.signIn(TEST_CREDENTIALS).catch((error) => error);
  });

  test('times out after 15 seconds', async () => {
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  test('does not disturb the next sign-in', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    await guest.manager.signUp(OTHER_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(SIGN_IN_DURATION_MS);

    expect(guest.getStatus().phase).toBe('synced');
  });

  test('changes nothing when it succeeds', async () => {
    await jest.advanceTimersByTimeAsync(SIGN_IN_DURATION_MS);

    expect(guest.manager.state.getState().user).toBeNull();
  });
});
