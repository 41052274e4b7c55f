import type { LocalDate, Task, TaskSeries } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import { getOccurrenceTaskId, isOccurrenceTask, type OccurrenceTask } from '@/domain/recurrence/occurrences';
import { CLEARED_TEXT, getTaskTemplate, type SeriesTemplate } from '@/domain/recurrence/seriesTemplate';
import type { LaunchReader, RecordChange, RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import { getToday } from './today';
import type { WriteContext } from './WriteContext';

export const tasksBySeries: RecordIndex<'task'> = {
  type: 'task',
  getKey: (task) => (isOccurrenceTask(task) ? task.seriesId : null),
};

export function listSeriesTasks(records: RecordReader, seriesId: string): readonly OccurrenceTask[] {
  return records.listByIndex(tasksBySeries, seriesId) as readonly OccurrenceTask[];
}

/** The series that continues after `task`. Undefined if it was deleted, or ends with or before `task`. */
export function getTaskSeries(records: LaunchReader, task: Task): TaskSeries | undefined {
  const series = task.seriesId ? records.getRecord('taskSeries', task.seriesId) : undefined;
  if (!series || series.deletedFrom || !task.occurrenceDate) return undefined;
  const { endDate } = series.recurrence;
  return endDate !== undefined && endDate <= task.occurrenceDate ? undefined : series;
}

export function getTaskRecurrence(records: LaunchReader, task: Task): Recurrence | undefined {
  return getTaskSeries(records, task)?.recurrence;
}

/** The number of series of `tasks` that have not ended by today. */
export function countActiveSeries(context: WriteContext, tasks: readonly Task[]): number {
  const today = getToday(context);
  const activeSeries = tasks
    .flatMap((task) => getTaskSeries(context.records, task) ?? [])
    .filter(({ recurrence: { endDate } }) => endDate === undefined || endDate > today);
  return new Set(activeSeries.map(({ id }) => id)).size;
}

/** True if the task can be deleted alone or with the following ones. After-done tasks exist one at a time. */
export function hasDeleteScope(records: LaunchReader, task: Task): boolean {
  const recurrence = getTaskRecurrence(records, task);
  return recurrence !== undefined && !recurrence.isAfterDone;
}

/**
 * Makes the task `taskId`, which is on `startDate`, the first occurrence of a series. The series takes the task's
 * id, so two offline devices create one series.
 */
export function getCreateSeriesChanges(
  { clock }: WriteContext,
  taskId: string,
  template: SeriesTemplate,
  recurrence: Recurrence,
  startDate: LocalDate,
): RecordChange[] {
  const occurrenceIndex = recurrence.isAfterDone ? 0 : null;
  return [
    {
      operation: 'upsert',
      type: 'taskSeries',
      id: taskId,
      fields: { ...template, recurrence, startDate, createdAt: clock.getNow() },
    },
    {
      operation: 'update',
      type: 'task',
      id: taskId,
      fields: { seriesId: taskId, occurrenceDate: startDate, occurrenceIndex },
    },
  ];
}

/** Records when a task that repeats after it is done was closed. A skipped one counts from its own day. */
export function getClosedDateChanges(
  context: WriteContext,
  task: Task,
  status: Task['status'],
): RecordChange[] {
  if (typeof task.occurrenceIndex !== 'number' || status === 'open') return [];
  const today = getToday(context);
  const closedDate = status === 'dropped' && task.date && task.date > today ? task.date : today;
  return [{ operation: 'update', type: 'task', id: task.id, fields: { closedDate } }];
}

/** Ends the series before `task`, and clears its text, which `task` keeps for a restore. */
export function getEndSeriesChange({ seriesId, occurrenceDate }: OccurrenceTask): RecordChange {
  const fields = { deletedFrom: occurrenceDate, ...CLEARED_TEXT };
  return { operation: 'update', type: 'taskSeries', id: seriesId, fields };
}

/**
 * For a deleted `task` that repeats after it is done. An open one takes its series with it. The successor of a
 * closed one is committed, because it can no longer be derived.
 */
export function getDeleteAfterDoneChanges(records: RecordReader, task: Task): RecordChange[] {
  if (!isOccurrenceTask(task) || typeof task.occurrenceIndex !== 'number') return [];
  const successor = listSeriesTasks(records, task.seriesId).find(
    ({ occurrenceIndex }) => (occurrenceIndex ?? -1) > (task.occurrenceIndex ?? -1),
  );
  if (!successor) return getTaskRecurrence(records, task)?.isAfterDone ? [getEndSeriesChange(task)] : [];
  const id = getOccurrenceTaskId(task.seriesId, { ...task, occurrenceIndex: task.occurrenceIndex + 1 });
  return [{ operation: 'commit', type: 'task', id }];
}

/** Resumes the series that was deleted with the restored `task`. */
export function getResumeSeriesChanges(records: LaunchReader, task: Task): RecordChange[] {
  const series = task.seriesId ? records.getRecord('taskSeries', task.seriesId) : undefined;
  if (!series?.deletedFrom || series.deletedFrom !== task.occurrenceDate) return [];
  const { title, notes, label, steps } = getTaskTemplate(task);
  const fields = { deletedFrom: null, title, notes, label, steps };
  return [{ operation: 'update', type: 'taskSeries', id: series.id, fields }];
}
