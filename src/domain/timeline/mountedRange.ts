/** How far beyond each edge of the viewport boxes are mounted, at least. */
const OVERSCAN = 160;
/** The range moves in steps, so that most frames of a scroll render nothing. */
const RANGE_STEP = 80;

/** In points from the top of the day. */
export interface VerticalRange {
  top: number;
  bottom: number;
}

export function getMountedRange(scrollY: number, visibleHeight: number): VerticalRange {
  'worklet';
  return {
    top: Math.floor((scrollY - OVERSCAN) / RANGE_STEP) * RANGE_STEP,
    bottom: Math.ceil((scrollY + visibleHeight + OVERSCAN) / RANGE_STEP) * RANGE_STEP,
  };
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
