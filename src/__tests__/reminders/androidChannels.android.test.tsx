import * as Notifications from 'expo-notifications';

import { createChannel } from '@/services/notifier/androidChannels';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  deleteNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const { HIGH, NONE } = Notifications.AndroidImportance;

beforeEach(() => jest.resetAllMocks());

test.each(['timers', 'reminders'])('the %s channel vibrates', async (channel) => {
  await createChannel(channel);
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    [`${channel}-v2`, { enableVibrate: true, importance: HIGH }],
  ]);
});

test('the previous channel is deleted', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: HIGH });
  await createChannel('timers');
  expect(Notifications.deleteNotificationChannelAsync).toHaveBeenCalledWith('timers');
});

test('a channel that the user switched off stays off', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: NONE });
  await createChannel('timers');
  expect(Notifications.setNotificationChannelAsync.mock.lastCall[1].importance).toBe(NONE);
});
