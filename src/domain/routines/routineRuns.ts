import type { LocalDate, Routine, RoutineRun } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';

import {
  getOccurrenceId,
  getScheduledInterval,
  listRoutineOccurrences,
  sumStepMinutes,
} from './routineOccurrences';

export function isRunComplete(run: RoutineRun | undefined): boolean {
  return run !== undefined && run.completedSteps >= run.totalSteps;
}

/** Of one date's `runs`, each routine's furthest. A run in which no step was done does not count. */
export function listBestRuns(runs: readonly RoutineRun[]): RoutineRun[] {
  const getFraction = (run: RoutineRun): number => run.completedSteps / run.totalSteps;
  const runsInAscendingOrder = runs
    .filter(({ completedSteps }) => completedSteps > 0)
    .sort((first, second) => getFraction(first) - getFraction(second) || first.endedAt - second.endedAt);
  return [...new Map(runsInAscendingOrder.map((run) => [run.routineId, run])).values()];
}

/** A format 1 run stores no interval, so it takes its routine's, and has none once that is deleted. */
function getRunInterval(run: RoutineRun, routine: Routine | undefined, timeZone: string): Interval | null {
  if (run.start && run.end) return { start: run.start, end: run.end };
  if (!routine) return null;
  const start = run.endedAt - sumStepMinutes(routine.steps) * MINUTE_MS;
  return getScheduledInterval(routine, run.date, timeZone) ?? { start, end: run.endedAt };
}

/** The entries of `date`: its `bestRuns` as they were stored, and the occurrences that have no run. */
export function createRoutineEntries(
  routines: readonly Routine[],
  bestRuns: readonly RoutineRun[],
  date: LocalDate,
  timeZone: string,
): RoutineEntry[] {
  const runEntries = bestRuns.flatMap((run): RoutineEntry[] => {
    const routine = routines.find(({ id }) => id === run.routineId);
    const interval = getRunInterval(run, routine, timeZone);
    const title = run.name ?? routine?.name;
    if (!interval || !title) return [];
    const id = getOccurrenceId(run.routineId, date);
    return [{ ...interval, kind: 'routine', id, title, date, routine, run, isBusy: false }];
  });
  const pendingRoutines = routines.filter(({ id }) => bestRuns.every(({ routineId }) => routineId !== id));
  const occurrenceEntries = listRoutineOccurrences(pendingRoutines, date, timeZone).map(
    (occurrence): RoutineEntry => ({
      ...occurrence,
      kind: 'routine',
      id: getOccurrenceId(occurrence.routine.id, date),
      title: occurrence.routine.name,
      run: undefined,
      isBusy: true,
    }),
  );
  return [...runEntries, ...occurrenceEntries];
}
