import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { StepMenuSheet } from '@/components/steps/StepMenuSheet';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import type { TaskStep } from '@/contracts/records/task';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { moveStep, removeStep } from '@/repositories/taskSteps';
import { spacing } from '@/theme';

import { useTaskTone } from '../useTaskTone';
import { AddStepField } from './AddStepField';
import { TaskStepRow } from './TaskStepRow';

interface TaskStepsProps {
  task: Task;
  /** Called when steps are added, and when that is undone. */
  onStepsChange: () => void;
}

export function TaskSteps({ task, onStepsChange }: TaskStepsProps): ReactElement {
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const tone = useTaskTone(task);
  const [menuStepId, setMenuStepId] = useState<string | null>(null);
  const steps = task.steps ?? [];
  const menuStep = steps.find(({ id }) => id === menuStepId);

  function openMenu(stepId: string): void {
    Keyboard.dismiss();
    setMenuStepId(stepId);
  }

  function moveStepTo(step: TaskStep | undefined, toIndex: number): void {
    if (!step || steps[toIndex] === step) return;
    showUndoToast(`Moved ${formatTaskNames([step])}`, moveStep(context, task.id, step.id, toIndex));
  }

  function removeMenuStep(step: TaskStep): void {
    setMenuStepId(null);
    showUndoToast(`Removed ${formatTaskNames([step])}`, removeStep(context, task.id, step.id));
  }

  return (
    <View style={styles.steps}>
      {steps.length > 0 && (
        <Sortable.Grid
          data={steps}
          keyExtractor={({ id }) => id}
          customHandle
          itemEntering={null}
          itemExiting={null}
          overDrag="vertical"
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          onDragEnd={({ fromIndex, toIndex }) => moveStepTo(steps[fromIndex], toIndex)}
          renderItem={({ item, index }) => (
            <TaskStepRow
              taskId={task.id}
              step={item}
              index={index}
              color={tone.base}
              onOpenMenu={() => openMenu(item.id)}
            />
          )}
        />
      )}
      <AddStepField taskId={task.id} stepCount={steps.length} onStepsChange={onStepsChange} />
      {menuStep && (
        <StepMenuSheet
          title={menuStep.title}
          index={steps.indexOf(menuStep)}
          stepCount={steps.length}
          onMove={(toIndex) => moveStepTo(menuStep, toIndex)}
          onRemove={() => removeMenuStep(menuStep)}
          onClose={() => setMenuStepId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are larger than their drawings, which line up with the rows below.
  steps: { marginHorizontal: -10, marginBottom: -spacing.sm },
});
