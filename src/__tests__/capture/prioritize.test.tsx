import { screen } from '@testing-library/react-native';

import { listDayTasks } from '@/repositories/tasks';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

function openPrioritize(tasks) {
  return renderApp({
    link: 'plan?step=prioritize',
    seed: (context) => tasks.forEach((task) => seedTask(context, task)),
  });
}

const listStoredTasks = async (services) => listDayTasks(await readStoredRecords(services), TEST_TODAY);

test('a star makes the task a priority', async () => {
  await openPrioritize([{ title: 'Essay' }, { title: 'Gym' }]);
  await pressControl('Star Gym');
  expect(screen.getByLabelText('Star Gym')).toBeChecked();
  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('a day whose tasks are all done is not asked for its first tasks', async () => {
  await openPrioritize([{ title: 'Essay', status: 'done' }]);
  expect(screen.getByText('Nothing left to rank')).toBeVisible();
});

test('Undo of an unstar restores the rank', async () => {
  const services = await openPrioritize([
    { title: 'A', priority: 1 },
    { title: 'B', priority: 2 },
  ]);
  await pressControl('Star A');
  await pressControl('Undo');
  expect((await listStoredTasks(services)).map((task) => task.priority)).toEqual([1, 2]);
});

test('Undo of an unstar says so when three other tasks have the stars', async () => {
  await openPrioritize([
    { title: 'A', priority: 1 },
    { title: 'B', priority: 2 },
    { title: 'C', priority: 3 },
    { title: 'D' },
  ]);
  await pressControl('Star A');
  await pressControl('Star D');
  await pressControl('Undo');
  expect(
    screen.getByText('Couldn’t restore the star of “A”. You already have 3 priorities.'),
  ).toBeOnTheScreen();
});

test('taps reorder the unstarred tasks', async () => {
  const services = await openPrioritize([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
  await pressControl('Reorder C');
  await pressControl('Move to top');
  await pressControl('Move down');
  expect((await listStoredTasks(services)).map((task) => task.title)).toEqual(['A', 'C', 'B']);
});

test('taps reorder the priorities', async () => {
  const services = await openPrioritize([
    { title: 'A', priority: 1 },
    { title: 'B', priority: 2 },
  ]);
  await pressControl('Reorder B');
  await pressControl('Move up');
  expect((await listStoredTasks(services)).map((task) => task.priority)).toEqual([2, 1]);
});

test('a list of 1,000 mounts only its first rows', async () => {
  await openPrioritize(Array.from({ length: 1000 }, (_, index) => ({ title: `Task ${index}` })));
  expect(screen.getAllByLabelText(/^Star /).length).toBeLessThan(60);
});

test('an empty day leads to the input', async () => {
  await openPrioritize([]);
  await pressControl('Add tasks');
  expect(screen.getByLabelText('Add a task')).toBeOnTheScreen();
});
