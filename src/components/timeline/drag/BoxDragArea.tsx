import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { memoDeep } from '../memoDeep';
import { BOX_GAP, getGridY } from '../slotFrame';
import { useDragController, type DragSubject } from './DragContext';
import { LONG_PRESS_MS, useDragGesture, type DragOrigin } from './useDragGesture';

const MAX_RESIZE_ZONE_HEIGHT = 28;

interface BoxDragAreaProps {
  subject: DragSubject;
  height: number;
  isResizable: boolean;
  onDrop: (timeboxId: string, range: MinuteRange) => void;
}

/**
 * A long press on the bottom edge of a box resizes it, and one anywhere else moves it. It covers the content of the
 * box instead of wrapping it, so that a change of that content does not rebuild the gesture.
 */
export const BoxDragArea = memoDeep(function BoxDragArea({
  subject,
  height,
  isResizable,
  onDrop,
}: BoxDragAreaProps): ReactElement {
  const { scrollY, boxTops, isFolded, minuteHeight, axisEndMinute } = useDragController().values;
  const { id } = subject;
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

  const createGesture = useDragGesture(subject, { getDragOrigin, onDrop: (range) => onDrop(id, range) });
  return (
    <GestureDetector gesture={createGesture().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${id}`)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
