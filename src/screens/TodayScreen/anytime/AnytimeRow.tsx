import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskRowContent } from '@/components/tasks/TaskRowContent';
import { useTaskActions } from '@/components/tasks/useTaskActions';
import { useTaskTone } from '@/components/tasks/useTaskTone';
import { SuggestedTimeChip } from '@/components/timeline/SuggestedTimeChip';
import { CheckCircle, Chip } from '@/components/ui';
import type { LocalDate, Task } from '@/contracts/records';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { formatDate } from '@/domain/dates/formatting';
import type { Interval } from '@/domain/dates/intervals';
import { spacing } from '@/theme';

interface AnytimeRowProps {
  task: Task;
  /** The day that is shown. */
  date: LocalDate;
  isStarred: boolean;
  /** True if the task has a timebox on `date` that is over. */
  hasPastTimebox: boolean;
  suggestedInterval: Interval | undefined;
  onEdit: (taskId: string) => void;
}

function describeOrigin({ task, date, hasPastTimebox }: AnytimeRowProps): string | undefined {
  if (!task.date || task.date === date) return hasPastTimebox ? 'Earlier' : undefined;
  return `From ${countDaysBetween(task.date, date) === 1 ? 'yesterday' : formatDate(task.date, 'd MMM')}`;
}

export const AnytimeRow = memo(function AnytimeRow(props: AnytimeRowProps): ReactElement {
  const { task, date, isStarred, suggestedInterval, onEdit } = props;
  const actions = useTaskActions();
  const tone = useTaskTone(task);
  return (
    <View style={styles.row}>
      <CheckCircle
        isChecked={task.status === 'done'}
        color={tone.base}
        accessibilityLabel={`Check off ${task.title}`}
        onToggle={() => actions.toggleDone(task)}
      />
      <TaskRowContent
        task={task}
        isStarred={isStarred}
        listName={describeOrigin(props)}
        accessibilityLabel={`Open ${task.title}`}
        onPress={() => onEdit(task.id)}
      />
      {suggestedInterval && <SuggestedTimeChip task={task} date={date} interval={suggestedInterval} />}
      {!suggestedInterval && task.date !== date && (
        <Chip
          label="Today"
          icon="arrow-redo"
          isCompact
          accessibilityLabel={`Bring ${task.title} to today`}
          onPress={() => actions.moveTasks([task], date)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The check's circle, not its touch target, lines up with the heading.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.gutter,
  },
});
