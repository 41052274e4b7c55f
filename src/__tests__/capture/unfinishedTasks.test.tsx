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
  expect(screen.getByText('2 unfinished')).toBeVisible();
  expect(listRowTitles()).toEqual([]);
});

test.each([
  [['Move Library to Today'], { date: '2027-01-12', status: 'open' }],
  [['Edit Library', 'Day, Yesterday', 'Later'], { date: null, status: 'open' }],
  [['Complete Library'], { date: '2027-01-11', status: 'done' }],
  [['Edit Library', 'Drop or delete', 'Drop'], { date: '2027-01-11', status: 'dropped' }],
])('a row action applies to its task: %s', async (labels, expectedFields) => {
  await pressControl(/unfinished from earlier/);
  for (const label of labels) await pressControl(label);
  expect((await listStoredTasks(services)).find((task) => task.title === 'Library')).toMatchObject(
    expectedFields,
  );
});

test('one action moves all unfinished tasks', async () => {
  await pressControl(/unfinished from earlier/);
  await pressControl('Move all to Today');
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await pressControl('Back to planning');
  expect(listRowTitles()).toEqual(['Library', 'Tax form']);
});
