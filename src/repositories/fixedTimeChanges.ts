import type { LocalDate, LocalTime, Task } from '@/contracts/records';
import { getDraftInterval } from '@/domain/capture/draftSchedule';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getLocalTime } from '@/domain/dates/wallClock';
import { roundUpDuration } from '@/domain/scheduling/grid';
import type { RecordChange } from '@/storage/records/RecordStore';

import { getSettings } from './settings';
import { getNextSittingMinutes } from './taskProgress';
import { listTaskTimeboxDetails } from './timeboxDetails';
import { getCreateTimeboxChange } from './timeboxes';
import type { WriteContext } from './WriteContext';

interface FixedTime {
  startTime: LocalTime;
  durationMinutes: number;
}

/** The length of a fixed timebox for `task` while it has none. */
export function getNewTimeboxMinutes({ records }: WriteContext, task: Task): number {
  return task.fixedMinutes ?? roundUpDuration(getNextSittingMinutes(records, task));
}

/** From the first fixed timebox of the task's day, else from `task.fixedTime`. */
export function findFixedTime(context: WriteContext, task: Task): FixedTime | undefined {
  const timebox = listTaskTimeboxDetails(context, task.id).find(
    (details) => details.isOnTaskDay && details.timebox.isFixed,
  )?.timebox;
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

/**
 * Gives `task` a timebox at its fixed time on `date`. In Later, and when that time has passed, the task keeps
 * it as `fixedTime` for its next move.
 */
export function getFixedTimeChanges(
  context: WriteContext,
  task: Task,
  date: LocalDate | null,
): RecordChange[] {
  const fixedTime = findFixedTime(context, task);
  if (!fixedTime) return [];
  const { startTime, durationMinutes } = fixedTime;
  const { records, clock } = context;
  const { workingHours } = getSettings(records);
  const timing = { now: clock.getNow(), timeZone: clock.getTimeZone(), workingHours };
  const draft = { title: task.title, startTime, timeboxMinutes: durationMinutes };
  const interval = date && getDraftInterval(draft, date, timing);

  if (!date || !interval || interval.end <= timing.now || task.status !== 'open') {
    const fields = { fixedTime: startTime, fixedMinutes: durationMinutes };
    return [{ operation: 'update', type: 'task', id: task.id, fields }];
  }
  const placement = { taskId: task.id, date, start: interval.start, durationMinutes, isDurationExact: true };
  return [
    { operation: 'update', type: 'task', id: task.id, fields: { fixedTime: null, fixedMinutes: null } },
    getCreateTimeboxChange(context, { ...placement, isFixed: true, source: 'manual' }),
  ];
}
