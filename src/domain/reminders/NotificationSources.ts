import type { Instant, LocalDate, Routine, Task } from '@/contracts/records';
import type { Settings } from '@/contracts/records/settings';

import type { TitledTimebox } from '../timeboxes/timeboxTitle';
import type { Timer } from '../timers/timer';

export interface Snooze {
  notificationId: string;
  /** The start of the timebox or routine occurrence. The snooze no longer applies once that changes. */
  subjectStart: Instant;
  fireAt: Instant;
}

export type DeadlineTask = Pick<Task, 'title' | 'date' | 'dueDate'>;

export interface NotificationSources {
  settings: Settings;
  /** The running or paused timer. */
  timer: Timer | null;
  /** The last timer, from its end until the next one starts. */
  endedTimer: Timer | null;
  /** The timeboxes that are neither done nor dropped. */
  openTimeboxes: readonly TitledTimebox[];
  /** The open timeboxes that have a session, from any device. */
  startedTimeboxIds: readonly string[];
  routines: readonly Routine[];
  /** The routine occurrences that already have a run. */
  runOccurrenceIds: readonly string[];
  /** The dates that need no more planning. */
  plannedDates: readonly LocalDate[];
  /** The dates on which some tasks have a time and others do not. */
  partlyPlannedDates: readonly LocalDate[];
  /** The open tasks that have a deadline. */
  deadlineTasks: readonly DeadlineTask[];
  snoozes: readonly Snooze[];
  /** The delivery keys of the timebox reminders that this device scheduled ahead of their start. */
  earlyReminderKeys: readonly string[];
  timeZone: string;
  is24HourClock: boolean;
}
