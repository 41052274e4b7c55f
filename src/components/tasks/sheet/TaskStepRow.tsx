import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { useAutosavedText } from '@/components/drafts/useAutosavedText';
import { CheckCircle, Icon, PressableArea, TextField } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { TaskStep } from '@/contracts/records/task';
import { taskEditsSchema } from '@/domain/tasks/taskEdits';
import { formatTaskNames, STATUS_VERBS } from '@/domain/tasks/taskMessages';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getStepTitleField, listTaskSteps, renameStep, setStepDone } from '@/repositories/taskSteps';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { useStepInputStyle } from './useStepInputStyle';

interface TaskStepRowProps {
  taskId: string;
  step: TaskStep;
  index: number;
  color: string;
  onOpenMenu: () => void;
}

export function TaskStepRow({ taskId, step, index, color, onOpenMenu }: TaskStepRowProps): ReactElement {
  const styles = useStyles();
  const inputStyle = useStepInputStyle();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  // The grid passes `step` one render late, which would move the cursor.
  const storedStep = useRecords((records) => listTaskSteps(records, taskId).find(({ id }) => id === step.id));
  const { title, isDone = false } = storedStep ?? step;
  const titleBeforeEditRef = useRef<string | null>(null);
  const text = useAutosavedText({
    target: { type: 'task', id: taskId, field: getStepTitleField(step.id) },
    storedText: title,
    schema: taskEditsSchema.shape.step,
    saveText(nextTitle, seenTitle) {
      if (titleBeforeEditRef.current === null) titleBeforeEditRef.current = title;
      renameStep(context, taskId, step.id, { title: nextTitle, seenTitle });
    },
  });

  function finishRename(): void {
    text.inputProps.onBlur();
    const previousTitle = titleBeforeEditRef.current;
    titleBeforeEditRef.current = null;
    if (previousTitle === null || previousTitle === title) return;
    showUndoToast('Renamed the step', () =>
      renameStep(context, taskId, step.id, { title: previousTitle, seenTitle: title }),
    );
  }

  function toggleDone(): void {
    const message = `${STATUS_VERBS[isDone ? 'open' : 'done']} ${formatTaskNames([{ title }])}`;
    showUndoToast(message, setStepDone(context, taskId, step.id, !isDone));
  }

  return (
    <View style={styles.row}>
      <CheckCircle
        isChecked={isDone}
        color={isDone ? color : undefined}
        accessibilityLabel={`Check ${title}`}
        onToggle={toggleDone}
      />
      <View style={styles.text}>
        <TextField
          {...text.inputProps}
          label={`Step ${index + 1}`}
          isLabelHidden
          isFrameless
          placeholder={title}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          onBlur={finishRename}
          style={[inputStyle, isDone && styles.doneInput]}
        />
        {text.hasDraft && <DraftBanner onDiscard={text.discardDraft} />}
      </View>
      <Sortable.Handle>
        <PressableArea
          accessibilityLabel={`Move or remove ${title}`}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          <Icon name="ellipsis-horizontal" size={18} tone="secondary" />
        </PressableArea>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingRight: spacing.xs },
  doneInput: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  menuButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
