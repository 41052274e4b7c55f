import type { Instant, LocalDate } from '@/contracts/records';
import type { WorkingHours } from '@/domain/dates/workingHours';
import { getRunDate, isOccurrenceNear } from '@/domain/routines/routineOccurrences';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';

/** True for a routine that can be started from its box: it is due today or within three hours. */
export function isRoutineDue(
  entry: RoutineEntry,
  now: Instant,
  today: LocalDate,
  workingHours: WorkingHours,
): boolean {
  const { routine, date } = entry;
  return (
    routine !== undefined &&
    (date === getRunDate(routine, today, workingHours) || isOccurrenceNear(entry, now))
  );
}
