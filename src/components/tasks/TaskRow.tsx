import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { CheckCircle, Chip, Icon, PressableArea } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName } from '@/domain/tasks/taskMessages';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { useTaskActions } from './useTaskActions';
import { GroupedRow, type RowPosition } from './GroupedRow';
import { SwipeableTask } from './SwipeableTask';
import { TaskRowText } from './TaskRowText';

interface TaskRowProps extends RowPosition {
  task: Task;
  onEdit: (taskId: string) => void;
  isStarred?: boolean;
  /** Adds a button that moves an open task to this day, or to Later for null. */
  moveDate?: LocalDate | null;
  listName?: string;
  excerpt?: string;
}

/** Every prop is a primitive or a stable reference, so that a change to one task re-renders one row. */
export const TaskRow = memo(function TaskRow({
  task,
  onEdit,
  moveDate,
  isFirst,
  isLast,
  ...textProps
}: TaskRowProps): ReactElement {
  const styles = useStyles();
  const actions = useTaskActions();
  const today = useToday();
  const isSwipingRef = useRef(false);
  const isDone = task.status === 'done';

  function editTaskUnlessSwiping(): void {
    if (!isSwipingRef.current) onEdit(task.id);
  }

  function renderMoveButton(date: LocalDate | null): ReactElement {
    const listName = formatListName(date, today);
    const buttonProps = {
      accessibilityLabel: `Move ${task.title} to ${listName}`,
      onPress: () => actions.moveTasks([task], date),
    };
    return date === null ? (
      <PressableArea {...buttonProps} style={styles.laterButton}>
        <Icon name="file-tray-outline" tone="secondary" />
      </PressableArea>
    ) : (
      <View style={styles.dayButton}>
        <Chip {...buttonProps} icon="arrow-redo" label={listName} />
      </View>
    );
  }

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <SwipeableTask
        isDone={isDone}
        onSwipingChange={(isSwiping) => {
          isSwipingRef.current = isSwiping;
        }}
        onToggleDone={() => actions.toggleDone(task)}
        onDelete={() => actions.deleteTask(task)}
      >
        <View style={styles.row}>
          <CheckCircle
            isChecked={isDone}
            accessibilityLabel={`Complete ${task.title}`}
            onToggle={() => actions.toggleDone(task)}
          />
          <TaskRowText
            {...textProps}
            task={task}
            accessibilityLabel={`Edit ${task.title}`}
            onPress={editTaskUnlessSwiping}
          />
          {moveDate !== undefined && task.status === 'open' && renderMoveButton(moveDate)}
        </View>
      </SwipeableTask>
    </GroupedRow>
  );
});

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs + 2,
    backgroundColor: colors.surface,
  },
  laterButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayButton: { maxWidth: '45%', paddingHorizontal: spacing.xs + 2 },
}));
