import { useMemo } from 'react';

import { useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { isDeadlineNear } from '@/domain/tasks/deadlines';
import { compareByCreation } from '@/domain/tasks/order';
import { isTimeboxPending } from '@/domain/timeboxes/timeboxStatus';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { listUnfinishedTasks } from '@/repositories/tasks';
import { sortTasksForScheduling } from '@/repositories/timeboxes';

/** The latest day first, and within a day its priorities. */
function compareUnfinishedTasks(first: Task, second: Task): number {
  if (first.date !== second.date) return (first.date ?? '') > (second.date ?? '') ? -1 : 1;
  return Number(!first.priority) - Number(!second.priority) || compareByCreation(first, second);
}

/** `unplacedTasks` and, on today, the unfinished tasks of earlier days. Those follow, unless their deadline is near. */
export function useAnytimeTasks(
  { axis, entries, scheduleTime }: DaySchedule,
  unplacedTasks: readonly Task[],
): Task[] {
  const today = useToday();
  const unfinishedTasks = usePartialRecords((records) =>
    axis.date === today ? listUnfinishedTasks(records, today, today) : [],
  );
  const { leadingTasks, trailingTasks } = useMemo(() => {
    // Yesterday's task can have a timebox that runs past midnight.
    const placedTaskIds = new Set(
      listTimeboxEntries(entries)
        .filter(({ timebox }) => isTimeboxPending(timebox, scheduleTime))
        .map(({ task }) => task?.id),
    );
    const earlierTasks = unfinishedTasks
      .filter(({ id }) => !placedTaskIds.has(id))
      .sort(compareUnfinishedTasks);
    const isDueSoon = (task: Task): boolean => isDeadlineNear(task, 0, today);
    return {
      leadingTasks: [...unplacedTasks, ...earlierTasks.filter(isDueSoon)],
      trailingTasks: earlierTasks.filter((task) => !isDueSoon(task)),
    };
  }, [entries, scheduleTime, today, unplacedTasks, unfinishedTasks]);
  return usePartialRecords((records) => [
    ...sortTasksForScheduling(records, leadingTasks, axis.date),
    ...trailingTasks,
  ]);
}
