import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';

import { listRowTitles, listStoredTasks, openBrainstormWithTasks } from './captureActions';

let services;
beforeEach(async () => {
  services = await openBrainstormWithTasks([{ title: 'Stamps', notes: 'First class' }]);
  await pressControl('Edit Stamps');
});

test('saves notes, estimate, day and status', async () => {
  await enterText('Notes', '');
  await pressControl('45 minutes');
  await pressControl('Tomorrow');
  await pressControl('Dropped');
  await pressControl('Save');
  expect(await listStoredTasks(services)).toMatchObject([
    { notes: null, estimateMin: 45, date: '2027-01-13', status: 'dropped' },
  ]);
});

test('never parses a saved title', async () => {
  await enterText('Title', 'Stamps tomorrow 45m');
  await pressControl('Save');
  expect(await listStoredTasks(services)).toMatchObject([
    { title: 'Stamps tomorrow 45m', estimateMin: 30, date: '2027-01-12' },
  ]);
});

test('saves on close', async () => {
  await enterText('Title', 'Envelopes');
  await pressControl('Close');
  expect(screen.getByText('Saved “Envelopes”')).toBeVisible();
  expect(listRowTitles()).toEqual(['Envelopes']);
});

test('Undo reverts a save', async () => {
  await enterText('Title', 'Envelopes');
  await pressControl('Close');
  await pressControl('Undo');
  expect(listRowTitles()).toEqual(['Stamps']);
});

test.each([
  ['Give the task a title.', ' \u200b'],
  ['A title holds 200 characters. Put the rest in the notes.', 'a'.repeat(201)],
])('keeps an invalid title and says: %s', async (message, title) => {
  await enterText('Title', title);
  await pressControl('Save');
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Title').props.value).toBe(title);
});

test('deletes the task', async () => {
  await pressControl('Delete');
  expect(screen.getByText('Deleted “Stamps”')).toBeVisible();
  expect(await listStoredTasks(services)).toEqual([]);
});
