import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { useIs24HourClock, useNow } from '@/context/TimeContext';
import { GAP_ROW_HEIGHT } from '@/domain/timeline/foldedAxis';
import { formatHour } from '@/domain/timeline/formatting';
import { isInRange } from '@/domain/timeline/mountedRange';
import { getElapsedMinutes, getMinuteRange, type TimeAxis } from '@/domain/timeline/timeAxis';
import { textStyles } from '@/theme';

import { FoldedGap } from './FoldedGap';
import { getMarginTop } from './slotFrame';
import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
import { useMountedRange } from './useMountedRange';
import type { TimelineLayout } from './useTimelineLayout';
import { useTimelineMetrics } from './useTimelineMetrics';

/** From the top of a row to the centre of its time label. */
const LABEL_OFFSET = GAP_ROW_HEIGHT / 2;
/** The now line's time covers a label whose centre is this close. */
const LABEL_MARGIN = 18;
/** Holds one line of a label at any font scale. */
const LABEL_HEIGHT = 20;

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
  marginTop,
}: {
  minute: number;
  marginTop: number;
}): ReactElement {
  const { scale, inset } = useTimelineMetrics();
  const style = { marginTop, marginLeft: inset, height: LABEL_HEIGHT * scale };
  return (
    <Typography
      {...TIMELINE_TEXT_PROPS}
      aria-hidden
      variant="micro"
      tone="secondary"
      style={[styles.label, style]}
    >
      {formatHour(minute, useIs24HourClock())}
    </Typography>
  );
});

/** Adds the margin that puts each of `rows`, which are all `height` tall, at its `top` in a column. */
function addMarginTops<Row extends { top: number }>(
  rows: readonly Row[],
  height: number,
): (Row & { marginTop: number })[] {
  return rows.map((row, index) => {
    const previous = rows[index - 1];
    return { ...row, marginTop: getMarginTop(row.top, previous && { top: previous.top, height }) };
  });
}

/** The start time of each row, and the rows of the gaps. Each kind is a column, so a row that only moves does not render. */
export function FoldedBackground({
  axis,
  layout: { placedItems, gapRows, getMinuteY },
  nowMinute,
  freeFromMinute,
  onAdd,
}: FoldedBackgroundProps): ReactElement {
  const { scale } = useTimelineMetrics();
  const now = useNow();
  const mountedRange = useMountedRange();
  const workingRange = getMinuteRange(axis, axis.workingInterval);
  const nowY = nowMinute === null ? Infinity : getMinuteY(nowMinute);
  const topByMinute = new Map([
    ...placedItems.map(({ slot }) => [slot.startMinute, getMinuteY(slot.startMinute)] as const),
    ...gapRows
      .filter((row) => row.startMinute !== nowMinute)
      .map((row) => [row.startMinute, row.top] as const),
  ]);
  const labelOffset = LABEL_OFFSET * scale;
  const labels = [...topByMinute]
    .map(([minute, top]) => ({ minute, top }))
    .filter(({ top }) => isInRange({ top, height: GAP_ROW_HEIGHT * scale }, mountedRange))
    .filter(({ top }) => Math.abs(top + labelOffset - nowY) >= LABEL_MARGIN * scale)
    .sort((first, second) => first.top - second.top);
  return (
    <>
      <View style={[styles.column, { top: labelOffset - (textStyles.micro.lineHeight * scale) / 2 }]}>
        {addMarginTops(labels, LABEL_HEIGHT * scale).map(({ minute, marginTop }) => (
          <TimeLabel key={minute} minute={minute} marginTop={marginTop} />
        ))}
      </View>
      <View style={styles.column}>
        {addMarginTops(gapRows, GAP_ROW_HEIGHT * scale).map(({ startMinute, endMinute, top, marginTop }) => (
          <FoldedGap
            key={endMinute}
            range={{ startMinute, endMinute }}
            marginTop={marginTop}
            durationMinutes={getElapsedMinutes(axis, { startMinute, endMinute }, now)}
            workingRange={workingRange}
            isFree={startMinute >= freeFromMinute}
            hasContent={isInRange({ top, height: GAP_ROW_HEIGHT * scale }, mountedRange)}
            onAdd={onAdd}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  label: { alignSelf: 'flex-start' },
});
