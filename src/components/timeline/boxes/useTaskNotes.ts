import { useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';
import { formatDeadline } from '@/domain/tasks/deadlines';
import { formatLengthProgress, isLongTask } from '@/domain/tasks/taskLength';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getTaskFocusedMinutes } from '@/repositories/taskProgress';
import { getTaskRecurrence } from '@/repositories/taskSeries';

interface TaskNotes {
  /** The deadline and a long task's progress, while the task is open. */
  notes: string[];
  repeatNote: string | undefined;
  hasOtherVersions: boolean;
}

export function useTaskNotes(task: Task | undefined): TaskNotes {
  const today = useToday();
  const { recurrence, focusedMinutes, hasOtherVersions } = usePartialRecords((records) => ({
    recurrence: task && getTaskRecurrence(records, task),
    focusedMinutes: task && isLongTask(task) ? getTaskFocusedMinutes(records, task.id) : 0,
    hasOtherVersions: task !== undefined && records.hasOtherVersions('task', task.id),
  }));
  const notes =
    task?.status === 'open'
      ? [
          task.dueDate && formatDeadline(task.dueDate, today),
          focusedMinutes > 0 && formatLengthProgress(task, focusedMinutes),
        ]
      : [];
  return {
    notes: notes.filter((note) => typeof note === 'string'),
    repeatNote: recurrence && describeRecurrence(recurrence),
    hasOtherVersions,
  };
}
