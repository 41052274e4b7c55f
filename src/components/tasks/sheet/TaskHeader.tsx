import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AutosavedText } from '@/components/drafts/useAutosavedText';
import { IconButton, TextField, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatLengthProgress, isLongTask } from '@/domain/tasks/taskLength';
import { STATUS_VERBS } from '@/domain/tasks/taskMessages';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getTaskFocusedMinutes } from '@/repositories/taskProgress';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing, textStyles } from '@/theme';

import { TaskBadge } from '../TaskBadge';
import { useTaskTone } from '../useTaskTone';
import { AppearanceButton } from './AppearanceButton';
import { StarButton } from './StarButton';

const TITLE_PADDING = (MIN_TOUCH_SIZE - textStyles.heading.lineHeight) / 2;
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
  const subtitle = task.status === 'open' ? progress : STATUS_VERBS[task.status];
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader, { backgroundColor: tone.tint }]}>
      {isDeleted ? (
        <TaskBadge task={task} variant="solid" size={MIN_TOUCH_SIZE} />
      ) : (
        <AppearanceButton task={task} />
      )}
      <View style={styles.text}>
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
          style={styles.title}
        />
        {subtitle && (
          <Typography variant="caption" tone="secondary" style={styles.status}>
            {subtitle}
          </Typography>
        )}
      </View>
      {!isDeleted && task.status !== 'dropped' && <StarButton task={task} />}
      <IconButton icon="close" variant="surface" accessibilityLabel="Close" onPress={onClose} />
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
  title: {
    ...textStyles.heading,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_TITLE_LINE_COUNT * textStyles.heading.lineHeight + 2 * TITLE_PADDING,
    paddingTop: TITLE_PADDING,
    paddingBottom: TITLE_PADDING,
    paddingHorizontal: spacing.xs,
  },
  status: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
