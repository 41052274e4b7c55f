import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { GAP_ROW_HEIGHT } from '@/domain/timeline/foldedAxis';
import { formatMinute } from '@/domain/timeline/formatting';
import { describeGap } from '@/domain/timeline/describeGap';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BADGE_SIZE, BOX_PADDING } from './boxes/BoxContent';
import { DottedLine } from './DottedLine';
import { memoDeep } from './memoDeep';
import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
import { useTimelineMetrics } from './useTimelineMetrics';

interface FoldedGapProps {
  range: MinuteRange;
  /** From the row of the previous gap. */
  marginTop: number;
  durationMinutes: number;
  workingRange: MinuteRange;
  /** False for past time, and while the calendar is unread. */
  isFree: boolean;
  /** False outside the mounted range, where the row is an empty button that a screen reader can still reach. */
  hasContent: boolean;
  onAdd: (minute: number) => void;
}

/** A gap of any length as one row, with a dotted line under the icons of the boxes. */
export const FoldedGap = memoDeep(function FoldedGap({
  range,
  marginTop,
  durationMinutes,
  workingRange,
  isFree,
  hasContent,
  onAdd,
}: FoldedGapProps): ReactElement {
  const is24HourClock = useIs24HourClock();
  const { scale, columnLeft, columnWidth } = useTimelineMetrics();
  const { label, addMinute, isOffHours } = describeGap(range, {
    durationMinutes,
    workingRange,
    isFree,
    is24HourClock,
  });
  const height = GAP_ROW_HEIGHT * scale;
  return (
    <PressableArea
      accessibilityLabel={`Add at ${formatMinute(addMinute, is24HourClock)}, ${label}`}
      onPress={() => onAdd(addMinute)}
      style={[styles.row, { marginTop, marginLeft: columnLeft, width: columnWidth, height }]}
    >
      {hasContent && (
        <>
          <DottedLine centerX={BOX_PADDING + BADGE_SIZE / 2} length={height} />
          <Typography {...TIMELINE_TEXT_PROPS} variant="caption" tone="secondary" style={styles.label}>
            {label}
          </Typography>
        </>
      )}
      {hasContent && isFree && !isOffHours && (
        <>
          <Icon name="add" size={15} tone="accent" />
          <Typography {...TIMELINE_TEXT_PROPS} variant="captionStrong" tone="accent">
            Add
          </Typography>
        </>
      )}
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: BOX_PADDING,
  },
  label: { flex: 1, marginLeft: BADGE_SIZE + BOX_PADDING },
});
