import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import { formatHour } from '@/domain/timeline/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, textStyles } from '@/theme';

import { getMinuteY } from './slotFrame';
import { TimelineText } from './TimelineText';
import { useTimelineMetrics } from './useTimelineMetrics';

const CELL_DURATION_MINUTES = 30;

interface HourGridProps {
  endMinute: number;
  /** The hour whose label the now line's time would cover. */
  coveredMinute: number | null;
  onPressCell: (minute: number) => void;
}

function listMinutes(stepMinutes: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => index * stepMinutes);
}

/** The hour labels and lines, over empty cells that add a timebox. Screen readers use the gap buttons instead. */
export const HourGrid = memo(function HourGrid({
  endMinute,
  coveredMinute,
  onPressCell,
}: HourGridProps): ReactElement {
  const styles = useStyles();
  const is24HourClock = useIs24HourClock();
  const { scale, minuteHeight, inset, columnLeft } = useTimelineMetrics();
  const labelOffset = (textStyles.micro.lineHeight * scale) / 2;
  return (
    <>
      {listMinutes(60, Math.floor(endMinute / 60) + 1).map((minute) => (
        <View
          key={minute}
          style={[
            styles.hour,
            { top: getMinuteY(minute, minuteHeight) - labelOffset, left: inset, right: inset },
          ]}
        >
          <TimelineText
            variant="micro"
            tone="secondary"
            style={{ width: columnLeft - inset, opacity: minute === coveredMinute ? 0 : 1 }}
          >
            {formatHour(minute, is24HourClock)}
          </TimelineText>
          <View style={styles.line} />
        </View>
      ))}
      {listMinutes(CELL_DURATION_MINUTES, Math.ceil(endMinute / CELL_DURATION_MINUTES)).map((minute) => (
        <Pressable
          key={minute}
          testID={`timeline-cell-${minute}`}
          aria-hidden
          tabIndex={-1}
          onPress={() => onPressCell(minute)}
          style={({ pressed }) => [
            styles.cell,
            {
              top: getMinuteY(minute, minuteHeight),
              height: CELL_DURATION_MINUTES * minuteHeight,
              left: columnLeft,
              right: inset,
            },
            pressed && styles.pressedCell,
          ]}
        />
      ))}
    </>
  );
});

const useStyles = createUseStyles((colors) => ({
  hour: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  cell: { position: 'absolute', borderRadius: radii.md },
  pressedCell: { backgroundColor: colors.divider },
}));
