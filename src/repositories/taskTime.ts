import type { LocalDate, LocalTime, Task, Timebox } from '@/contracts/records';
import { getPlanningInstant } from '@/domain/dates/planningDate';
import { getTimeboxInterval } from '@/domain/timeline/timeAxis';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { isTimeboxDone } from '@/domain/timeboxes/timeboxStatus';
import type { Undo } from '@/storage/records/RecordStore';

import { getCreateFixedTimeboxChange, getNewTimeboxMinutes } from './fixedTimeChanges';
import { getDraftTiming } from './taskCapture';
import { getTaskChange } from './tasks';
import { listTaskTimeboxDetails } from './timeboxDetails';
import { getMoveTimeboxChanges, getRemoveTimeboxChange, getTimeboxChange } from './timeboxes';
import type { WriteContext } from './WriteContext';

/** The timebox that holds the time of `task`: of those on its day that are not done, the first fixed one, else the first. */
export function findTaskTimebox(context: WriteContext, task: Task): Timebox | undefined {
  const timeboxes = listTaskTimeboxDetails(context, task.id)
    .filter((details) => details.isOnTaskDay && !details.timebox.isDetached && !isTimeboxDone(details))
    .map(({ timebox }) => timebox);
  return timeboxes.find(({ isFixed }) => isFixed) ?? timeboxes[0];
}

/** The interval that `task` takes from `startTime` on `date`. Its timebox keeps its length. */
export function getTaskInterval(
  context: WriteContext,
  task: Task,
  date: LocalDate,
  startTime: LocalTime,
): Interval {
  const timebox = findTaskTimebox(context, task);
  const { timeZone, workingHours } = getDraftTiming(context);
  return getTimeboxInterval(
    getPlanningInstant(date, startTime, workingHours, timeZone),
    timebox ? getDurationMinutes(timebox) : getNewTimeboxMinutes(context, task),
  );
}

/** Creates or moves the task's timebox and fixes it. A task in Later keeps `startTime` until it gets a day. */
export function setTaskTime(context: WriteContext, task: Task, startTime: LocalTime): Undo {
  const { id: taskId, date } = task;
  if (date === null) return context.records.write([getTaskChange(taskId, { fixedTime: startTime })]);
  const timebox = findTaskTimebox(context, task);
  const interval = getTaskInterval(context, task, date, startTime);
  const timeboxChanges = timebox
    ? [
        ...getMoveTimeboxChanges(context, timebox.id, interval),
        getTimeboxChange(timebox.id, { isFixed: true }),
      ]
    : [getCreateFixedTimeboxChange(context, taskId, date, interval)];
  return context.records.write([
    getTaskChange(taskId, { fixedTime: null, fixedMinutes: null }),
    ...timeboxChanges,
  ]);
}

export function removeTaskTime(context: WriteContext, task: Task): Undo {
  const timebox = findTaskTimebox(context, task);
  return context.records.write([
    getTaskChange(task.id, { fixedTime: null, fixedMinutes: null, otherFixedTimes: null }),
    ...(timebox ? [getRemoveTimeboxChange(timebox.id)] : []),
  ]);
}

/** The task's timeboxes keep their length. */
export function removeTaskEstimate({ records }: WriteContext, task: Task): Undo {
  return records.write([getTaskChange(task.id, { estimateMin: null })]);
}
