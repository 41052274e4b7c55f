import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';
import { addSeries, DAILY } from '@test/support/series';

import { BRAINSTORM_LINK, listStoredTasks, swipeRow } from '../capture/captureActions';

const AFTER_DONE = { ...DAILY, isAfterDone: true };

function openWithSeries(draft = {}, otherTitles = []) {
  return renderApp({
    link: BRAINSTORM_LINK,
    seed(context) {
      addSeries(context, draft);
      otherTitles.forEach((title) => seedTask(context, { title }));
    },
  });
}

async function listOpenDates(services) {
  const tasks = await listStoredTasks(services);
  return tasks.flatMap(({ status, date }) => (status === 'open' ? date : [])).sort();
}

async function deleteAllRows() {
  fireEvent(screen.getByLabelText('Edit Gym'), 'longPress');
  if (screen.queryByLabelText('Select all')) await pressControl('Select all');
  await pressControl('Delete selected tasks');
}

test('a swipe skips only this occurrence', async () => {
  const services = await openWithSeries();
  await swipeRow('left');
  expect(screen.getByText('Skipped “Gym”')).toBeVisible();
  expect((await listOpenDates(services))[0]).toBe('2027-01-13');
});

test('the sheet of a skipped occurrence says that it was skipped', async () => {
  await openWithSeries();
  await swipeRow('left');
  await pressControl('Edit Gym');
  expect(screen.getByText('Skipped')).toBeVisible();
});

test('a swipe deletes only a done occurrence, and says so', async () => {
  const services = await openWithSeries({ isDone: true });
  await swipeRow('left');
  expect(screen.getByText('Deleted “Gym”. It still repeats')).toBeVisible();
  expect(await listStoredTasks(services)).toHaveLength(14);
});

test('a bulk deletion counts the series that continue', async () => {
  const services = await openWithSeries({}, ['Stamps']);
  await deleteAllRows();
  expect(screen.getByText('Deleted 2 tasks. 1 still repeats')).toBeVisible();
  expect(await listOpenDates(services)).toHaveLength(14);
});

test('deleting an open after-done task says that its series ends', async () => {
  const services = await openWithSeries({ recurrence: AFTER_DONE });
  await deleteAllRows();
  expect(screen.getByText('Deleted “Gym”. It no longer repeats')).toBeVisible();
  expect(await listStoredTasks(services)).toEqual([]);
});

test('Undo resumes the series that a deletion ended', async () => {
  const services = await openWithSeries({ recurrence: AFTER_DONE });
  await deleteAllRows();
  await pressControl('Undo');
  await pressControl('Complete Gym');
  expect(await listOpenDates(services)).toEqual(['2027-01-13']);
});
