import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, SegmentedControl, Sheet, TextField } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { taskEditsSchema, type TaskEdits } from '@/domain/tasks/taskEdits';
import { spacing } from '@/theme';

import { useTaskActions } from './useTaskActions';
import { TaskDayField } from './TaskDayField';
import { TaskEstimateField } from './TaskEstimateField';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
  { value: 'dropped', label: 'Dropped' },
] as const;

/** Closing the sheet saves, so that no dismissal loses typed text. */
export function TaskForm({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const actions = useTaskActions();
  const { title, notes, estimateMin, date, status } = task;
  const {
    control,
    handleSubmit,
    formState: { dirtyFields },
  } = useForm<TaskEdits>({
    resolver: zodResolver(taskEditsSchema),
    defaultValues: { title, notes: notes ?? '', estimateMin, date, status },
  });

  const saveTaskAndClose = handleSubmit((values) => {
    const edits = Object.entries(values).filter(([name]) => dirtyFields[name as keyof TaskEdits]);
    if (edits.length > 0) actions.editTask(task, Object.fromEntries(edits));
    onClose();
  });

  function deleteTaskAndClose(): void {
    actions.deleteTask(task);
    onClose();
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="tinted"
        tone="danger"
        onPress={deleteTaskAndClose}
      />
      <Button label="Save" onPress={() => void saveTaskAndClose()} style={styles.saveButton} />
    </View>
  );
  return (
    <Sheet title="Edit task" onClose={() => void saveTaskAndClose()} footer={footer}>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Title"
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="notes"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Notes"
            placeholder="Details, links, the first small step"
            multiline
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            style={styles.notes}
          />
        )}
      />
      <Controller
        control={control}
        name="estimateMin"
        render={({ field }) => <TaskEstimateField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => <TaskDayField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <SegmentedControl
            isOnSurface
            options={STATUS_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 72, maxHeight: 180 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
});
