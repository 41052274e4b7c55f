import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/domain/reminders/LocalNotification';

/** Android fixes a channel's settings at creation, so a changed setting needs a new `id`. */
export const CHANNELS = {
  timers: { id: 'timers-v2', previousId: 'timers', name: 'Timers' },
  reminders: { id: 'reminders-v2', previousId: 'reminders', name: 'Reminders' },
} as const;

/** Replaces the previous channel and keeps its importance, so that a silenced channel stays silent. */
export async function createChannel(channel: LocalNotification['channel']): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { id, previousId, name } = CHANNELS[channel];
  const previousChannel = await Notifications.getNotificationChannelAsync(previousId);
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: previousChannel?.importance ?? Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  if (previousChannel) await Notifications.deleteNotificationChannelAsync(previousId);
}
