import { getDraggedRange, getSnappedRange } from '@/domain/timeline/dragGeometry';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import type { DragValues } from './DragContext';

function getDeltaMinutes({ session, gridScrollY, minuteHeight }: DragValues): number {
  'worklet';
  const { pointerY, originContentY } = session.get();
  return (pointerY + gridScrollY.get() - originContentY) / minuteHeight;
}

/** Null while a task from the tray is over the tray, where a drop cancels. */
export function getDropRange(values: DragValues): MinuteRange | null {
  'worklet';
  const session = values.session.get();
  if (session.mode === 'place' && session.pointerY > values.visibleHeight.get()) return null;
  return getSnappedRange(session, getDeltaMinutes(values), values.axisEndMinute);
}

/** Follows the finger, then animates to the drop range. */
export function getPreviewRange(values: DragValues): MinuteRange {
  'worklet';
  const draggedRange = getDraggedRange(values.session.get(), getDeltaMinutes(values), values.axisEndMinute);
  const dropRange = getDropRange(values) ?? draggedRange;
  const progress = values.settleProgress.get();
  return {
    startMinute: draggedRange.startMinute + (dropRange.startMinute - draggedRange.startMinute) * progress,
    endMinute: draggedRange.endMinute + (dropRange.endMinute - draggedRange.endMinute) * progress,
  };
}
