import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useToastStore } from '@/context/ToastContext';
import type { DragMode } from '@/domain/timeline/dragGeometry';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { NO_DRAG, useDragController, type DragSubject } from './DragContext';
import { getDropRange } from './dragRanges';

/** A shorter touch is a tap, and a finger that moves earlier scrolls. */
export const LONG_PRESS_MS = 250;

const SETTLE_DURATION_MS = 120;

export interface DragOrigin {
  mode: DragMode;
  pointerY: number;
  originContentY: number;
}

interface DragOptions {
  /** A worklet. `touchY` is relative to the dragged view. */
  getDragOrigin: (touchY: number) => DragOrigin;
  onDrop: (range: MinuteRange) => void;
}

/** Returns a factory of pan gestures that drag `subject`; the caller adds the condition that activates them. */
export function useDragGesture(
  subject: DragSubject,
  { getDragOrigin, onDrop }: DragOptions,
): () => PanGesture {
  const { values, store } = useDragController();
  const { session, settleProgress, gridScrollY, isFolded } = values;
  const toastStore = useToastStore();
  const { id, startMinute, endMinute } = subject;

  // Sync can remove the dragged view, and its gesture then never ends.
  useEffect(
    () => () => {
      if (store.getState().subject?.id !== id) return;
      session.set({ ...session.get(), phase: 'ended' });
      store.setState(NO_DRAG);
    },
    [store, session, id],
  );

  function showDrag(mode: DragMode): void {
    toastStore.setState({ toast: null });
    store.setState({ subject: { ...subject, mode } });
  }

  function finishDrag(range: MinuteRange | null): void {
    if (range) onDrop(range);
    store.setState(NO_DRAG);
  }

  return () =>
    Gesture.Pan()
      .maxPointers(1)
      .onStart(({ y, absoluteY }) => {
        'worklet';
        if (session.get().phase !== 'ended') return;
        const origin = getDragOrigin(y);
        const { pointerY } = origin;
        if (isFolded) gridScrollY.set(origin.originContentY - pointerY);
        settleProgress.set(0);
        session.set({
          ...origin,
          id,
          startMinute,
          endMinute,
          phase: 'dragging',
          viewportTop: absoluteY - pointerY,
          minPointerY: pointerY,
          maxPointerY: pointerY,
        });
        scheduleOnRN(showDrag, origin.mode);
      })
      .onUpdate(({ absoluteY }) => {
        'worklet';
        const currentSession = session.get();
        if (currentSession.id !== id || currentSession.phase !== 'dragging') return;
        const pointerY = absoluteY - currentSession.viewportTop;
        session.set({
          ...currentSession,
          pointerY,
          minPointerY: Math.min(currentSession.minPointerY, pointerY),
          maxPointerY: Math.max(currentSession.maxPointerY, pointerY),
        });
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        const currentSession = session.get();
        if (currentSession.id !== id || currentSession.phase !== 'dragging') return;
        const range = isCompleted ? getDropRange(values) : null;
        session.set({ ...currentSession, phase: 'settling' });
        settleProgress.set(
          withTiming(1, { duration: SETTLE_DURATION_MS }, () => {
            'worklet';
            session.set({ ...currentSession, phase: 'ended' });
            scheduleOnRN(finishDrag, range);
          }),
        );
      });
}
