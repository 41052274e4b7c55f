import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createRequiredContext } from '@/context/createRequiredContext';
import { getMountedRange, type VerticalRange } from '@/domain/timeline/mountedRange';

import type { TimelineLayout } from './useTimelineLayout';

/** A day with at most this many boxes is mounted whole, so that a scroll renders nothing. */
const MAX_WHOLE_DAY_BOX_COUNT = 30;
const WHOLE_DAY: VerticalRange = { top: -Infinity, bottom: Infinity };
const EMPTY_RANGE: VerticalRange = { top: -Infinity, bottom: -Infinity };

export const [MountedRangeContext, useMountedRange] =
  createRequiredContext<VerticalRange>('MountedRangeContext');

interface RangeTrackerOptions {
  scrollY: SharedValue<number>;
  visibleHeight: SharedValue<number>;
  /** False while `scrollY` or `visibleHeight` is unknown. */
  isPositioned: boolean;
}

/** The part of the day whose boxes are mounted, and a setter for a jump, which cannot wait for its scroll event. */
export function useRangeTracker(
  { placedItems }: TimelineLayout,
  { scrollY, visibleHeight, isPositioned }: RangeTrackerOptions,
): [VerticalRange, (range: VerticalRange) => void] {
  const [range, setRange] = useState(EMPTY_RANGE);
  const isWindowed = placedItems.length > MAX_WHOLE_DAY_BOX_COUNT;
  const isTracking = isWindowed && isPositioned;

  function updateRange(next: VerticalRange): void {
    setRange((previous) => replaceEqualDeep(previous, next));
  }

  useAnimatedReaction(
    () => (isTracking ? getMountedRange(scrollY.get(), visibleHeight.get()) : null),
    (next, previous) => {
      if (next === null) return;
      if (previous === null || next.top !== previous.top || next.bottom !== previous.bottom) {
        scheduleOnRN(updateRange, next);
      }
    },
  );

  return [isWindowed ? range : WHOLE_DAY, updateRange];
}
