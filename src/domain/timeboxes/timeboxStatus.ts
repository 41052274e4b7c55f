import type { FocusSession, Instant, Task, Timebox } from '@/contracts/records';
import { isSessionInProgress } from '@/domain/focus/focusSessions';

import { getFocusedMinutes } from './timeboxSessions';

export type TimeboxStatus = 'planned' | 'active' | 'done' | 'missed';

export interface TimeboxDetails {
  timebox: Timebox;
  task: Task | undefined;
  /** False without a task, and when the timebox's date is not its task's. */
  isOnTaskDay: boolean;
  /** True when the task has another timebox after this one. */
  hasLaterTimebox: boolean;
  /** True when its task is long and has work left after it. */
  isPartialSitting: boolean;
  /** The sessions that belong to this timebox. */
  sessions: readonly FocusSession[];
}

/** The task counts too, because another device can place it while this one checks it. */
export function isTimeboxDone({
  timebox,
  task,
  isOnTaskDay,
}: Pick<TimeboxDetails, 'timebox' | 'task' | 'isOnTaskDay'>): boolean {
  return timebox.status === 'done' || (task?.status === 'done' && isOnTaskDay && !timebox.isDetached);
}

/** Only `done` is stored. A timebox whose session was abandoned after a minute or more stays `planned`. */
export function getTimeboxStatus(details: TimeboxDetails, now: Instant): TimeboxStatus {
  const { timebox, task, sessions } = details;
  if (sessions.some((session) => isSessionInProgress(session, now))) return 'active';
  if (isTimeboxDone(details)) return 'done';
  const isUnused = timebox.end <= now && getFocusedMinutes(sessions) === 0;
  return isUnused && task && task.status !== 'dropped' ? 'missed' : 'planned';
}

/** True for a current or future timebox that is not done. */
export function isTimeboxPending(timebox: Timebox, now: Instant): boolean {
  return timebox.status === 'planned' && timebox.end > now;
}

export function hasCompletedSession({ sessions }: TimeboxDetails): boolean {
  return sessions.some(({ state }) => state === 'completed');
}

/** True when a check or an uncheck of the timebox leaves the status of its task unchanged. */
export function hasLaterWork({ task, hasLaterTimebox, isPartialSitting }: TimeboxDetails): boolean {
  return hasLaterTimebox || (task?.status === 'open' && isPartialSitting);
}

export function isLastOfOpenTask(details: TimeboxDetails): boolean {
  return details.task?.status === 'open' && !hasLaterWork(details);
}

/** A completed session leaves the last timebox of an open task unchecked, so that a check completes the task. */
export function isTimeboxChecked(details: TimeboxDetails): boolean {
  return isTimeboxDone(details) && !(isLastOfOpenTask(details) && hasCompletedSession(details));
}
