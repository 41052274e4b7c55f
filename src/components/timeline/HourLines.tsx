import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import { formatHour } from '@/domain/timeline/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { textStyles } from '@/theme';

import { getGridY } from './slotFrame';
import { TimelineText } from './TimelineText';
import { useTimelineMetrics } from './useTimelineMetrics';

/** The now line's time covers an hour label that is this close. */
const LABEL_MARGIN_MINUTES = 11;

const HourLine = memo(function HourLine({
  minute,
  isCovered,
}: {
  minute: number;
  isCovered: boolean;
}): ReactElement {
  const styles = useStyles();
  const is24HourClock = useIs24HourClock();
  const { scale, minuteHeight, inset, columnLeft } = useTimelineMetrics();
  const top = getGridY(minute, minuteHeight);
  const labelTop = top - (textStyles.micro.lineHeight * scale) / 2;
  return (
    <>
      {!isCovered && (
        <TimelineText variant="micro" tone="secondary" style={[styles.label, { top: labelTop, left: inset }]}>
          {formatHour(minute, is24HourClock)}
        </TimelineText>
      )}
      <View style={[styles.line, { top, left: columnLeft, right: inset }]} />
    </>
  );
});

export function HourLines({
  endMinute,
  nowMinute,
}: {
  endMinute: number;
  nowMinute: number | null;
}): ReactElement[] {
  return Array.from({ length: Math.floor(endMinute / 60) + 1 }, (_, hour) => (
    <HourLine
      key={hour}
      minute={hour * 60}
      isCovered={nowMinute !== null && Math.abs(hour * 60 - nowMinute) <= LABEL_MARGIN_MINUTES}
    />
  ));
}

const useStyles = createUseStyles((colors) => ({
  label: { position: 'absolute' },
  line: { position: 'absolute', height: 1, backgroundColor: colors.divider },
}));
