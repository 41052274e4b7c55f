import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { listRowTitles, openBrainstormWithTasks } from './captureActions';

const TASKS = [
  { title: 'Renew passport' },
  { title: 'Fix the tap', label: 'home', steps: [{ id: 'washer', title: 'Buy a washer' }] },
  { title: 'Read Hobsbawm', label: 'uni' },
  { title: 'History essay', label: 'Uni', dueDate: '2027-01-30' },
];

async function openLater(tasks = TASKS) {
  await openBrainstormWithTasks(tasks.map((task) => ({ ...task, date: null })));
  await pressControl(/^Later, /);
}

test('tasks are grouped by label, with the nearest deadline first', async () => {
  await openLater();
  expect(listRowTitles()).toEqual(['History essay', 'Read Hobsbawm', 'Fix the tap', 'Renew passport']);
});

test('a label chip filters the list', async () => {
  await openLater();
  await pressControl('home, 1 task');
  expect(listRowTitles()).toEqual(['Fix the tap']);
});

test('the filter ends when its label has no task left', async () => {
  await openLater();
  await pressControl('home, 1 task');
  await pressControl('Complete Fix the tap');
  expect(listRowTitles()).toEqual(['History essay', 'Read Hobsbawm', 'Renew passport']);
});

test('the search finds a step and shows it', async () => {
  await openLater();
  await enterText('Search Later', 'washer');
  expect(listRowTitles()).toEqual(['Fix the tap']);
  expect(screen.getByText('Buy a washer')).toBeOnTheScreen();
});

test('a list without labels has no headings', async () => {
  await openLater([{ title: 'Renew passport' }]);
  expect(screen.queryByText(/No label/)).toBeNull();
});
