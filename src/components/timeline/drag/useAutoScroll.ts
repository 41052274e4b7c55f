import type Animated from 'react-native-reanimated';
import { scrollTo, useFrameCallback, type AnimatedRef } from 'react-native-reanimated';

import { getAutoScrollSpeed } from '@/domain/timeline/dragGeometry';
import { clamp } from '@/utils/clamp';

import { getGridY } from '../slotFrame';
import { GRID_PADDING } from '../useTimelineMetrics';
import type { DragValues } from './DragContext';

/** The finger must move this far towards an edge, so that a drag that starts near one does not scroll. */
const MIN_APPROACH_DISTANCE = 12;
/** A dropped frame must not become a jump. */
const MAX_FRAME_MS = 50;

/** Scrolls on the UI thread while a drag is near the top or bottom of the visible timeline. */
export function useAutoScroll(scrollRef: AnimatedRef<Animated.ScrollView>, values: DragValues): void {
  const { session, gridScrollY, isFolded, visibleHeight, minuteHeight, axisEndMinute } = values;
  const contentHeight = getGridY(axisEndMinute, minuteHeight) + GRID_PADDING;

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { phase, mode, pointerY, minPointerY, maxPointerY } = session.get();
    const height = visibleHeight.get();
    if (phase !== 'dragging' || (mode === 'place' && pointerY > height)) return;
    const speed = getAutoScrollSpeed(pointerY, height);
    const approachDistance = speed < 0 ? maxPointerY - pointerY : pointerY - minPointerY;
    if (speed === 0 || approachDistance < MIN_APPROACH_DISTANCE) return;
    const distance = speed * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    // An unfolded grid can start beyond either end of the day, and must not jump back.
    const scrollY = gridScrollY.get();
    const nextScrollY = clamp(
      scrollY + distance,
      Math.min(scrollY, 0),
      Math.max(scrollY, contentHeight - height),
    );
    gridScrollY.set(nextScrollY);
    if (!isFolded) scrollTo(scrollRef, 0, nextScrollY, false);
  });
}
