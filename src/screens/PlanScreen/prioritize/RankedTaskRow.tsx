import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { TaskRowContent } from '@/components/tasks/TaskRowContent';
import { Card, Icon, PressableArea } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

export const RANKED_ROW_GAP = spacing.xs + 2;

interface RankedTaskRowProps {
  task: Task;
  isStarred: boolean;
  /** True inside a Sortable.Grid. */
  isDraggable: boolean;
  onToggleStar: (task: Task) => void;
  onReorder: (taskId: string) => void;
}

export const RankedTaskRow = memo(function RankedTaskRow({
  task,
  isStarred,
  isDraggable,
  onToggleStar,
  onReorder,
}: RankedTaskRowProps): ReactElement {
  return (
    <Card style={styles.row}>
      <PressableArea
        role="checkbox"
        aria-checked={isStarred}
        accessibilityLabel={`Star ${task.title}`}
        onPress={() => onToggleStar(task)}
        style={styles.target}
      >
        <Icon
          name={isStarred ? 'star' : 'star-outline'}
          size={24}
          tone={isStarred ? 'priority' : 'secondary'}
        />
      </PressableArea>
      <TaskRowContent
        task={task}
        accessibilityLabel={`Reorder ${task.title}`}
        onPress={() => onReorder(task.id)}
      />
      {isDraggable && (
        <Sortable.Handle style={styles.target}>
          <Icon name="reorder-three-outline" size={26} tone="secondary" />
        </Sortable.Handle>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 0,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.md,
  },
  target: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
