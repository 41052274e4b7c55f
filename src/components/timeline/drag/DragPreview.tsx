import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatMinuteRange } from '@/domain/timeline/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { spacing } from '@/theme';

import { BoxContent } from '../boxes/BoxContent';
import { getBoxRadius } from '../boxes/useSurfaceStyle';
import { BOX_GAP, getGridY } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { useDragController, useDragState } from './DragContext';
import { getPreviewRange } from './dragRanges';

/** The lifted box under the finger. It is outside the scroll view, so that it can cross the tray. */
export function DragPreview(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const is24HourClock = useIs24HourClock();
  const { values } = useDragController();
  const { subject, snappedRange } = useDragState();
  const { minuteHeight, columnLeft, columnWidth } = useTimelineMetrics();
  const positionStyle = useAnimatedStyle(() => {
    const { startMinute, endMinute } = getPreviewRange(values);
    const offsetFraction = values.session.get().mode === 'resize' ? 0 : 1 - values.settleProgress.get();
    return {
      height: (endMinute - startMinute) * minuteHeight - BOX_GAP,
      transform: [
        { translateX: offsetFraction * spacing.sm },
        { translateY: getGridY(startMinute, minuteHeight) + BOX_GAP / 2 - values.gridScrollY.get() },
      ],
    };
  });
  if (!subject) return null;

  const { title, icon, tone, isPriority } = subject;
  const { startMinute, endMinute } = snappedRange ?? subject;
  const height = (endMinute - startMinute) * minuteHeight - BOX_GAP;
  const frameStyle = {
    left: columnLeft,
    width: columnWidth,
    borderRadius: getBoxRadius(height),
    backgroundColor: colors[tone].tint,
  };
  const unsnappedDetail =
    subject.mode === 'place' ? 'Drag up to a time' : formatMinuteRange(subject, is24HourClock);
  return (
    <Animated.View testID="drag-preview" style={[styles.preview, frameStyle, positionStyle]}>
      <BoxContent
        title={title}
        detail={snappedRange ? formatMinuteRange(snappedRange, is24HourClock) : unsnappedDetail}
        icon={icon}
        tone={tone}
        width={columnWidth}
        height={height}
        isPriority={isPriority}
      />
    </Animated.View>
  );
}

const useStyles = createUseStyles((colors) => ({
  preview: { position: 'absolute', top: 0, pointerEvents: 'none', boxShadow: `0 6px 16px ${colors.shadow}` },
}));
