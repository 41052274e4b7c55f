import type { ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedReaction, type AnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { useDragController } from './DragContext';
import { DragPreview } from './DragPreview';
import { getDropRange } from './dragRanges';
import { useAutoScroll } from './useAutoScroll';

function isSameRange(first: MinuteRange | null, second: MinuteRange | null | undefined): boolean {
  'worklet';
  return first?.startMinute === second?.startMinute && first?.endMinute === second?.endMinute;
}

/** Mounted only during a drag. It scrolls at the edges, publishes the snapped range and draws the preview. */
export function DragLayer({ scrollRef }: { scrollRef: AnimatedRef<Animated.ScrollView> }): ReactElement {
  const { values, store } = useDragController();
  useAutoScroll(scrollRef, values);

  function setSnappedRange(snappedRange: MinuteRange | null): void {
    store.setState({ snappedRange });
  }

  useAnimatedReaction(
    () => (values.session.get().phase === 'dragging' ? getDropRange(values) : undefined),
    (range, previous) => {
      if (range !== undefined && !isSameRange(range, previous)) scheduleOnRN(setSnappedRange, range);
    },
    [values],
  );

  return <DragPreview />;
}
