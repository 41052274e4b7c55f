import { MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { FocusSession, Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { GRID_MINUTES } from '@/domain/scheduling/grid';

const MAX_SESSION_LEAD_MS = 30 * MINUTE_MS;

export function getFocusedMinutes(sessions: readonly FocusSession[]): number {
  return sessions.reduce((totalMinutes, { actualMin }) => totalMinutes + actualMin, 0);
}

/** True if a session that starts at `startedAt` belongs to the task only, and leaves `timebox` unchanged. */
export function isTooEarlyForTimebox(startedAt: Instant, timebox: Interval): boolean {
  return startedAt < timebox.start - MAX_SESSION_LEAD_MS;
}

export function isInSessionWindow(startedAt: Instant, timebox: Interval): boolean {
  return !isTooEarlyForTimebox(startedAt, timebox) && startedAt < timebox.end;
}

/**
 * The whole grid steps at the end of `timebox` that a completed `session` leaves, or null if there is none.
 * The part before them is at least as long as `session`, which can start early, and as MIN_TIMEBOX_MINUTES.
 */
export function getTimeboxRemainder({ start, end }: Interval, session: Interval): Interval | null {
  const minDoneMs = Math.max(session.end - session.start, MIN_TIMEBOX_MINUTES * MINUTE_MS);
  const earliestStart = Math.max(session.end, start + minDoneMs);
  const stepMs = GRID_MINUTES * MINUTE_MS;
  const stepCount = Math.floor((end - earliestStart) / stepMs);
  return stepCount > 0 ? { start: end - stepCount * stepMs, end } : null;
}
