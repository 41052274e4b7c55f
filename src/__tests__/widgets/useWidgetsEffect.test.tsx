import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { LOCKED_NOTICE } from '@/domain/widgets/widgetNotices';
import { createHabit } from '@/repositories/habits';
import { TEST_NOW } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { advanceTime, openLink, renderApp, settleApp, suspendApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

const MINUTE_MS = 60_000;

function seedDay(context) {
  seedTimebox(context, { taskId: seedTask(context, { title: 'Write thesis intro' }), time: '10:00' });
  seedTimebox(context, { title: 'Dentist', date: '2027-01-13', time: '08:00' });
  createHabit(context, { name: 'Stretch', color: 'teal' });
}

function renderDay(options) {
  return renderApp({ account: 'pro', seed: seedDay, ...options });
}

function getFirstPublishedContent({ widgets }) {
  const [snapshot] = widgets.updateSnapshot.mock.lastCall;
  return snapshot[0].content;
}

test('the widget shows the next timebox with the title of its task', async () => {
  const { widgets } = await renderDay();

  expect(widgets.getContent(TEST_NOW).headline).toMatchObject({
    label: 'Next, at 10:00',
    title: 'Write thesis intro',
  });
});

test('the widget shows the icon and colour that the user chose for the task', async () => {
  const appearance = { icon: 'heart', color: 'green' };
  const { widgets } = await renderDay({
    seed: (context) =>
      seedTimebox(context, { taskId: seedTask(context, { title: 'Essay', ...appearance }), time: '10:00' }),
  });

  expect(widgets.getContent(TEST_NOW).headline.appearance).toEqual(appearance);
});

test('the widget shows the top Anytime task once no timebox is ahead', async () => {
  const { widgets } = await renderDay({
    seed: (context) => {
      seedTimebox(context, { title: 'Dentist', time: '10:00' });
      seedTask(context, { title: 'Call Sam' });
      seedTask(context, { title: 'Buy milk' });
    },
  });

  expect(widgets.getContent(TEST_NOW).headline.title).toBe('Dentist');
  expect(widgets.getContent(TEST_NOW + 2 * HOUR_MS).headline).toMatchObject({
    label: 'Anytime',
    title: 'Call Sam',
  });
});

test('the widget shows tomorrow without the app being opened again', async () => {
  const { widgets } = await renderDay();

  expect(widgets.getContent(TEST_NOW + 16 * HOUR_MS).headline.title).toBe('Dentist');
});

test('checking a habit updates the widget', async () => {
  const { widgets } = await renderDay({ link: 'habits' });

  fireEvent.press(screen.getByRole('checkbox', { name: /Stretch/ }));
  await settleApp();

  expect(widgets.getContent(TEST_NOW).habitSummary).toBe('Habits · 1 of 1');
});

test('minutes that change nothing cause no update', async () => {
  const services = await renderDay();
  services.widgets.updateSnapshot.mockClear();

  await advanceTime(services, 3 * MINUTE_MS);

  expect(services.widgets.updateSnapshot).not.toHaveBeenCalled();
});

test('resuming after midnight publishes the new day', async () => {
  const services = await renderDay();

  await suspendApp(services, 15 * HOUR_MS + 2 * MINUTE_MS);

  expect(getFirstPublishedContent(services).dateLabel).toBe('Wed 13 Jan');
});

test('midnight with the app open publishes the new day', async () => {
  const services = await renderDay();
  await suspendApp(services, 15 * HOUR_MS - 2 * MINUTE_MS);

  await advanceTime(services, 4 * MINUTE_MS);

  expect(getFirstPublishedContent(services).dateLabel).toBe('Wed 13 Jan');
});

test('a free user’s widget is locked', async () => {
  const { widgets } = await renderDay({ account: 'free' });

  expect(widgets.getContent(TEST_NOW)).toEqual(LOCKED_NOTICE);
});

test('the link of the locked widget opens the Paywall', async () => {
  await renderDay({ account: 'free' });

  await openLink(LOCKED_NOTICE.url.replace('tidebox://', ''));
  await settleApp(1000);

  expect(screen.getByRole('heading', { name: 'Tidebox Pro' })).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Sign out of this phone'],
  ['Delete data', 'Delete everything'],
])('%s removes the user’s text from the widget', async (rowLabel, confirmLabel) => {
  const { widgets } = await renderDay({ link: 'settings' });

  await pressControl(rowLabel);
  await pressControl(confirmLabel);

  expect(JSON.stringify(widgets.updateSnapshot.mock.lastCall)).not.toMatch(/thesis|Dentist|Stretch/);
});
