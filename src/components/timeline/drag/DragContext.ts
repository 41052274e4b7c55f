import type { SharedValue } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';

import { createRequiredContext } from '@/context/createRequiredContext';
import type { Instant } from '@/contracts/records';
import type { DragMode, DragOrigin } from '@/domain/timeline/dragGeometry';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import type { BoxAppearance } from '../boxes/itemAppearance';

/** A timebox, or a task from the tray, whose range then starts at minute 0. Worklets copy it: keep it plain. */
export interface DragSubject extends MinuteRange, BoxAppearance {
  id: string;
}

/** The drag as React sees it. It changes when the snapped time does, never on each frame. */
export interface DragState {
  subject: (DragSubject & { mode: DragMode }) | null;
  /** Null while a drop would cancel the drag. */
  snappedRange: MinuteRange | null;
}

export const NO_DRAG: DragState = { subject: null, snappedRange: null };

/** The drag as the UI thread sees it. Y values are in the timeline's viewport unless they say otherwise. */
export interface DragSession extends DragOrigin {
  id: string;
  /** `settling` is the short animation from the finger to the snapped time. */
  phase: 'dragging' | 'settling' | 'ended';
  /** The point of the linear grid that the finger holds. */
  originContentY: number;
  /** Converts a gesture's `absoluteY`. */
  viewportTop: number;
  pointerY: number;
  minPointerY: number;
  maxPointerY: number;
}

export type BoxTops = Partial<Record<string, number>>;

/** How far `y` is below the top of a box. It is 0 until the commit that mounts the box. */
export function getOffsetInBox(y: number, boxId: string, boxTops: BoxTops): number {
  'worklet';
  return y - (boxTops[boxId] ?? y);
}

/** Everything that the worklets read. */
export interface DragValues {
  session: SharedValue<DragSession>;
  settleProgress: SharedValue<number>;
  /** The y in the day that is at the top of the viewport. */
  scrollY: SharedValue<number>;
  /** The first y in the day that the header does not cover. The header is translated by the same amount. */
  visibleTop: SharedValue<number>;
  /** The offset of the linear grid: `scrollY`, or that of the UnfoldedGrid over a folded timeline. */
  gridScrollY: SharedValue<number>;
  isFolded: boolean;
  /** The height of the viewport above the dock. */
  visibleHeight: SharedValue<number>;
  /** The y of the current time in the day. The current boxes follow it without a render. */
  nowY: SharedValue<number>;
  /** The y of each box in the day, by item id. It is not a prop, so that a box that only moves does not render. */
  boxTops: SharedValue<BoxTops>;
  minuteHeight: number;
  axisEndMinute: number;
}

export interface DragController {
  values: DragValues;
  store: StoreApi<DragState>;
  /** Scrolls `instant` into view if it is outside. */
  revealInstant: (instant: Instant) => void;
}

export const [DragContext, useDragController] = createRequiredContext<DragController>('DragContext');

export function useIsDragging(): boolean {
  return useStore(useDragController().store, ({ subject }) => subject !== null);
}

export function useIsDragged(id: string): boolean {
  return useStore(useDragController().store, ({ subject }) => subject?.id === id);
}

export function useDraggedId(): string | undefined {
  return useStore(useDragController().store, ({ subject }) => subject?.id);
}

export function useDragState(): DragState {
  return useStore(useDragController().store);
}
