import * as Notifications from 'expo-notifications';
import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import { getDeliveryKey, type LocalNotification } from '@/domain/reminders/LocalNotification';
import { NOTIFICATION_ACTIONS } from '@/domain/reminders/notificationActions';

import { toPermissionStatus } from '../permissions/toPermissionStatus';
import { CHANNELS, createChannel } from './androidChannels';
import { createCategoryRegistration } from './categories';
import { createTimerStatusPresenter } from './createTimerStatusPresenter';
import type { Notifier } from './Notifier';

/** iOS lists a date trigger as a time interval, so `fireAt` is kept in the notification's data. */
type NotificationData = Omit<LocalNotification, 'id' | 'title' | 'body'>;

const ANDROID_12_API_LEVEL = 31;
/** React Native's type lists only runtime permissions, but `check` accepts any name. */
const USE_EXACT_ALARM = 'android.permission.USE_EXACT_ALARM' as Permission;

function toLocalNotification({ identifier, content }: Notifications.NotificationRequest): LocalNotification {
  const { channel, fireAt, link, category, subject } = content.data as NotificationData;
  const text = { title: content.title ?? '', body: content.body ?? '' };
  return { id: identifier, ...text, channel, fireAt, link, category, subject };
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const ensureCategories = createCategoryRegistration();
  let lastResponseKey: string | null = null;

  return {
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its dialog only once a channel exists.
      await createChannel('reminders');
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermissionStatus(await Notifications.requestPermissionsAsync(request));
    },

    async scheduleNotification({ id, title, body, ...data }) {
      const { channel, fireAt, category } = data;
      await createChannel(channel);
      if (category) await ensureCategories();
      // iOS Focus modes let only time-sensitive notifications through. app.json has the entitlement.
      const interruptionLevel = channel === 'timers' ? 'timeSensitive' : 'active';
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data,
          sound: true,
          interruptionLevel,
          ...(category && { categoryIdentifier: category }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNELS[channel].id,
        },
      });
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,

    listPendingNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),

    async listDeliveredNotifications() {
      const requests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
      // Android also lists the timer status, and its own group summary, whose dismissal would remove the whole group.
      return requests.filter(({ content }) => content.data?.fireAt !== undefined).map(toLocalNotification);
    },

    dismissNotification: Notifications.dismissNotificationAsync,

    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,

    presentTimerStatus: createTimerStatusPresenter(),

    async hasExactAlarmSetting() {
      if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return false;
      return !(await PermissionsAndroid.check(USE_EXACT_ALARM));
    },

    openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    subscribeToResponses(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const notification = toLocalNotification(response.notification.request);
        const action = NOTIFICATION_ACTIONS.find((name) => name === response.actionIdentifier) ?? null;
        // The launching response can arrive twice: as the last response and as an event.
        const responseKey = `${getDeliveryKey(notification)}:${action}`;
        // The timer status stays after a tap, so it can be tapped again.
        const isTimerStatus = response.notification.request.content.data?.isTimerStatus === true;
        if (responseKey === lastResponseKey && !isTimerStatus) return;
        lastResponseKey = responseKey;
        listener({ notification, action });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
