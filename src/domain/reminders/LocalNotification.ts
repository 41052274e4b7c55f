import type { Instant, LocalDate } from '@/contracts/records';

import type { NotificationAction, NotificationCategory } from './notificationActions';

/** What a notification's buttons act on, as it was when the notification was scheduled. */
export type NotificationSubject =
  | { kind: 'timebox'; id: string; start: Instant }
  | { kind: 'routine'; id: string; start: Instant; date: LocalDate }
  | { kind: 'timer'; id: string };

export interface LocalNotification {
  /** Scheduling the same id again replaces the pending notification. */
  id: string;
  /** The Android channel, which the user can silence on its own. */
  channel: 'timers' | 'reminders';
  fireAt: Instant;
  title: string;
  body: string;
  /** The path that a tap opens, such as `plan?date=2027-01-13`. */
  link: string;
  /** Selects the buttons. It is set together with `subject`. */
  category?: NotificationCategory;
  subject?: NotificationSubject;
}

/** A tap on a notification or on the timer status, or a press of a notification's button. */
export type NotificationResponse =
  | { action: null; notification: Pick<LocalNotification, 'link'> }
  | { action: NotificationAction; notification: LocalNotification };

/** Identifies one delivery, because a snoozed or moved reminder keeps its `id`. */
export function getDeliveryKey({ id, fireAt }: LocalNotification): string {
  return `${id}@${fireAt}`;
}
