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

/** The latest day first, and within a day its priorities. */
function compareUnfinishedTasks(first: Task, second: Task): number {
  if (first.date !== second.date) return (first.date ?? '') > (second.date ?? '') ? -1 : 1;
  return Number(!first.priority) - Number(!second.priority) || compareByCreation(first, second);
}

/** `unplacedTasks`, followed on today by the unfinished tasks of earlier days. */
export function useAnytimeTasks(
  { axis, entries, scheduleTime }: DaySchedule,
  unplacedTasks: readonly Task[],
): Task[] {
  const today = useToday();
  const unfinishedTasks = usePartialRecords((records) =>
    axis.date === today ? listUnfinishedTasks(records, today, today) : [],
  );
  return useMemo(() => {
    // Yesterday's task can have a timebox that runs past midnight.
    const placedTaskIds = new Set(
      listTimeboxEntries(entries)
        .filter(({ timebox }) => isTimeboxPending(timebox, scheduleTime))
        .map(({ task }) => task?.id),
    );
    const earlierTasks = unfinishedTasks.filter(({ id }) => !placedTaskIds.has(id));
    // The collapsed list shows only its first rows, which must not hide a deadline.
    const isDueSoon = (task: Task): boolean => isDeadlineNear(task, 0, today);
    earlierTasks.sort(
      (first, second) =>
        Number(isDueSoon(second)) - Number(isDueSoon(first)) || compareUnfinishedTasks(first, second),
    );
    return [...unplacedTasks, ...earlierTasks];
  }, [entries, scheduleTime, today, unplacedTasks, unfinishedTasks]);
}
