/** Passes the changes of a series on to the open occurrences that an offline device stored without them. */
import type { LocalDate, TaskSeries } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getLocalDate } from '@/domain/dates/wallClock';
import { getOccurrenceTaskId, type OccurrenceTask } from '@/domain/recurrence/occurrences';
import { getTaskTemplate } from '@/domain/recurrence/seriesTemplate';
import type { RecordChange } from '@/storage/records/RecordStore';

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

/**
 * Each changed value reaches the occurrences after the one on which it was changed. It skips the days before that
 * change, which are history, and before `firstDate`.
 */
export function getStoredTaskChanges(
  { records, clock }: WriteContext,
  series: TitledSeries,
  firstDate: LocalDate,
): RecordChange[] {
  const changedValues = Object.entries(getTaskTemplate(series)).flatMap(([name, value]) => {
    const changedDate = series.valueChangedDates?.[name];
    if (!changedDate) return [];
    const editedAt = records.getFieldsUpdatedAt('taskSeries', series.id, [name]);
    return { name, value, changedDate, editDate: getLocalDate(editedAt, clock.getTimeZone()) };
  });
  if (changedValues.length === 0) return [];
  const sourceVersion = getTemplateVersion(records, series);
  return listSeriesTasks(records, series.id)
    .filter(({ status, occurrenceDate }) => status === 'open' && occurrenceDate >= firstDate)
    .filter((task) => records.isStored('task', task.id) && task.id === getOccurrenceTaskId(series.id, task))
    .map(({ id, occurrenceDate }) => {
      const entries = changedValues
        .filter(({ changedDate, editDate }) => occurrenceDate > changedDate && occurrenceDate >= editDate)
        .map(({ name, value }) => [name, value]);
      return {
        operation: 'regenerate',
        type: 'task',
        id,
        fields: Object.fromEntries(entries),
        sourceVersion,
      };
    });
}

/** Moves the unused timebox of `task` to the time of `series`, or erases it if that time was removed. */
export function getStoredTimeboxChanges(
  context: WriteContext,
  series: TaskSeries,
  task: OccurrenceTask,
): RecordChange[] {
  const { records } = context;
  const { startTime, timeChangedDate } = series;
  if (!timeChangedDate || task.occurrenceDate <= timeChangedDate) return [];
  if (task.status !== 'open' || isUsed(records, task.id)) return [];
  const sourceVersion = getTimeVersion(records, series);
  return records
    .listByParent(timeboxesByTask, task.id)
    .filter(({ id, start }) => records.isStored('timebox', id) && start > sourceVersion)
    .flatMap((timebox): RecordChange[] => {
      const { id } = timebox;
      const interval = getOccurrenceInterval(context, series, task.occurrenceDate);
      if (!interval) return [{ operation: 'erase', type: 'timebox', id }];
      // Not by instant, which differs on a device in another time zone.
      const isCurrent =
        timebox.startTime === startTime && getDurationMinutes(timebox) === getDurationMinutes(interval);
      if (isCurrent) return [];
      return [
        { operation: 'regenerate', type: 'timebox', id, fields: { ...interval, startTime }, sourceVersion },
      ];
    });
}
