import { screen, within } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import { deleteTask } from '@/repositories/tasks';
import { enterText, pressControl } from '@test/support/interactions';
import { openLink, renderApp, settleApp, suspendApp, TEST_CREDENTIALS } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

import { seedHabit } from '../habits/seedHabit';

function seedTasks(context) {
  seedTask(context, { id: 'stamps', title: 'Stamps' });
  seedTask(context, { id: 'milk', title: 'Milk' });
}

async function completeTask(account = 'guest') {
  const services = await renderApp({ account, seed: seedTasks, link: 'plan?step=brainstorm' });
  await pressControl('Complete Stamps');
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
  return services;
}

/** The Undo of a restore stays on Settings when Recently deleted closes. */
async function showUndoOnSettings(account) {
  const seed = (context) => deleteTask(context, seedTask(context, { title: 'Stamps' }));
  await renderApp({ account, seed, link: 'settings' });
  await pressControl('Recently deleted');
  await pressControl('Restore Stamps');
  await pressControl('Back');
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
}

const getStripStyle = () => StyleSheet.flatten(screen.getByTestId('toast').props.style);

async function deleteOnOtherPhone(services, taskId) {
  await settleApp(2500);
  const { fields } = services.backend.listRecords('uid1').find(({ id }) => id === taskId);
  services.backend.writeServerRecord('uid1', 'task', taskId, { ...fields, deleted: true });
  await suspendApp(services, 1000);
  await settleApp(1000);
}

test.each(['Habits', 'Settings'])('a toast does not follow the user to %s', async (label) => {
  await completeTask();
  await pressControl(label);
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('the toast of an action that closes its screen shows on the screen below', async () => {
  await renderApp({ link: 'habits', seed: (context) => seedHabit(context, { name: 'Stretch' }) });
  await pressControl(/^Stretch, Start/);
  await pressControl(/^Archive/);
  expect(screen.getByText('Habit archived')).toBeOnTheScreen();
});

test('a tap on the message dismisses the toast', async () => {
  await completeTask();
  await pressControl('Hide message');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo is dismissed when another phone deletes its task', async () => {
  const services = await completeTask('free');
  await deleteOnOtherPhone(services, 'stamps');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo stays when another phone deletes a different task', async () => {
  const services = await completeTask('free');
  await deleteOnOtherPhone(services, 'milk');
  expect(screen.queryByText('Milk')).toBeNull();
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('Undo is dismissed on sign-out', async () => {
  await showUndoOnSettings('free');
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  expect(screen.getByLabelText('Continue without account')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo is dismissed on Delete data', async () => {
  await showUndoOnSettings('guest');
  await pressControl('Delete data');
  await pressControl('Delete everything');
  expect(screen.getByText('Your data has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo is dismissed when another phone uses Delete data', async () => {
  const services = await completeTask('free');
  await settleApp(2500);
  const request = { formatVersion: FORMAT_VERSION, dataEpoch: 0 };
  await services.functions.callFunction('deleteAccountData', request, { uid: 'uid1' });
  await suspendApp(services, 1000);
  await settleApp(1000);
  expect(screen.queryByText('Milk')).toBeNull();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo is dismissed when a sign-in completes after its screen has closed', async () => {
  const { backend } = await renderApp({ seed: seedTasks, link: 'settings' });
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  backend.interceptNextAuthRequest('signUp', (runRequest) => release.then(runRequest));
  await pressControl('Sign in or create an account');
  await pressControl('New here? Create an account');
  await enterText('Email', TEST_CREDENTIALS.email);
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressControl('Create account');
  await openLink('plan?step=brainstorm');
  await pressControl('Complete Stamps');
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();

  releaseRequest();
  await settleApp(1000);
  expect(screen.getByText(/^Signed in/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('the strip of a one-line toast adds no height to its screen', async () => {
  await completeTask();
  const { minHeight, marginTop } = getStripStyle();
  expect(minHeight + marginTop).toBe(0);
});

test('an open sheet draws the toast in place of its screen', async () => {
  await showUndoOnSettings('guest');
  await pressControl('Delete data');
  expect(screen.getAllByLabelText('Undo', { includeHiddenElements: true })).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByLabelText('Undo')).toBeOnTheScreen();
});

test('on a screen without a dock, the toast is above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 260 }));
  await showUndoOnSettings('guest');
  expect(getStripStyle().paddingBottom).toBeGreaterThan(260);
});
