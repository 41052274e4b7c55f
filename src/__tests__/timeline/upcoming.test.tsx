import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedRecord, seedTask } from '@test/support/seeds';
import { seedTaskWithTimebox } from '@test/support/timeline';

const TOMORROW = '2027-01-13';

const seedCall = (context) => seedTask(context, { title: 'Call', date: TOMORROW, estimateMin: null });

async function renderUpcoming(options) {
  const services = await renderApp(options);
  await pressControl('Upcoming');
  return services;
}

test('lists the timed tasks in order of start, before the others', async () => {
  await renderUpcoming({
    seed(context) {
      seedCall(context);
      seedTaskWithTimebox(context, 'Gym', '17:00', { date: TOMORROW });
      seedTaskWithTimebox(context, 'Essay', '10:00', { date: TOMORROW });
    },
  });
  const labels = screen.getAllByLabelText(/^Edit /).map((row) => row.props.accessibilityLabel);
  expect(labels).toEqual(['Edit Essay', 'Edit Gym', 'Edit Call']);
});

test('sums a day’s timeboxes and estimates', async () => {
  await renderUpcoming({
    seed(context) {
      seedTask(context, { title: 'Read', date: TOMORROW, estimateMin: 45 });
      seedTaskWithTimebox(context, 'Gym', '17:00', { date: TOMORROW, durationMinutes: 60 });
    },
  });
  expect(screen.getByLabelText('Tomorrow, 1h 45m')).toBeOnTheScreen();
});

test('counts the tasks of a day that has no lengths', async () => {
  await renderUpcoming({ seed: seedCall });
  expect(screen.getByLabelText('Tomorrow, 1 task')).toBeOnTheScreen();
});

test('lists the occurrences of a repeating task', async () => {
  const recurrence = { frequency: 'weekly', interval: 1, weekdays: [3] };
  const series = { title: 'Bins', recurrence, startDate: '2027-01-12', createdAt: 0 };
  await renderUpcoming({ seed: (context) => seedRecord(context, 'taskSeries', series) });
  expect(screen.getByLabelText('Tomorrow, 1 task')).toBeOnTheScreen();
});

test('lists a deadline on its day', async () => {
  await renderUpcoming({
    seed: (context) => seedTask(context, { title: 'Essay', date: null, dueDate: TOMORROW }),
  });
  expect(screen.getByText('Essay is due')).toBeOnTheScreen();
});

test('lists a calendar event', async () => {
  const services = createFakeServices();
  services.calendar.setPermissionStatus('granted');
  services.calendar.addAllDayEvent({ title: 'Bin day', firstDate: TOMORROW });
  await renderUpcoming({ services });
  expect(screen.getByLabelText('Bin day, All day, Calendar')).toBeOnTheScreen();
});

test('moves a task to another day', async () => {
  const services = await renderUpcoming({ seed: seedCall });
  await pressControl('Move Call');
  await pressControl('Friday, 15 January');
  expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ date: '2027-01-15' }]);
});

test('adds to a day', async () => {
  await renderUpcoming();
  await pressControl('Add to Thu 14 Jan');
  expect(screen.getByRole('heading', { name: 'Add to Thu 14 Jan' })).toBeOnTheScreen();
});

test('opens a day on Today', async () => {
  await renderUpcoming();
  await pressControl('Tomorrow, Free');
  expect(screen.getByLabelText('Show Wednesday, 13 January')).toBeSelected();
});

test('the date picker marks a day that has a task', async () => {
  await renderApp({ seed: (context) => seedTask(context, { title: 'Call', date: '2027-01-28' }) });
  await pressControl('Choose a day');
  expect(screen.getByTestId('day-mark-2027-01-28')).toBeOnTheScreen();
});

test('says how to add a task when no day holds anything', async () => {
  await renderUpcoming();
  expect(screen.getByText('Clear days ahead')).toBeOnTheScreen();
});

test('shows no empty state when a day holds a task', async () => {
  await renderUpcoming({ seed: seedCall });
  expect(screen.queryByText('Clear days ahead')).toBeNull();
});
