import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { PRIORITY_LIMIT_MESSAGE } from '@/domain/tasks/priorities';
import {
  describeDeletion,
  describeLabelChange,
  formatListName,
  formatTaskNames,
  STATUS_VERBS,
} from '@/domain/tasks/taskMessages';
import { setTaskLabels } from '@/repositories/taskLabels';
import { toggleStar } from '@/repositories/taskRanking';
import { carryOverTasks, deleteTasks, moveTasks, setTaskEstimate, setTaskStatus } from '@/repositories/tasks';
import { countActiveSeries } from '@/repositories/taskSeries';
import { useWriteContext } from '@/hooks/store/useWriteContext';

import { useShowTaskUndoToast } from './useShowTaskUndoToast';

export interface TaskActions {
  setStatus(tasks: readonly Task[], status: Task['status']): void;
  toggleDone(task: Task): void;
  moveTasks(tasks: readonly Task[], date: LocalDate | null): void;
  setLabel(tasks: readonly Task[], label: string | null): void;
  setEstimate(task: Task, estimateMinutes: number): void;
  /** Drops one occurrence of a repeating task. */
  skipTask(task: Task): void;
  toggleStar(task: Task): void;
  deleteTask(task: Task): void;
  deleteTasks(tasks: readonly Task[]): void;
}

function listTaskIds(tasks: readonly Task[]): string[] {
  return tasks.map((task) => task.id);
}

/** The task writes, each with an Undo toast that names the task. */
export function useTaskActions(): TaskActions {
  const context = useWriteContext();
  const today = useToday();
  const showToast = useShowToast();
  const showUndoToast = useShowTaskUndoToast();
  // Every move in Retrospect is a carry, even while its day is still open.
  const writeMove = useRoute().name === 'Retrospect' ? carryOverTasks : moveTasks;

  return useMemo(() => {
    function formatMove(tasks: readonly Task[], date: LocalDate | null): string {
      return `Moved ${formatTaskNames(tasks)} to ${formatListName(date, today)}`;
    }
    function setStatus(tasks: readonly Task[], status: Task['status']): void {
      const message = `${STATUS_VERBS[status]} ${formatTaskNames(tasks)}`;
      showUndoToast(message, setTaskStatus(context, listTaskIds(tasks), status));
    }
    function deleteWithToast(tasks: readonly Task[]): void {
      const seriesCount = countActiveSeries(context, tasks);
      const undo = deleteTasks(context, listTaskIds(tasks));
      const continuingCount = countActiveSeries(context, tasks);
      showUndoToast(describeDeletion(tasks, continuingCount, seriesCount - continuingCount), undo);
    }
    return {
      setStatus,
      toggleDone: (task) => setStatus([task], task.status === 'done' ? 'open' : 'done'),
      moveTasks: (tasks, date) =>
        showUndoToast(formatMove(tasks, date), writeMove(context, listTaskIds(tasks), date)),
      setLabel: (tasks, label) =>
        showUndoToast(describeLabelChange(tasks, label), setTaskLabels(context, tasks, label)),
      setEstimate: (task, estimateMinutes) =>
        showUndoToast(
          `Set ${formatTaskNames([task])} to ${formatDuration(estimateMinutes)}`,
          setTaskEstimate(context, task, estimateMinutes),
        ),
      skipTask: (task) =>
        showUndoToast(`Skipped ${formatTaskNames([task])}`, setTaskStatus(context, [task.id], 'dropped')),
      toggleStar(task) {
        const undo = toggleStar(context, task);
        if (!undo) showToast({ message: PRIORITY_LIMIT_MESSAGE });
        // Starring again would not restore the task's rank.
        else if (task.priority) showUndoToast(`Unstarred ${formatTaskNames([task])}`, undo);
      },
      deleteTask: (task) => deleteWithToast([task]),
      deleteTasks: deleteWithToast,
    };
  }, [context, today, showToast, showUndoToast, writeMove]);
}
