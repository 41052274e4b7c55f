import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatHour } from '@/domain/timeline/formatting';
import { isInRange, type VerticalRange } from '@/domain/timeline/mountedRange';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { textStyles } from '@/theme';

import { getGridY } from './slotFrame';
import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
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
        <Typography
          {...TIMELINE_TEXT_PROPS}
          variant="micro"
          tone="secondary"
          style={[styles.label, { top: labelTop, left: inset }]}
        >
          {formatHour(minute, is24HourClock)}
        </Typography>
      )}
      <View style={[styles.line, { top, left: columnLeft, right: inset }]} />
    </>
  );
});

interface HourLinesProps {
  endMinute: number;
  nowMinute: number | null;
  /** Only the lines in this range are mounted. */
  range: VerticalRange;
}

export function HourLines({ endMinute, nowMinute, range }: HourLinesProps): ReactElement[] {
  const { scale, minuteHeight } = useTimelineMetrics();
  const labelHeight = textStyles.micro.lineHeight * scale;
  return Array.from({ length: Math.floor(endMinute / 60) + 1 }, (_, hour) => hour * 60)
    .filter((minute) =>
      isInRange({ top: getGridY(minute, minuteHeight) - labelHeight / 2, height: labelHeight }, range),
    )
    .map((minute) => (
      <HourLine
        key={minute}
        minute={minute}
        isCovered={nowMinute !== null && Math.abs(minute - nowMinute) <= LABEL_MARGIN_MINUTES}
      />
    ));
}

const useStyles = createUseStyles((colors) => ({
  label: { position: 'absolute' },
  line: { position: 'absolute', height: 1, backgroundColor: colors.divider },
}));
