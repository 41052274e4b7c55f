import type { LocalDate, Routine, RoutineRun } from '@/contracts/records';
import { toMinuteOfDay } from '@/domain/dates/wallClock';
import type { RoutineForm } from '@/domain/routines/routineForm';
import { getRunDate } from '@/domain/routines/routineOccurrences';
import { listBestRuns } from '@/domain/routines/routineRuns';
import type { DayReader, LaunchReader, Undo } from '@/storage/records/RecordStore';

import { getSettings } from './settings';
import type { WriteContext } from './WriteContext';

/** Sorts after every start time. */
const NO_START_TIME = '24:00';

/** By start time; the routines without one follow, oldest first. */
export function listRoutines(records: LaunchReader): Routine[] {
  return [...records.listUndated('routine')].sort(
    (first, second) =>
      toMinuteOfDay(first.startTime ?? NO_START_TIME) - toMinuteOfDay(second.startTime ?? NO_START_TIME) ||
      first.createdAt - second.createdAt,
  );
}

/** Each routine's furthest run of `date`. */
export function listDayRuns(records: DayReader, date: LocalDate): RoutineRun[] {
  return listBestRuns(records.listByDate('routineRun', date));
}

/** The furthest run of `routine` during `planningDate`. */
export function findRoutineRun(
  records: DayReader,
  routine: Routine,
  planningDate: LocalDate,
): RoutineRun | undefined {
  const date = getRunDate(routine, planningDate, getSettings(records).workingHours);
  return listDayRuns(records, date).find(({ routineId }) => routineId === routine.id);
}

export function updateRoutine({ records }: WriteContext, id: string, fields: Partial<RoutineForm>): Undo {
  return records.write([{ operation: 'update', type: 'routine', id, fields }]);
}

/** The routine's runs stay as history. */
export function deleteRoutine({ records }: WriteContext, id: string): Undo {
  return records.write([{ operation: 'delete', type: 'routine', id }]);
}
