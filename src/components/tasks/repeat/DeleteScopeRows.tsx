import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { deleteFollowing } from '@/repositories/taskSeriesEdits';

import { useTaskActions } from '../useTaskActions';

/** The two ways to delete a task for which `hasDeleteScope` holds. `onSelect` runs before either. */
export function DeleteScopeRows({ task, onSelect }: { task: Task; onSelect: () => void }): ReactElement {
  const context = useWriteContext();
  const actions = useTaskActions();
  const showUndoToast = useShowUndoToast();
  const isHistoryLoaded = useIsHistoryLoaded();

  function deleteOne(): void {
    onSelect();
    actions.deleteTask(task);
  }

  function deleteSeries(): void {
    onSelect();
    showUndoToast(`Deleted ${formatTaskNames([task])} and the following`, deleteFollowing(context, task));
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete this one"
        subtitle="It keeps repeating"
        trailing={false}
        onPress={deleteOne}
      />
      {isHistoryLoaded && (
        <ListRow
          icon="repeat"
          tone="danger"
          title="Delete this and following"
          subtitle="It stops repeating, and the earlier ones stay"
          trailing={false}
          onPress={deleteSeries}
        />
      )}
    </>
  );
}
