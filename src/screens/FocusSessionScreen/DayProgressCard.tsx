import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskBadgeList } from '@/components/tasks/TaskBadgeList';
import { Card, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatProgress, listPlannedTasks } from '@/domain/tasks/progress';
import { useDayRecords } from '@/hooks/store/useRecords';
import { getDayCounts } from '@/repositories/taskCounts';
import { listDayTasks } from '@/repositories/tasks';
import { spacing } from '@/theme';

export function DayProgressCard({ date }: { date: LocalDate }): ReactElement | null {
  const tasks = useDayRecords([date], (records) => listPlannedTasks(listDayTasks(records, date))) ?? [];
  const progressText = useDayRecords([date], (records) => formatProgress(getDayCounts(records, date)));
  if (tasks.length === 0) return null;
  const doneTasks = tasks.filter(({ status }) => status === 'done');
  const openTasks = tasks.filter(({ status }) => status === 'open');
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Typography variant="bodyStrong">Your day</Typography>
        <Typography variant="caption" tone="secondary">
          {progressText}
        </Typography>
      </View>
      <TaskBadgeList
        tasks={[...doneTasks, ...openTasks]}
        getVariant={({ status }) => (status === 'done' ? 'solid' : 'tinted')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
