import type { LocalDate } from '@/contracts/records';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { createTimeAxis } from '@/domain/timeline/timeAxis';
import { useTimedEvents } from '@/hooks/schedule/useCalendarEvents';
import { useAreDaysLoaded } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getDaySchedule } from '@/repositories/daySchedule';
import { getDraftTiming } from '@/repositories/taskCapture';

/**
 * Loads the records and events of `dates` while the user types, and returns a function that lists their
 * busy intervals. A submit never waits for the load, so it checks what has arrived.
 */
export function useListBusyIntervals(dates: readonly LocalDate[]): () => BusyInterval[] {
  const context = useWriteContext();
  const events = useTimedEvents(dates);
  useAreDaysLoaded(dates);
  return () => {
    const { now, timeZone, workingHours } = getDraftTiming(context);
    return dates.flatMap((date) => {
      const axis = createTimeAxis(date, workingHours, timeZone);
      return getDaySchedule(context.records, axis, events, now).busyIntervals;
    });
  };
}
