import { useMemo } from 'react';

import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getInstant } from '@/domain/dates/wallClock';
import { listRoutineOccurrences, type RoutineOccurrence } from '@/domain/routines/routineOccurrences';
import { isRoutineDone, listRoutines } from '@/repositories/routines';
import { useRecords } from '@/hooks/store/useRecords';

export interface DayRoutineOccurrence extends RoutineOccurrence {
  isDone: boolean;
}

/** The occurrences on `date`, with one of the day before that runs past midnight. */
export function useRoutineOccurrences(date: LocalDate): DayRoutineOccurrence[] {
  const timeZone = useTimeZone();
  const routines = useRecords(listRoutines);
  const occurrences = useMemo(() => {
    const dayStart = getInstant(date, 0, timeZone);
    return [addDaysToDate(date, -1), date]
      .flatMap((startDate) => listRoutineOccurrences(routines, startDate, timeZone))
      .filter(({ end }) => end > dayStart);
  }, [routines, date, timeZone]);
  const doneOccurrences = useRecords((records) =>
    occurrences.filter((occurrence) => isRoutineDone(records, occurrence.routine.id, occurrence.date)),
  );
  return useMemo(
    () => occurrences.map((occurrence) => ({ ...occurrence, isDone: doneOccurrences.includes(occurrence) })),
    [occurrences, doneOccurrences],
  );
}
