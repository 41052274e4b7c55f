/** @jest-environment ./test/backend/support/EmulatorPhoneEnvironment.js */
import { screen, waitFor } from '@testing-library/react-native';

import { createEmulatorAccount } from '../backend/support/createEmulatorClient';
import {
  addTasksInBrainstorm,
  closeApp,
  createEmulatorPhone,
  launchApp,
  launchSignedIn,
  pressWhenShown,
  setOnline,
  waitForFirestoreTasks,
} from '../backend/support/emulatorPhone';
import { listFirestoreDocuments } from '../backend/support/listFirestoreDocuments';
import { waitUntil } from '../backend/support/waitUntil';
import { isTextStored } from '../support/phones';

const TITLE = 'Write thesis intro';

async function launchWithSyncedTask() {
  const { uid, credentials } = await createEmulatorAccount();
  const phone = createEmulatorPhone();
  await launchSignedIn(phone, credentials);
  await addTasksInBrainstorm([TITLE]);
  await waitForFirestoreTasks(uid, 1);
  // Until the phone has stored the response, the task counts as unsynced, and Delete data elsewhere asks about it.
  await waitFor(() => expect(isTextStored(phone, '"isDirty":true')).toBe(false));
  return { uid, credentials, phone };
}

function waitForErasure(uid) {
  return waitUntil(async () => (await listFirestoreDocuments(uid)).length === 0);
}

async function confirmDeleteData() {
  await pressWhenShown('Settings');
  await pressWhenShown('Delete data');
  await pressWhenShown('Delete everything');
}

test('Delete data removes the local and server records and shows the empty state', async () => {
  const { uid, phone } = await launchWithSyncedTask();
  expect(isTextStored(phone, TITLE)).toBe(true);

  await confirmDeleteData();

  await screen.findByText('Your data has been deleted.');
  expect(await screen.findByLabelText('Plan your day')).toBeOnTheScreen();
  await closeApp();
  expect(isTextStored(phone, TITLE)).toBe(false);
  await waitForErasure(uid);
});

test('another device erases its copy at its next sync, and does not push it back', async () => {
  const { uid, credentials, phone } = await launchWithSyncedTask();
  await closeApp();
  await launchSignedIn(createEmulatorPhone(), credentials);
  await confirmDeleteData();
  await screen.findByText('Your data has been deleted.');
  await closeApp();

  launchApp(phone);

  await waitFor(() => expect(isTextStored(phone, TITLE)).toBe(false));
  await closeApp();
  await waitForErasure(uid);
});

test('offline, Delete data reports the failure, and succeeds on a retry', async () => {
  const { uid, phone } = await launchWithSyncedTask();
  await setOnline(phone, false);
  await confirmDeleteData();
  await screen.findByText(/^Nothing was deleted/);
  expect(isTextStored(phone, TITLE)).toBe(true);

  await setOnline(phone, true);
  await pressWhenShown('Delete everything');

  await screen.findByText('Your data has been deleted.');
  await closeApp();
  await waitForErasure(uid);
});
