import { useState, type ReactElement } from 'react';

import { useAutosavedText } from '@/components/drafts/useAutosavedText';
import { Button, Icon, Sheet, TextField } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { listLabels } from '@/domain/tasks/labels';
import { taskEditsSchema } from '@/domain/tasks/taskEdits';
import { describeLabelChange } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { saveTaskText } from '@/repositories/taskText';

import { LabelChips } from '../LabelChips';

/** Offers the labels in use. Typing narrows them, and saves a new one. */
export function TaskLabelSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const storedLabel = task.label ?? '';
  const [originalLabel] = useState(storedLabel);
  // Read once, so that a half-typed label is not offered.
  const [labels] = useState(() => listLabels(context.records.listAll('task')));
  const saveLabel = (label: string, seenLabel: string): void =>
    saveTaskText(context, task.id, 'label', label, seenLabel);
  const { inputProps } = useAutosavedText({
    target: { type: 'task', id: task.id, field: 'label' },
    storedText: storedLabel,
    schema: taskEditsSchema.shape.label,
    saveText: saveLabel,
  });

  function closeWithLabel(label: string): void {
    onClose();
    if (label === originalLabel) return;
    showUndoToast(describeLabelChange([task], label), () => saveLabel(originalLabel, label));
  }

  function selectLabel(label: string): void {
    inputProps.onChangeText(label);
    closeWithLabel(label);
  }

  return (
    <Sheet
      title="Label"
      subtitle="Groups your tasks in Later"
      footer={
        storedLabel !== '' && (
          <Button label="Remove label" variant="text" size="small" onPress={() => selectLabel('')} />
        )
      }
      onClose={() => closeWithLabel(storedLabel)}
    >
      <TextField
        {...inputProps}
        label="Label name"
        isLabelHidden
        placeholder="Such as home or uni"
        autoFocus={labels.length === 0}
        autoCapitalize="none"
        returnKeyType="done"
        leading={<Icon name="pricetag-outline" tone="secondary" />}
        onSubmitEditing={() => inputProps.error === undefined && closeWithLabel(storedLabel)}
      />
      <LabelChips
        labels={labels}
        query={storedLabel === originalLabel ? '' : storedLabel}
        selectedLabel={storedLabel}
        onSelect={selectLabel}
      />
    </Sheet>
  );
}
