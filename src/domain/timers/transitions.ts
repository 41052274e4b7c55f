import type { Instant } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';

import { getAutoEndAt, getCountdownPosition, isPaused } from './countdown';
import type { Countdown, FocusTimer, Phase, Timer } from './timer';

export function createPhase(kind: Phase['kind'], title: string, durationMs: number): Phase {
  return { kind, title, durationMs, isSkipped: false };
}

export function createCountdown(phases: Phase[], now: Instant): Countdown {
  return { phases, startedAt: now, pastIntervals: [], resumedAt: now, endedAt: null };
}

export function pauseTimer(timer: Timer, now: Instant): Timer {
  if (timer.resumedAt === null) return timer;
  const interval = { start: timer.resumedAt, end: Math.max(timer.resumedAt, now) };
  return { ...timer, pastIntervals: [...timer.pastIntervals, interval], resumedAt: null };
}

export function resumeTimer(timer: Timer, now: Instant): Timer {
  return isPaused(timer) ? { ...timer, resumedAt: now } : timer;
}

function updatePhase(timer: Timer, phaseIndex: number, fields: Partial<Phase>): Timer {
  const phases = timer.phases.map((phase, index) => (index === phaseIndex ? { ...phase, ...fields } : phase));
  return { ...timer, phases };
}

export function extendPhase(timer: Timer, now: Instant, minutes: number): Timer {
  const { phase, phaseIndex } = getCountdownPosition(timer, now);
  return updatePhase(timer, phaseIndex, { durationMs: phase.durationMs + minutes * MINUTE_MS });
}

/**
 * Ends the phase at `phaseIndex` and runs the next. It does nothing once that phase is over, so that a tap
 * at the moment of the change does not also end the following phase.
 */
export function endPhase(
  timer: Timer,
  now: Instant,
  { phaseIndex, isSkipped }: { phaseIndex: number; isSkipped: boolean },
): Timer {
  const position = getCountdownPosition(timer, now);
  if (position.phaseIndex !== phaseIndex) return timer;
  const durationMs = position.phase.durationMs - position.remainingMs;
  return updatePhase(resumeTimer(timer, now), phaseIndex, { durationMs, isSkipped });
}

/** A paused timer ends at the start of its pause. */
export function endTimer(timer: Timer, now: Instant): Timer {
  const stoppedTimer = pauseTimer(timer, Math.min(now, getAutoEndAt(timer)));
  return { ...stoppedTimer, endedAt: stoppedTimer.pastIntervals.at(-1)?.end ?? timer.startedAt };
}

/** Ends a timer whose last phase or pause limit has passed, however long ago. */
export function endTimerIfDue(timer: Timer, now: Instant): Timer {
  return timer.endedAt === null && now >= getAutoEndAt(timer) ? endTimer(timer, now) : timer;
}

/** Ends `timer` so that `revertInterruption` can continue it. */
export function interruptTimer(timer: FocusTimer, now: Instant): FocusTimer {
  const { pastIntervals, resumedAt, endedAt } = endTimer(timer, now);
  return {
    ...timer,
    pastIntervals,
    resumedAt,
    endedAt,
    interruption: { at: now, resumedAt: timer.resumedAt },
  };
}

/** Continues an interrupted timer as if it had not ended. */
export function revertInterruption({ interruption, ...timer }: FocusTimer): FocusTimer {
  if (!interruption) return timer;
  const { resumedAt } = interruption;
  const pastIntervals = resumedAt === null ? timer.pastIntervals : timer.pastIntervals.slice(0, -1);
  return { ...timer, pastIntervals, resumedAt, endedAt: null, isSummaryDismissed: false };
}
