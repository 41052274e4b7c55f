import type { LocalNotification } from '@/domain/reminders/LocalNotification';

import type { Permission } from '../permissions/Permission';

export interface Notifier extends Permission {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listPendingNotifications(): Promise<LocalNotification[]>;
  /** Removes the app's delivered notifications from the notification centre. */
  dismissDeliveredNotifications(): Promise<void>;
  /** Calls `listener` once for each tap, including the tap that launched the app. */
  subscribeToTaps(listener: (link: string) => void): () => void;
}
