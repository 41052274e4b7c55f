import type { LocalNotification } from '@/domain/reminders/LocalNotification';

import type { Permission } from '../permissions/Permission';

export interface Notifier extends Permission {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listPendingNotifications(): Promise<LocalNotification[]>;
  /** The notifications that the notification centre still shows. */
  listDeliveredNotifications(): Promise<LocalNotification[]>;
  dismissNotification(id: string): Promise<void>;
  /** Removes the app's delivered notifications from the notification centre. */
  dismissDeliveredNotifications(): Promise<void>;
  /** Whether exact alarms depend on the user's choice in system settings. The choice itself is unreadable. */
  hasExactAlarmSetting(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Calls `listener` when a notification fires while the app is in the foreground. */
  subscribeToDeliveries(listener: () => void): () => void;
  /** Calls `listener` once for each tap, including the tap that launched the app. */
  subscribeToTaps(listener: (link: string) => void): () => void;
}
