import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Task } from '@/contracts/records';
import { useHardwareBack } from '@/hooks/device/useHardwareBack';

interface SelectionState {
  taskIds: ReadonlySet<string>;
  usedSelectAll: boolean;
}

export interface TaskSelection {
  isActive: boolean;
  /** In list order, without the tasks that have left the list. */
  selectedTasks: readonly Task[];
  areAllSelected: boolean;
  /** True if `selectedTasks` can hold tasks that the user did not pick one by one. */
  usedSelectAll: boolean;
  /** The props that make a `TaskRow` selectable. */
  getRowProps(task: Task): { isSelected: boolean | undefined; onToggleSelected: (taskId: string) => void };
  /** Activates the selection with no task in it. */
  selectNone(): void;
  selectAll(): void;
  endSelection(): void;
}

const EMPTY_SELECTION: SelectionState = { taskIds: new Set(), usedSelectAll: false };

/** The multi-selection state of a list of `tasks`. Android's back button ends it. */
export function useTaskSelection(tasks: readonly Task[]): TaskSelection {
  const [state, setState] = useState<SelectionState | null>(null);
  if (state && tasks.length === 0) setState(null);
  const selectedTasks = useMemo(
    () => (state ? tasks.filter(({ id }) => state.taskIds.has(id)) : []),
    [tasks, state],
  );
  const endSelection = (): void => setState(null);
  useHardwareBack(state ? endSelection : undefined);

  const toggleTask = useCallback((taskId: string) => {
    Keyboard.dismiss();
    setState((current) => {
      const taskIds = new Set(current?.taskIds);
      if (!taskIds.delete(taskId)) taskIds.add(taskId);
      return { ...(current ?? EMPTY_SELECTION), taskIds };
    });
  }, []);

  return {
    isActive: state !== null,
    selectedTasks,
    areAllSelected: selectedTasks.length === tasks.length,
    usedSelectAll: state?.usedSelectAll ?? false,
    getRowProps: ({ id }) => ({ isSelected: state?.taskIds.has(id), onToggleSelected: toggleTask }),
    selectNone: () => setState(EMPTY_SELECTION),
    selectAll: () => setState({ taskIds: new Set(tasks.map(({ id }) => id)), usedSelectAll: true }),
    endSelection,
  };
}
