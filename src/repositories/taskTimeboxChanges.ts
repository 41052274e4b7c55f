import { MAX_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant, LocalDate, Task } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { sumDurationMinutes } from '@/domain/scheduling/freeWindows';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getEstimateMinutes, getTypedEstimateMinutes, isLongTask } from '@/domain/tasks/taskLength';
import { getFocusedMinutes } from '@/domain/timeboxes/timeboxSessions';
import {
  getTimeboxStatus,
  hasCompletedSession,
  isTimeboxPending,
  type TimeboxDetails,
} from '@/domain/timeboxes/timeboxStatus';
import type { RecordChange } from '@/storage/records/RecordStore';

import { getFixedTimeChanges } from './fixedTimeChanges';
import { getNextSittingMinutes } from './taskProgress';
import { listTaskTimeboxDetails } from './timeboxDetails';
import {
  getMoveTimeboxChanges,
  getRemoveTimeboxChange,
  getTimeboxChange,
  listOrphanedTimeboxes,
} from './timeboxes';
import type { WriteContext } from './WriteContext';

/** False for a past timebox, and for a current one that was worked on: both stay as history. */
function isUpcoming(details: TimeboxDetails, now: Instant): boolean {
  const { timebox, sessions } = details;
  if (sessions.length > 0 && getTimeboxStatus(details, now) !== 'planned') return false;
  return timebox.start > now || (isTimeboxPending(timebox, now) && getFocusedMinutes(sessions) === 0);
}

/** Removes the task's upcoming timeboxes, and writes `historyFields` to the others. */
function getLeaveTimelineChanges(
  context: WriteContext,
  task: Task,
  historyFields: { isDetached: true } | { title: string },
): RecordChange[] {
  const now = context.clock.getNow();
  return [
    ...listOrphanedTimeboxes(context.records, task.id).map(({ id }) => getRemoveTimeboxChange(id)),
    ...listTaskTimeboxDetails(context, task.id).map((details) =>
      isUpcoming(details, now)
        ? getRemoveTimeboxChange(details.timebox.id)
        : getTimeboxChange(details.timebox.id, historyFields),
    ),
  ];
}

/** For a task that is moved to `date`. Its fixed time moves with it. */
export function getMoveTaskTimeboxChanges(
  context: WriteContext,
  task: Task,
  date: LocalDate | null,
): RecordChange[] {
  return [
    ...getLeaveTimelineChanges(context, task, { isDetached: true }),
    ...getFixedTimeChanges(context, task, date),
  ];
}

/**
 * For a task that is deleted. Its past timeboxes take over its title, because reads hide the task. It keeps an
 * upcoming fixed time as `fixedTime`, for a restore.
 */
export function getDeleteTaskTimeboxChanges(context: WriteContext, task: Task): RecordChange[] {
  const now = context.clock.getNow();
  const hasUpcomingFixedTimebox = listTaskTimeboxDetails(context, task.id).some(
    (details) => details.timebox.isFixed && isUpcoming(details, now),
  );
  return [
    ...getLeaveTimelineChanges(context, task, { title: task.title }),
    ...(hasUpcomingFixedTimebox ? getFixedTimeChanges(context, task, null) : []),
  ];
}

/**
 * A missed timebox stays missed, unless it is fixed and the task's last: an appointment is checked after it has
 * ended. One that was already done stays done when the task is unchecked.
 */
function getCheckTaskChange(details: TimeboxDetails, isLast: boolean, now: Instant): RecordChange {
  const { id, status, isFixed } = details.timebox;
  const staysMissed = getTimeboxStatus(details, now) === 'missed' && !(isFixed && isLast);
  const isFinal = status === 'done' || staysMissed;
  return getTimeboxChange(id, isFinal ? { isDetached: true } : { status: 'done', isDetached: false });
}

function getReopenTaskChange(details: TimeboxDetails): RecordChange {
  const { id, isDetached } = details.timebox;
  const isFinal = isDetached || hasCompletedSession(details);
  return getTimeboxChange(id, isFinal ? { isDetached: false } : { status: 'planned' });
}

/** Checking or unchecking a task changes only the timeboxes of its own day; dropping it is like moving it to Later. */
export function getTaskStatusTimeboxChanges(
  context: WriteContext,
  task: Task,
  status: Task['status'],
): RecordChange[] {
  if (status === 'dropped') return getMoveTaskTimeboxChanges(context, task, null);
  const now = context.clock.getNow();
  // `task.date` differs from the stored one when the same write moves the task, which detaches its timeboxes.
  if (task.date !== context.records.getRecord('task', task.id)?.date) return [];
  const dayDetails = listTaskTimeboxDetails(context, task.id).filter(({ isOnTaskDay }) => isOnTaskDay);
  if (status === 'open') return dayDetails.map(getReopenTaskChange);
  const lastStart = Math.max(...dayDetails.map(({ timebox }) => timebox.start));
  return dayDetails.map((details) => getCheckTaskChange(details, details.timebox.start === lastStart, now));
}

/** Resizes the task's only upcoming timebox to what its done timeboxes leave of `estimateMinutes`, or to one sitting. */
export function getEstimateTimeboxChanges(
  context: WriteContext,
  task: Task,
  estimateMinutes: number,
): RecordChange[] {
  const now = context.clock.getNow();
  const dayDetails = listTaskTimeboxDetails(context, task.id).filter(({ isOnTaskDay }) => isOnTaskDay);
  const timeboxes = dayDetails.map(({ timebox }) => timebox);
  const [timebox, ...laterTimeboxes] = timeboxes.filter((other) => isTimeboxPending(other, now));
  if (!timebox || laterTimeboxes.length > 0 || estimateMinutes === getTypedEstimateMinutes(task)) return [];

  const doneMinutes = sumDurationMinutes(timeboxes.filter(({ status }) => status === 'done'));
  const resizedTask = { ...task, estimateMin: estimateMinutes };
  // A long timebox that holds its whole task, such as a workshop, is not split into sittings.
  const isUnsplit = isLongTask(task) && getDurationMinutes(timebox) >= getEstimateMinutes(task);
  const workMinutes =
    isLongTask(resizedTask) && !isUnsplit
      ? getNextSittingMinutes(context.records, resizedTask)
      : estimateMinutes - doneMinutes;
  const durationMinutes = Math.min(roundUpDuration(workMinutes), MAX_TIMEBOX_MINUTES);
  const { id, start } = timebox;
  return getMoveTimeboxChanges(context, id, { start, end: start + durationMinutes * MINUTE_MS });
}
