import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import type { TimeAxis } from '@/domain/timeline/timeAxis';

import { useTimelineMetrics } from '../useTimelineMetrics';
import { NO_DRAG, type BoxTops, type DragController, type DragSession } from './DragContext';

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
  isFolded: boolean,
  revealInstant: DragController['revealInstant'],
): DragController {
  const { minuteHeight } = useTimelineMetrics();
  const [store] = useState(() => createStore(() => NO_DRAG));
  const session = useSharedValue(ENDED_SESSION);
  const settleProgress = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const visibleTop = useSharedValue(0);
  const unfoldedScrollY = useSharedValue(0);
  const gridScrollY = isFolded ? unfoldedScrollY : scrollY;
  const visibleHeight = useSharedValue(0);
  const nowY = useSharedValue(0);
  const boxTops = useSharedValue<BoxTops>({});
  const values = {
    session,
    settleProgress,
    scrollY,
    visibleTop,
    gridScrollY,
    isFolded,
    visibleHeight,
    nowY,
    boxTops,
    minuteHeight,
    axisEndMinute: axis.endMinute,
  };

  return { values, store, revealInstant };
}
