import type { Instant, LocalDate, Routine } from '@/contracts/records';
import { getPlanningDate } from '@/domain/dates/planningDate';
import { createFocusTimer, getSessionFields, type FocusOptions } from '@/domain/focus/focusTimer';
import { chooseRunDate } from '@/domain/routines/routineOccurrences';
import { createRoutineTimer, getRunFields } from '@/domain/routines/routineTimer';
import { timerSchema, type FocusTimer, type RoutineTimer, type Timer } from '@/domain/timers/timer';
import { endTimer, endTimerIfDue } from '@/domain/timers/transitions';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import type { RecordChange, Undo } from '@/storage/records/RecordStore';

import { findSessionTimebox, getCompletedSessionChanges } from './sessionTimeboxes';
import { getSettings } from './settings';
import type { WriteContext } from './WriteContext';

/** This device's latest timer. It stays after its end, for the summary. */
export const timerValue: LocalValue<Timer | null> = {
  key: 'timer',
  schema: timerSchema.nullable(),
  defaultValue: null,
};

export type TimerTransition = (timer: Timer, now: Instant) => Timer;

function getSessionChanges(context: WriteContext, timer: FocusTimer, now: Instant): RecordChange[] {
  const { records, clock } = context;
  const session = records.getRecord('focusSession', timer.id);
  const date =
    session?.date ?? getPlanningDate(timer.startedAt, getSettings(records).workingHours, clock.getTimeZone());
  const fields = { ...getSessionFields(timer, now), date, blockedAttempts: session?.blockedAttempts ?? 0 };
  return [
    { operation: 'upsert', type: 'focusSession', id: timer.id, fields },
    ...(fields.state === 'completed' ? getCompletedSessionChanges(context, timer) : []),
  ];
}

function getRunChanges(timer: RoutineTimer): RecordChange[] {
  if (timer.endedAt === null) return [];
  return [
    { operation: 'upsert', type: 'routineRun', id: timer.id, fields: getRunFields(timer, timer.endedAt) },
    { operation: 'update', type: 'routine', id: timer.routineId, fields: { lastRunDate: timer.date } },
  ];
}

/** The records take the timer's id, so repeating this after a crash creates no duplicate. */
function saveTimer(context: WriteContext, timer: Timer, now: Instant): void {
  const { records, localValues } = context;
  records.write(timer.kind === 'focus' ? getSessionChanges(context, timer, now) : getRunChanges(timer));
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

/** Replaces the ended timer with `timer`, its state from before the end. */
export function restoreTimer(context: WriteContext, timer: FocusTimer): void {
  const now = context.clock.getNow();
  saveTimer(context, endTimerIfDue(timer, now), now);
}

/** Ends `timer`, the active one. Undo continues it as if it had not ended, unless another timer has started since. */
export function endFocusSession(context: WriteContext, timer: FocusTimer): Undo {
  updateTimer(context, endTimer);
  const isAvailable = (): boolean => context.localValues.getValue(timerValue)?.id === timer.id;
  function undoEnd(): void {
    if (isAvailable()) restoreTimer(context, timer);
  }
  return Object.assign(undoEnd, { isAvailable });
}

/** Ends the active timer first, since only one runs at a time. */
function startTimer(context: WriteContext, timer: Timer): void {
  updateTimer(context, endTimer);
  saveTimer(context, timer, timer.startedAt);
}

/** A session on a task that is not open keeps only its title, because it would end at once. */
export function startFocusSession(context: WriteContext, options: FocusOptions): void {
  const { records, clock, createId } = context;
  const now = clock.getNow();
  const { taskId } = options;
  const hasClosedTask = taskId && records.getRecord('task', taskId)?.status !== 'open';
  const target = hasClosedTask
    ? { taskId: null, timeboxId: null }
    : { taskId, timeboxId: findSessionTimebox(records, options, now)?.id };
  startTimer(context, createFocusTimer(createId(), { ...options, ...target }, now));
}

/** `routine` must have a step. `occurrenceDate` is the date of the occurrence that was tapped. */
export function startRoutineRun(context: WriteContext, routine: Routine, occurrenceDate?: LocalDate): void {
  const { records, createId, clock } = context;
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const date = occurrenceDate ?? chooseRunDate(routine, now, getSettings(records).workingHours, timeZone);
  startTimer(context, createRoutineTimer(createId(), routine, date, now, timeZone));
}

export function dismissTimerSummary({ localValues }: WriteContext): void {
  const timer = localValues.getValue(timerValue);
  if (timer?.endedAt) localValues.setValue(timerValue, { ...timer, isSummaryDismissed: true });
}
