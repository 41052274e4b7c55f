import type { Instant } from '@/contracts/records';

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
}
