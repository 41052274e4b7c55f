import { useNow } from '@/context/TimeContext';
import type { Task, Timebox } from '@/contracts/records';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { findSessionTimebox } from '@/repositories/sessionTimeboxes';
import { getTimeboxTask, getTimeboxTitle } from '@/repositories/timeboxes';

interface FocusTarget {
  task: Task | undefined;
  timebox: Timebox | undefined;
  title: string | undefined;
}

/** A task chosen during or just before one of its timeboxes is focused on in that timebox, so that it is not shown as missed. */
export function useFocusTarget(timeboxId: string | undefined, taskId: string | undefined): FocusTarget {
  const now = useNow();
  return usePartialRecords((records) => {
    const timebox = timeboxId === undefined ? undefined : records.getRecord('timebox', timeboxId);
    if (timebox)
      return { timebox, task: getTimeboxTask(records, timebox), title: getTimeboxTitle(records, timebox) };
    const task = taskId === undefined ? undefined : records.getRecord('task', taskId);
    return { task, timebox: findSessionTimebox(records, { taskId: task?.id }, now), title: task?.title };
  });
}
