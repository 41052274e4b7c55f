import { clamp } from '@/utils/clamp';

/** How far beyond each edge of the viewport boxes are mounted, at least. */
const OVERSCAN = 160;
/** The range moves in steps, so that most frames of a scroll render nothing. */
const RANGE_STEP = 80;
/** About the least height that a screen's header, dock and tab bar take from the timeline. */
const RESERVED_HEIGHT = 370;
const MIN_ESTIMATED_HEIGHT = 200;
/** Covers the top padding and the alignment to a row. */
const INITIAL_OVERSCAN = 48;

/** In points from the top of the day. */
export interface VerticalRange {
  top: number;
  bottom: number;
}

export const WHOLE_DAY: VerticalRange = { top: -Infinity, bottom: Infinity };
export const EMPTY_RANGE: VerticalRange = { top: -Infinity, bottom: -Infinity };

export function getMountedRange(scrollY: number, visibleHeight: number): VerticalRange {
  'worklet';
  return {
    top: Math.floor((scrollY - OVERSCAN) / RANGE_STEP) * RANGE_STEP,
    bottom: Math.ceil((scrollY + visibleHeight + OVERSCAN) / RANGE_STEP) * RANGE_STEP,
  };
}

interface InitialPosition {
  anchorY: number;
  /** Where `anchorY` will appear: 0 is the top of the viewport and 1 its bottom. */
  viewFraction: number;
  contentHeight: number;
  windowHeight: number;
}

/** An estimate of the first viewport, so that its content mounts in the first commit. */
export function getInitialRange(position: InitialPosition): VerticalRange {
  const { anchorY, viewFraction, contentHeight, windowHeight } = position;
  const height = Math.max(windowHeight - RESERVED_HEIGHT, MIN_ESTIMATED_HEIGHT);
  const top = clamp(anchorY - height * viewFraction, 0, Math.max(contentHeight - height, 0));
  return { top: top - INITIAL_OVERSCAN, bottom: top + height + INITIAL_OVERSCAN };
}

export function containsRange(outer: VerticalRange, inner: VerticalRange): boolean {
  'worklet';
  return outer.top <= inner.top && outer.bottom >= inner.bottom;
}

export function isInRange({ top, height }: { top: number; height: number }, range: VerticalRange): boolean {
  return top <= range.bottom && top + height >= range.top;
}

/**
 * Whether each of `frames`, which are in order of `top`, is mounted. A screen reader scrolls to the box that it focuses,
 * so it reaches the whole day if the first box, the last, and the nearest on each side of `range` are mounted too.
 */
export function listMountedFlags(
  frames: readonly { top: number; height: number }[],
  range: VerticalRange,
): boolean[] {
  const reachableIndexes = [
    0,
    frames.findLastIndex(({ top }) => top < range.top),
    frames.findIndex(({ top }) => top > range.bottom),
    frames.length - 1,
  ];
  return frames.map((frame, index) => isInRange(frame, range) || reachableIndexes.includes(index));
}
