import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { listStoredTasks, openBrainstormWithTasks } from './captureActions';

async function openSheet(fields = {}) {
  const services = await openBrainstormWithTasks([
    { title: 'Essay', ...fields },
    { title: 'Reading', label: 'uni', date: null },
  ]);
  await pressControl('Edit Essay');
  return services;
}

const readTask = async (services) => (await listStoredTasks(services)).find(({ title }) => title === 'Essay');

test('a long length names its sittings', async () => {
  await openSheet({ estimateMin: null });
  await pressControl('Length, Not set');
  await pressControl('600 minutes');
  expect(screen.getByLabelText('Length, 10h, in 2h sittings')).toBeOnTheScreen();
});

test('a length can be removed', async () => {
  const services = await openSheet();
  await pressControl('Length, 30 min');
  await pressControl('Remove length');
  expect((await readTask(services)).estimateMin).toBeFalsy();
});

test('a deadline leaves the day unchanged', async () => {
  const services = await openSheet();
  await pressControl('Deadline, None');
  await pressControl('Friday, 22 January');
  expect(await readTask(services)).toMatchObject({ dueDate: '2027-01-22', date: '2027-01-12' });
});

test('the label of another task is offered', async () => {
  const services = await openSheet();
  await pressControl('Label, None');
  await pressControl('uni');
  expect(await readTask(services)).toMatchObject({ label: 'uni' });
});

test('a typed label is saved without its hash sign', async () => {
  const services = await openSheet();
  await pressControl('Label, None');
  await enterText('Label name', '#home ');
  expect(await readTask(services)).toMatchObject({ label: 'home' });
});

test('Brainstorm offers a due task from Later', async () => {
  const services = await openBrainstormWithTasks([{ title: 'Essay', date: null, dueDate: '2027-01-14' }]);
  await pressControl(/Essay.*Due in 2 days/);
  await pressControl('Move Essay to Today');
  expect(await readTask(services)).toMatchObject({ date: '2027-01-12' });
});
