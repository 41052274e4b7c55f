import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TaskDayPicker } from '@/components/tasks/TaskDayPicker';
import { TaskRowContent } from '@/components/tasks/TaskRowContent';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useTaskActions } from '@/components/tasks/useTaskActions';
import { CheckCircle, Chip, ListGroup } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { formatListName } from '@/domain/tasks/taskMessages';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { CarryOver } from './useCarryOver';

/** The list is not virtualized; the next task appears when a row is removed. */
const MAX_ROW_COUNT = 20;
/** Below this window width, at a `fontScale` of 1, the chip moves under the title. */
const MIN_WIDTH_FOR_INLINE_CHIP = 300;

export function UnfinishedGroup({ openTasks, carriedTasks, targetDate }: CarryOver): ReactElement {
  const today = useToday();
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_INLINE_CHIP;
  const actions = useTaskActions();
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [movedTask, setMovedTask] = useState<Task | null>(null);

  function renderRow(task: Task): ReactElement {
    const destination = carriedTasks.includes(task) ? formatListName(targetDate, today) : 'Stays';
    const destinationChip = (
      <Chip
        label={destination}
        trailingIcon={isNarrow ? undefined : 'chevron-down'}
        isCompact
        accessibilityLabel={`Day for ${task.title}: ${destination}`}
        onPress={() => setMovedTask(task)}
      />
    );
    return (
      <View key={task.id} style={styles.item}>
        <View style={styles.row}>
          <CheckCircle
            isChecked={false}
            color={colors[getTaskAppearance(task).color].base}
            accessibilityLabel={`Complete ${task.title}`}
            onToggle={() => actions.toggleDone(task)}
          />
          <TaskRowContent
            task={task}
            isStarred={Boolean(task.priority)}
            isTimeInline={!isStacked}
            accessibilityLabel={`Edit ${task.title}`}
            onPress={() => setEditedTaskId(task.id)}
          />
          {!isStacked && <View style={styles.inlineDestination}>{destinationChip}</View>}
        </View>
        {isStacked && <View style={styles.stackedDestination}>{destinationChip}</View>}
      </View>
    );
  }

  return (
    <>
      {openTasks.length > 0 && (
        <ListGroup title={`Still open · ${openTasks.length}`}>
          {openTasks.slice(0, MAX_ROW_COUNT).map(renderRow)}
        </ListGroup>
      )}
      {movedTask && (
        <TaskDayPicker
          title="Move to which day?"
          onSelect={(date) => {
            setMovedTask(null);
            if (date !== movedTask.date) actions.moveTasks([movedTask], date);
          }}
          onClose={() => setMovedTask(null)}
        />
      )}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The check's touch target is larger than its drawing, which lines up with the card's padding.
  item: { marginLeft: -10, marginRight: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  inlineDestination: { maxWidth: '40%' },
  stackedDestination: { alignSelf: 'flex-start', marginLeft: MIN_TOUCH_SIZE, paddingBottom: spacing.xs },
});
