import type { Slot } from '@/domain/timeline/layout';
import { spacing } from '@/theme';

import { GRID_PADDING, type TimelineMetrics } from './useTimelineMetrics';

/** The space between two boxes that follow each other. */
export const BOX_GAP = 2;

export interface Frame {
  position: 'absolute';
  top: number;
  left: number;
  width: number;
  height: number;
}

export function getMinuteY(minute: number, minuteHeight: number): number {
  'worklet';
  return GRID_PADDING + minute * minuteHeight;
}

export function getSlotFrame(slot: Slot, { minuteHeight, columnLeft, columnWidth }: TimelineMetrics): Frame {
  const columnStride = (columnWidth + spacing.xs) / slot.columnCount;
  return {
    position: 'absolute',
    top: getMinuteY(slot.startMinute, minuteHeight) + BOX_GAP / 2,
    left: columnLeft + slot.columnIndex * columnStride,
    width: columnStride - spacing.xs,
    height: (slot.endMinute - slot.startMinute) * minuteHeight - BOX_GAP,
  };
}
