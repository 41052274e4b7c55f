import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { listRowTitles, openBrainstormWithTasks } from './captureActions';

test('search covers the titles and notes of every day', async () => {
  await openBrainstormWithTasks([
    { title: 'Café rota', date: '2026-03-02', status: 'done' },
    { title: 'Meet the tutor', date: null, notes: 'At the CAFE' },
    { title: 'Stamps' },
  ]);
  await pressControl('Search tasks');
  await enterText('Search all tasks', 'cafe');
  expect(listRowTitles()).toEqual(['Meet the tutor', 'Café rota']);
});

test('a query with no match suggests fewer words', async () => {
  await openBrainstormWithTasks([{ title: 'Stamps' }]);
  await pressControl('Search tasks');
  await enterText('Search all tasks', 'envelopes');
  expect(screen.getByText('Try fewer words, or just the start of one.')).toBeOnTheScreen();
});
