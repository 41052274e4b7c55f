import type { FocusSession, Instant, Task, Timebox } from '@/contracts/records';
import { isSessionInProgress } from '@/domain/focus/focusSessions';

export type TimeboxStatus = 'planned' | 'active' | 'done' | 'missed';

export interface TimeboxDetails {
  timebox: Timebox;
  task: Task | undefined;
  /** False without a task, and when the timebox is outside its task's day. */
  isOnTaskDay: boolean;
  /** The sessions that were started on this timebox. */
  sessions: readonly FocusSession[];
}

/** Only `done` is stored. A timebox whose session was abandoned stays `planned`. */
export function getTimeboxStatus(details: TimeboxDetails, now: Instant): TimeboxStatus {
  const { timebox, task, sessions } = details;
  if (sessions.some((session) => isSessionInProgress(session, now))) return 'active';
  if (timebox.status === 'done' || isTimeboxChecked(details)) return 'done';
  if (timebox.end <= now && sessions.length === 0 && task?.status === 'open') return 'missed';
  return 'planned';
}

/** True for a current or future timebox that is not done. */
export function isTimeboxPending(timebox: Timebox, now: Instant): boolean {
  return timebox.status === 'planned' && timebox.end > now;
}

/** True when the timebox's checkbox is its task's, so that a completed session alone leaves it unchecked. */
export function isCheckedWithTask({ task, isOnTaskDay, sessions }: TimeboxDetails): boolean {
  return task !== undefined && (isOnTaskDay || sessions.some(({ state }) => state === 'completed'));
}

export function isTimeboxChecked(details: TimeboxDetails): boolean {
  return (isCheckedWithTask(details) ? details.task : details.timebox)?.status === 'done';
}
