import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon, PressableArea } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import { GAP_ROW_HEIGHT } from '@/domain/timeline/foldedAxis';
import { formatMinute } from '@/domain/timeline/formatting';
import { describeGap } from '@/domain/timeline/describeGap';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { spacing } from '@/theme';

import { BADGE_SIZE, BOX_PADDING } from './boxes/BoxContent';
import { memoDeep } from './memoDeep';
import { TimelineText } from './TimelineText';
import { useTimelineMetrics } from './useTimelineMetrics';

interface FoldedGapProps {
  range: MinuteRange;
  /** From the row of the previous gap. */
  marginTop: number;
  durationMinutes: number;
  workingRange: MinuteRange;
  /** False for past time, and while the calendar is unread. */
  isFree: boolean;
  onAdd: (minute: number) => void;
}

const DottedLine = memo(function DottedLine({ height }: { height: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={BADGE_SIZE} height={height}>
      <Line
        x1={BADGE_SIZE / 2}
        x2={BADGE_SIZE / 2}
        y1={spacing.xs}
        y2={height - 2}
        stroke={colors.textSecondary}
        strokeOpacity={0.45}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[0.1, 5]}
      />
    </Svg>
  );
});

/** A gap of any length as one row, with a dotted line under the icons of the boxes. */
export const FoldedGap = memoDeep(function FoldedGap({
  range,
  marginTop,
  durationMinutes,
  workingRange,
  isFree,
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
      <DottedLine height={height} />
      <TimelineText variant="caption" tone="secondary" style={styles.label}>
        {label}
      </TimelineText>
      {isFree && !isOffHours && (
        <>
          <Icon name="add" size={15} tone="accent" />
          <TimelineText variant="captionStrong" tone="accent">
            Add
          </TimelineText>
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
  label: { flex: 1, marginLeft: BOX_PADDING - 2 },
});
