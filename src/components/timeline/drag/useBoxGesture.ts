import type { PanGesture } from 'react-native-gesture-handler';

import type { MinuteRange } from '@/domain/timeline/timeAxis';

import type { Frame } from '../slotFrame';
import { useDragController, type DragSubject } from './DragContext';
import { LONG_PRESS_MS, useDragGesture, type Grab } from './useDragGesture';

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

  function getGrab(touchY: number): Grab {
    'worklet';
    const grabContentY = top + touchY;
    const mode = isResizable && touchY >= resizeZoneTop ? 'resize' : 'move';
    return { mode, grabContentY, pointerY: grabContentY - scrollY.get() };
  }

  const createGesture = useDragGesture(subject, { getGrab, onDrop });
  return createGesture().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${subject.id}`);
}
