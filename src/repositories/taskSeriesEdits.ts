import type { LocalDate, Task } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import { findLastIndexedTask, isOccurrenceTask, type OccurrenceTask } from '@/domain/recurrence/occurrences';
import {
  CLEARED_TEXT,
  getTaskTemplate,
  type SeriesTemplate,
  type TimeTemplate,
} from '@/domain/recurrence/seriesTemplate';
import type { RecordChange, Undo } from '@/storage/records/RecordStore';

import { combineUndos } from './combineUndos';
import { findFixedTime, isFixedTimeAfterMidnight, getCreateFixedTimeboxChange } from './fixedTimeChanges';
import { getCommitChanges, getGenerationChanges } from './occurrenceGeneration';
import { getOccurrenceInterval } from './occurrenceSources';
import { deleteTask, getTaskChange, moveTasks } from './tasks';
import { getCreateSeriesChanges, getEndSeriesChange, getTaskSeries, listSeriesTasks } from './taskSeries';
import { findTaskTimebox } from './taskTime';
import { getMoveTimeboxChanges, getRemoveTimeboxChange } from './timeboxes';
import { getToday } from './today';
import type { WriteContext } from './WriteContext';

/** What a series would take from `task`. */
export function getOccurrenceTemplate(context: WriteContext, task: Task): SeriesTemplate {
  const fixedTime = findFixedTime(context, task);
  return {
    ...getTaskTemplate(task),
    startTime: fixedTime?.startTime ?? null,
    timeboxMinutes: fixedTime?.durationMinutes ?? null,
    isAfterMidnight: isFixedTimeAfterMidnight(context, task),
  };
}

/** Generates and commits the occurrences up to `task`, so that a change to the series reaches only the later ones. */
function commitOccurrencesThrough(context: WriteContext, task: OccurrenceTask, hasTimeChange: boolean): void {
  const { records } = context;
  const today = getToday(context);
  const lastDate = task.occurrenceDate > today ? task.occurrenceDate : today;
  records.write(getGenerationChanges(context, task.seriesId, { today, lastDate, extraDates: [] }));
  records.write(
    listSeriesTasks(records, task.seriesId)
      .filter(({ occurrenceDate }) => occurrenceDate <= task.occurrenceDate)
      .flatMap(({ id }) => getCommitChanges(records, id))
      // A provisional timebox keeps its wall-clock time after travel.
      .filter(({ type }) => hasTimeChange || type === 'task'),
  );
}

/** The open occurrences after `task`, from today on, that generation no longer updates. */
function listStoredFollowingTasks(context: WriteContext, task: OccurrenceTask): OccurrenceTask[] {
  const today = getToday(context);
  return listSeriesTasks(context.records, task.seriesId).filter(
    ({ id, status, occurrenceDate }) =>
      status === 'open' &&
      occurrenceDate > task.occurrenceDate &&
      occurrenceDate >= today &&
      !context.records.isProvisional('task', id),
  );
}

function getRetimeChanges(context: WriteContext, task: Task, time: TimeTemplate): RecordChange[] {
  const { id: taskId, date } = task;
  if (date === null)
    return [getTaskChange(taskId, { fixedTime: time.startTime, fixedMinutes: time.timeboxMinutes })];
  const timebox = findTaskTimebox(context, task);
  const interval = getOccurrenceInterval(context, time, date);
  if (!interval) return timebox?.isFixed ? [getRemoveTimeboxChange(timebox.id)] : [];
  if (timebox) return getMoveTimeboxChanges(context, timebox.id, interval);
  return [getCreateFixedTimeboxChange(context, taskId, date, interval)];
}

/**
 * Writes `changedValues`, which `task` already has, to its series and the following occurrences. Like every function
 * here, it needs the history to be loaded.
 */
export function applyToFollowing(
  context: WriteContext,
  task: Task,
  changedValues: Partial<SeriesTemplate>,
): Undo {
  if (!isOccurrenceTask(task)) return context.records.write([]);
  const {
    startTime: _startTime,
    timeboxMinutes: _timeboxMinutes,
    isAfterMidnight: _isAfterMidnight,
    steps,
    ...taskFields
  } = changedValues;
  const { startTime, timeboxMinutes, isAfterMidnight } = getOccurrenceTemplate(context, task);
  const time = { startTime, timeboxMinutes, isAfterMidnight };
  const hasTimeChange = Object.keys(time).some((field) => field in changedValues);
  commitOccurrencesThrough(context, task, hasTimeChange);

  const changedNames = [...Object.keys(taskFields), ...(steps ? ['steps'] : [])];
  const fields = {
    ...changedValues,
    ...(hasTimeChange && { ...time, timeChangedDate: task.occurrenceDate }),
    valueChangedDates: Object.fromEntries(changedNames.map((name) => [name, task.occurrenceDate])),
  };
  return context.records.write([
    { operation: 'update', type: 'taskSeries', id: task.seriesId, fields },
    ...listStoredFollowingTasks(context, task).flatMap((following) => [
      getTaskChange(following.id, {
        ...taskFields,
        steps: steps?.map((step) => ({ ...following.steps?.find(({ id }) => id === step.id), ...step })),
      }),
      ...(hasTimeChange ? getRetimeChanges(context, following, time) : []),
    ]),
  ]);
}

/** Restoring `task` from Recently deleted resumes the series. */
export function deleteFollowing(context: WriteContext, task: Task): Undo {
  if (!isOccurrenceTask(task)) return deleteTask(context, task.id);
  commitOccurrencesThrough(context, task, false);
  const editedTasks = listStoredFollowingTasks(context, task);
  return combineUndos([
    context.records.write([getEndSeriesChange(task)]),
    ...[task, ...editedTasks].map(({ id }) => deleteTask(context, id)),
  ]);
}

function getRestartSeriesChanges(
  context: WriteContext,
  task: OccurrenceTask,
  recurrence: Recurrence,
  startDate: LocalDate,
): RecordChange[] {
  const { records } = context;
  // Above every earlier index, because the next task's id must be unused.
  const lastIndex = findLastIndexedTask(listSeriesTasks(records, task.seriesId))?.occurrenceIndex ?? -1;
  const occurrenceIndex = recurrence.isAfterDone ? lastIndex + 1 : null;
  const template = getTaskSeries(records, task)?.title
    ? {}
    : { ...getOccurrenceTemplate(context, task), deletedFrom: null, timeChangedDate: startDate };
  return [
    {
      operation: 'update',
      type: 'taskSeries',
      id: task.seriesId,
      fields: { ...template, recurrence, startDate },
    },
    getTaskChange(task.id, { occurrenceDate: startDate, occurrenceIndex }),
  ];
}

/** Makes `task` repeat, or changes the recurrence from `task` on. `task` moves to `startDate`. */
export function setRecurrence(
  context: WriteContext,
  task: Task,
  recurrence: Recurrence,
  startDate: LocalDate,
): Undo {
  const { records } = context;
  const hasSeries = isOccurrenceTask(task) && records.getRecord('taskSeries', task.seriesId) !== undefined;
  if (hasSeries) commitOccurrencesThrough(context, task, true);
  const changes = hasSeries
    ? getRestartSeriesChanges(context, task, recurrence, startDate)
    : getCreateSeriesChanges(context, task.id, getOccurrenceTemplate(context, task), recurrence, startDate);
  if (task.status !== 'open') changes.push(getTaskChange(task.id, { closedDate: startDate }));
  return combineUndos([moveTasks(context, [task.id], startDate), records.write(changes)]);
}

/** Makes `task` the last occurrence of its series. */
export function stopRepeating(context: WriteContext, task: Task): Undo {
  const { records } = context;
  const series = getTaskSeries(records, task);
  if (!series || !isOccurrenceTask(task)) return records.write([]);
  commitOccurrencesThrough(context, task, false);
  const recurrence = { ...series.recurrence, endDate: task.occurrenceDate };
  return records.write([
    { operation: 'update', type: 'taskSeries', id: series.id, fields: { ...CLEARED_TEXT, recurrence } },
  ]);
}
