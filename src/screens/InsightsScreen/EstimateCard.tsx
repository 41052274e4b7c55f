import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskBadge } from '@/components/tasks/TaskBadge';
import { Card, Divider, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { describeEstimateError } from '@/domain/statistics/formatting';
import type { Statistics } from '@/domain/statistics/statistics';
import { spacing } from '@/theme';

import { DurationBar } from './DurationBar';

const VISIBLE_TASK_COUNT = 3;

export function EstimateCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { taskTimes, estimatedMinutes, actualMin } = statistics;
  const maximumMinutes = Math.max(estimatedMinutes, actualMin);
  const hasTasks = taskTimes.length > 0;
  return (
    <Card style={styles.card}>
      <View>
        <Typography variant="heading" role="heading">
          Estimated and actual
        </Typography>
        <Typography variant="caption" tone="secondary">
          {hasTasks
            ? describeEstimateError(estimatedMinutes, actualMin)
            : 'Focus on a task and tick it off to see how close your estimate was.'}
        </Typography>
      </View>
      {hasTasks && (
        <>
          <DurationBar label="Estimated" minutes={estimatedMinutes} maximumMinutes={maximumMinutes} />
          <DurationBar label="Actual" minutes={actualMin} maximumMinutes={maximumMinutes} />
          <View style={styles.divider}>
            <Divider />
          </View>
        </>
      )}
      {taskTimes.slice(0, VISIBLE_TASK_COUNT).map((task) => {
        const [estimated, actual] = [formatDuration(task.estimatedMinutes), formatDuration(task.actualMin)];
        return (
          <View
            key={task.taskId}
            accessible
            accessibilityLabel={`${task.title}: estimated ${estimated}, took ${actual}`}
            style={styles.task}
          >
            <TaskBadge task={task} size={32} />
            <View style={styles.taskText}>
              <Typography variant="calloutStrong" numberOfLines={2}>
                {task.title}
              </Typography>
              <Typography variant="caption" tone="secondary">
                {`${estimated} → `}
                <Typography variant="captionStrong">{actual}</Typography>
              </Typography>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  divider: { marginTop: spacing.xs },
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  taskText: { flex: 1 },
});
