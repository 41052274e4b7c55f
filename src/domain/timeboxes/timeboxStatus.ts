import type { FocusSession, Instant, Task, Timebox } from '@/contracts/records';
import { isSessionInProgress } from '@/domain/focus/focusSessions';

export type TimeboxStatus = 'planned' | 'active' | 'done' | 'missed';

export interface TimeboxDetails {
  timebox: Timebox;
  task: Task | undefined;
  /** The sessions that were started on this timebox. */
  sessions: readonly FocusSession[];
}

/** Only `done` is stored. A timebox whose session was abandoned stays `planned`. */
export function getTimeboxStatus({ timebox, task, sessions }: TimeboxDetails, now: Instant): TimeboxStatus {
  if (sessions.some((session) => isSessionInProgress(session, now))) return 'active';
  if (timebox.status === 'done') return 'done';
  if (timebox.end <= now && sessions.length === 0 && task?.status === 'open') return 'missed';
  return 'planned';
}

/** True for a current or future timebox that is not done. */
export function isTimeboxPending(timebox: Timebox, now: Instant): boolean {
  return timebox.status === 'planned' && timebox.end > now;
}

/** A task's timebox is checked with its task, so a completed session alone leaves it unchecked. */
export function isTimeboxChecked({ timebox, task }: Pick<TimeboxDetails, 'timebox' | 'task'>): boolean {
  return (task ?? timebox).status === 'done';
}
