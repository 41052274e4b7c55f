import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { formatListName } from '@/domain/tasks/taskMessages';
import { spacing } from '@/theme';

import { UnfinishedTaskActions } from './UnfinishedTaskActions';

interface UnfinishedTaskRowProps {
  task: Task;
  targetDate: LocalDate;
}

/** A row for a card that supplies the horizontal padding, such as ListGroup. */
export function UnfinishedTaskRow({ task, targetDate }: UnfinishedTaskRowProps): ReactElement {
  const today = useToday();
  return (
    <View style={styles.row}>
      <Typography variant="bodyStrong" numberOfLines={3}>
        {task.title}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {formatListName(task.date, today)}
        {task.estimateMin ? ` · ${formatDuration(task.estimateMin)}` : null}
      </Typography>
      <UnfinishedTaskActions tasks={[task]} targetDate={targetDate} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
