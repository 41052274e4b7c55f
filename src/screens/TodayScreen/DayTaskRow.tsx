import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingMark } from '@/components/sync/PendingMark';
import { CheckCircle, Chip, Icon, PressableArea, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { useTaskActions } from '@/components/tasks/useTaskActions';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface DayTaskRowProps {
  task: Task;
  isPriority: boolean;
  onEdit: () => void;
  /** Given for an unplaced task. */
  onPlace?: () => void;
}

export function DayTaskRow({ task, isPriority, onEdit, onPlace }: DayTaskRowProps): ReactElement {
  const { toggleDone } = useTaskActions();
  const isDone = task.status === 'done';
  return (
    <View style={styles.row}>
      <CheckCircle
        isChecked={isDone}
        accessibilityLabel={`Done: ${task.title}`}
        onToggle={() => toggleDone(task)}
      />
      <PressableArea accessibilityLabel={`Edit ${task.title}`} onPress={onEdit} style={styles.text}>
        <Typography
          variant="bodyStrong"
          tone={isDone ? 'secondary' : 'primary'}
          numberOfLines={2}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </Typography>
        <View style={styles.details}>
          {isPriority && <Icon name="star" size={13} tone="priority" />}
          {task.estimateMin ? (
            <Typography variant="caption" tone="secondary">
              {formatDuration(task.estimateMin)}
            </Typography>
          ) : null}
          <PendingMark type="task" id={task.id} />
        </View>
      </PressableArea>
      {onPlace && (
        <Chip
          label="Set time"
          icon="time-outline"
          accessibilityLabel={`Place ${task.title}`}
          onPress={onPlace}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The check's circle, not its touch target, lines up with the heading.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -10,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
