import type { LocalDate, Task, Timebox } from '@/contracts/records';
import type { FixedTime } from '@/contracts/records/task';
import { getDraftInterval } from '@/domain/capture/draftSchedule';
import { getDurationMinutes, isOverlapping, type Interval } from '@/domain/dates/intervals';
import { getLocalDate, getLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { isOvernightTime } from '@/domain/dates/workingHours';
import { roundUpDuration } from '@/domain/scheduling/grid';
import type { RecordChange } from '@/storage/records/RecordStore';

import { getSettings } from './settings';
import { getNextSittingMinutes } from './taskProgress';
import { listTaskTimeboxDetails } from './timeboxDetails';
import { getCreateTimeboxChange } from './timeboxes';
import type { WriteContext } from './WriteContext';

export function getCreateFixedTimeboxChange(
  context: WriteContext,
  taskId: string,
  date: LocalDate,
  interval: Interval,
): RecordChange {
  return getCreateTimeboxChange(context, {
    taskId,
    date,
    start: interval.start,
    durationMinutes: getDurationMinutes(interval),
    isDurationExact: true,
    isFixed: true,
    source: 'manual',
  });
}

/** The length of a fixed timebox for `task` while it has none. */
export function getNewTimeboxMinutes({ records }: WriteContext, task: Task): number {
  return task.fixedMinutes ?? roundUpDuration(getNextSittingMinutes(records, task));
}

function findFixedTimebox(context: WriteContext, task: Task): Timebox | undefined {
  return listTaskTimeboxDetails(context, task.id).find(
    (details) => details.isOnTaskDay && details.timebox.isFixed,
  )?.timebox;
}

/** True if the fixed time of `task` is on the calendar date after its day. Without a timebox the working hours decide. */
export function isFixedTimeAfterMidnight(context: WriteContext, task: Task): boolean {
  const timebox = findFixedTimebox(context, task);
  if (timebox && task.date) return getLocalDate(timebox.start, context.clock.getTimeZone()) > task.date;
  return task.fixedTime ? isOvernightTime(task.fixedTime, getSettings(context.records).workingHours) : false;
}

/** From the first fixed timebox of the task's day, else from `task.fixedTime`. */
export function findFixedTime(context: WriteContext, task: Task): FixedTime | undefined {
  const timebox = findFixedTimebox(context, task);
  if (!timebox) {
    return task.fixedTime
      ? { startTime: task.fixedTime, durationMinutes: getNewTimeboxMinutes(context, task) }
      : undefined;
  }
  return {
    startTime: getLocalTime(timebox.start, context.clock.getTimeZone()),
    // A completed session can have cut a done timebox short.
    durationMinutes:
      timebox.status === 'done'
        ? roundUpDuration(getNextSittingMinutes(context.records, task))
        : getDurationMinutes(timebox),
  };
}

function getMinuteRange({ startTime, durationMinutes }: FixedTime): Interval {
  const start = toMinuteOfDay(startTime);
  return { start, end: start + durationMinutes };
}

/**
 * Every fixed time of `task`, in clock order. One that overlaps an earlier one is left out, such as the remainder
 * of a timebox that a session cut short.
 */
function listFixedTimes(context: WriteContext, task: Task): FixedTime[] {
  const plannedTimes = listTaskTimeboxDetails(context, task.id)
    .filter(({ isOnTaskDay, timebox }) => isOnTaskDay && timebox.isFixed && timebox.status !== 'done')
    .map(({ timebox }) => ({
      startTime: getLocalTime(timebox.start, context.clock.getTimeZone()),
      durationMinutes: getDurationMinutes(timebox),
    }));
  const firstTime = findFixedTime(context, task);
  const fixedTimes = firstTime ? [firstTime] : [];
  for (const time of [...plannedTimes, ...(task.otherFixedTimes ?? [])]) {
    const range = getMinuteRange(time);
    if (!fixedTimes.some((other) => isOverlapping(getMinuteRange(other), range))) fixedTimes.push(time);
  }
  return fixedTimes.sort((first, second) => toMinuteOfDay(first.startTime) - toMinuteOfDay(second.startTime));
}

/**
 * Gives `task` a timebox at each of its fixed times on `date`. In Later, and when a time has passed, the task keeps
 * that time for its next move.
 */
export function getFixedTimeChanges(
  context: WriteContext,
  task: Task,
  date: LocalDate | null,
): RecordChange[] {
  const fixedTimes = listFixedTimes(context, task);
  if (fixedTimes.length === 0) return [];
  const { records, clock } = context;
  const { workingHours } = getSettings(records);
  const timing = { now: clock.getNow(), timeZone: clock.getTimeZone(), workingHours };
  const timeboxChanges: RecordChange[] = [];
  const keptTimes: FixedTime[] = [];

  for (const { startTime, durationMinutes } of fixedTimes) {
    const draft = { title: task.title, startTime, timeboxMinutes: durationMinutes };
    const interval = date && getDraftInterval(draft, date, timing);
    if (!date || !interval || interval.end <= timing.now || task.status !== 'open') {
      keptTimes.push({ startTime, durationMinutes });
      continue;
    }
    const placement = {
      taskId: task.id,
      date,
      start: interval.start,
      durationMinutes,
      isDurationExact: true,
    };
    const reservedIds = timeboxChanges.map(({ id }) => id);
    timeboxChanges.push(
      getCreateTimeboxChange(context, { ...placement, isFixed: true, source: 'manual' }, reservedIds),
    );
  }

  // `fixedTime` is read only while the task has no fixed timebox.
  const firstKeptTime = timeboxChanges.length === 0 ? keptTimes.shift() : undefined;
  const fields = {
    fixedTime: firstKeptTime?.startTime ?? null,
    fixedMinutes: firstKeptTime?.durationMinutes ?? null,
    otherFixedTimes: keptTimes.length > 0 ? keptTimes : null,
  };
  return [{ operation: 'update', type: 'task', id: task.id, fields }, ...timeboxChanges];
}
