import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';
import { seedTaskWithTimebox } from '@test/support/timeline';

import { BRAINSTORM_LINK } from './captureActions';

let services;
beforeEach(async () => {
  services = await renderApp({
    link: BRAINSTORM_LINK,
    seed(context) {
      seedTask(context, { id: 'stamps', title: 'Stamps' });
      seedTaskWithTimebox(context, 'Report', '09:00');
    },
  });
});

async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

async function listTimeboxes(title = 'Stamps') {
  const records = await readStoredRecords(services);
  return records
    .listAll('timebox')
    .filter(({ taskId }) => records.getRecord('task', taskId).title === title)
    .map(({ start, isFixed }) => ({ start: new Date(start).toISOString().slice(0, 16), isFixed }));
}

test('six taps give a task a day and a fixed timebox', async () => {
  await pressControls(
    'Edit Stamps',
    'Day, Today',
    'Friday, 22 January',
    'Time, Anytime',
    'Hour 15',
    'Minute :40',
  );
  expect(await listTimeboxes()).toEqual([{ start: '2027-01-22T15:40', isFixed: true }]);
});

test('the first slot is the next free time', async () => {
  await pressControls('Edit Stamps', 'Time, Anytime');
  expect(screen.getAllByLabelText(/^Free at/)[0]).toHaveTextContent('09:30');
});

test('a free slot is saved in one tap', async () => {
  await pressControls('Edit Stamps', 'Time, Anytime', 'Free at 10:00');
  expect(await listTimeboxes()).toEqual([{ start: '2027-01-12T10:00', isFixed: true }]);
});

test('past and busy hours are marked', async () => {
  await pressControls('Edit Stamps', 'Time, Anytime');
  for (const label of ['Hour 08, past', 'Hour 09, busy', 'Hour 10'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a busy time asks first', async () => {
  await pressControls('Edit Stamps', 'Time, Anytime', 'Hour 09, busy', 'Minute :15, busy');
  expect(await listTimeboxes()).toEqual([]);
  await pressControl('Overlap anyway');
  expect(await listTimeboxes()).toHaveLength(1);
});

test('another time moves the task’s timebox and fixes it', async () => {
  await pressControls('Edit Report', 'Time, 09:00', 'Hour 14', 'Minute :00');
  expect(await listTimeboxes('Report')).toEqual([{ start: '2027-01-12T14:00', isFixed: true }]);
});

test('the time can be removed', async () => {
  await pressControls('Edit Report', 'Time, 09:00', 'Remove time');
  expect(await listTimeboxes('Report')).toEqual([]);
});

test('a time that is set in Later applies once the task has a day', async () => {
  await pressControls('Edit Stamps', 'Day, Today', 'Later', 'Time, Anytime', 'Hour 07', 'Minute :30');
  await pressControls('Day, Later', 'Tomorrow');
  expect(await listTimeboxes()).toEqual([{ start: '2027-01-13T07:30', isFixed: true }]);
});
