import type { LocalNotification, NotificationResponse } from '@/domain/reminders/LocalNotification';
import type { TimerStatus } from '@/domain/reminders/timerStatus';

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
  /** Shows `status` on the lock screen in place of the previous one. Null removes it. */
  presentTimerStatus(status: TimerStatus | null): Promise<void>;
  /** Whether exact alarms depend on the user's choice in system settings. The choice itself is unreadable. */
  hasExactAlarmSetting(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Calls `listener` when a notification fires while the app is in the foreground. */
  subscribeToDeliveries(listener: () => void): () => void;
  /** Calls `listener` once for each tap or button press, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
