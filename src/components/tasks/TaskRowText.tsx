import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingMark } from '@/components/sync/PendingMark';
import { Icon, PressableArea, Typography } from '@/components/ui';
import { useIs24HourClock, useTimeZone } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { formatLocalTime } from '@/domain/dates/formatting';
import { getTimeboxDate } from '@/domain/dates/planningDate';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { listTaskTimeboxes } from '@/repositories/timeboxes';
import { spacing } from '@/theme';

import { useDeadlineAndLength } from './useTaskProgress';

interface TaskRowTextProps {
  task: Task;
  accessibilityLabel: string;
  onPress: () => void;
  isStarred?: boolean;
  /** Replaces the time of the task's timebox, in lists that mix days. */
  listName?: string;
  excerpt?: string;
}

export function TaskRowText({
  task,
  accessibilityLabel,
  onPress,
  isStarred = false,
  listName,
  excerpt,
}: TaskRowTextProps): ReactElement {
  const formatTime = useFormatTime();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const { workingHours } = useSettings();
  const timeboxes = usePartialRecords((records) => listTaskTimeboxes(records, task.id));
  const timebox = timeboxes.find(
    (candidate) => getTimeboxDate(candidate, workingHours, timeZone) === task.date,
  );
  const fixedTime = task.fixedTime && formatLocalTime(task.fixedTime, is24HourClock);
  const deadlineAndLength = useDeadlineAndLength(task);
  const isOpen = task.status === 'open';
  const details = [
    task.status === 'dropped' && 'Dropped',
    listName ?? (timebox ? formatTime(timebox.start) : fixedTime),
    deadlineAndLength,
  ].filter(Boolean);
  const accessibilityDetails = [isStarred && 'Priority', ...details, task.notes && 'Has notes'].filter(
    Boolean,
  );
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityDetails.join(', ')}
      onPress={onPress}
      style={styles.text}
    >
      <Typography
        variant="bodyStrong"
        tone={isOpen ? 'primary' : 'secondary'}
        numberOfLines={2}
        style={!isOpen && styles.closedTitle}
      >
        {task.title}
      </Typography>
      {excerpt !== undefined && (
        <Typography variant="caption" tone="secondary" numberOfLines={2}>
          {excerpt}
        </Typography>
      )}
      <View style={styles.details}>
        {isStarred && <Icon name="star" size={13} tone="priority" />}
        <Typography variant="micro" tone="secondary">
          {details.join(' · ')}
        </Typography>
        {Boolean(task.notes) && <Icon name="document-text-outline" size={13} tone="secondary" />}
        <PendingMark type="task" id={task.id} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minHeight: 54, justifyContent: 'center', paddingVertical: spacing.sm },
  closedTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2 },
});
