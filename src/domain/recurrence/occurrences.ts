import type { LocalDate, RecordFields, Task, TaskSeries } from '@/contracts/records';

import { addPeriods, findLatestDate } from './recurrenceDates';
import { getTaskTemplate } from './seriesTemplate';

/** The position of a task in its series. Only a series that repeats after it is done has an index. */
export interface Occurrence {
  occurrenceDate: LocalDate;
  occurrenceIndex?: number | null;
}

export type OccurrenceTask = Task & Occurrence & { seriesId: string };

export function isOccurrenceTask(task: Task): task is OccurrenceTask {
  return Boolean(task.seriesId && task.occurrenceDate);
}

/** Two devices can complete a task on different dates, so the next one is identified by its index. */
export function getOccurrenceTaskId(seriesId: string, occurrence: Occurrence): string {
  return `${seriesId}_${occurrence.occurrenceIndex ?? occurrence.occurrenceDate}`;
}

/** True for an open task that a calendar rule generated. The next one supersedes it. */
export function isOpenCalendarOccurrence(task: Task): task is OccurrenceTask {
  return isOccurrenceTask(task) && task.status === 'open' && (task.occurrenceIndex ?? null) === null;
}

/** True for an open task that is still on the date that a calendar rule gave it. */
export function isScheduledOccurrence(task: Task): task is OccurrenceTask {
  return isOpenCalendarOccurrence(task) && task.date === task.occurrenceDate;
}

export function isAfterSeriesEnd({ deletedFrom, recurrence }: TaskSeries, date: LocalDate): boolean {
  if (deletedFrom && date >= deletedFrom) return true;
  return recurrence.endDate !== undefined && date > recurrence.endDate;
}

/** True if the current recurrence yields `occurrence`, or began after it. */
export function matchesRecurrence(
  { recurrence, startDate }: TaskSeries,
  { occurrenceDate, occurrenceIndex = null }: Occurrence,
): boolean {
  if (occurrenceDate <= startDate) return true;
  if (recurrence.isAfterDone) return occurrenceIndex !== null;
  return findLatestDate(recurrence, startDate, occurrenceDate) === occurrenceDate;
}

/** The task with the highest `occurrenceIndex`. */
export function findLastIndexedTask(tasks: readonly Task[]): Task | undefined {
  const maxIndex = tasks.reduce((index, task) => Math.max(index, task.occurrenceIndex ?? -1), -1);
  return tasks.find((task) => task.occurrenceIndex === maxIndex);
}

/** The occurrence that follows `tasks` in a series that repeats after it is done. None while the last one is open. */
export function findAfterDoneOccurrence(
  { recurrence }: TaskSeries,
  tasks: readonly Task[],
): Occurrence | undefined {
  const task = findLastIndexedTask(tasks);
  // A task that was captured as done has no `closedDate`.
  const closedDate = task?.closedDate ?? task?.date;
  if (!task || !closedDate || task.status === 'open') return undefined;
  return {
    occurrenceDate: addPeriods(closedDate, recurrence.frequency, recurrence.interval),
    occurrenceIndex: (task.occurrenceIndex ?? 0) + 1,
  };
}

/** Reads no clock and no other record, so that every device generates the same task. */
export function getOccurrenceFields(
  series: TaskSeries & { title: string },
  occurrence: Occurrence,
): RecordFields<'task'> {
  return {
    ...getTaskTemplate(series),
    ...occurrence,
    seriesId: series.id,
    date: occurrence.occurrenceDate,
    order: 0,
    status: 'open',
    createdAt: series.createdAt,
  };
}
