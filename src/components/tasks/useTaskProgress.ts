import { useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { formatDeadlineAndLength } from '@/domain/tasks/deadlines';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getNextSittingMinutes, getTaskFocusedMinutes } from '@/repositories/taskProgress';

/** "Due in 6 days · 2h of 10h". Null for a task with no deadline and no estimate. */
export function useDeadlineAndLength(task: Task): string | null {
  const today = useToday();
  const focusedMinutes = usePartialRecords((records) => getTaskFocusedMinutes(records, task.id));
  return formatDeadlineAndLength(task, focusedMinutes, today);
}

export function useNextSittingMinutes(task: Task): number {
  return usePartialRecords((records) => getNextSittingMinutes(records, task));
}
