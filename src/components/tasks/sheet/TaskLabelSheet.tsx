import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutosavedText } from '@/components/drafts/useAutosavedText';
import { Button, Chip, Icon, Sheet, TextField, Typography } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { getLabelKey, listLabels } from '@/domain/tasks/labels';
import { taskEditsSchema } from '@/domain/tasks/taskEdits';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { saveTaskText } from '@/repositories/taskText';
import { spacing } from '@/theme';

const MAX_OFFERED_LABEL_COUNT = 20;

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
  const queryKey = storedLabel === originalLabel ? '' : getLabelKey(storedLabel);
  const offeredLabels = labels
    .filter((label) => getLabelKey(label).includes(queryKey))
    .slice(0, MAX_OFFERED_LABEL_COUNT);

  function closeWithLabel(label: string): void {
    onClose();
    if (label === originalLabel) return;
    const taskName = formatTaskNames([task]);
    showUndoToast(label ? `Labelled ${taskName} #${label}` : `Removed the label of ${taskName}`, () =>
      saveLabel(originalLabel, label),
    );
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
      {offeredLabels.length > 0 && (
        <View>
          <Typography variant="captionStrong" tone="secondary">
            Your labels
          </Typography>
          <View style={styles.labels}>
            {offeredLabels.map((label) => (
              <Chip
                key={label}
                label={label}
                isSelected={getLabelKey(label) === getLabelKey(storedLabel)}
                onPress={() => selectLabel(label)}
              />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
