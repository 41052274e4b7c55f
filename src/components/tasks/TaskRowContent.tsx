import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingMark } from '@/components/sync/PendingMark';
import { Icon, PressableArea, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

import { SelectionMark } from './selection/SelectionMark';
import { TaskBadge } from './TaskBadge';
import { useTaskRowDetails } from './useTaskRowDetails';

const NO_BREAK_SPACE = '\u00a0';
const SEPARATOR = `${NO_BREAK_SPACE}· `;
const SPACE_BEFORE_MINUTES = / (?=min\b|\d+m\b)/g;

interface TaskRowContentProps {
  task: Task;
  accessibilityLabel: string;
  onPress: () => void;
  onLongPress?: () => void;
  isStarred?: boolean;
  /** If defined, the row is a checkbox. */
  isSelected?: boolean;
  /** For lists that mix days: starts the details, followed by the task's time. */
  listName?: string;
  excerpt?: string;
  /** For a row under its label's heading. */
  isLabelHidden?: boolean;
  /** Puts the time among the details, for a row that ends in a control. */
  isTimeInline?: boolean;
}

/** The pressable part of a row: badge, title, star, details and time. */
export function TaskRowContent({
  task,
  isStarred = false,
  isSelected,
  listName,
  excerpt,
  isLabelHidden = false,
  isTimeInline = false,
  ...pressableProps
}: TaskRowContentProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const isNarrowForText = useIsNarrowForText();
  const { details, trailingTime } = useTaskRowDetails(
    isLabelHidden ? { ...task, label: null } : task,
    listName,
    isTimeInline || isNarrowForText || listName !== undefined,
  );
  const isOpen = task.status === 'open';
  const hints = [isStarred && 'Priority', trailingTime, ...details.map(({ text, hint }) => hint ?? text)];
  return (
    <PressableArea
      {...pressableProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityHint={hints.filter(Boolean).join(', ')}
      style={styles.row}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <TaskBadge task={task} size={isNarrow ? 28 : 32} />
      <View style={styles.text}>
        <View style={styles.inline}>
          <Typography
            variant="bodyStrong"
            tone={isOpen ? 'primary' : 'secondary'}
            numberOfLines={isNarrowForText ? 3 : 2}
            style={[styles.shrinking, !isOpen && styles.closedTitle]}
          >
            {task.title}
          </Typography>
          {isStarred && <Icon name="star" size={14} tone="priority" />}
          <PendingMark type="task" id={task.id} />
        </View>
        {excerpt !== undefined && (
          <Typography variant="caption" tone="secondary" numberOfLines={2}>
            {excerpt}
          </Typography>
        )}
        {details.length > 0 && (
          <Typography variant="caption" tone="secondary">
            {details.map(({ key, icon, text }, index) => (
              <Fragment key={key}>
                {index > 0 && SEPARATOR}
                {icon && <Icon name={icon} size={12} tone="secondary" />}
                {icon && NO_BREAK_SPACE}
                {text?.replace(SPACE_BEFORE_MINUTES, NO_BREAK_SPACE)}
              </Fragment>
            ))}
          </Typography>
        )}
      </View>
      {trailingTime !== undefined && (
        <Typography
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.time}
        >
          {trailingTime}
        </Typography>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm + 2, paddingRight: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  closedTitle: { textDecorationLine: 'line-through' },
  time: { paddingRight: spacing.sm },
});
