import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { CheckCircle, Chip } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName } from '@/domain/tasks/taskMessages';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useRecords } from '@/hooks/store/useRecords';
import { getTaskSeries } from '@/repositories/taskSeries';
import { spacing } from '@/theme';

import { GroupedRow, type RowPosition } from './GroupedRow';
import { SwipeableTask } from './SwipeableTask';
import type { SwipeAction, SwipeDirection } from './SwipeActionPanel';
import { TaskRowContent } from './TaskRowContent';
import { useTaskActions } from './useTaskActions';
import { useTaskTone } from './useTaskTone';

interface TaskRowBodyProps {
  task: Task;
  onEdit: (taskId: string) => void;
  isStarred?: boolean;
  /** Adds a chip that moves an open task to this day. */
  moveDate?: LocalDate;
  listName?: string;
  excerpt?: string;
  isLabelHidden?: boolean;
  /** Defined while the list is selecting, when a press calls `onToggleSelected`. */
  isSelected?: boolean;
  /** Also called on a long press. */
  onToggleSelected?: (taskId: string) => void;
}

export function TaskRow({ isFirst, isLast, ...bodyProps }: TaskRowBodyProps & RowPosition): ReactElement {
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <TaskRowBody {...bodyProps} />
    </GroupedRow>
  );
}

/** Every prop is a primitive or a stable reference, so that a change to one task re-renders one row. */
const TaskRowBody = memo(function TaskRowBody({
  task,
  onEdit,
  moveDate,
  onToggleSelected,
  ...contentProps
}: TaskRowBodyProps): ReactElement {
  const styles = useStyles();
  const actions = useTaskActions();
  const tone = useTaskTone(task);
  const isRepeating = useRecords((records) => getTaskSeries(records, task) !== undefined);
  const isSwipingRef = useRef(false);
  const isDone = task.status === 'done';
  const isOpen = task.status === 'open';
  const isSelecting = contentProps.isSelected !== undefined;

  function getSwipeAction(direction: SwipeDirection): SwipeAction {
    if (direction === 'right') {
      return {
        label: isDone ? 'Reopen' : 'Done',
        icon: isDone ? 'arrow-undo' : 'checkmark',
        tone: 'accent',
        run: () => actions.toggleDone(task),
      };
    }
    if (isOpen && isRepeating) {
      return { label: 'Skip', icon: 'play-skip-forward', tone: 'slate', run: () => actions.skipTask(task) };
    }
    return isOpen && task.date !== null
      ? { label: 'Later', icon: 'file-tray', tone: 'slate', run: () => actions.moveTasks([task], null) }
      : { label: 'Delete', icon: 'trash', tone: 'danger', run: () => actions.deleteTasks([task]) };
  }

  function runUnlessSwiping(action: ((taskId: string) => void) | undefined): void {
    if (!isSwipingRef.current) action?.(task.id);
  }

  return (
    <SwipeableTask
      getAction={getSwipeAction}
      isEnabled={!isSelecting}
      onSwipingChange={(isSwiping) => {
        isSwipingRef.current = isSwiping;
      }}
      style={styles.row}
    >
      {!isSelecting && (
        <CheckCircle
          isChecked={isDone}
          color={tone.base}
          accessibilityLabel={`Complete ${task.title}`}
          onToggle={() => actions.toggleDone(task)}
        />
      )}
      <TaskRowContent
        {...contentProps}
        isTimeInline={moveDate !== undefined}
        task={task}
        accessibilityLabel={`${isSelecting ? 'Select' : 'Edit'} ${task.title}`}
        onPress={() => runUnlessSwiping(isSelecting ? onToggleSelected : onEdit)}
        onLongPress={onToggleSelected && (() => runUnlessSwiping(onToggleSelected))}
      />
      {moveDate && isOpen && !isSelecting && <MoveChip task={task} date={moveDate} />}
    </SwipeableTask>
  );
});

function MoveChip({ task, date }: { task: Task; date: LocalDate }): ReactElement {
  const styles = useStyles();
  const actions = useTaskActions();
  const isNarrow = useIsNarrowWindow();
  const isNarrowForText = useIsNarrowForText();
  const dayName = formatListName(date, useToday());
  return (
    <View style={styles.moveChip}>
      <Chip
        icon={isNarrow || isNarrowForText ? undefined : 'arrow-redo'}
        label={dayName}
        isCompact
        accessibilityLabel={`Move ${task.title} to ${dayName}`}
        onPress={() => actions.moveTasks([task], date)}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
    backgroundColor: colors.surface,
  },
  moveChip: { maxWidth: '40%', paddingRight: spacing.xs },
}));
