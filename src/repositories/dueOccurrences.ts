import type { LocalDate, Task, TaskSeries } from '@/contracts/records';
import { isOpenCalendarOccurrence, isScheduledOccurrence } from '@/domain/recurrence/occurrences';
import { findLatestDate } from '@/domain/recurrence/recurrenceDates';
import type { RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import { listSeriesTasks } from './taskSeries';

export const scheduledOccurrencesBySeries: RecordIndex<'task'> = {
  type: 'task',
  getKey: (task) => (isScheduledOccurrence(task) ? task.seriesId : null),
};

/** Selectors ask on every write. The store replaces a series object on each change. */
const latestDateCache = new WeakMap<TaskSeries, Map<LocalDate, LocalDate | undefined>>();

/** The date of the last occurrence up to `date`, which supersedes the earlier ones even if it was deleted. */
function findDueDate(records: RecordReader, series: TaskSeries, date: LocalDate): LocalDate | undefined {
  const { id, recurrence, startDate } = series;
  if (date < startDate || recurrence.isAfterDone) {
    // The current recurrence does not describe these dates.
    const dates = listSeriesTasks(records, id).map(({ occurrenceDate }) => occurrenceDate);
    return dates
      .filter((other) => other <= date)
      .sort()
      .at(-1);
  }
  const latestDates = latestDateCache.get(series) ?? new Map<LocalDate, LocalDate | undefined>();
  if (!latestDates.has(date)) latestDates.set(date, findLatestDate(recurrence, startDate, date));
  latestDateCache.set(series, latestDates);
  return latestDates.get(date) ?? startDate;
}

/** True for an open occurrence whose series has a later one up to `date`, also after any day that it was moved to. */
export function isSuperseded(records: RecordReader, task: Task, date: LocalDate): boolean {
  if (!isOpenCalendarOccurrence(task) || task.date === null) return false;
  const lastDate = task.date > task.occurrenceDate ? task.date : task.occurrenceDate;
  if (lastDate >= date) return false;
  const series = records.getRecord('taskSeries', task.seriesId);
  return series !== undefined && lastDate < (findDueDate(records, series, date) ?? '');
}

/** At most one task of each series: its last open occurrence before `date`, unless that is superseded. */
export function listMissedOccurrences(records: RecordReader, date: LocalDate): Task[] {
  return records.listUndated('taskSeries').flatMap(({ id }) => {
    let lastTask: Task | undefined;
    for (const task of records.listByIndex(scheduledOccurrencesBySeries, id)) {
      if (task.date !== null && task.date < date && task.date > (lastTask?.date ?? '')) lastTask = task;
    }
    return lastTask && !isSuperseded(records, lastTask, date) ? lastTask : [];
  });
}

/**
 * Keeps, of the open occurrences of each series, the one that is due on `today`, else the next one. If `tasks` has
 * neither, as when a search matches the notes of a missed one, it keeps the missed ones.
 */
export function omitSurplusOccurrences(
  records: RecordReader,
  tasks: readonly Task[],
  today: LocalDate,
): Task[] {
  const currentTasks = new Map<string, Task>();
  for (const task of tasks) {
    if (!isScheduledOccurrence(task) || isSuperseded(records, task, today)) continue;
    const currentDate = currentTasks.get(task.seriesId)?.date;
    if (!currentDate || task.occurrenceDate < currentDate) currentTasks.set(task.seriesId, task);
  }
  return tasks.filter(
    (task) => !isScheduledOccurrence(task) || (currentTasks.get(task.seriesId) ?? task) === task,
  );
}
