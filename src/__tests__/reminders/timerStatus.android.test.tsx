import * as Notifications from 'expo-notifications';

import { listTimerAlerts } from '@/domain/timers/timerAlerts';
import { pauseTimer } from '@/domain/timers/transitions';
import { createTimerStatusPresenter } from '@/services/notifier/createTimerStatusPresenter';

import { createTimer, getStatusAfter, START } from './timerStatusFixtures';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

async function presentTimer(timer) {
  await createTimerStatusPresenter()(getStatusAfter(timer, 1));
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('a running timer is an ongoing, silent notification with its end time', async () => {
  const { content } = await presentTimer(createTimer());
  expect(content).toMatchObject({
    title: 'Write intro',
    body: 'Session until 09:25',
    sticky: true,
    sound: false,
  });
});

test('it has the identifier of the last alert, which replaces it without the app', async () => {
  const timer = createTimer({ mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 2 } });
  expect((await presentTimer(timer)).identifier).toBe(listTimerAlerts(timer, START).at(-1).id);
});

test('a paused timer names its limit and can be swiped away', async () => {
  const { content } = await presentTimer(pauseTimer(createTimer(), START));
  expect(content).toMatchObject({ body: 'Paused until 11:00 at the latest', sticky: false });
});

test('removing the status leaves the alerts', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: await presentTimer(createTimer()) },
    { request: { identifier: 'alert', content: { data: { fireAt: START } } } },
  ]);
  await createTimerStatusPresenter()(null);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['timer-id-0']]);
});
