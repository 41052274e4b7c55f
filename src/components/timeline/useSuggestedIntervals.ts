import type { Task } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { getSuggestedIntervals } from '@/domain/timeline/suggestedStart';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getNextSittingMinutes } from '@/repositories/taskProgress';

/** A free interval for the next sitting of each of `tasks` that fits, by task id. Empty until the calendar is read. */
export function useSuggestedIntervals(
  { freeWindows, calendarStatus }: DaySchedule,
  tasks: readonly Task[],
): Partial<Record<string, Interval>> {
  return usePartialRecords(
    useDeepSelector((records) =>
      getSuggestedIntervals(
        tasks.map((task) => ({ id: task.id, durationMinutes: getNextSittingMinutes(records, task) })),
        calendarStatus === 'ready' ? freeWindows : [],
      ),
    ),
  );
}
