import type { Task, Timebox } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { sumDurationMinutes } from '@/domain/scheduling/freeWindows';
import { getEstimateMinutes, getSittingMinutes, isLongTask } from '@/domain/tasks/taskLength';
import { getFocusedMinutes } from '@/domain/timeboxes/timeboxSessions';
import type { DayReader, RecordReader } from '@/storage/records/RecordStore';

import { focusSessionsByTask } from './statistics';
import { listTaskTimeboxes } from './timeboxes';

/** The minutes of the task's sessions on every day. */
export function getTaskFocusedMinutes(records: RecordReader, taskId: string): number {
  return getFocusedMinutes(records.listByIndex(focusSessionsByTask, taskId));
}

/** The work that the task's next timebox holds. */
export function getNextSittingMinutes(records: RecordReader, task: Task): number {
  return getSittingMinutes(task, getTaskFocusedMinutes(records, task.id));
}

/** True if `task` is long and has work left after `timebox`. A day that is not loaded counts as no work. */
export function isPartialSitting(records: DayReader, task: Task, timebox: Timebox): boolean {
  if (!isLongTask(task)) return false;
  const otherSessions = records
    .listByParent(focusSessionsByTask, task.id)
    .filter(({ timeboxId }) => timeboxId !== timebox.id);
  // A session splits an all-day timebox into parts, which together still hold the whole task.
  const doneParts = listTaskTimeboxes(records, task.id).filter(
    ({ id, date, status }) => id !== timebox.id && date === timebox.date && status === 'done',
  );
  const otherMinutes = Math.max(getFocusedMinutes(otherSessions), sumDurationMinutes(doneParts));
  return otherMinutes + getDurationMinutes(timebox) < getEstimateMinutes(task);
}
