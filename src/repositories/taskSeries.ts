import type { LocalDate, Task, TaskSeries } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import type { SeriesTemplate } from '@/domain/recurrence/seriesTemplate';
import type { LaunchReader, RecordChange } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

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
