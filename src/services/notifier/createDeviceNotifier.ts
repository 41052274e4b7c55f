import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/domain/reminders/LocalNotification';

import { toPermissionStatus } from '../permissions/toPermissionStatus';
import type { Notifier } from './Notifier';

/** iOS lists a date trigger as a time interval, so `fireAt` is kept in the notification's data. */
type NotificationData = Pick<LocalNotification, 'channel' | 'fireAt' | 'link'>;

const CHANNEL_NAMES: Record<LocalNotification['channel'], string> = {
  timers: 'Timers',
  reminders: 'Reminders',
};

async function createChannel(channel: LocalNotification['channel']): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channel, {
    name: CHANNEL_NAMES[channel],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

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
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: channel },
      });
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,

    listPendingNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),

    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,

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
