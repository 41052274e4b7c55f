import type { Instant, LocalDate, RecordFields, Routine } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { isCompleted, listEndedPhases } from '@/domain/timers/countdown';
import type { RoutineTimer, Timer } from '@/domain/timers/timer';
import { createCountdown, createPhase } from '@/domain/timers/transitions';

import { listRoutineOccurrences } from './routineOccurrences';

/** The timer copies the steps, so editing or deleting the routine does not affect a run. */
export function createRoutineTimer(
  id: string,
  routine: Routine,
  date: LocalDate,
  now: Instant,
  timeZone: string,
): RoutineTimer {
  const phases = routine.steps.map((step) => createPhase('step', step.title, step.minutes * MINUTE_MS));
  const [occurrence] = listRoutineOccurrences([routine], date, timeZone);
  return {
    ...createCountdown(phases, now),
    id,
    kind: 'routine',
    routineId: routine.id,
    title: routine.name,
    date,
    scheduledInterval: occurrence && { start: occurrence.start, end: occurrence.end },
    isSummaryDismissed: false,
  };
}

export function isTimerOfRoutine(timer: Timer | null, routineId: string): boolean {
  return timer?.kind === 'routine' && timer.routineId === routineId;
}

export function getRunFields(timer: RoutineTimer, endedAt: Instant): RecordFields<'routineRun'> {
  return {
    routineId: timer.routineId,
    date: timer.date,
    name: timer.title,
    ...(timer.scheduledInterval ?? { start: timer.startedAt, end: endedAt }),
    completedSteps: listEndedPhases(timer, endedAt).filter((phase) => !phase.isSkipped).length,
    totalSteps: timer.phases.length,
    endedAt,
  };
}

export function isEveryStepDone(timer: RoutineTimer): boolean {
  return isCompleted(timer) && timer.phases.every(({ isSkipped }) => !isSkipped);
}
