import { listHabits } from '@/repositories/habits';
import { DAY_MS } from '@/domain/dates/calendarDates';
import { deleteTask, isTextStored } from '@test/support/phones';
import { readStoredRecords, relaunchApp, renderApp, suspendApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';

import { seedHabit } from '../habits/seedHabit';
import { setOffline } from '../settings/settingsActions';

function renderWithDeletedTask(account) {
  return renderApp({
    account,
    seed: (context) => deleteTask(context, seedTask(context, { title: 'Secret' })),
  });
}

test('a launch after 29 days keeps the deleted text', async () => {
  const services = await renderWithDeletedTask('guest');
  await relaunchApp(services, { afterMs: 29 * DAY_MS });

  expect(isTextStored(services, 'Secret')).toBe(true);
});

test('a launch after 30 days clears the deleted text of an account', async () => {
  const services = await renderWithDeletedTask('free');
  await relaunchApp(services, { afterMs: 30 * DAY_MS + 1000 });

  expect(isTextStored(services, 'Secret')).toBe(false);
});

test('a guest in regular use loses the deleted text on the 30th day', async () => {
  const services = await renderWithDeletedTask('guest');
  for (let day = 2; day <= 30; day += 2) await suspendApp(services, 2 * DAY_MS + 1000);

  expect(isTextStored(services, 'Secret')).toBe(false);
});

test('a guest keeps the deleted text when the clock is set a year ahead', async () => {
  const services = await renderWithDeletedTask('guest');
  await relaunchApp(services, { afterMs: 365 * DAY_MS });

  expect(isTextStored(services, 'Secret')).toBe(true);
});

test('a guest who was away for 30 days loses the deleted text 3 days after returning', async () => {
  const services = await renderWithDeletedTask('guest');
  await relaunchApp(services, { afterMs: 30 * DAY_MS });
  await relaunchApp(services, { afterMs: 3 * DAY_MS });

  expect(isTextStored(services, 'Secret')).toBe(false);
});

test('an account that cannot sync keeps the text, since another phone may have restored it', async () => {
  const services = await renderWithDeletedTask('free');
  await setOffline(services);
  await relaunchApp(services, { afterMs: 31 * DAY_MS });

  expect(isTextStored(services, 'Secret')).toBe(true);
});

test('a sync merges a guest’s habit into the account’s', async () => {
  const services = await renderApp({
    account: 'free',
    seed: (context) =>
      [false, true].forEach((isFromGuest) => seedHabit(context, { name: 'Read', isFromGuest })),
  });

  expect(listHabits(await readStoredRecords(services))).toHaveLength(1);
});
