import { screen } from '@testing-library/react-native';

import { deleteRoutine } from '@/repositories/routines';
import { DAY_MS } from '@/domain/dates/calendarDates';
import { createFakeBackend } from '@test/fakes/createFakeBackend';
import { createFakeClock } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { deleteTask, isTextStored } from '@test/support/phones';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedRecord, seedTask } from '@test/support/seeds';

import { createRoutineFields } from '../routines/createRoutineFields';

const routineFields = createRoutineFields();

function seedDeletedItems(context) {
  deleteTask(context, seedTask(context, { title: 'Book dentist', notes: 'Ask for Friday' }));
  deleteRoutine(context, seedRecord(context, 'routine', routineFields));
}

async function openRecentlyDeleted() {
  const services = await renderApp({ link: 'settings', seed: seedDeletedItems });
  await pressControl('Recently deleted');
  return services;
}

test('restores a task with its notes, and says where to', async () => {
  const services = await openRecentlyDeleted();
  await pressControl('Restore Book dentist');

  expect(screen.getByText('Restored to Today')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ notes: 'Ask for Friday' }]);
});

test('says so when a task is restored without its star', async () => {
  function seed(context) {
    deleteTask(context, seedTask(context, { title: 'Book dentist', priority: 1 }));
    for (const priority of [1, 2, 3]) seedTask(context, { title: 'Priority', priority });
  }
  await renderApp({ link: 'settings', seed });
  await pressControl('Recently deleted');
  await pressControl('Restore Book dentist');

  expect(screen.getByText('Restored to Today, without its star')).toBeOnTheScreen();
});

test('restores a routine with its steps', async () => {
  const services = await openRecentlyDeleted();
  await pressControl(`Restore ${routineFields.name}`);

  expect((await readStoredRecords(services)).listAll('routine')).toMatchObject([
    { steps: routineFields.steps },
  ]);
});

test('counts the days down while the screen stays open', async () => {
  const services = await openRecentlyDeleted();
  await suspendApp(services, 2.5 * DAY_MS);

  expect(screen.getAllByText(/28 days/)).toHaveLength(2);
});

test('erases one item after a confirmation', async () => {
  const services = await openRecentlyDeleted();
  await pressControl('Delete for good: Book dentist');
  await pressControl('Delete for good');

  expect(isTextStored(services, 'Book dentist')).toBe(false);
  expect(screen.getByText(routineFields.name)).toBeOnTheScreen();
});

test('erases every item, steps included', async () => {
  const services = await openRecentlyDeleted();
  await pressControl('Delete all for good');
  await pressControl('Delete for good');

  expect(isTextStored(services, routineFields.steps[0].title)).toBe(false);
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('counts the days that are left', async () => {
  const services = await renderApp({ seed: seedDeletedItems });
  await relaunchApp(services, { afterMs: 10.5 * DAY_MS, link: 'settings' });
  await pressControl('Recently deleted');

  expect(screen.getByText('Task · 20 days left')).toBeOnTheScreen();
});

test('counts the days by the server’s time once the phone’s clock is a year ahead', async () => {
  const services = createFakeServices({ backend: createFakeBackend({ clock: createFakeClock() }) });
  await renderApp({ services, account: 'free', seed: seedDeletedItems });
  await relaunchApp(services, { afterMs: 365 * DAY_MS, link: 'settings' });
  await pressControl('Recently deleted');

  expect(screen.getByText('Task · 30 days left')).toBeOnTheScreen();
});

test('marks the items of a guest as expired while the clock is not trusted', async () => {
  const services = await openRecentlyDeleted();
  await suspendApp(services, 365 * DAY_MS);

  expect(screen.getByText('Task · Expired')).toBeOnTheScreen();
});
