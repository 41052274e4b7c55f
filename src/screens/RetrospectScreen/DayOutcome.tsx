import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TaskBadgeList } from '@/components/tasks/TaskBadgeList';
import { Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatDuration, formatLongDate } from '@/domain/dates/formatting';
import { formatProgress, NO_PROGRESS, type Progress } from '@/domain/tasks/progress';
import { useFocusMinutes } from '@/hooks/schedule/useFocusMinutes';
import { useDayRecords } from '@/hooks/store/useRecords';
import { isDayClosed } from '@/repositories/reflections';
import { getDayCounts } from '@/repositories/taskCounts';
import { listDayTasks } from '@/repositories/tasks';
import { sceneColors } from '@/theme';

import { Sunset } from './Sunset';

function getEncouragement({ plannedCount, doneCount, droppedCount }: Progress): string {
  if (plannedCount + droppedCount === 0) return 'An unplanned day counts too.';
  if (doneCount === 0) return 'Some days go differently. That’s fine.';
  if (doneCount < plannedCount) return 'That’s real progress.';
  return droppedCount === 0 ? 'You did everything you planned.' : 'You finished what you kept.';
}

export function DayOutcome({ date }: { date: LocalDate }): ReactElement {
  const progress = useDayRecords([date], (records) => getDayCounts(records, date)) ?? NO_PROGRESS;
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date)) ?? false;
  const doneTasks =
    useDayRecords([date], (records) =>
      listDayTasks(records, date).filter(({ status }) => status === 'done'),
    ) ?? [];
  const focusMinutes = useFocusMinutes(date);
  const color = sceneColors.text;
  return (
    <Sunset hasSunSet={isClosed} footer={doneTasks.length > 0 && <TaskBadgeList tasks={doneTasks} />}>
      <Typography variant="captionStrong" role="heading" color={color}>
        {formatLongDate(date)}
      </Typography>
      <Typography variant="display" color={color}>
        {formatProgress(progress)?.replace(', ', ',\n') ?? 'No tasks planned'}
      </Typography>
      {focusMinutes > 0 && (
        <Typography variant="calloutStrong" color={color}>
          {`${formatDuration(focusMinutes)} focused`}
        </Typography>
      )}
      <Typography variant="callout" color={color} style={styles.encouragement}>
        {getEncouragement(progress)}
      </Typography>
    </Sunset>
  );
}

// The padding keeps the last line off the sun.
const styles = StyleSheet.create({ encouragement: { paddingRight: 72 } });
