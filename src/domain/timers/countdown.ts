import type { Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';

import type { Countdown, Phase } from './timer';

export const SECOND_MS = 1000;
const MAX_PAUSE_MS = 120 * MINUTE_MS;

/** A phase, with its offsets in the countdown's running time. */
interface PhaseRange {
  phase: Phase;
  phaseIndex: number;
  startMs: number;
  endMs: number;
}

export interface CountdownPosition {
  phase: Phase;
  phaseIndex: number;
  /** The time left in `phase`. */
  remainingMs: number;
}

export interface PhaseInterval extends Interval {
  phase: Phase;
  phaseIndex: number;
}

export function sumIntervalsMs(intervals: readonly Interval[]): number {
  return intervals.reduce((total, { start, end }) => total + end - start, 0);
}

export function sumPhasesMs(phases: readonly Phase[]): number {
  return phases.reduce((total, phase) => total + phase.durationMs, 0);
}

function listPhaseRanges({ phases }: Countdown): PhaseRange[] {
  let endMs = 0;
  return phases.map((phase, phaseIndex) => {
    const startMs = endMs;
    endMs += phase.durationMs;
    return { phase, phaseIndex, startMs, endMs };
  });
}

/** The running time at `now`, without pauses. A clock set back before `resumedAt` adds nothing. */
export function getElapsedMs(countdown: Countdown, now: Instant): number {
  const openMs = Math.max(0, now - (countdown.resumedAt ?? now));
  return Math.min(sumIntervalsMs(countdown.pastIntervals) + openMs, sumPhasesMs(countdown.phases));
}

export function getRemainingMs(countdown: Countdown, now: Instant): number {
  return sumPhasesMs(countdown.phases) - getElapsedMs(countdown, now);
}

/** After the last phase, returns that phase with a `remainingMs` of 0. */
export function getCountdownPosition(countdown: Countdown, now: Instant): CountdownPosition {
  const elapsedMs = getElapsedMs(countdown, now);
  const { phase, phaseIndex, endMs } = listPhaseRanges(countdown).reduce((current, next) =>
    elapsedMs < current.endMs ? current : next,
  );
  return { phase, phaseIndex, remainingMs: endMs - elapsedMs };
}

/** The phases that are over at `now`, skipped ones included. */
export function listEndedPhases(countdown: Countdown, now: Instant): Phase[] {
  const { phaseIndex, remainingMs } = getCountdownPosition(countdown, now);
  return remainingMs === 0 ? countdown.phases : countdown.phases.slice(0, phaseIndex);
}

export function isPaused({ resumedAt, endedAt }: Countdown): boolean {
  return resumedAt === null && endedAt === null;
}

/** True for a countdown that ended by reaching the end of its last phase. */
export function isCompleted(countdown: Countdown): boolean {
  return countdown.endedAt !== null && getRemainingMs(countdown, countdown.endedAt) === 0;
}

/** The end of the last phase or, while paused, the instant at which the pause reaches MAX_PAUSE_MS. */
export function getAutoEndAt(countdown: Countdown): Instant {
  const { resumedAt, pastIntervals, startedAt } = countdown;
  if (resumedAt !== null) return resumedAt + getRemainingMs(countdown, resumedAt);
  return (pastIntervals.at(-1)?.end ?? startedAt) + MAX_PAUSE_MS;
}

/** The open period, projected to the end of the last phase. */
export function getOpenInterval(countdown: Countdown): Interval | null {
  return countdown.resumedAt === null ? null : { start: countdown.resumedAt, end: getAutoEndAt(countdown) };
}

/** When each phase ran or is due to run, in order. A pause splits a phase into two intervals. */
export function listPhaseIntervals(countdown: Countdown): PhaseInterval[] {
  const ranges = listPhaseRanges(countdown);
  const openInterval = getOpenInterval(countdown);
  const intervals = openInterval ? [...countdown.pastIntervals, openInterval] : countdown.pastIntervals;
  let elapsedMs = 0;
  return intervals.flatMap((interval) => {
    // Adding an offset in running time to `origin` gives an instant, valid inside this interval.
    const origin = interval.start - elapsedMs;
    elapsedMs += interval.end - interval.start;
    return ranges
      .map(({ phase, phaseIndex, startMs, endMs }) => ({
        phase,
        phaseIndex,
        start: Math.max(interval.start, origin + startMs),
        end: Math.min(interval.end, origin + endMs),
      }))
      .filter(({ start, end }) => start < end);
  });
}

/** The delay until the displayed second changes or, while paused, until the countdown ends by itself. */
export function getTickDelayMs(countdown: Countdown, now: Instant): number {
  if (isPaused(countdown)) return Math.max(getAutoEndAt(countdown) - now, SECOND_MS);
  return getCountdownPosition(countdown, now).remainingMs % SECOND_MS || SECOND_MS;
}

/** When the phase at `phaseIndex` is due to end; null while the countdown is not running. */
export function getPhaseEndAt(countdown: Countdown, phaseIndex: number): Instant | null {
  if (countdown.resumedAt === null) return null;
  const laterPhases = countdown.phases.slice(phaseIndex + 1);
  return getAutoEndAt(countdown) - sumPhasesMs(laterPhases);
}
