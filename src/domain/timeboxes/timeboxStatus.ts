import type { FocusSession, Instant, Task, Timebox } from '@/contracts/records';

export type TimeboxStatus = 'planned' | 'active' | 'done' | 'missed';

export interface TimeboxDetails {
  timebox: Timebox;
  task: Task | undefined;
  /** The sessions that were started on this timebox. */
  sessions: readonly FocusSession[];
}

/** Only `done` is stored. A timebox whose session was abandoned stays `planned`. */
export function getTimeboxStatus({ timebox, task, sessions }: TimeboxDetails, now: Instant): TimeboxStatus {
  if (timebox.status === 'done') return 'done';
  if (sessions.some(({ state }) => state === 'running' || state === 'paused')) return 'active';
  if (timebox.end <= now && sessions.length === 0 && task?.status === 'open') return 'missed';
  return 'planned';
}

/** True for a current or future timebox that is not done. */
export function isTimeboxPending(timebox: Timebox, now: Instant): boolean {
  return timebox.status === 'planned' && timebox.end > now;
}
