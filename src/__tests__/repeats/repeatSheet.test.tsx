import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { addSeries } from '@test/support/series';

async function openTaskSheet(draft) {
  const services = await renderApp({
    link: 'plan?step=brainstorm',
    seed: (context) => addSeries(context, draft),
  });
  await pressControl('Edit Gym');
  return services;
}

async function readTasks(services, date) {
  return (await readStoredRecords(services)).listByDate('task', date);
}

function listPreviewLabels() {
  return screen
    .getAllByLabelText(/^Repeats on /)
    .map(({ props }) => props.accessibilityLabel.replace('Repeats on ', ''));
}

test('the picker shows the next three dates of the chosen weekdays', async () => {
  await openTaskSheet({ recurrence: undefined });
  for (const label of ['Repeat, Never', 'Week', 'Saturday']) await pressControl(label);
  expect(listPreviewLabels()).toEqual(['Tuesday, 12 January', 'Saturday, 16 January', 'Tuesday, 19 January']);
});

test('a saved repeat shows in its row and generates the next task', async () => {
  const services = await openTaskSheet({ recurrence: undefined });
  for (const label of ['Repeat, Never', 'Week', 'Save repeat']) await pressControl(label);
  expect(screen.getByLabelText('Repeat, Every Tue')).toBeOnTheScreen();
  expect(await readTasks(services, '2027-01-19')).toMatchObject([{ title: 'Gym' }]);
});

test('an end before the first date cannot be saved', async () => {
  await openTaskSheet({ recurrence: undefined });
  for (const label of ['Repeat, Never', 'Ends, Never', 'Monday, 4 January']) await pressControl(label);
  expect(screen.getByLabelText('Save repeat')).toBeDisabled();
});

test('an edit stays on this one unless the user extends it', async () => {
  const services = await openTaskSheet();
  await enterText('Title', 'Swim');
  expect(screen.getByLabelText('This one')).toBeSelected();
  expect(await readTasks(services, '2027-01-13')).toMatchObject([{ title: 'Gym' }]);
});

test('"This and following" also covers the edits that come after it', async () => {
  const services = await openTaskSheet();
  await enterText('Title', 'Sw');
  await pressControl('This and following');
  await enterText('Title', 'Swim');
  expect(await readTasks(services, '2027-01-13')).toMatchObject([{ title: 'Swim' }]);
});

test('"This and following" covers a step that closing the sheet adds', async () => {
  const services = await openTaskSheet();
  await enterText('Add a step', 'Stretch');
  await pressControl('This and following');
  await pressControl('Close');
  expect(await readTasks(services, '2027-01-13')).toMatchObject([{ steps: [{ title: 'Stretch' }] }]);
});

test('going back to "This one" restores the following tasks', async () => {
  const services = await openTaskSheet();
  await enterText('Title', 'Swim');
  await pressControl('This and following');
  await pressControl('This one');
  expect(await readTasks(services, '2027-01-13')).toMatchObject([{ title: 'Gym' }]);
});

test('Skip drops only this occurrence', async () => {
  const services = await openTaskSheet();
  await pressControl('Skip this one');
  expect(await readTasks(services, '2027-01-12')).toMatchObject([{ status: 'dropped' }]);
  expect(await readTasks(services, '2027-01-13')).toMatchObject([{ status: 'open' }]);
});

test.each([
  ['Delete this one', 14],
  ['Delete this and following', 0],
])('"%s" leaves %d tasks', async (label, expectedCount) => {
  const services = await openTaskSheet();
  await pressControl('Delete');
  await pressControl(label);
  expect((await readStoredRecords(services)).listAll('task')).toHaveLength(expectedCount);
});
