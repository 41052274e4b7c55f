import { clamp } from '@/utils/clamp';

/** The anchor stays at least this far above the bottom of the visible area. */
const ANCHOR_MARGIN = 16;

interface ScrollTarget {
  anchorY: number;
  /** Where `anchorY` should appear: 0 is the top of the visible area and 1 its bottom. */
  viewFraction: number;
  visibleHeight: number;
  maxScrollY: number;
  /** The positions at which the top edge cuts no row. */
  rowEdges: readonly number[];
}

/** The row edge nearest to the requested position that keeps `anchorY` visible, else the requested position. */
export function getAlignedScrollY(target: ScrollTarget): number {
  const { anchorY, viewFraction, visibleHeight, maxScrollY, rowEdges } = target;
  const requestedY = clamp(anchorY - visibleHeight * viewFraction, 0, Math.max(maxScrollY, 0));
  const [nearestEdge] = rowEdges
    .filter((y) => y <= Math.min(anchorY, maxScrollY) && anchorY - y <= visibleHeight - ANCHOR_MARGIN)
    .sort((first, second) => Math.abs(first - requestedY) - Math.abs(second - requestedY));
  return nearestEdge ?? requestedY;
}

/**
 * The content y of a header that leaves with a scroll down and returns with a scroll up. It stays where it is
 * until `offsetY` would put it below the top edge, or more than `headerHeight` above it.
 */
export function getHeaderTop(previousTop: number, offsetY: number, headerHeight: number): number {
  'worklet';
  return Math.max(clamp(previousTop, offsetY - headerHeight, offsetY), 0);
}
