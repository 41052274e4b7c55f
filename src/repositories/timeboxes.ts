import { MAX_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate, Task, Timebox } from '@/contracts/records';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { chooseTimeboxDate, getTimeboxDate } from '@/domain/dates/planningDate';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { sortTasksByPriority } from '@/domain/tasks/priorities';
import { compareTimeboxes } from '@/domain/timeboxes/currentTimebox';
import { isTimeboxPending } from '@/domain/timeboxes/timeboxStatus';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';
import type { DayReader, LaunchReader, RecordChange, RecordIndex } from '@/storage/records/RecordStore';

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

/** The timeboxes that overlap `interval`, in order. */
export function listTimeboxes(records: DayReader, interval: Interval): Timebox[] {
  return records
    .listByStart('timebox', { start: interval.start - MAX_TIMEBOX_MINUTES * MINUTE_MS, end: interval.end })
    .filter((timebox) => isOverlapping(timebox, interval) && getTimeboxTitle(records, timebox) !== '')
    .sort(compareTimeboxes);
}

/** Like `listTimeboxes`, with the titles. A timebox whose task is done or dropped counts as done. */
export function listTitledTimeboxes(records: DayReader, interval: Interval): TitledTimebox[] {
  return listTimeboxes(records, interval).map((timebox) => {
    // Another device can place a task while this one finishes it.
    const task = getTimeboxTask(records, timebox);
    const status = task && task.status !== 'open' ? 'done' : timebox.status;
    return { ...timebox, title: getTimeboxTitle(records, timebox), status };
  });
}

export function listTaskTimeboxes(records: DayReader, taskId: string): Timebox[] {
  return [...records.listByParent(timeboxesByTask, taskId)].sort(compareTimeboxes);
}

/** The open tasks of `date` that have no current or future timebox: priorities first, then in list order. */
export function listUnplacedTasks(records: DayReader, date: LocalDate, now: Instant): Task[] {
  return sortTasksByPriority(records.listByDate('task', date)).filter(
    ({ id, status }) =>
      status === 'open' &&
      !records.listByParent(timeboxesByTask, id).some((timebox) => isTimeboxPending(timebox, now)),
  );
}

interface NewTimebox {
  taskId?: string;
  /** For a timebox with no task. */
  title?: string;
  start: Instant;
  /** The date that it is planned for. Defaults to the stored task's date, else the planning date of `start`. */
  date?: LocalDate;
  /** Rounded up to the 15-minute grid. */
  durationMinutes: number;
  isFixed: boolean;
  source: Timebox['source'];
}

export function getCreateTimeboxChange(
  { records, clock, createId }: WriteContext,
  { taskId, title, start, date: plannedDate, durationMinutes, isFixed, source }: NewTimebox,
): RecordChange {
  const end = start + roundUpDuration(durationMinutes) * MINUTE_MS;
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
    id: createId(),
    fields: {
      taskId: taskId ?? null,
      title: title ?? null,
      start,
      end,
      date,
      source,
      status: 'planned',
      isFixed,
    },
  };
}

/** Moves or resizes. `start`, `end` and `date` are always written together, because they merge as one unit. */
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
  return [{ operation: 'update', type: 'timebox', id, fields: { start, end, date } }];
}
