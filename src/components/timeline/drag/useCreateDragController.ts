import { useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedReaction, useSharedValue, type AnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';

import type { Instant } from '@/contracts/records';
import { getAxisMinute, type MinuteRange, type TimeAxis } from '@/domain/timeline/timeAxis';

import { BOX_ROW_HEIGHT } from '../boxes/BoxContent';
import { getMinuteY } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { NO_DRAG, type DragController, type DragSession } from './DragContext';
import { getDropRange } from './dragRanges';

const ENDED_SESSION: DragSession = {
  id: '',
  phase: 'ended',
  mode: 'move',
  startMinute: 0,
  endMinute: 0,
  originContentY: 0,
  viewportTop: 0,
  pointerY: 0,
  minPointerY: 0,
  maxPointerY: 0,
};

export function useCreateDragController(
  axis: TimeAxis,
  scrollRef: AnimatedRef<Animated.ScrollView>,
): DragController {
  const { minuteHeight } = useTimelineMetrics();
  const [store] = useState(() => createStore(() => NO_DRAG));
  const session = useSharedValue(ENDED_SESSION);
  const settleProgress = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const visibleHeight = useSharedValue(0);
  const axisEndMinute = axis.endMinute;
  const values = useMemo(
    () => ({ session, settleProgress, scrollY, visibleHeight, minuteHeight, axisEndMinute }),
    [session, settleProgress, scrollY, visibleHeight, minuteHeight, axisEndMinute],
  );

  function setSnappedRange(snappedRange: MinuteRange | null): void {
    store.setState({ snappedRange });
  }

  useAnimatedReaction(
    () => (values.session.get().phase === 'dragging' ? getDropRange(values) : undefined),
    (range, previous) => {
      if (range === undefined) return;
      if (range?.startMinute !== previous?.startMinute || range?.endMinute !== previous?.endMinute) {
        scheduleOnRN(setSnappedRange, range);
      }
    },
    [values],
  );

  return useMemo(() => {
    function revealInstant(instant: Instant): void {
      const y = getMinuteY(getAxisMinute(axis, instant), minuteHeight);
      const viewportY = y - scrollY.get();
      const height = visibleHeight.get();
      if (viewportY >= 0 && viewportY <= height - BOX_ROW_HEIGHT) return;
      scrollRef.current?.scrollTo({ y: Math.max(0, y - height / 4) });
    }
    return { values, store, revealInstant };
  }, [values, store, axis, minuteHeight, scrollY, visibleHeight, scrollRef]);
}
