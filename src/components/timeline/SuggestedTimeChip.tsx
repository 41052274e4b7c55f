import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import type { LocalDate, Task } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
import { useTimeboxEdits } from './useTimeboxEdits';

interface SuggestedTimeChipProps {
  task: Task;
  /** The day of `interval`. A task from another day moves to it. */
  date: LocalDate;
  /** From `useSuggestedIntervals`. */
  interval: Interval;
  onPlaced?: () => void;
}

/** One tap places `task` at `interval`, with Undo. */
export function SuggestedTimeChip({ task, date, interval, onPlaced }: SuggestedTimeChipProps): ReactElement {
  const styles = useStyles();
  const edits = useTimeboxEdits();
  // In a narrow window the task's title needs the icon's width.
  const isCompact = useIsNarrowWindow();
  const time = useFormatTime()(interval.start);

  function placeTask(): void {
    edits.placeTaskOnDate(task, date, interval);
    onPlaced?.();
  }

  return (
    <PressableArea
      accessibilityLabel={`Schedule ${task.title} at ${time}`}
      isRepeatable={false}
      onPress={placeTask}
      style={styles.target}
    >
      <View style={styles.chip}>
        {!isCompact && <Icon name="add" size={15} tone="accent" />}
        <Typography
          {...TIMELINE_TEXT_PROPS}
          variant="captionStrong"
          tone="accent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {time}
        </Typography>
      </View>
    </PressableArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent.base,
  },
}));
