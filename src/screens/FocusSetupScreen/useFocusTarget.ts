import { useNow } from '@/context/TimeContext';
import type { Task, Timebox } from '@/contracts/records';
import { isTimeboxPending } from '@/domain/timeboxes/timeboxStatus';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getTimeboxTask, getTimeboxTitle, listTaskTimeboxes } from '@/repositories/timeboxes';

interface FocusTarget {
  task: Task | undefined;
  timebox: Timebox | undefined;
  title: string | undefined;
}

/** A task chosen during one of its timeboxes is focused on in that timebox, so that it is not shown as missed. */
export function useFocusTarget(timeboxId: string | undefined, taskId: string | undefined): FocusTarget {
  const now = useNow();
  return usePartialRecords((records) => {
    const timebox = timeboxId === undefined ? undefined : records.getRecord('timebox', timeboxId);
    if (timebox)
      return { timebox, task: getTimeboxTask(records, timebox), title: getTimeboxTitle(records, timebox) };
    const task = taskId === undefined ? undefined : records.getRecord('task', taskId);
    const taskTimeboxes = task ? listTaskTimeboxes(records, task.id) : [];
    const currentTimebox = taskTimeboxes.find((box) => box.start <= now && isTimeboxPending(box, now));
    return { task, timebox: currentTimebox, title: task?.title };
  });
}
