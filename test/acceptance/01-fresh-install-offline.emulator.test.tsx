/** @jest-environment ./test/backend/support/EmulatorPhoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { createEmulatorAccount } from '../backend/support/createEmulatorClient';
import {
  addTasksInBrainstorm,
  closeApp,
  createEmulatorPhone,
  launchApp,
  launchSignedIn,
  pressWhenShown,
  setOnline,
  submitCredentials,
  waitForFirestoreTasks,
} from '../backend/support/emulatorPhone';

const TITLES = ['Write thesis intro', 'Reply to landlord', 'Book dentist'];

async function expectTasksInBrainstorm() {
  await pressWhenShown('Plan');
  for (const title of TITLES) expect(await screen.findByText(title)).toBeOnTheScreen();
}

async function addTasksAsOfflineGuest(phone) {
  await setOnline(phone, false);
  launchApp(phone);
  await pressWhenShown('Continue without account');
  await addTasksInBrainstorm(TITLES);
  await closeApp();
}

test('tasks added on a fresh install offline are there after a relaunch', async () => {
  const phone = createEmulatorPhone();
  await addTasksAsOfflineGuest(phone);

  launchApp(phone);

  await expectTasksInBrainstorm();
});

test('they appear on a second device once the first is online and signed in', async () => {
  const { uid, credentials } = await createEmulatorAccount();
  const phone = createEmulatorPhone();
  await addTasksAsOfflineGuest(phone);
  launchApp(phone);

  await setOnline(phone, true);
  await pressWhenShown('Settings');
  await pressWhenShown('Sign in or create an account');
  await submitCredentials(credentials);
  await waitForFirestoreTasks(uid, TITLES.length);
  await closeApp();

  await launchSignedIn(createEmulatorPhone(), credentials);
  await expectTasksInBrainstorm();
});

test('a signed-in phone sends its offline tasks by itself when the network returns', async () => {
  const { uid, credentials } = await createEmulatorAccount();
  const phone = createEmulatorPhone();
  await launchSignedIn(phone, credentials);
  await setOnline(phone, false);
  await addTasksInBrainstorm(TITLES);
  await closeApp();
  launchApp(phone);
  await screen.findByLabelText('Settings');

  await setOnline(phone, true);
  await waitForFirestoreTasks(uid, TITLES.length);
  await closeApp();

  await launchSignedIn(createEmulatorPhone(), credentials);
  await expectTasksInBrainstorm();
});
