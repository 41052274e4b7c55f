import type { Instant, Routine } from '@/contracts/records';
import { createFocusTimer, getSessionFields, type FocusOptions } from '@/domain/focus/focusTimer';
import { createRoutineTimer, getRunFields } from '@/domain/routines/routineTimer';
import { timerSchema, type FocusTimer, type RoutineTimer, type Timer } from '@/domain/timers/timer';
import { endTimer, endTimerIfDue } from '@/domain/timers/transitions';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import type { LaunchReader, RecordChange } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

/** This device's latest timer. It stays after its end, for the summary. */
export const timerValue: LocalValue<Timer | null> = {
  key: 'timer',
  schema: timerSchema.nullable(),
  defaultValue: null,
};

export type TimerTransition = (timer: Timer, now: Instant) => Timer;

function getSessionChanges(records: LaunchReader, timer: FocusTimer, now: Instant): RecordChange[] {
  const blockedAttempts = records.getRecord('focusSession', timer.id)?.blockedAttempts ?? 0;
  const fields = { ...getSessionFields(timer, now), blockedAttempts };
  const changes: RecordChange[] = [{ operation: 'upsert', type: 'focusSession', id: timer.id, fields }];
  if (fields.state === 'completed' && timer.timeboxId) {
    changes.push({ operation: 'update', type: 'timebox', id: timer.timeboxId, fields: { status: 'done' } });
  }
  return changes;
}

function getRunChanges(timer: RoutineTimer): RecordChange[] {
  if (timer.endedAt === null) return [];
  return [
    { operation: 'upsert', type: 'routineRun', id: timer.id, fields: getRunFields(timer, timer.endedAt) },
    { operation: 'update', type: 'routine', id: timer.routineId, fields: { lastRunDate: timer.date } },
  ];
}

/** The records take the timer's id, so repeating this after a crash creates no duplicate. */
function saveTimer({ records, localValues }: WriteContext, timer: Timer, now: Instant): void {
  records.write(timer.kind === 'focus' ? getSessionChanges(records, timer, now) : getRunChanges(timer));
  localValues.setValue(timerValue, timer);
}

/** Applies `transition` to the active timer. A timer that is already due ends instead. */
export function updateTimer(context: WriteContext, transition: TimerTransition): void {
  const timer = context.localValues.getValue(timerValue);
  if (timer === null || timer.endedAt !== null) return;
  const now = context.clock.getNow();
  const currentTimer = endTimerIfDue(timer, now);
  const nextTimer = currentTimer.endedAt === null ? transition(currentTimer, now) : currentTimer;
  saveTimer(context, endTimerIfDue(nextTimer, now), now);
}

/** Records the phases that have ended since the last write. */
export function recordTimerProgress(context: WriteContext): void {
  updateTimer(context, (timer) => timer);
}

/** Ends the active timer first, since only one runs at a time. */
function startTimer(context: WriteContext, timer: Timer): void {
  updateTimer(context, endTimer);
  saveTimer(context, timer, timer.startedAt);
}

export function startFocusSession(context: WriteContext, options: FocusOptions): void {
  startTimer(context, createFocusTimer(context.createId(), options, context.clock.getNow()));
}

export function startRoutineRun(context: WriteContext, routine: Routine): void {
  const { createId, clock } = context;
  startTimer(context, createRoutineTimer(createId(), routine, clock.getNow(), clock.getTimeZone()));
}

export function dismissTimerSummary({ localValues }: WriteContext): void {
  const timer = localValues.getValue(timerValue);
  if (timer?.endedAt) localValues.setValue(timerValue, { ...timer, isSummaryDismissed: true });
}
