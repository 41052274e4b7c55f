import { useNow, useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { useDayRecords, usePartialRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isSuperseded } from '@/repositories/dueOccurrences';
import { isPassedAppointment } from '@/repositories/passedAppointments';
import { isDayClosed } from '@/repositories/reflections';
import { listOpenTasks } from '@/repositories/tasks';

export interface CarryOver {
  openTasks: readonly Task[];
  /** The subset of `openTasks` that ending the day moves to `targetDate`. Empty once the day is closed. */
  carriedTasks: readonly Task[];
  targetDate: LocalDate;
}

export function useCarryOver(date: LocalDate): CarryOver {
  const context = useWriteContext();
  const today = useToday();
  const now = useNow();
  const openTasks = useDayRecords([date], (records) => listOpenTasks(records, date)) ?? [];
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date));
  const targetDate = date < today ? today : addDaysToDate(date, 1);
  // A repeating task that is due again by `targetDate` would appear twice.
  const movableTasks = usePartialRecords((records) =>
    openTasks.filter(
      (task) => !isPassedAppointment(context, task, now) && !isSuperseded(records, task, targetDate),
    ),
  );
  return { openTasks, carriedTasks: isClosed ? [] : movableTasks, targetDate };
}
