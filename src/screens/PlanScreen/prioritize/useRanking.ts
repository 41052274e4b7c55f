import { useMemo } from 'react';

import { useShowTaskUndoToast } from '@/components/tasks/useShowTaskUndoToast';
import { useTaskActions } from '@/components/tasks/useTaskActions';
import { useShowUndoToast } from '@/context/ToastContext';
import type { LocalDate, Task } from '@/contracts/records';
import { moveItem } from '@/utils/moveItem';
import { listPriorityTasks } from '@/domain/tasks/priorities';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { reorderTask, setPriorities } from '@/repositories/taskRanking';
import { listDayTasks } from '@/repositories/tasks';

interface RankedSection {
  tasks: Task[];
  onMove: (fromIndex: number, toIndex: number) => void;
}

interface Ranking {
  priorities: RankedSection;
  /** The open tasks with no star. */
  unstarred: RankedSection;
  onToggleStar: (task: Task) => void;
}

export function useRanking(date: LocalDate): Ranking {
  const context = useWriteContext();
  const actions = useTaskActions();
  const showUndoToast = useShowUndoToast();
  const showTaskUndoToast = useShowTaskUndoToast();
  const dayTasks = useDayRecords([date], (records) => listDayTasks(records, date));
  const priorityTasks = useMemo(() => listPriorityTasks(dayTasks ?? []), [dayTasks]);
  const unstarredTasks = useMemo(
    () => (dayTasks ?? []).filter((task) => task.status === 'open' && !priorityTasks.includes(task)),
    [dayTasks, priorityTasks],
  );

  function movePriorityTask(fromIndex: number, toIndex: number): void {
    const task = priorityTasks[fromIndex];
    if (!task || fromIndex === toIndex) return;
    const taskIds = moveItem(priorityTasks, fromIndex, toIndex).map(({ id }) => id);
    showTaskUndoToast(`Moved ${formatTaskNames([task])}`, setPriorities(context, date, taskIds));
  }

  function moveUnstarredTask(fromIndex: number, toIndex: number): void {
    const task = unstarredTasks[fromIndex];
    const targetTask = unstarredTasks[toIndex];
    if (!task || !targetTask || fromIndex === toIndex) return;
    showUndoToast(`Moved ${formatTaskNames([task])}`, reorderTask(context, task, targetTask));
  }

  return {
    priorities: { tasks: priorityTasks, onMove: movePriorityTask },
    unstarred: { tasks: unstarredTasks, onMove: moveUnstarredTask },
    onToggleStar: actions.toggleStar,
  };
}
