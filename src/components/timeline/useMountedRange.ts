import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createRequiredContext } from '@/context/createRequiredContext';
import {
  containsRange,
  getMountedRange,
  WHOLE_DAY,
  type VerticalRange,
} from '@/domain/timeline/mountedRange';

import type { TimelineLayout } from './useTimelineLayout';

const MAX_SHORT_DAY_BOX_COUNT = 30;

export const [MountedRangeContext, useMountedRange] =
  createRequiredContext<VerticalRange>('MountedRangeContext');

export function isShortDay({ placedItems }: TimelineLayout): boolean {
  return placedItems.length <= MAX_SHORT_DAY_BOX_COUNT;
}

interface RangeTrackerOptions {
  /** Mounted by the first render, and kept while it contains the viewport. */
  initialRange: VerticalRange;
  scrollY: SharedValue<number>;
  visibleTop: SharedValue<number>;
  visibleHeight: SharedValue<number>;
  /** False while the shared values are unknown. */
  isPositioned: boolean;
}

/**
 * The part of the day whose content is mounted. Once the viewport has left `initialRange`, a short day is mounted
 * whole, so that later scrolls render nothing, and a long day's range follows the viewport.
 * The second element reports the viewport of a jump, which cannot wait for its scroll event.
 */
export function useRangeTracker(
  layout: TimelineLayout,
  options: RangeTrackerOptions,
): [VerticalRange, (viewport: VerticalRange) => void] {
  const { scrollY, visibleTop, visibleHeight, isPositioned } = options;
  const [initialRange] = useState(options.initialRange);
  const [scrolledRange, setScrolledRange] = useState<VerticalRange | null>(null);
  const hasLeftInitialRange = scrolledRange !== null;
  const isWholeDay = hasLeftInitialRange && isShortDay(layout);

  /** Null while `initialRange` applies. */
  function getScrolledRange(viewport: VerticalRange): VerticalRange | null {
    'worklet';
    if (!hasLeftInitialRange && containsRange(initialRange, viewport)) return null;
    return getMountedRange(viewport.top, viewport.bottom - viewport.top);
  }

  function updateRange(next: VerticalRange | null): void {
    if (next !== null) setScrolledRange((previous) => replaceEqualDeep(previous, next));
  }

  useAnimatedReaction(
    () =>
      isPositioned && !isWholeDay
        ? getScrolledRange({ top: visibleTop.get(), bottom: scrollY.get() + visibleHeight.get() })
        : null,
    (next, previous) => {
      if (next === null) return;
      if (previous === null || next.top !== previous.top || next.bottom !== previous.bottom) {
        scheduleOnRN(updateRange, next);
      }
    },
  );

  return [
    isWholeDay ? WHOLE_DAY : (scrolledRange ?? initialRange),
    (viewport) => updateRange(getScrolledRange(viewport)),
  ];
}
