import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import { GAP_ROW_HEIGHT } from '@/domain/timeline/foldedAxis';
import { formatHour } from '@/domain/timeline/formatting';
import { getElapsedMinutes, getMinuteRange, type TimeAxis } from '@/domain/timeline/timeAxis';
import { textStyles } from '@/theme';

import { FoldedGap } from './FoldedGap';
import { TimelineText } from './TimelineText';
import { useMountedRange } from './useMountedRange';
import type { TimelineLayout } from './useTimelineLayout';
import { useTimelineMetrics } from './useTimelineMetrics';

/** From the top of a row to the centre of its time label. */
const LABEL_OFFSET = GAP_ROW_HEIGHT / 2;
/** The now line's time covers a label whose centre is this close. */
const LABEL_MARGIN = 18;

interface FoldedBackgroundProps {
  axis: TimeAxis;
  layout: TimelineLayout;
  nowMinute: number | null;
  /** Time from this minute on is labelled as free. */
  freeFromMinute: number;
  onAdd: (minute: number) => void;
}

const TimeLabel = memo(function TimeLabel({
  minute,
  centerY,
}: {
  minute: number;
  centerY: number;
}): ReactElement {
  const { scale, inset } = useTimelineMetrics();
  const top = centerY - (textStyles.micro.lineHeight * scale) / 2;
  return (
    <TimelineText aria-hidden variant="micro" tone="secondary" style={[styles.label, { left: inset, top }]}>
      {formatHour(minute, useIs24HourClock())}
    </TimelineText>
  );
});

/** The start time of each row, and the rows of the gaps. */
export function FoldedBackground({
  axis,
  layout: { placedItems, gapRows, getMinuteY },
  nowMinute,
  freeFromMinute,
  onAdd,
}: FoldedBackgroundProps): ReactElement {
  const { scale } = useTimelineMetrics();
  const mountedRange = useMountedRange();
  const workingRange = getMinuteRange(axis, axis.workingInterval);
  const nowY = nowMinute === null ? Infinity : getMinuteY(nowMinute);
  const topByMinute = new Map([
    ...placedItems.map(({ slot }) => [slot.startMinute, getMinuteY(slot.startMinute)] as const),
    ...gapRows
      .filter((row) => row.startMinute !== nowMinute)
      .map((row) => [row.startMinute, row.top] as const),
  ]);
  const labels = [...topByMinute]
    .map(([minute, top]) => ({ minute, centerY: top + LABEL_OFFSET * scale }))
    .filter(({ centerY }) => centerY >= mountedRange.top && centerY <= mountedRange.bottom)
    .filter(({ centerY }) => Math.abs(centerY - nowY) >= LABEL_MARGIN * scale);
  return (
    <>
      {labels.map(({ minute, centerY }) => (
        <TimeLabel key={minute} minute={minute} centerY={centerY} />
      ))}
      {gapRows.map((row) => (
        <FoldedGap
          key={row.endMinute}
          row={row}
          durationMinutes={getElapsedMinutes(axis, row)}
          workingRange={workingRange}
          isFree={row.startMinute >= freeFromMinute}
          onAdd={onAdd}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
