import { MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import { GRID_MINUTES } from '@/domain/scheduling/grid';
import { clamp } from '@/utils/clamp';

import type { MinuteRange } from './timeAxis';

// These functions run on the UI thread. A worklet can call only the worklets that are declared above it.

export type DragMode = 'place' | 'move' | 'resize';

export interface DragOrigin extends MinuteRange {
  mode: DragMode;
}

/** A resize follows the finger below the minimum length, so that the user sees it snap back. */
const MIN_PREVIEW_MINUTES = 8;
const MAX_EDGE_ZONE_HEIGHT = 64;
/** A shorter drag keeps its original range, on the grid or not. */
const DRAG_THRESHOLD_MINUTES = GRID_MINUTES / 3;
/** Points per millisecond. */
const MIN_SCROLL_SPEED = 0.1;
const MAX_SCROLL_SPEED = 0.6;

function roundToGrid(minute: number): number {
  'worklet';
  return Math.round(minute / GRID_MINUTES) * GRID_MINUTES;
}

/** The range under the finger, after it has moved by `deltaMinutes`. */
export function getDraggedRange(
  origin: DragOrigin,
  deltaMinutes: number,
  axisEndMinute: number,
): MinuteRange {
  'worklet';
  const { mode, startMinute, endMinute } = origin;
  if (mode === 'resize') {
    const maxEndMinute = Math.max(axisEndMinute, endMinute);
    return {
      startMinute,
      endMinute: clamp(endMinute + deltaMinutes, startMinute + MIN_PREVIEW_MINUTES, maxEndMinute),
    };
  }
  const nextStartMinute = clamp(
    startMinute + deltaMinutes,
    Math.min(startMinute, 0),
    axisEndMinute - GRID_MINUTES,
  );
  return { startMinute: nextStartMinute, endMinute: nextStartMinute + endMinute - startMinute };
}

/** The range that a drop would store. A timebox with a typed time such as 14:10 keeps it until it is moved. */
export function getSnappedRange(
  origin: DragOrigin,
  deltaMinutes: number,
  axisEndMinute: number,
): MinuteRange {
  'worklet';
  if (Math.abs(deltaMinutes) < DRAG_THRESHOLD_MINUTES)
    return { startMinute: origin.startMinute, endMinute: origin.endMinute };
  const { startMinute, endMinute } = getDraggedRange(origin, deltaMinutes, axisEndMinute);
  if (origin.mode === 'resize') {
    return { startMinute, endMinute: Math.max(roundToGrid(endMinute), startMinute + MIN_TIMEBOX_MINUTES) };
  }
  const snappedStartMinute = roundToGrid(startMinute);
  return {
    startMinute: snappedStartMinute,
    endMinute: snappedStartMinute + origin.endMinute - origin.startMinute,
  };
}

/** Points per millisecond, negative upwards: faster the deeper `pointerY` is in an edge of the visible area. */
export function getAutoScrollSpeed(pointerY: number, visibleHeight: number): number {
  'worklet';
  const zoneHeight = Math.min(MAX_EDGE_ZONE_HEIGHT, visibleHeight / 6);
  const isNearTop = pointerY < visibleHeight / 2;
  const depth = zoneHeight - (isNearTop ? pointerY : visibleHeight - pointerY);
  if (depth <= 0 || zoneHeight <= 0) return 0;
  const speed = MIN_SCROLL_SPEED + (MAX_SCROLL_SPEED - MIN_SCROLL_SPEED) * Math.min(depth / zoneHeight, 1);
  return isNearTop ? -speed : speed;
}
