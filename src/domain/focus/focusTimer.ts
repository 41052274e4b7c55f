import type { Instant, RecordFields } from '@/contracts/records';
import type { Settings } from '@/contracts/records/settings';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import {
  getAutoEndAt,
  isCompleted,
  isPaused,
  listPhaseIntervals,
  sumIntervalsMs,
  sumPhasesMs,
} from '@/domain/timers/countdown';
import type { FocusTimer, Phase } from '@/domain/timers/timer';
import { createCountdown, createPhase } from '@/domain/timers/transitions';

/** Keeps a session with hundreds of pauses under MAX_RECORD_BYTES. */
const MAX_FOCUS_INTERVAL_COUNT = 300;

export type FocusPlan =
  | { mode: 'single'; minutes: number; leadingBreakMinutes?: number }
  | { mode: 'pomodoro'; pomodoro: Settings['pomodoro'] }
  | { mode: 'sleep'; wakeAt: Instant };

export interface FocusOptions extends Pick<FocusTimer, 'taskId' | 'timeboxId' | 'title' | 'blockEnabled'> {
  plan: FocusPlan;
}

type SessionFields = Omit<RecordFields<'focusSession'>, 'blockedAttempts'>;

/** The last pomodoro cycle has no break. */
export function listFocusPhases(plan: FocusPlan, now: Instant): Phase[] {
  if (plan.mode === 'sleep') return [createPhase('sleep', 'Sleep', Math.max(0, plan.wakeAt - now))];
  if (plan.mode === 'single') {
    const focusPhase = createPhase('focus', 'Focus', plan.minutes * MINUTE_MS);
    if (!plan.leadingBreakMinutes) return [focusPhase];
    return [createPhase('break', 'Break', plan.leadingBreakMinutes * MINUTE_MS), focusPhase];
  }
  const { work, break: breakMinutes, cycles } = plan.pomodoro;
  return Array.from({ length: cycles }, (_, index) => [
    createPhase('focus', `Focus ${index + 1} of ${cycles}`, work * MINUTE_MS),
    createPhase('break', 'Break', breakMinutes * MINUTE_MS),
  ])
    .flat()
    .slice(0, -1);
}

export function createFocusTimer(id: string, { plan, ...options }: FocusOptions, now: Instant): FocusTimer {
  const phases = listFocusPhases(plan, now);
  const plannedMs = sumPhasesMs(phases.filter((phase) => phase.kind !== 'break'));
  return {
    ...createCountdown(phases, now),
    ...options,
    id,
    kind: 'focus',
    mode: plan.mode,
    plannedMin: Math.round(plannedMs / MINUTE_MS),
    isSummaryDismissed: false,
  };
}

function getSessionState(timer: FocusTimer): SessionFields['state'] {
  if (timer.endedAt === null) return isPaused(timer) ? 'paused' : 'running';
  return isCompleted(timer) ? 'completed' : 'abandoned';
}

/** The synced record of `timer`. Only the periods of focus that are over at `now` count. */
export function getSessionFields(timer: FocusTimer, now: Instant): SessionFields {
  const { taskId, timeboxId, title, mode, plannedMin, blockEnabled, startedAt, endedAt } = timer;
  const intervals = listPhaseIntervals(timer)
    .filter(({ phase }) => phase.kind === 'focus')
    .map(({ start, end }) => ({ start, end }));
  const focusIntervals = intervals.filter(({ end }) => end <= now);
  const pendingIntervals = intervals.filter(({ end }) => end > now);
  return {
    taskId: taskId ?? null,
    timeboxId: timeboxId ?? null,
    // Without a task or a timebox, no erase would find this copy of the title.
    title: taskId || timeboxId ? (title ?? null) : null,
    mode,
    plannedMin,
    blockEnabled,
    startedAt,
    endedAt,
    autoEndAt: endedAt === null ? getAutoEndAt(timer) : null,
    actualMin: Math.round(sumIntervalsMs(focusIntervals) / MINUTE_MS),
    focusIntervals: focusIntervals.slice(0, MAX_FOCUS_INTERVAL_COUNT),
    pendingIntervals: pendingIntervals.length > 0 ? pendingIntervals : null,
    state: getSessionState(timer),
  };
}
