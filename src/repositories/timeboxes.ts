import { MAX_TIMEBOX_MIN } from '@/contracts/limits';
import type { Instant, LocalDate, Task, Timebox } from '@/contracts/records';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { sortTasksByPriority } from '@/domain/tasks/priorities';
import { compareTimeboxes } from '@/domain/timeboxes/currentTimebox';
import { isOnTaskDay } from '@/domain/timeboxes/taskDay';
import { isTimeboxPending } from '@/domain/timeboxes/timeboxStatus';
import type { RecordChange, RecordIndex, RecordReader } from '@/storage/RecordStore';

import { listTimeboxSessions } from './focusSessions';
import { getSettings } from './settings';
import type { WriteContext } from './WriteContext';

export const timeboxesByTask: RecordIndex<'timebox'> = {
  type: 'timebox',
  getKey: ({ taskId }) => taskId ?? null,
};

export function getTimeboxTask(records: RecordReader, { taskId }: Timebox): Task | undefined {
  return taskId ? records.getRecord('task', taskId) : undefined;
}

/** Empty only for a timebox whose task another device deleted, which the lists below hide. */
export function getTimeboxTitle(records: RecordReader, timebox: Timebox): string {
  return getTimeboxTask(records, timebox)?.title ?? timebox.title ?? '';
}

/** The timeboxes that overlap `interval`, in order. */
export function listTimeboxes(records: RecordReader, interval: Interval): Timebox[] {
  return records
    .listByStart('timebox', { start: interval.start - MAX_TIMEBOX_MIN * MINUTE_MS, end: interval.end })
    .filter((timebox) => isOverlapping(timebox, interval) && getTimeboxTitle(records, timebox) !== '')
    .sort(compareTimeboxes);
}

export function listTaskTimeboxes(records: RecordReader, taskId: string): Timebox[] {
  return [...records.listByIndex(timeboxesByTask, taskId)].sort(compareTimeboxes);
}

/** The open tasks of `date` that have no current or future timebox: priorities first, then in list order. */
export function listUnplacedTasks(records: RecordReader, date: LocalDate, now: Instant): Task[] {
  return sortTasksByPriority(records.listByDate('task', date)).filter(
    ({ id, status }) =>
      status === 'open' &&
      !records.listByIndex(timeboxesByTask, id).some((timebox) => isTimeboxPending(timebox, now)),
  );
}

interface NewTimebox {
  taskId?: string;
  /** For a timebox with no task. */
  title?: string;
  start: Instant;
  /** Rounded up to the 15-minute grid. */
  durationMin: number;
  isFixed: boolean;
  source: Timebox['source'];
}

export function getCreateTimeboxChange(
  { createId }: WriteContext,
  { taskId, title, start, durationMin, isFixed, source }: NewTimebox,
): RecordChange {
  const end = start + roundUpDuration(durationMin) * MINUTE_MS;
  return {
    operation: 'upsert',
    type: 'timebox',
    id: createId(),
    fields: { taskId: taskId ?? null, title: title ?? null, start, end, source, status: 'planned', isFixed },
  };
}

/** False for a past timebox, and for a current one that was worked on: both stay as history. */
function isUpcoming(records: RecordReader, { id, start, end, status }: Timebox, now: Instant): boolean {
  return start > now || (end > now && status !== 'done' && listTimeboxSessions(records, id).length === 0);
}

function hasCompletedSession(records: RecordReader, { id }: Timebox): boolean {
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

/** For a task that is deleted. Its past timeboxes take over its title, because the deletion clears it. */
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
