import { MAX_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate, RecordFields, Task, Timebox } from '@/contracts/records';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { chooseTimeboxDate, getTimeboxDate } from '@/domain/dates/planningDate';
import { getLocalTime, MINUTE_MS } from '@/domain/dates/wallClock';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getPriorityTaskIds, sortTasksByPriority } from '@/domain/tasks/priorities';
import { isLongTask } from '@/domain/tasks/taskLength';
import { sortByUrgency } from '@/domain/tasks/urgency';
import { compareTimeboxes } from '@/domain/timeboxes/currentTimebox';
import { getTaskTimeboxId } from '@/domain/timeboxes/timeboxId';
import { isTimeboxPending } from '@/domain/timeboxes/timeboxStatus';
import type { DayReader, LaunchReader, RecordChange, RecordIndex } from '@/storage/records/RecordStore';

import { listTimeboxSessions } from './focusSessions';
import { getSettings } from './settings';
import type { WriteContext } from './WriteContext';

export const timeboxesByTask: RecordIndex<'timebox'> = {
  type: 'timebox',
  getKey: ({ taskId }) => taskId ?? null,
};

export function getTimeboxTask(records: LaunchReader, { taskId }: Timebox): Task | undefined {
  return taskId ? records.getRecord('task', taskId) : undefined;
}

/** Empty only for a timebox whose task another device deleted, which the lists below hide. */
export function getTimeboxTitle(records: LaunchReader, timebox: Timebox): string {
  return getTimeboxTask(records, timebox)?.title ?? timebox.title ?? '';
}

/** True for an unused timebox that one device added while another moved or dropped its task. */
function isOrphaned(records: DayReader, timebox: Timebox): boolean {
  const { id, date, status, isDetached } = timebox;
  const task = getTimeboxTask(records, timebox);
  // Format 1 stored no `date`, and did not mark the timeboxes that a task left behind.
  if (!task || !date || isDetached || status === 'done') return false;
  return (task.date !== date || task.status === 'dropped') && listTimeboxSessions(records, id).length === 0;
}

/** The timeboxes that overlap `interval`, in order. */
export function listTimeboxes(records: DayReader, interval: Interval): Timebox[] {
  return records
    .listByStart('timebox', { start: interval.start - MAX_TIMEBOX_MINUTES * MINUTE_MS, end: interval.end })
    .filter((timebox) => isOverlapping(timebox, interval) && getTimeboxTitle(records, timebox) !== '')
    .filter((timebox) => !isOrphaned(records, timebox))
    .sort(compareTimeboxes);
}

export function listTaskTimeboxes(records: DayReader, taskId: string): Timebox[] {
  return records
    .listByParent(timeboxesByTask, taskId)
    .filter((timebox) => !isOrphaned(records, timebox))
    .sort(compareTimeboxes);
}

/** The task's timeboxes that the other lists hide. */
export function listOrphanedTimeboxes(records: DayReader, taskId: string): Timebox[] {
  return records.listByParent(timeboxesByTask, taskId).filter((timebox) => isOrphaned(records, timebox));
}

/** `tasks` by urgency on `date`, except that a long task that has had a sitting on it is last unless it is due. */
export function sortTasksForScheduling(records: DayReader, tasks: readonly Task[], date: LocalDate): Task[] {
  const priorityTaskIds = getPriorityTaskIds(records.listByDate('task', date));
  const isDeferrable = (task: Task): boolean =>
    isLongTask(task) &&
    (!task.dueDate || task.dueDate > date) &&
    listTaskTimeboxes(records, task.id).some((timebox) => timebox.date === date && timebox.status === 'done');
  const sortedTasks = sortByUrgency(tasks, ({ id, dueDate }) => ({
    isPriority: priorityTaskIds.includes(id),
    dueDate,
  }));
  return [...sortedTasks.filter((task) => !isDeferrable(task)), ...sortedTasks.filter(isDeferrable)];
}

/** The open tasks of `date` that have no current or future timebox, in the order in which they get free time. */
export function listUnplacedTasks(records: DayReader, date: LocalDate, now: Instant): Task[] {
  const tasks = sortTasksByPriority(records.listByDate('task', date)).filter(
    ({ id, status }) =>
      status === 'open' &&
      !listTaskTimeboxes(records, id).some(
        (timebox) => !timebox.isDetached && isTimeboxPending(timebox, now),
      ),
  );
  return sortTasksForScheduling(records, tasks, date);
}

export function getTimeboxChange(id: string, fields: Partial<RecordFields<'timebox'>>): RecordChange {
  return { operation: 'update', type: 'timebox', id, fields };
}

export function getRemoveTimeboxChange(id: string): RecordChange {
  return { operation: 'delete', type: 'timebox', id };
}

interface NewTimebox {
  taskId?: string | null;
  /** For a timebox with no task. */
  title?: string | null;
  start: Instant;
  /** The date that it is planned for. Defaults to the stored task's date, else the planning date of `start`. */
  date?: LocalDate | null;
  /** Rounded up to the 15-minute grid, unless `isDurationExact`. */
  durationMinutes: number;
  isDurationExact?: boolean;
  isFixed: boolean;
  source: Timebox['source'];
}

/** The first id that no timebox has, and that no session of a removed timebox refers to. */
function findFreeTimeboxId(
  records: DayReader,
  taskId: string,
  date: LocalDate,
  reservedIds: readonly string[],
): string {
  for (let index = 0; ; index += 1) {
    const id = getTaskTimeboxId(taskId, date, index);
    if (reservedIds.includes(id)) continue;
    if (!records.getRecord('timebox', id) && listTimeboxSessions(records, id).length === 0) return id;
  }
}

/** The id is read from the stored records, so a write of several for one task passes the earlier ids as `reservedIds`. */
export function getCreateTimeboxChange(
  { records, clock, createId }: WriteContext,
  { taskId, title, start, date: plannedDate, durationMinutes, isDurationExact, isFixed, source }: NewTimebox,
  reservedIds: readonly string[] = [],
): RecordChange {
  const end = start + (isDurationExact ? durationMinutes : roundUpDuration(durationMinutes)) * MINUTE_MS;
  const preferredDate = plannedDate ?? (taskId ? records.getRecord('task', taskId)?.date : null);
  const date = chooseTimeboxDate(
    start,
    preferredDate,
    getSettings(records).workingHours,
    clock.getTimeZone(),
  );
  return {
    operation: 'upsert',
    type: 'timebox',
    id: taskId ? findFreeTimeboxId(records, taskId, date, reservedIds) : createId(),
    fields: {
      taskId: taskId ?? null,
      title: title ?? null,
      start,
      end,
      date,
      startTime: getLocalTime(start, clock.getTimeZone()),
      source,
      status: 'planned',
      isFixed,
      isDetached: Boolean(taskId) && date !== preferredDate,
    },
  };
}

/** Moves or resizes. `start`, `end`, `date` and `startTime` are always written together, because they merge as one unit. */
export function getMoveTimeboxChanges(
  { records, clock }: WriteContext,
  id: string,
  { start, end }: Interval,
): RecordChange[] {
  const timebox = records.getRecord('timebox', id);
  if (!timebox) return [];
  const { workingHours } = getSettings(records);
  const timeZone = clock.getTimeZone();
  const previousDate = getTimeboxDate(timebox, workingHours, timeZone);
  const date =
    start === timebox.start ? previousDate : chooseTimeboxDate(start, previousDate, workingHours, timeZone);
  const task = getTimeboxTask(records, timebox);
  const isOffTaskDay = task !== undefined && (task.date !== date || task.status === 'dropped');
  const isDetached = isOffTaskDay || (task?.status === 'done' && Boolean(timebox.isDetached));
  return [getTimeboxChange(id, { start, end, date, startTime: getLocalTime(start, timeZone), isDetached })];
}
