import type { Task } from '@/contracts/records';
import { getSittingMinutes } from '@/domain/tasks/taskLength';
import { getFocusedMinutes } from '@/domain/timeboxes/timeboxSessions';
import type { RecordReader } from '@/storage/records/RecordStore';

import { focusSessionsByTask } from './statistics';

/** The minutes of the task's sessions on every day. */
export function getTaskFocusedMinutes(records: RecordReader, taskId: string): number {
  return getFocusedMinutes(records.listByIndex(focusSessionsByTask, taskId));
}

/** The work that the task's next timebox holds. */
export function getNextSittingMinutes(records: RecordReader, task: Task): number {
  return getSittingMinutes(task, getTaskFocusedMinutes(records, task.id));
}
