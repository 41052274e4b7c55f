import * as Notifications from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';

import { createDeviceNotifier } from '@/services/notifier/createDeviceNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const NOTIFICATION = {
  id: 'plan-2027-01-12',
  channel: 'reminders',
  fireAt: Date.parse('2027-01-12T08:00:00Z'),
  title: 'Plan tomorrow',
  body: 'A few minutes now',
  link: 'plan?date=2027-01-13',
};

/** The request as the library returns it later: with its content, but without a usable date trigger. */
async function scheduleAndGetRequest(notifier) {
  await notifier.scheduleNotification(NOTIFICATION);
  const [{ identifier, content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  return { identifier, content, trigger: { type: 'timeInterval', seconds: 3600, repeats: false } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test('schedules a trigger that the library parses as a date on the notification’s channel', async () => {
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');
  await createDeviceNotifier().scheduleNotification(NOTIFICATION);
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(parseTrigger(trigger)).toEqual({
    type: 'date',
    timestamp: NOTIFICATION.fireAt,
    channelId: 'reminders-v2',
  });
});

test('lists a pending notification as it was scheduled', async () => {
  const notifier = createDeviceNotifier();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleAndGetRequest(notifier)]);
  expect(await notifier.listPendingNotifications()).toEqual([NOTIFICATION]);
});

test.each([
  ['timers', 'timeSensitive'],
  ['reminders', 'active'],
])('a notification of the %s channel has the interruption level %s', async (channel, expectedLevel) => {
  await createDeviceNotifier().scheduleNotification({ ...NOTIFICATION, channel });
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content.interruptionLevel).toBe(expectedLevel);
});

test('lists the delivered notifications without the group summary of Android', async () => {
  const notifier = createDeviceNotifier();
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: await scheduleAndGetRequest(notifier) },
    { request: { identifier: 'expo-notifications://foreign_notifications?id=0', content: { data: {} } } },
  ]);
  expect(await notifier.listDeliveredNotifications()).toEqual([NOTIFICATION]);
});

test.each([
  [30, false, false],
  [31, false, true],
  [34, false, true],
  [34, true, false],
])('on API %i with USE_EXACT_ALARM %s, hasExactAlarmSetting is %s', async (apiLevel, isGranted, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  expect(await createDeviceNotifier().hasExactAlarmSetting()).toBe(expected && Platform.OS === 'android');
});

test('registers buttons that open the app before it schedules a notification with them', async () => {
  await createDeviceNotifier().scheduleNotification({ ...NOTIFICATION, category: 'timerEnd' });
  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('timerEnd', [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'extend', buttonTitle: '5 more minutes', options },
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.categoryIdentifier).toBe(
    'timerEnd',
  );
});

test('cancels by the notification’s id', async () => {
  await createDeviceNotifier().cancelNotification(NOTIFICATION.id);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id);
});

test('shows a notification that fires while the app is open', async () => {
  createDeviceNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('a channel exists before the permission request on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted', granted: true, canAskAgain: true };
  });
  await createDeviceNotifier().requestPermission();
  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not yet asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['not yet asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused permanently', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['switched off in Android’s settings', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission when notifications are %s', async (_, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createDeviceNotifier().getPermissionStatus()).toBe(expectedStatus);
});

describe('taps', () => {
  let notifier;
  let response;
  let listener;
  const emitResponse = () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  beforeEach(async () => {
    notifier = createDeviceNotifier();
    response = { notification: { request: await scheduleAndGetRequest(notifier) } };
    listener = jest.fn();
  });

  test('reports a tap while the app runs', () => {
    notifier.subscribeToResponses(listener);
    emitResponse();
    expect(listener.mock.calls).toEqual([[{ notification: NOTIFICATION, action: null }]]);
  });

  test('reports the pressed button', () => {
    response.actionIdentifier = 'snooze';
    notifier.subscribeToResponses(listener);
    emitResponse();
    expect(listener.mock.calls).toEqual([[{ notification: NOTIFICATION, action: 'snooze' }]]);
  });

  test('reports each tap on the timer status', () => {
    response.notification.request.content.data = { isTimerStatus: true, link: 'focus' };
    notifier.subscribeToResponses(listener);
    emitResponse();
    emitResponse();
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    notifier.subscribeToResponses(listener);
    expect(listener.mock.calls).toEqual([[{ notification: NOTIFICATION, action: null }]]);
  });

  test('clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    notifier.subscribeToResponses(listener);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a launching tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    notifier.subscribeToResponses(listener);
    emitResponse();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
