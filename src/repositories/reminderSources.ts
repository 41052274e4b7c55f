import { z } from 'zod';

import type { LocalDate } from '@/contracts/records';
import { instantSchema } from '@/contracts/records/primitives';
import type { DeadlineTask, Snooze } from '@/domain/reminders/NotificationSources';
import { compareByCreation } from '@/domain/tasks/order';
import type { DayReader, RecordReader } from '@/storage/records/RecordStore';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import { getStepReached } from './dayPlans';
import { openDeadlinesIndex } from './taskDeadlines';
import { listOpenTasks } from './tasks';
import { listTaskTimeboxes } from './timeboxes';

export const snoozesValue: LocalValue<Snooze[]> = {
  key: 'reminderSnoozes',
  schema: z.array(
    z.object({ notificationId: z.string(), subjectStart: instantSchema, fireAt: instantSchema }),
  ),
  defaultValue: [],
};

/** Tells a reminder that has already fired from one whose timebox was added inside the lead time. */
export const earlyReminderKeysValue: LocalValue<string[]> = {
  key: 'earlyReminderKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Repeating tasks alone are no plan, or one daily appointment would silence the plan reminder for good. */
export function getPlanCoverage(records: DayReader, date: LocalDate): 'none' | 'partial' | 'complete' {
  if (getStepReached(records, date) === 'done') return 'complete';
  const tasks = listOpenTasks(records, date);
  const timedTasks = tasks.filter(({ id }) =>
    listTaskTimeboxes(records, id).some(({ isDetached }) => !isDetached),
  );
  if (timedTasks.every(({ seriesId }) => seriesId)) return 'none';
  return timedTasks.length === tasks.length ? 'complete' : 'partial';
}

export function listDeadlineTasks(records: RecordReader): DeadlineTask[] {
  return [...records.listByIndex(openDeadlinesIndex, 'open')]
    .sort(compareByCreation)
    .map(({ title, date, dueDate }) => ({ title, date, dueDate }));
}
