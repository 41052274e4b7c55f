import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useTaskTone } from '@/components/tasks/useTaskTone';
import { TimerCard } from '@/components/timers/TimerCard';
import { CheckCircle, IconButton, Typography } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { setStepDone } from '@/repositories/taskSteps';
import { spacing } from '@/theme';

/** The task's first open step, or its last step once all are done. */
export function TaskStepCard({ task }: { task: Task }): ReactElement {
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const tone = useTaskTone(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const steps = task.steps ?? [];
  const step = steps.find(({ isDone }) => !isDone) ?? steps.at(-1);

  function toggleStep(): void {
    if (!step) return;
    const undo = setStepDone(context, task.id, step.id, !step.isDone);
    showUndoToast(`${step.isDone ? 'Reopened' : 'Completed'} ${formatTaskNames([step])}`, undo);
  }

  return (
    <>
      {step && (
        <TimerCard color={getTaskAppearance(task).color} style={styles.card}>
          <CheckCircle
            isChecked={Boolean(step.isDone)}
            color={tone.base}
            accessibilityLabel={`Complete step ${step.title}`}
            isRepeatable={false}
            onToggle={toggleStep}
          />
          <View accessible aria-live="polite" style={styles.text}>
            <Typography variant="caption" tone="secondary">
              {step.isDone ? 'Every step is done' : `Step ${steps.indexOf(step) + 1} of ${steps.length}`}
            </Typography>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {step.title}
            </Typography>
          </View>
          <IconButton
            icon="list"
            variant="plain"
            accessibilityLabel="All steps"
            onPress={() => setIsSheetOpen(true)}
          />
        </TimerCard>
      )}
      {isSheetOpen && <TaskSheet taskId={task.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  text: { flex: 1 },
});
