import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { GRID_PADDING } from '@/components/timeline/useTimelineMetrics';
import { useDragController, type DragSubject } from '@/components/timeline/drag/DragContext';
import { LONG_PRESS_MS, useDragGesture, type DragOrigin } from '@/components/timeline/drag/useDragGesture';

/** The finger holds the new box this far below its top, so the box starts on the line at the fingertip. */
const ORIGIN_OFFSET = 8;
const ACTIVATION_DISTANCE = 10;

interface TrayGestureOptions {
  /** The distance from the top of the dock to the top of the card. */
  cardTop: SharedValue<number>;
  onDrop: (range: MinuteRange) => void;
}

/** A task leaves the tray after a long press or an upward pull. A sideways swipe scrolls the tray. */
export function useTrayGesture(
  subject: DragSubject,
  { cardTop, onDrop }: TrayGestureOptions,
): ComposedGesture {
  const { visibleHeight } = useDragController().values;

  function getDragOrigin(touchY: number): DragOrigin {
    'worklet';
    return {
      mode: 'place',
      originContentY: GRID_PADDING + ORIGIN_OFFSET,
      pointerY: visibleHeight.get() + cardTop.get() + touchY,
    };
  }

  const createGesture = useDragGesture(subject, { getDragOrigin, onDrop });
  return Gesture.Race(
    createGesture().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${subject.id}`),
    createGesture()
      .activeOffsetY(-ACTIVATION_DISTANCE)
      .failOffsetX([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE]),
  );
}
