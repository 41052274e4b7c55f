import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/repositories/settings';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp } from '@test/support/renderApp';
import { addSeries } from '@test/support/series';

const DAY_MS = 86_400_000;

test('Search lists one open occurrence of a series', async () => {
  const services = await renderApp({ seed: addSeries });
  await relaunchApp(services, { afterMs: 3 * DAY_MS, link: 'plan?step=brainstorm' });
  await pressControl(/^Search/);
  await enterText('Search all tasks', 'gym');
  expect(screen.getByText('1 task found')).toBeOnTheScreen();
});

test('Retrospect does not offer to move a task that is due again tomorrow', async () => {
  await renderApp({ seed: addSeries, link: 'retrospect' });
  expect(screen.getByText('Still open · 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day for Gym: Stays')).toBeOnTheScreen();
});

test('a timed occurrence stands on the timeline of a day months ahead', async () => {
  await renderApp({
    seed: (context) => addSeries(context, { startTime: '17:30' }),
    link: 'today?date=2027-06-01',
  });
  expect(screen.getByLabelText(/Gym.*17:30/)).toBeOnTheScreen();
});

test('timed occurrences are reminded', async () => {
  const services = createFakeServices();
  services.notifier.setPermissionStatus('granted');
  await renderApp({
    services,
    seed(context) {
      updateSettings(context, { timeboxReminderOn: true });
      addSeries(context, {
        startTime: '17:30',
        recurrence: { frequency: 'weekly', interval: 1, weekdays: [4] },
      });
    },
  });
  const reminders = services.notifier
    .getPendingNotifications()
    .filter(({ category }) => category === 'timebox');
  const fireTimes = reminders.map(({ fireAt }) => fireAt);
  expect(fireTimes).toEqual([Date.parse('2027-01-14T17:30Z'), Date.parse('2027-01-21T17:30Z')]);
});
