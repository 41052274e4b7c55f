import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { pressControl } from '@test/support/interactions';
import { renderApp, settleApp, suspendApp } from '@test/support/renderApp';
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

test('with the keyboard up, a toast is above the keyboard and leaves the header free', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 260 }));
  await completeTask();
  const { top, bottom } = StyleSheet.flatten(screen.getByTestId('toast').props.style);
  expect(top).toBeUndefined();
  expect(bottom).toBeGreaterThan(260);
});
