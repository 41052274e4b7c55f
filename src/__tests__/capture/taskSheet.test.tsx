import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { listStoredTasks, openBrainstormWithTasks } from './captureActions';

async function openSheet(fields = {}, otherTasks = []) {
  const services = await openBrainstormWithTasks([{ title: 'Stamps', ...fields }, ...otherTasks]);
  await pressControl('Edit Stamps');
  return services;
}

async function readTask(services) {
  return (await listStoredTasks(services)).find(({ title }) => title === 'Stamps');
}

test.each([
  ['Tomorrow', '2027-01-13'],
  ['Later', null],
  ['Friday, 22 January', '2027-01-22'],
])('the day "%s" is saved at once', async (label, date) => {
  const services = await openSheet();
  await pressControl('Day, Today');
  await pressControl(label);
  expect(await readTask(services)).toMatchObject({ date });
});

test('a length is saved at once', async () => {
  const services = await openSheet();
  await pressControl('Length, 30 min');
  await pressControl('45 minutes');
  expect(await readTask(services)).toMatchObject({ estimateMin: 45 });
});

test('the star makes the task a priority', async () => {
  const services = await openSheet();
  await pressControl('Priority');
  expect(await readTask(services)).toMatchObject({ priority: 1 });
});

test('a fourth star is refused', async () => {
  await openSheet(
    {},
    [1, 2, 3].map((priority) => ({ title: `Task ${priority}`, priority })),
  );
  await pressControl('Priority');
  expect(screen.getByText('Up to 3 priorities')).toBeOnTheScreen();
});

test('Done completes the task', async () => {
  const services = await openSheet();
  await pressControl('Mark done');
  expect(await readTask(services)).toMatchObject({ status: 'done' });
});

test('Reopen reopens a dropped task', async () => {
  const services = await openSheet({ status: 'dropped' });
  await pressControl('Reopen');
  expect(await readTask(services)).toMatchObject({ status: 'open' });
});

test('Focus opens the setup for the task', async () => {
  await openSheet();
  await pressControl('Focus');
  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(screen.getByText('Stamps')).toBeOnTheScreen();
});

test('Drop drops the task', async () => {
  const services = await openSheet();
  await pressControl('Drop or delete');
  await pressControl('Drop');
  expect(await readTask(services)).toMatchObject({ status: 'dropped' });
});

test('Delete deletes the task', async () => {
  const services = await openSheet();
  await pressControl('Drop or delete');
  await pressControl('Delete');
  expect(await listStoredTasks(services)).toEqual([]);
});

test('a link in the notes opens', async () => {
  await openSheet();
  await enterText('Notes', 'Prices at www.example.com/stamps.');
  await pressControl('Open example.com/stamps');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com/stamps');
});
