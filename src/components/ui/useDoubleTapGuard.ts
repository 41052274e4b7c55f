import { useId, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { useTapHistory, type Tap } from '@/context/TapHistoryContext';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 16;

type PressHandlers = Pick<PressableProps, 'onPressIn' | 'onPress'>;

function isUnintendedTap(firstTap: Tap, secondTap: Tap): boolean {
  const isRepeat = firstTap.isRepeatable && secondTap.controlId === firstTap.controlId;
  return (
    !isRepeat &&
    secondTap.timestamp - firstTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * A press can move another control under the finger, such as a toast's Undo or the next row's Drop. The returned
 * handlers skip `onPress` for the second tap of a double tap, unless both land on one `isRepeatable` control.
 */
export function useDoubleTapGuard(
  { onPressIn, onPress }: PressHandlers,
  isRepeatable: boolean,
): PressHandlers {
  const controlId = useId();
  const tapHistory = useTapHistory();
  const shouldSkipPressRef = useRef(false);
  return {
    onPressIn(event) {
      const { pageX, pageY, timestamp } = event.nativeEvent;
      const tap = { controlId, isRepeatable, pageX, pageY, timestamp };
      const { lastTap } = tapHistory.getState();
      shouldSkipPressRef.current = lastTap !== null && isUnintendedTap(lastTap, tap);
      tapHistory.setState({ lastTap: tap });
      onPressIn?.(event);
    },
    onPress(event) {
      if (!shouldSkipPressRef.current) onPress?.(event);
      // A screen reader presses without `onPressIn`.
      shouldSkipPressRef.current = false;
    },
  };
}
