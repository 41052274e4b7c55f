import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { clamp } from '@/utils/clamp';

import { useDragController } from '../drag/DragContext';
import { NOW_LINE_HEIGHT } from '../NowLine';
import type { Frame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { getMaxPinOffset } from './PinnedRow';

const TEXT_AREA_HEIGHT = 48;

/** The now line across the current box. It is hidden where it would strike through the title, as if that were done. */
export function BoxNowLine({ frame, elapsedHeight }: { frame: Frame; elapsedHeight: number }): ReactElement {
  const styles = useStyles();
  const { scale } = useTimelineMetrics();
  const { visibleTop } = useDragController().values;
  const { top } = frame;
  const maxPinOffset = getMaxPinOffset(frame, scale);
  const visibilityStyle = useAnimatedStyle(() => {
    const textBottom = clamp(visibleTop.get() - top, 0, maxPinOffset) + TEXT_AREA_HEIGHT * scale;
    return { opacity: elapsedHeight > textBottom ? 1 : 0 };
  });
  return (
    <Animated.View style={[styles.line, { top: elapsedHeight - NOW_LINE_HEIGHT / 2 }, visibilityStyle]} />
  );
}

const useStyles = createUseStyles((colors) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: NOW_LINE_HEIGHT,
    backgroundColor: colors.danger.base,
    pointerEvents: 'none',
  },
}));
