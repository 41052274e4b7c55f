import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/contracts/limits';
import type { FocusSession, Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { sumIntervalsMs } from '@/domain/timers/countdown';
import { clamp } from '@/utils/clamp';

/** Sleep is not focus. */
export function sumFocusMinutes(sessions: readonly FocusSession[]): number {
  return sessions
    .filter(({ mode }) => mode !== 'sleep')
    .reduce((total, session) => total + session.actualMin, 0);
}

/** Adds the part of `pendingIntervals` that has elapsed at `now`, which no write has recorded yet. */
export function addRunningFocus(session: FocusSession, now: Instant): FocusSession {
  if (!session.pendingIntervals) return session;
  const elapsedIntervals = session.pendingIntervals
    .filter(({ start }) => start < now)
    .map(({ start, end }) => ({ start, end: Math.min(end, now) }));
  return {
    ...session,
    actualMin: session.actualMin + Math.floor(sumIntervalsMs(elapsedIntervals) / MINUTE_MS),
    focusIntervals: [...session.focusIntervals, ...elapsedIntervals],
  };
}

export function getSessionAutoEndAt(session: FocusSession): Instant {
  return session.autoEndAt ?? session.startedAt + session.plannedMin * MINUTE_MS;
}

/** The stored state is not enough: the device that runs the timer may be off or offline when it ends. */
export function isSessionInProgress(session: FocusSession, now: Instant): boolean {
  return (session.state === 'running' || session.state === 'paused') && now < getSessionAutoEndAt(session);
}

/** The time that `timebox` has left, or its whole length when it is not running at `now`. */
export function getTimeboxFocusMinutes({ start, end }: Interval, now: Instant): number {
  const focusStart = start <= now && now < end ? now : start;
  return clamp(Math.ceil((end - focusStart) / MINUTE_MS), MIN_FOCUS_MINUTES, MAX_FOCUS_MINUTES);
}
