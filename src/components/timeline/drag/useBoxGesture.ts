import type { PanGesture } from 'react-native-gesture-handler';

import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BOX_GAP, getGridY, type FlowFrame } from '../slotFrame';
import { useDragController, type DragSubject } from './DragContext';
import { LONG_PRESS_MS, useDragGesture, type DragOrigin } from './useDragGesture';

const MAX_RESIZE_ZONE_HEIGHT = 28;

interface BoxGestureOptions {
  frame: FlowFrame;
  isResizable: boolean;
  onDrop: (range: MinuteRange) => void;
}

/** A long press on the bottom edge of a box resizes it, and one anywhere else moves it. */
export function useBoxGesture(
  subject: DragSubject,
  { frame, isResizable, onDrop }: BoxGestureOptions,
): PanGesture {
  const { scrollY, boxTops, isFolded, minuteHeight, axisEndMinute } = useDragController().values;
  const { id } = subject;
  const { height } = frame;
  const resizeZoneTop = height - Math.min(MAX_RESIZE_ZONE_HEIGHT, height / 3);
  const gridTop = getGridY(Math.max(subject.startMinute, 0), minuteHeight) + BOX_GAP / 2;
  const gridBottom = getGridY(Math.min(subject.endMinute, axisEndMinute), minuteHeight) - BOX_GAP / 2;

  function getDragOrigin(touchY: number): DragOrigin {
    'worklet';
    const top = boxTops.get()[id] ?? 0;
    const pointerY = top + touchY - scrollY.get();
    const mode = isResizable && touchY >= resizeZoneTop ? 'resize' : 'move';
    if (!isFolded) return { mode, pointerY, originContentY: top + touchY };
    // The box changes its height as it unfolds, so the finger keeps its distance from the edge that it drags.
    const originContentY =
      mode === 'resize' ? gridBottom - (height - touchY) : Math.min(gridTop + touchY, gridBottom);
    return { mode, pointerY, originContentY };
  }

  const createGesture = useDragGesture(subject, { getDragOrigin, onDrop });
  return createGesture().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${id}`);
}
