import type { PanGesture } from 'react-native-gesture-handler';

import type { MinuteRange } from '@/domain/timeline/timeAxis';

import type { Frame } from '../slotFrame';
import { useDragController, type DragSubject } from './DragContext';
import { LONG_PRESS_MS, useDragGesture, type DragOrigin } from './useDragGesture';

const MAX_RESIZE_ZONE_HEIGHT = 28;

interface BoxGestureOptions {
  frame: Frame;
  isResizable: boolean;
  onDrop: (range: MinuteRange) => void;
}

/** A long press on the bottom edge of a box resizes it, and one anywhere else moves it. */
export function useBoxGesture(
  subject: DragSubject,
  { frame, isResizable, onDrop }: BoxGestureOptions,
): PanGesture {
  const { scrollY } = useDragController().values;
  const { top, height } = frame;
  const resizeZoneTop = height - Math.min(MAX_RESIZE_ZONE_HEIGHT, height / 3);

  function getDragOrigin(touchY: number): DragOrigin {
    'worklet';
    const originContentY = top + touchY;
    const mode = isResizable && touchY >= resizeZoneTop ? 'resize' : 'move';
    return { mode, originContentY, pointerY: originContentY - scrollY.get() };
  }

  const createGesture = useDragGesture(subject, { getDragOrigin, onDrop });
  return createGesture().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${subject.id}`);
}
