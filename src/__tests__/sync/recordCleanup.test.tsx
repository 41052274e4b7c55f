import { listHabits } from '@/repositories/habits';
import { DAY_MS } from '@/domain/dates/calendarDates';
import { deleteTask, isTextStored } from '@test/support/phones';
import { readStoredRecords, relaunchApp, renderApp } from '@test/support/renderApp';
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

test.each(['guest', 'free'])(
  'a launch after 30 days clears the deleted text of a %s user',
  async (account) => {
    const services = await renderWithDeletedTask(account);
    await relaunchApp(services, { afterMs: 30 * DAY_MS + 1000 });

    expect(isTextStored(services, 'Secret')).toBe(false);
  },
);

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
