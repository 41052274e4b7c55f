import { useMemo } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import type { TaskEdits } from '@/domain/tasks/taskEdits';
import { formatListName, formatTaskNames, STATUS_VERBS } from '@/domain/tasks/taskMessages';
import { carryOverTasks, deleteTask, editTask, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { useWriteContext } from '@/hooks/store/useWriteContext';

import { useShowTaskUndoToast } from './useShowTaskUndoToast';

export interface TaskActions {
  setStatus(tasks: readonly Task[], status: Task['status']): void;
  toggleDone(task: Task): void;
  moveTasks(tasks: readonly Task[], date: LocalDate | null): void;
  carryOverTasks(tasks: readonly Task[], date: LocalDate | null): void;
  editTask(task: Task, edits: Partial<TaskEdits>): void;
  deleteTask(task: Task): void;
}

function listTaskIds(tasks: readonly Task[]): string[] {
  return tasks.map((task) => task.id);
}

/** The task writes, each with an Undo toast that names the task. */
export function useTaskActions(): TaskActions {
  const context = useWriteContext();
  const today = useToday();
  const showUndoToast = useShowTaskUndoToast();

  return useMemo(() => {
    function formatMove(tasks: readonly Task[], date: LocalDate | null): string {
      return `Moved ${formatTaskNames(tasks)} to ${formatListName(date, today)}`;
    }
    function setStatus(tasks: readonly Task[], status: Task['status']): void {
      const message = `${STATUS_VERBS[status]} ${formatTaskNames(tasks)}`;
      showUndoToast(message, setTaskStatus(context, listTaskIds(tasks), status));
    }
    return {
      setStatus,
      toggleDone: (task) => setStatus([task], task.status === 'done' ? 'open' : 'done'),
      moveTasks: (tasks, date) =>
        showUndoToast(formatMove(tasks, date), moveTasks(context, listTaskIds(tasks), date)),
      carryOverTasks: (tasks, date) =>
        showUndoToast(formatMove(tasks, date), carryOverTasks(context, listTaskIds(tasks), date)),
      editTask: (task, edits) => {
        const editedTasks = [{ ...task, ...edits }];
        const message =
          edits.date === undefined
            ? `${edits.status ? STATUS_VERBS[edits.status] : 'Saved'} ${formatTaskNames(editedTasks)}`
            : formatMove(editedTasks, edits.date);
        showUndoToast(message, editTask(context, task, edits));
      },
      deleteTask: (task) => showUndoToast(`Deleted ${formatTaskNames([task])}`, deleteTask(context, task.id)),
    };
  }, [context, today, showUndoToast]);
}
