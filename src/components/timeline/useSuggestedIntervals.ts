import type { Task } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { getSuggestedIntervals } from '@/domain/timeline/suggestedStart';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isPassedAppointment } from '@/repositories/passedAppointments';
import { getNextSittingMinutes } from '@/repositories/taskProgress';

/**
 * A free interval for the next sitting of each of `tasks` that fits, by task id. Empty until the calendar is read. A
 * passed appointment gets none, unless `includesPassedAppointments` is set.
 */
export function useSuggestedIntervals(
  { freeWindows, calendarStatus, scheduleTime }: DaySchedule,
  tasks: readonly Task[],
  { includesPassedAppointments = false } = {},
): Partial<Record<string, Interval>> {
  const context = useWriteContext();
  return usePartialRecords(
    useDeepSelector((records) =>
      getSuggestedIntervals(
        tasks
          .filter((task) => includesPassedAppointments || !isPassedAppointment(context, task, scheduleTime))
          .map((task) => ({ id: task.id, durationMinutes: getNextSittingMinutes(records, task) })),
        calendarStatus === 'ready' ? freeWindows : [],
      ),
    ),
  );
}
