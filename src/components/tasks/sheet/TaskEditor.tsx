import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { useAutosavedText, type AutosavedText } from '@/components/drafts/useAutosavedText';
import { OtherVersions } from '@/components/sync/OtherVersions';
import { Banner, Divider, Sheet } from '@/components/ui';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { taskEditsSchema } from '@/domain/tasks/taskEdits';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { restoreOpenedTask, saveTaskText } from '@/repositories/taskText';

import { EditScopeControl } from '../repeat/EditScopeControl';
import { RepeatRow } from '../repeat/RepeatRow';
import { useEditScope } from '../repeat/useEditScope';
import { DayRow } from './DayRow';
import { DeadlineRow } from './DeadlineRow';
import { LabelRow } from './LabelRow';
import { LengthRow } from './LengthRow';
import { TaskFooter } from './TaskFooter';
import { TaskHeader } from './TaskHeader';
import { TaskNotes } from './TaskNotes';
import { TaskSteps } from './TaskSteps';
import { TimeRow } from './TimeRow';

interface TaskEditorProps {
  task: Task;
  isDeleted: boolean;
  onClose: () => void;
}

function useTaskText(task: Task, field: 'title' | 'notes'): AutosavedText {
  const context = useWriteContext();
  return useAutosavedText({
    target: { type: 'task', id: task.id, field },
    storedText: task[field] ?? '',
    schema: taskEditsSchema.shape[field],
    saveText(text, seenText) {
      restoreOpenedTask(context, task);
      saveTaskText(context, task.id, field, text, seenText);
    },
  });
}

/** Every control writes at once, so closing has nothing to save. */
export function TaskEditor({ task, isDeleted, onClose }: TaskEditorProps): ReactElement {
  const context = useWriteContext();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const title = useTaskText(task, 'title');
  const notes = useTaskText(task, 'notes');
  const editScope = useEditScope(task);

  function closeSheet(): void {
    onClose();
    if (isDeleted) return;
    const editedTexts = [title, notes].filter(({ isEdited }) => isEdited);
    if (title.hasDraft || notes.hasDraft) {
      showToast({ message: 'That text is too long to save. It’s kept as a draft in the task.' });
    } else if (editedTexts.length > 0) {
      showUndoToast(`Saved ${formatTaskNames([task])}`, () => {
        editedTexts.forEach((text) => text.revertEdit());
        editScope.applyScope();
      });
    }
  }

  return (
    <Sheet
      header={<TaskHeader task={task} isDeleted={isDeleted} title={title} onClose={closeSheet} />}
      footer={
        !isDeleted && (
          <>
            <EditScopeControl editScope={editScope} />
            <TaskFooter task={task} onClose={onClose} />
          </>
        )
      }
      onClose={closeSheet}
    >
      {isDeleted && (
        <Banner
          icon="trash-outline"
          tone="danger"
          message="Deleted on another device"
          action={{ label: 'Restore', onPress: () => restoreOpenedTask(context, task) }}
        />
      )}
      {title.hasDraft && <DraftBanner onDiscard={title.discardDraft} />}
      <OtherVersions type="task" id={task.id} field="title" />
      {!isDeleted && <TaskSteps task={task} onStepsChange={editScope.applyScope} />}
      <OtherVersions type="task" id={task.id} field="steps" />
      <TaskNotes notes={notes} />
      <OtherVersions type="task" id={task.id} field="notes" />
      {!isDeleted && (
        <View>
          <DayRow task={task} />
          <Divider />
          {task.status === 'open' && (
            <>
              <TimeRow task={task} />
              <Divider />
            </>
          )}
          <LengthRow task={task} />
          <Divider />
          <RepeatRow task={task} />
          <Divider />
          <DeadlineRow task={task} />
          <Divider />
          <LabelRow task={task} />
        </View>
      )}
      <OtherVersions type="task" id={task.id} field="label" />
    </Sheet>
  );
}
