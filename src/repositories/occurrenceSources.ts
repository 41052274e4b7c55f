/** What generation and regeneration both read about a series and its occurrences. */
import { MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate, TaskSeries } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import type { Interval } from '@/domain/dates/intervals';
import { getInstant, toMinuteOfDay } from '@/domain/dates/wallClock';
import { getTaskTemplate, type TimeTemplate } from '@/domain/recurrence/seriesTemplate';
import { getTimeboxInterval } from '@/domain/timeline/timeAxis';
import type { RecordReader } from '@/storage/records/RecordStore';

import { focusSessionsByTask } from './statistics';
import { timeboxesByTask } from './timeboxes';
import type { WriteContext } from './WriteContext';

export type TitledSeries = TaskSeries & { title: string };

/** Null for a series without a time. */
export function getOccurrenceInterval(
  { clock }: WriteContext,
  { startTime, timeboxMinutes, isAfterMidnight }: TimeTemplate,
  date: LocalDate,
): Interval | null {
  if (!startTime) return null;
  const calendarDate = isAfterMidnight ? addDaysToDate(date, 1) : date;
  const start = getInstant(calendarDate, toMinuteOfDay(startTime), clock.getTimeZone());
  return getTimeboxInterval(start, timeboxMinutes ?? MIN_TIMEBOX_MINUTES);
}

/** When the time of `series` was last changed. It is the source version of a generated timebox. */
export function getTimeVersion(records: RecordReader, series: TaskSeries): Instant {
  return records.getFieldsUpdatedAt('taskSeries', series.id, [
    'startTime',
    'timeboxMinutes',
    'isAfterMidnight',
  ]);
}

/** When a task value of `series` was last changed. It is the source version of a generated task. */
export function getTemplateVersion(records: RecordReader, series: TitledSeries): Instant {
  return records.getFieldsUpdatedAt('taskSeries', series.id, Object.keys(getTaskTemplate(series)));
}

/** True if the user changed a timebox of the task or focused on it, which leaves the task itself unedited. */
export function isUsed(records: RecordReader, taskId: string): boolean {
  return (
    records.listByParent(focusSessionsByTask, taskId).length > 0 ||
    records.listByParent(timeboxesByTask, taskId).some(({ id }) => records.isEdited('timebox', id))
  );
}
