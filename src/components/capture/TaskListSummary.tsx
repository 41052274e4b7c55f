import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionMenu } from '@/components/tasks/selection/SelectionMenu';
import type { TaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { Icon, PressableArea, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { listPlannedTasks, sumEstimateMinutes } from '@/domain/tasks/progress';
import { formatCount } from '@/domain/text/formatCount';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';

interface TaskListSummaryProps {
  tasks: readonly Task[];
  isLoading?: boolean;
  /** A press on the summary opens its menu. */
  selection: TaskSelection;
  /** The trailing actions. */
  children?: ReactNode;
}

export function TaskListSummary({
  tasks,
  isLoading,
  selection,
  children,
}: TaskListSummaryProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const plannedTasks = listPlannedTasks(tasks);
  const countLabel = formatCount(plannedTasks.length, 'task');
  const emptyLabel = isLoading ? 'Loading…' : 'No tasks yet';
  // A narrow window has no room for the duration beside the actions.
  const plannedLabel = isNarrow
    ? countLabel
    : `${countLabel} · ${formatDuration(sumEstimateMinutes(plannedTasks))}`;
  const summary = plannedTasks.length === 0 ? emptyLabel : plannedLabel;
  const heading = (
    <Typography variant="bodyStrong" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {summary}
    </Typography>
  );
  return (
    <View style={styles.summary}>
      {tasks.length > 0 ? (
        <SelectionMenu
          selection={selection}
          renderTrigger={(triggerProps) => (
            <PressableArea {...triggerProps} accessibilityHint={summary} style={styles.group}>
              {heading}
              <Icon name="chevron-down" size={14} tone="secondary" />
            </PressableArea>
          )}
        />
      ) : (
        <View style={styles.group}>{heading}</View>
      )}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: MIN_TOUCH_SIZE },
});
