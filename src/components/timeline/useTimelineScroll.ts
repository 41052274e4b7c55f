import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';

import type { Instant } from '@/contracts/records';
import { GAP_ROW_HEIGHT } from '@/domain/timeline/foldedAxis';
import { getInitialRange, type VerticalRange } from '@/domain/timeline/mountedRange';
import { getAlignedScrollY, getHeaderTop } from '@/domain/timeline/scrollPosition';
import { getAxisMinute, type TimeAxis } from '@/domain/timeline/timeAxis';
import { TOAST_CLEARANCE } from '@/theme';
import { clamp } from '@/utils/clamp';

import { BOX_ROW_HEIGHT } from './boxes/BoxContent';
import type { DragValues } from './drag/DragContext';
import { BOX_GAP } from './slotFrame';
import { useRangeTracker } from './useMountedRange';
import type { TimelineLayout } from './useTimelineLayout';
import { GRID_PADDING, useTimelineMetrics } from './useTimelineMetrics';

const REVEAL_VIEW_FRACTION = 0.25;

interface ScrollAnchor {
  instant: Instant;
  /** Where `instant` appears: 0 is the top of the visible area and 1 its bottom. */
  viewFraction: number;
}

export interface TimelineScrollOptions {
  axis: TimeAxis;
  layout: TimelineLayout;
  /** Applied when the timeline is first laid out, and again when `isLayoutPending` or the font scale changes. */
  initialAnchor: ScrollAnchor;
  /** True while items that would move `initialAnchor` are loading. */
  isLayoutPending: boolean;
  /** Scrolled into view whenever it changes. */
  revealedInstant?: Instant;
}

interface TimelineScroll {
  /** False until the commit that scrolls to `initialAnchor`. Before it the timeline is at 00:00, and must be hidden. */
  isPositioned: boolean;
  /** The day and the space for a toast, without the header. */
  contentHeight: number;
  mountedRange: VerticalRange;
  onScroll: ScrollHandlerProcessed;
  measureHeader: (event: LayoutChangeEvent) => void;
  measureVisibleArea: (event: LayoutChangeEvent) => void;
}

/** Where the top edge cuts no row. A now line in free time follows the end of a row. */
function listRowEdges({ placedItems, gapRows, getMinuteY }: TimelineLayout, scale: number): number[] {
  const boxEdges = placedItems.flatMap(({ slot }) => [
    getMinuteY(slot.startMinute),
    getMinuteY(slot.endMinute),
  ]);
  const gapEdges = gapRows.flatMap(({ top }) => [top, top + GAP_ROW_HEIGHT * scale]);
  return [0, ...[...boxEdges, ...gapEdges].map((y) => y - BOX_GAP / 2)];
}

/** Positions the timeline and its header, and keeps the scroll values in `values` current. */
export function useTimelineScroll(
  scrollRef: AnimatedRef<Animated.ScrollView>,
  values: DragValues,
  options: TimelineScrollOptions & { revealRequest: { instant: Instant } | undefined },
): TimelineScroll {
  const { axis, layout, initialAnchor, isLayoutPending, revealedInstant, revealRequest } = options;
  const { isFolded, getMinuteY } = layout;
  const { scrollY, visibleTop, visibleHeight } = values;
  const { scale } = useTimelineMetrics();
  const headerHeight = useSharedValue(0);
  // Only the folded timeline has a header.
  const [measuredHeaderHeight, setMeasuredHeaderHeight] = useState(isFolded ? null : 0);
  const [areaHeight, setAreaHeight] = useState(0);
  const isPositioned = measuredHeaderHeight !== null && areaHeight > 0;
  const contentHeight = getMinuteY(axis.endMinute) + TOAST_CLEARANCE;
  const anchorY = getMinuteY(getAxisMinute(axis, initialAnchor.instant));
  const { viewFraction: anchorViewFraction } = initialAnchor;
  const windowHeight = useWindowDimensions().height;
  const [mountedRange, reportViewport] = useRangeTracker(layout, {
    initialRange: getInitialRange({ anchorY, viewFraction: anchorViewFraction, contentHeight, windowHeight }),
    scrollY,
    visibleTop,
    visibleHeight,
    isPositioned,
  });

  function applyOffset(y: number, height: number): void {
    'worklet';
    scrollY.set(y - height);
    visibleTop.set(getHeaderTop(visibleTop.get(), y, height));
  }

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    applyOffset(contentOffset.y, headerHeight.get()),
  );

  function jumpTo(y: number): void {
    const nextScrollY = y - (measuredHeaderHeight ?? 0);
    scrollY.set(nextScrollY);
    visibleTop.set(y);
    reportViewport({ top: y, bottom: nextScrollY + areaHeight });
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  /** Jumps, so that the whole header shows, with a row directly under it. */
  function jumpToRow(targetY: number, viewFraction: number): void {
    const height = Math.max(areaHeight - (measuredHeaderHeight ?? 0), BOX_ROW_HEIGHT);
    const y = getAlignedScrollY({
      anchorY: targetY,
      viewFraction,
      visibleHeight: height,
      maxScrollY: contentHeight - height,
      rowEdges: listRowEdges(layout, scale),
    });
    jumpTo(y);
  }

  const scrollToInitialAnchor = useEffectEvent(() => {
    if (isFolded) return jumpToRow(anchorY, anchorViewFraction);
    const y = anchorY - Math.max(areaHeight * anchorViewFraction, GRID_PADDING);
    jumpTo(clamp(y, 0, Math.max(contentHeight - areaHeight, 0)));
  });

  const scrollIntoView = useEffectEvent((instant: Instant | undefined) => {
    if (instant === undefined || !isPositioned) return;
    const y = getMinuteY(getAxisMinute(axis, instant));
    if (y >= visibleTop.get() && y <= scrollY.get() + areaHeight - BOX_ROW_HEIGHT) return;
    if (isFolded) return jumpToRow(y, REVEAL_VIEW_FRACTION);
    scrollRef.current?.scrollTo({ y: Math.max(0, y - areaHeight * REVEAL_VIEW_FRACTION) });
  });

  useLayoutEffect(() => {
    if (isPositioned) scrollToInitialAnchor();
  }, [isPositioned, isLayoutPending, scale]);
  useEffect(() => scrollIntoView(revealedInstant), [revealedInstant]);
  useEffect(() => scrollIntoView(revealRequest?.instant), [revealRequest]);

  function measureHeader({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A tab that is not shown can report no size.
    if (width === 0) return;
    applyOffset(scrollY.get() + headerHeight.get(), height);
    headerHeight.set(height);
    setMeasuredHeaderHeight(height);
  }

  function measureVisibleArea({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    if (height === 0) return;
    visibleHeight.set(height);
    setAreaHeight(height);
  }

  return { isPositioned, contentHeight, mountedRange, onScroll, measureHeader, measureVisibleArea };
}
