import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AutosavedText } from '@/components/drafts/useAutosavedText';
import { IconButton, TextField, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatLengthProgress, isLongTask } from '@/domain/tasks/taskLength';
import { STATUS_VERBS } from '@/domain/tasks/taskMessages';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getTaskFocusedMinutes } from '@/repositories/taskProgress';
import { getTaskSeries } from '@/repositories/taskSeries';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing, textStyles } from '@/theme';

import { TaskBadge } from '../TaskBadge';
import { useTaskTone } from '../useTaskTone';
import { AppearanceButton } from './AppearanceButton';
import { StarButton } from './StarButton';

const MAX_TITLE_LINE_COUNT = 4;

interface TaskHeaderProps {
  task: Task;
  isDeleted: boolean;
  title: AutosavedText;
  onClose: () => void;
}

export function TaskHeader({ task, isDeleted, title, onClose }: TaskHeaderProps): ReactElement {
  const tone = useTaskTone(task);
  const isNarrow = useIsNarrowWindow();
  const focusedMinutes = usePartialRecords((records) => getTaskFocusedMinutes(records, task.id));
  const progress =
    isLongTask(task) && focusedMinutes > 0 && `${formatLengthProgress(task, focusedMinutes)} done`;
  const isSkipped = usePartialRecords(
    (records) => task.status === 'dropped' && getTaskSeries(records, task) !== undefined,
  );
  const statusText = isSkipped ? 'Skipped' : STATUS_VERBS[task.status];
  const subtitle = task.status === 'open' ? progress : statusText;
  const { fontScale } = useWindowDimensions();
  const lineHeight = textStyles.heading.lineHeight * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  // Padding makes the input 44 pt tall. Above a subtitle all of it is on top, so that long titles cannot overlap it.
  const paddingTop = (MIN_TOUCH_SIZE - lineHeight) / (subtitle ? 1 : 2);
  const maxHeight = paddingTop + MAX_TITLE_LINE_COUNT * lineHeight;
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader, { backgroundColor: tone.tint }]}>
      {isDeleted ? (
        <TaskBadge task={task} variant="solid" size={MIN_TOUCH_SIZE} />
      ) : (
        <AppearanceButton task={task} />
      )}
      <View style={[styles.text, Boolean(subtitle) && styles.raisedText]}>
        <TextField
          {...title.inputProps}
          label="Title"
          isLabelHidden
          isFrameless
          placeholder={task.title}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[styles.title, { paddingTop, maxHeight }]}
        />
        {subtitle && (
          <Typography variant="caption" tone="secondary" style={styles.status}>
            {subtitle}
          </Typography>
        )}
      </View>
      {!isDeleted && task.status !== 'dropped' && <StarButton task={task} />}
      <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  narrowHeader: { gap: spacing.xs, paddingHorizontal: spacing.md },
  text: { flex: 1 },
  raisedText: { marginTop: -spacing.lg },
  title: {
    ...textStyles.heading,
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: 0,
    paddingHorizontal: spacing.xs,
    textAlignVertical: 'top',
  },
  status: { paddingHorizontal: spacing.xs },
});
