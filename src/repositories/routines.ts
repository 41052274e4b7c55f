import type { LocalDate, Routine } from '@/contracts/records';
import type { RoutineForm } from '@/domain/routines/routineForm';
import type { DayReader, LaunchReader, Undo } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

/** Sorts after every start time. */
const NO_START_TIME = '24:00';

/** By start time; the routines without one follow, oldest first. */
export function listRoutines(records: LaunchReader): Routine[] {
  return [...records.listUndated('routine')].sort(
    (first, second) =>
      (first.startTime ?? NO_START_TIME).localeCompare(second.startTime ?? NO_START_TIME) ||
      first.createdAt - second.createdAt,
  );
}

/** A run in which every step was skipped does not count. */
export function isRoutineDone(records: DayReader, routineId: string, date: LocalDate): boolean {
  return records
    .listByDate('routineRun', date)
    .some((run) => run.routineId === routineId && run.completedSteps > 0);
}

export function createRoutine({ records, clock, createId }: WriteContext, details: RoutineForm): Undo {
  const fields = { ...details, createdAt: clock.getNow() };
  return records.write([{ operation: 'upsert', type: 'routine', id: createId(), fields }]);
}

export function updateRoutine({ records }: WriteContext, id: string, fields: Partial<RoutineForm>): Undo {
  return records.write([{ operation: 'update', type: 'routine', id, fields }]);
}

/** The routine's runs stay as history. */
export function deleteRoutine({ records }: WriteContext, id: string): Undo {
  return records.write([{ operation: 'delete', type: 'routine', id }]);
}
