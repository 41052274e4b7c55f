import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';

import { listRowTitles, listStoredTasks, openBrainstormWithTasks } from './captureActions';

let services;
beforeEach(async () => {
  services = await openBrainstormWithTasks([
    { title: 'Library', date: '2027-01-11' },
    { title: 'Tax form', date: '2026-11-02' },
  ]);
});

test('unfinished tasks are offered and not moved', () => {
  expect(screen.getByText('2 unfinished from earlier')).toBeVisible();
  expect(listRowTitles()).toEqual([]);
});

test.each([
  ['Move “Library” to Today', { date: '2027-01-12', status: 'open' }],
  ['Move “Library” to Later', { date: null, status: 'open' }],
  ['Mark “Library” done', { date: '2027-01-11', status: 'done' }],
  ['Drop “Library”', { date: '2027-01-11', status: 'dropped' }],
])('a row action applies to its task: %s', async (label, expectedFields) => {
  await pressControl(/unfinished from earlier/);
  await pressControl(label);
  expect((await listStoredTasks(services)).find((task) => task.title === 'Library')).toMatchObject(
    expectedFields,
  );
});

test('one action moves all unfinished tasks', async () => {
  await pressControl(/unfinished from earlier/);
  await pressControl('Move 2 tasks to Today');
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await pressControl('Back to planning');
  expect(listRowTitles()).toEqual(['Library', 'Tax form']);
});
