import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { listPlannedTasks, sumEstimateMinutes } from '@/domain/tasks/progress';
import { formatCount } from '@/domain/text/formatCount';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';

interface TaskListSummaryProps {
  tasks: readonly Task[];
  isLoading?: boolean;
  /** The trailing actions. */
  children?: ReactNode;
}

export function TaskListSummary({ tasks, isLoading, children }: TaskListSummaryProps): ReactElement {
  const plannedTasks = listPlannedTasks(tasks);
  const countLabel = formatCount(plannedTasks.length, 'task');
  const emptyLabel = isLoading ? 'Loading…' : 'No tasks yet';
  return (
    <View style={styles.summary}>
      <Typography
        variant="heading"
        role="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.text}
      >
        {plannedTasks.length === 0
          ? emptyLabel
          : `${countLabel} · ${formatDuration(sumEstimateMinutes(plannedTasks))}`}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  text: { flex: 1 },
});
