import { LOWEST_SOURCE_VERSION } from '@/contracts/generatedValues';
import type { Instant, LocalDate, TaskSeries } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import {
  findAfterDoneOccurrence,
  getOccurrenceFields,
  getOccurrenceTaskId,
  isAfterSeriesEnd,
  matchesRecurrence,
  type Occurrence,
  type OccurrenceTask,
} from '@/domain/recurrence/occurrences';
import { findLatestDate, listDatesBetween } from '@/domain/recurrence/recurrenceDates';
import { CLEARED_TEXT } from '@/domain/recurrence/seriesTemplate';
import { getTaskTimeboxId } from '@/domain/timeboxes/timeboxId';
import type { RecordChange, RecordReader } from '@/storage/records/RecordStore';

import { getStoredTaskChanges, getStoredTimeboxChanges } from './occurrenceRegeneration';
import {
  getOccurrenceInterval,
  getTemplateVersion,
  getTimeVersion,
  isUsed,
  type TitledSeries,
} from './occurrenceSources';
import { listSeriesTasks } from './taskSeries';
import { timeboxesByTask } from './timeboxes';
import type { WriteContext } from './WriteContext';

/** How far back a committed occurrence is compared with the recurrence, which another device may have changed. */
const RECHECK_DAY_COUNT = 31;

export interface GenerationRange {
  today: LocalDate;
  /** Every date from `today` to this one is generated. */
  lastDate: LocalDate;
  /** Further dates, such as those that the user has opened. */
  extraDates: readonly LocalDate[];
}

function listExpectedOccurrences(
  records: RecordReader,
  series: TaskSeries,
  { today, lastDate, extraDates }: GenerationRange,
): Occurrence[] {
  const { recurrence, startDate } = series;
  const tasks = listSeriesTasks(records, series.id);
  if (recurrence.isAfterDone) {
    const storedTasks = tasks.filter(({ id }) => !records.isProvisional('task', id));
    const occurrence = findAfterDoneOccurrence(series, storedTasks);
    return occurrence ? [occurrence] : [];
  }
  // Of the dates that passed while the app was closed, only the latest is generated.
  const firstDate = findLatestDate(recurrence, startDate, today) ?? today;
  const laterDates = new Set(
    [...extraDates, ...tasks.map((task) => task.occurrenceDate)].filter((date) => date > lastDate),
  );
  return [
    ...listDatesBetween(recurrence, startDate, firstDate, lastDate),
    ...[...laterDates].filter((occurrenceDate) => matchesRecurrence(series, { occurrenceDate })),
  ]
    .filter((date) => date > startDate)
    .map((occurrenceDate) => ({ occurrenceDate }));
}

function getChangesOfTimeboxes(
  records: RecordReader,
  taskId: string,
  operation: 'commit' | 'discard',
): RecordChange[] {
  return records
    .listByParent(timeboxesByTask, taskId)
    .filter(({ id }) => records.isProvisional('timebox', id))
    .map(({ id }) => ({ operation, type: 'timebox', id }));
}

/** Makes the task and its timebox ordinary records, which sync and no longer follow their series. */
export function getCommitChanges(records: RecordReader, taskId: string): RecordChange[] {
  return [
    { operation: 'commit', type: 'task', id: taskId },
    ...getChangesOfTimeboxes(records, taskId, 'commit'),
  ];
}

/** The source version of the task on `date`. The lowest if its committed version has yet to be pulled. */
function getTaskVersion(records: RecordReader, series: TitledSeries, date: LocalDate): Instant {
  const changedDates = Object.values(series.valueChangedDates ?? {});
  const isCommitted = changedDates.some((changedDate) => changedDate && date <= changedDate);
  return isCommitted ? LOWEST_SOURCE_VERSION : getTemplateVersion(records, series);
}

/** Gives the occurrence `taskId` the timebox of `series` in the current time zone, unless it has an edited one. */
function getTimeboxChanges(
  context: WriteContext,
  series: TaskSeries,
  taskId: string,
  date: LocalDate,
): RecordChange[] {
  if (series.timeChangedDate && date <= series.timeChangedDate) return [];
  const interval = getOccurrenceInterval(context, series, date);
  const discards = getChangesOfTimeboxes(context.records, taskId, 'discard');
  if (!interval) return discards;
  const id = getTaskTimeboxId(taskId, date, 0);
  const fields = {
    taskId,
    ...interval,
    date,
    startTime: series.startTime,
    source: 'manual',
    status: 'planned',
    isFixed: true,
  } as const;
  return [
    ...discards.filter((change) => change.id !== id),
    {
      operation: 'generate',
      type: 'timebox',
      id,
      fields,
      sourceVersion: getTimeVersion(context.records, series),
    },
  ];
}

function getRemovalChanges(records: RecordReader, id: string): RecordChange[] {
  const operation = records.isProvisional('task', id) ? 'discard' : 'erase';
  return [
    { operation, type: 'task', id },
    ...records.listByParent(timeboxesByTask, id).map((timebox): RecordChange => ({
      operation: records.isProvisional('timebox', timebox.id) ? 'discard' : 'erase',
      type: 'timebox',
      id: timebox.id,
    })),
  ];
}

/**
 * The changes that make the tasks of the series `seriesId` match it within `range`. They change no edited value,
 * and applying them a second time changes nothing. The history must be loaded.
 */
export function getGenerationChanges(
  context: WriteContext,
  seriesId: string,
  range: GenerationRange,
): RecordChange[] {
  const { records } = context;
  const { today } = range;
  const series = records.getRecord('taskSeries', seriesId);
  const firstRecheckDate = addDaysToDate(today, -RECHECK_DAY_COUNT);
  const changes: RecordChange[] = [];
  const generatedIds = new Set<string>();

  if (series?.title && !series.deletedFrom) {
    const titledSeries = { ...series, title: series.title };
    changes.push(...getStoredTaskChanges(context, titledSeries, firstRecheckDate));
    for (const occurrence of listExpectedOccurrences(records, series, range)) {
      const id = getOccurrenceTaskId(seriesId, occurrence);
      const date = occurrence.occurrenceDate;
      if (isAfterSeriesEnd(series, date) || records.isStored('task', id)) continue;
      generatedIds.add(id);
      const fields = getOccurrenceFields(titledSeries, occurrence);
      const sourceVersion = getTaskVersion(records, titledSeries, date);
      changes.push({ operation: 'generate', type: 'task', id, fields, sourceVersion });
      changes.push(...getTimeboxChanges(context, series, id, date));
      if (date < today || isUsed(records, id)) changes.push({ operation: 'commit', type: 'task', id });
      if (date < today)
        changes.push({ operation: 'commit', type: 'timebox', id: getTaskTimeboxId(id, date, 0) });
    }
  }

  function isObsolete(task: OccurrenceTask): boolean {
    const { id, occurrenceDate } = task;
    if (records.isEdited('task', id)) return false;
    const isCancelled =
      !series ||
      isAfterSeriesEnd(series, occurrenceDate) ||
      (occurrenceDate >= today && records.isProvisional('task', id)) ||
      (occurrenceDate >= firstRecheckDate && !matchesRecurrence(series, task));
    return isCancelled && !isUsed(records, id);
  }

  for (const task of listSeriesTasks(records, seriesId)) {
    const { id, date, occurrenceDate, status } = task;
    if (generatedIds.has(id)) continue;
    if (series) changes.push(...getStoredTimeboxChanges(context, series, task));
    if (isObsolete(task)) {
      changes.push(...getRemovalChanges(records, id));
    } else if (records.isProvisional('task', id)) {
      // It is past or used, so it is history that the other devices need.
      changes.push(...getCommitChanges(records, id));
    } else if (occurrenceDate < today) {
      changes.push(...getChangesOfTimeboxes(records, id, 'commit'));
    } else if (
      series &&
      status === 'open' &&
      date === occurrenceDate &&
      id === getOccurrenceTaskId(seriesId, task)
    ) {
      changes.push(...getTimeboxChanges(context, series, id, occurrenceDate));
    }
  }

  // No screen leads to an ended series without tasks, so the user could never delete its text.
  const hasTasks = generatedIds.size > 0 || listSeriesTasks(records, seriesId).length > 0;
  if (series?.title && !hasTasks && isAfterSeriesEnd(series, today)) {
    changes.push({ operation: 'update', type: 'taskSeries', id: seriesId, fields: CLEARED_TEXT });
  }
  return changes;
}
