import type { ReactElement } from 'react';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatDuration } from '@/domain/dates/formatting';
import { formatMinute } from '@/domain/timeline/formatting';
import { isInRange } from '@/domain/timeline/mountedRange';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

import { useIsDragging } from './drag/DragContext';
import { getGridFrame } from './slotFrame';
import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
import { useMountedRange } from './useMountedRange';
import { usePanelColor } from './usePanelColor';
import { useTimelineMetrics } from './useTimelineMetrics';

/** The drawn length of a gap's button. A shorter gap has none, because it would be too small to tap. */
export const GAP_BUTTON_DURATION_MINUTES = 30;

export function FreeGap({ range, onPress }: { range: MinuteRange; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const metrics = useTimelineMetrics();
  const isDragging = useIsDragging();
  const backgroundColor = usePanelColor();
  const { startMinute, endMinute } = range;
  const label = `${formatDuration(endMinute - startMinute)} free`;
  const slot = {
    startMinute,
    endMinute: startMinute + GAP_BUTTON_DURATION_MINUTES,
    columnIndex: 0,
    columnCount: 1,
  };
  const frame = getGridFrame(slot, metrics);
  const hasContent = isInRange(frame, useMountedRange());
  return (
    <PressableArea
      accessibilityLabel={`Add at ${formatMinute(startMinute, useIs24HourClock())}, ${label}`}
      onPress={onPress}
      style={[frame, styles.gap, { backgroundColor }, isDragging && styles.hidden]}
    >
      {hasContent && (
        <>
          <Icon name="add" size={16} tone="accent" />
          <Typography {...TIMELINE_TEXT_PROPS} variant="captionStrong" tone="accent">
            {label}
          </Typography>
        </>
      )}
    </PressableArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  hidden: { opacity: 0 },
}));
