import type { Instant, Task, Timebox } from '@/contracts/records';
import { isOnTaskDay } from '@/domain/timeboxes/taskDay';
import type { DayReader, RecordChange } from '@/storage/records/RecordStore';

import { listTimeboxSessions } from './focusSessions';
import { getSettings } from './settings';
import { listTaskTimeboxes } from './timeboxes';
import type { WriteContext } from './WriteContext';

/** False for a past timebox, and for a current one that was worked on: both stay as history. */
function isUpcoming(records: DayReader, { id, start, end, status }: Timebox, now: Instant): boolean {
  return start > now || (end > now && status !== 'done' && listTimeboxSessions(records, id).length === 0);
}

function hasCompletedSession(records: DayReader, { id }: Timebox): boolean {
  return listTimeboxSessions(records, id).some(({ state }) => state === 'completed');
}

/** For a task that is moved or dropped. */
export function getRemoveFutureTimeboxChanges(
  { records, clock }: WriteContext,
  taskId: string,
): RecordChange[] {
  const now = clock.getNow();
  return listTaskTimeboxes(records, taskId)
    .filter((timebox) => isUpcoming(records, timebox, now))
    .map(({ id }) => ({ operation: 'delete', type: 'timebox', id }));
}

/** For a task that is deleted. Its past timeboxes take over its title, because reads hide the task. */
export function getDeleteTaskTimeboxChanges({ records, clock }: WriteContext, task: Task): RecordChange[] {
  const now = clock.getNow();
  return listTaskTimeboxes(records, task.id).map((timebox) =>
    isUpcoming(records, timebox, now)
      ? { operation: 'delete', type: 'timebox', id: timebox.id }
      : { operation: 'update', type: 'timebox', id: timebox.id, fields: { title: task.title } },
  );
}

/** Checking or unchecking a task changes only the timeboxes of its own day; dropping it removes future ones. */
export function getTaskStatusTimeboxChanges(
  context: WriteContext,
  task: Task,
  status: Task['status'],
): RecordChange[] {
  if (status === 'dropped') return getRemoveFutureTimeboxChanges(context, task.id);
  const { records, clock } = context;
  const timeboxStatus = status === 'done' ? 'done' : 'planned';
  const { workingHours } = getSettings(records);
  return listTaskTimeboxes(records, task.id)
    .filter((timebox) => timebox.status !== timeboxStatus)
    .filter((timebox) => isOnTaskDay(timebox, task, workingHours, clock.getTimeZone()))
    .filter((timebox) => timeboxStatus === 'done' || !hasCompletedSession(records, timebox))
    .map(({ id }) => ({ operation: 'update', type: 'timebox', id, fields: { status: timeboxStatus } }));
}
