import type { Slot } from '@/domain/timeline/layout';
import { spacing } from '@/theme';

import { GRID_PADDING, type TimelineMetrics } from './useTimelineMetrics';

/** The space between two boxes that follow each other. */
export const BOX_GAP = 4;

export interface Frame {
  position: 'absolute';
  top: number;
  left: number;
  width: number;
  height: number;
}

/** A frame relative to the previous sibling. It stays equal when both move by the same distance. */
export interface FlowFrame {
  marginTop: number;
  marginLeft: number;
  width: number;
  height: number;
}

/** The margin that puts a view at `top`, after its `previous` sibling in a column. Negative where they overlap. */
export function getMarginTop(top: number, previous = { top: 0, height: 0 }): number {
  return top - previous.top - previous.height;
}

export function getFlowFrame({ top, left, width, height }: Frame, previous: Frame | undefined): FlowFrame {
  return { marginTop: getMarginTop(top, previous), marginLeft: left, width, height };
}

/** The y of `minute` on the linear grid. */
export function getGridY(minute: number, minuteHeight: number): number {
  'worklet';
  return GRID_PADDING + minute * minuteHeight;
}

export function getSlotFrame(
  slot: Slot,
  { columnLeft, columnWidth }: TimelineMetrics,
  getMinuteY: (minute: number) => number,
): Frame {
  const columnStride = (columnWidth + spacing.xs) / slot.columnCount;
  // Whole points, so that a rounding error cannot put a box under a height threshold.
  const top = Math.round(getMinuteY(slot.startMinute));
  return {
    position: 'absolute',
    top: top + BOX_GAP / 2,
    left: columnLeft + slot.columnIndex * columnStride,
    width: columnStride - spacing.xs,
    height: Math.round(getMinuteY(slot.endMinute)) - top - BOX_GAP,
  };
}

export function getGridFrame(slot: Slot, metrics: TimelineMetrics): Frame {
  return getSlotFrame(slot, metrics, (minute) => getGridY(minute, metrics.minuteHeight));
}
