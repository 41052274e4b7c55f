import * as Notifications from 'expo-notifications';
import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { LocalNotification } from '@/domain/reminders/LocalNotification';

import { toPermissionStatus } from '../permissions/toPermissionStatus';
import { CHANNELS, createChannel } from './androidChannels';
import type { Notifier } from './Notifier';

/** iOS lists a date trigger as a time interval, so `fireAt` is kept in the notification's data. */
type NotificationData = Pick<LocalNotification, 'channel' | 'fireAt' | 'link'>;

const ANDROID_12_API_LEVEL = 31;
/** React Native's type lists only runtime permissions, but `check` accepts any name. */
const USE_EXACT_ALARM = 'android.permission.USE_EXACT_ALARM' as Permission;

function toLocalNotification({ identifier, content }: Notifications.NotificationRequest): LocalNotification {
  const { channel, fireAt, link } = content.data as NotificationData;
  return { id: identifier, channel, fireAt, title: content.title ?? '', body: content.body ?? '', link };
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
  let lastTapKey: string | null = null;

  return {
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its dialog only once a channel exists.
      await createChannel('reminders');
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermissionStatus(await Notifications.requestPermissionsAsync(request));
    },

    async scheduleNotification({ id, channel, fireAt, title, body, link }) {
      await createChannel(channel);
      const data: NotificationData = { channel, fireAt, link };
      // iOS Focus modes let only time-sensitive notifications through. app.json has the entitlement.
      const interruptionLevel = channel === 'timers' ? 'timeSensitive' : 'active';
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true, interruptionLevel },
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
      // Android also lists its own group summary, whose dismissal would remove the whole group.
      return requests.filter(({ content }) => content.data?.fireAt !== undefined).map(toLocalNotification);
    },

    dismissNotification: Notifications.dismissNotificationAsync,

    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,

    async hasExactAlarmSetting() {
      if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return false;
      return !(await PermissionsAndroid.check(USE_EXACT_ALARM));
    },

    openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { id, fireAt, link } = toLocalNotification(notification.request);
        // The launching tap can arrive twice: as the last response and as an event.
        const tapKey = `${id}_${fireAt}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(link);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
