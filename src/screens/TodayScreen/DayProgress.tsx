import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PressableArea, ProgressBar, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { formatProgress, type Progress } from '@/domain/tasks/progress';
import { useFocusMinutes } from '@/hooks/schedule/useFocusMinutes';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

/** Extends the row's 18 points of text to a full touch target. */
const HIT_SLOP = { top: 8, bottom: 10 };

interface DayProgressProps extends Progress {
  date: LocalDate;
  onPress: () => void;
}

export function DayProgress({ date, onPress, ...progress }: DayProgressProps): ReactElement | null {
  const focusedMinutes = useFocusMinutes(date);
  const progressText = formatProgress(progress);
  if (progressText === null && focusedMinutes === 0) return null;

  const doneText = progressText ?? 'No tasks';
  const focusText = `${formatDuration(focusedMinutes)} focused`;
  const textProps = {
    variant: 'caption',
    tone: 'secondary',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
  } as const;
  return (
    <PressableArea
      accessibilityLabel={`${doneText}, ${focusText}`}
      accessibilityHint="Lists the day’s tasks"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={styles.row}
    >
      <Typography {...textProps} style={styles.text}>
        {doneText}
      </Typography>
      <ProgressBar fraction={progress.doneCount / Math.max(progress.plannedCount, 1)} style={styles.bar} />
      {focusedMinutes > 0 && <Typography {...textProps}>{focusText}</Typography>}
      <Icon name="chevron-forward" size={14} tone="secondary" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2, paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
  bar: { flex: 1, minWidth: spacing.xl },
});
