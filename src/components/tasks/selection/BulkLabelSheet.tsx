import { useState, type ReactElement } from 'react';

import { Button, Icon, Sheet, TextField } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { listLabels } from '@/domain/tasks/labels';
import { taskEditsSchema } from '@/domain/tasks/taskEdits';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';

import { LabelChips } from '../LabelChips';

interface BulkLabelSheetProps {
  tasks: readonly Task[];
  /** Null removes the tasks' labels. */
  onSelect: (label: string | null) => void;
  onClose: () => void;
}

/** Unlike a single task's label, it is written on submit, so that one Undo reverts all of `tasks`. */
export function BulkLabelSheet({ tasks, onSelect, onClose }: BulkLabelSheetProps): ReactElement {
  const { records } = useWriteContext();
  const [labels] = useState(() => listLabels(records.listAll('task')));
  const [text, setText] = useState('');
  const { data: label, error } = taskEditsSchema.shape.label.safeParse(text);
  const canRemove = text === '' && tasks.some((task) => task.label);

  function submitLabel(): void {
    if (label) onSelect(label);
  }

  return (
    <Sheet
      title={`Label ${formatTaskNames(tasks)}`}
      footer={
        canRemove ? (
          <Button label="Remove label" variant="tinted" onPress={() => onSelect(null)} />
        ) : (
          <Button label="Apply label" isDisabled={!label} onPress={submitLabel} />
        )
      }
      onClose={onClose}
    >
      <TextField
        label="Label name"
        isLabelHidden
        placeholder="Such as home or uni"
        value={text}
        error={error?.issues[0]?.message}
        autoFocus={labels.length === 0}
        autoCapitalize="none"
        returnKeyType="done"
        leading={<Icon name="pricetag-outline" tone="secondary" />}
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
      <LabelChips labels={labels} query={label ?? text} onSelect={onSelect} />
    </Sheet>
  );
}
