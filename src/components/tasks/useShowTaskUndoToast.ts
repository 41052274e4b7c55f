import { useCallback } from 'react';

import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import { describeUnrestoredPriorities } from '@/domain/tasks/taskMessages';
import type { TaskUndo } from '@/repositories/taskPriorities';

/** Like `useShowUndoToast`, and shows a second toast if the undo cannot restore a priority. */
export function useShowTaskUndoToast(): (message: string, undo: TaskUndo) => void {
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  return useCallback(
    (message, undo) => {
      function undoAndReport(): void {
        const unrestoredTasks = undo();
        if (unrestoredTasks.length > 0) showToast({ message: describeUnrestoredPriorities(unrestoredTasks) });
      }
      showUndoToast(message, Object.assign(undoAndReport, { isAvailable: undo.isAvailable }));
    },
    [showToast, showUndoToast],
  );
}
